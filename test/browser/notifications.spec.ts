import { HOUR_MS } from '@/constants/durations';
import { LOCK_TIMEOUT_MS } from '@/constants/limits';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { expect, test } from './support/fixtures';

const DECISION = ['PATCH', '/applications/application-benefit', { status: 'decided' }] as const;

test.beforeEach(async ({ app, backend }) => {
  await app.signIn();
  await backend.waitForResponse(/PUT \/push-registration/);
});

for (const [type, path, body, expectedText] of [
  [
    'message',
    '/messages',
    { mailbox: 'placement', topic: 'other', subject: 'Job fair', body: 'Come on Friday.' },
    'Come on Friday.',
  ],
  [
    'appointment',
    '/appointments',
    { startsAt: '2031-05-05T10:00:00Z', kind: 'phone', notes: 'Your tax number' },
    'Your tax number',
  ],
  ['proposal', '/proposals', { text: 'Night shifts at the port.' }, 'Night shifts at the port.'],
  ['uploadRequest', '/upload-requests', { title: 'Rent contract' }, 'Rent contract'],
  [
    'officialFile',
    '/official-files',
    { title: 'Certificate of benefits', kind: 'certificate' },
    'Certificate of benefits',
  ],
]) {
  test(`a tapped ${type} push opens its item`, async ({ app, backend, phone }) => {
    await backend.changeCase('POST', path, body);
    await phone.tapNotification(type);
    await expect(app.getButton('Back')).toBeVisible();
    await expect(app.getText(expectedText)).toBeVisible();
  });
}

test('a received push refreshes what it names', async ({ page, backend }) => {
  await backend.changeCase('POST', '/messages', { threadId: 'thread-course', body: 'News' });
  await expect(page.getByRole('tab', { name: 'Mailboxes, 3 unread' })).toBeVisible();
});

test('a second push opens its own item over the first', async ({ app, backend, phone }) => {
  await app.pressButton(/Your bank details/);
  await app.getField('Reply').fill('Meant for the bank thread');
  await backend.changeCase('POST', '/messages', { threadId: 'thread-course', body: 'News about the course' });
  await phone.tapNotification('message');
  await expect(app.getMessage('News about the course')).toBeVisible();
  await expect(app.getField('Reply')).toHaveValue('');
});

test('a tap while locked opens its item after unlocking', async ({ app, backend, phone }) => {
  await phone.skipTime(LOCK_TIMEOUT_MS);
  await backend.changeCase(...DECISION);
  await phone.tapNotification('application');
  await app.pressButton('Unlock');
  await expect(app.getHeading('Unemployment benefit')).toBeVisible();
});

test('a tap while signed out opens its item after signing in, above the Overview', async ({ app, phone }) => {
  await app.signOut();
  await expect.poll(() => phone.listStoredKeys()).toEqual(['workline.installed']);
  await phone.setState({
    deliveredNotifications: [
      { identifier: 'push', target: { type: 'application', id: 'application-benefit' } },
    ],
  });
  await phone.tapNotification('application');
  await app.submitCredentials();
  await expect(app.getHeading('Unemployment benefit')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getButton('Refresh')).toBeVisible();
});

test('one client’s push does not follow the next client', async ({ app, backend, phone }) => {
  await backend.changeCase(...DECISION);
  await phone.tapNotification('application');
  await expect(app.getHeading('Unemployment benefit')).toBeVisible();
  await phone.skipTime(LOCK_TIMEOUT_MS);
  await app.pressButton('Sign out');
  await app.answerPrompt('Sign out');
  await app.pressButton('Sign in');
  await app.submitCredentials(TEST_LOGINS.empty);
  await expect(app.getText('Nothing new right now.')).toHaveCount(5);
  expect(backend.listRequests(/application-benefit/).map(({ clientId }) => clientId)).not.toContain(
    TEST_LOGINS.empty.clientId,
  );
});

test('a push for a missing item says so and leads on', async ({ app, backend, phone }) => {
  await backend.changeCase('POST', '/pushes', { type: 'message', id: 'no/such?thread' });
  await phone.tapNotification('message');
  await expect(app.getHeading('Not available')).toBeVisible();
  await app.pressButton('Go to Overview');
  await expect(app.getButton('Refresh')).toBeVisible();
});

test('a push of an unknown type opens the Overview', async ({ app, backend, phone }) => {
  await app.openFromMore('Applications');
  await backend.changeCase('POST', '/pushes', { type: 'survey', id: '1' });
  await phone.tapNotification('survey');
  await expect(app.getButton('Refresh')).toBeVisible();
});

test('a reminder fires two hours before an appointment without any signal, and opens it', async ({
  app,
  backend,
  phone,
}) => {
  const { startsAt } = (await backend.readCase()).appointments.find(({ id }) => id === 'appointment-office');
  const fireAt = Date.parse(startsAt) - 2 * HOUR_MS;
  await expect
    .poll(async () => (await phone.getState()).scheduledNotifications)
    .toContainEqual(
      expect.objectContaining({
        fireAt,
        title: 'You have an appointment soon',
        body: 'Open the app for the details.',
      }),
    );
  await phone.setState({ isOffline: true });
  await phone.skipTime(fireAt - Date.now());
  await phone.tapNotification('appointment');
  await app.pressButton('Unlock');
  await expect(app.getText('Your ID and your current CV')).toBeVisible();
});

test('a switched-off category reaches the backend and removes its reminders', async ({
  app,
  backend,
  phone,
}) => {
  await app.openFromMore('Notifications');
  await app.getByPrefix('switch', 'Appointments').click();
  await expect
    .poll(() => backend.listRequests(/push-registration/).at(-1).body)
    .toMatchObject({ prefs: { appointments: false, messages: true } });
  await expect
    .poll(async () => [
      ...new Set((await phone.getState()).scheduledNotifications.map(({ target }) => target.type)),
    ])
    .toEqual(['uploadRequest']);
});

test.describe('with notifications denied', () => {
  test.use({ initialDeviceState: { allowsNotifications: false } });

  test('the Overview works and the settings link to the phone’s', async ({ app }) => {
    await expect(app.getButton(/^Unread, Your bank details/)).toBeVisible();
    await app.openFromMore('Notifications');
    await expect(app.getButton('Open Settings')).toBeVisible();
  });
});
