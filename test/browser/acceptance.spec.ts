import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { expect, test } from './support/fixtures';
import { createImage, createPdf } from './support/sample-files';

test('check 1: sign-in error', async ({ app, page, phone }) => {
  await page.goto('/');
  await app.pressButton('Sign in');
  await app.submitCredentials({ ...TEST_LOGINS.busy, password: 'wrong' });
  await expect(app.getAlert(/username or password/i)).toBeVisible();
  expect(await phone.listStoredKeys()).toEqual([]);
});

test('check 2: empty overview', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.empty);
  await expect(page.getByRole('region').filter({ hasText: 'Nothing new right now.' })).toHaveCount(5);
});

test('check 3: reply to the agency', async ({ app, page, backend }) => {
  await app.signIn();
  await app.selectTab('Mailboxes, 2 unread');
  await app.pressButton(/^Unread, Your bank details/);
  await app.sendReply('My account number is unchanged.');
  await expect(app.getMessage('My account number is unchanged.')).toContainText('Sent');
  await app.pressButton('Back');
  await expect(page.getByRole('tab', { name: 'Mailboxes, 1 unread' })).toBeVisible();
  expect(await backend.listCreated('messages')).toMatchObject([{ body: 'My account number is unchanged.' }]);
});

test('check 4: offline queue', async ({ app, context, backend }) => {
  await app.signIn();
  await context.setOffline(true);
  await app.fillNewMessage('Course dates', 'When does the course start?');
  await app.pressButton('Send');
  await expect(app.getMessage('When does the course start?')).toContainText(/Sending.*Not received yet/);
  expect(await backend.listCreated('threads')).toEqual([]);

  await context.setOffline(false);
  await expect(app.getMessage('When does the course start?')).toContainText('Sent');
  expect(await backend.listCreated('threads')).toMatchObject([
    { mailbox: 'placement', subject: 'Course dates' },
  ]);
});

test('check 5: add to calendar', async ({ app, backend, phone }) => {
  const { startsAt, endsAt } = (await backend.readCase()).appointments.find(
    ({ id }) => id === 'appointment-office',
  );
  await app.signIn();
  await app.pressButton(/In person, Placement adviser/);
  await app.pressButton('Add to calendar');
  await expect(app.getText('Added to your calendar')).toBeVisible();
  expect((await phone.getState()).calendarEvents).toMatchObject([
    {
      startsAt: new Date(startsAt).toISOString(),
      endsAt: new Date(endsAt).toISOString(),
      location: 'Harbour Street 14, Room 2.07, 20457 Northport',
    },
  ]);
});

test('check 6: no directions for phone appointments', async ({ app }) => {
  await app.signIn();
  await app.pressButton(/Phone, Benefits team/);
  await expect(app.getButton('Add to calendar')).toBeVisible();
  await expect(app.getButton('Directions')).toHaveCount(0);
});

test('check 7: upload size limit', async ({ app }) => {
  await app.signIn();
  await app.attachToRequest([
    await createPdf('Contract.pdf', 12_000_000),
    await createPdf('Payslip.pdf', 3_000_000),
  ]);
  await expect(app.getAlert('Contract.pdf was not added. It is 12 MB and the limit is 10 MB.')).toBeVisible();
  await expect(app.getGroup('Payslip.pdf')).toContainText('PDF · 3 MB');
});

test('check 8: sick-note report', async ({ app, page, backend }) => {
  await app.signIn();
  await app.reportSickNote(await createImage(page, 'camera.jpg'));
  await expect(app.getHeading('The agency has it')).toBeVisible();
  const [{ referenceNo }] = await backend.listCreated('changeReports');
  await expect(app.getText(referenceNo)).toBeVisible();

  await app.pressButton('Done');
  await app.selectTab('Documents');
  await app.selectTab('Submitted');
  await expect(app.getButton(`Sick note, ${referenceNo}, 1 file, Today`)).toBeVisible();
});

test('check 9: decision PDFs without consent', async ({ app, backend }) => {
  await app.signIn(TEST_LOGINS.noConsent);
  await app.selectTab('Documents');
  await app.selectTab('Decisions & certificates');
  await expect(app.getText('You can give your consent in the agency’s web portal.')).toBeVisible();
  await backend.waitForResponse(/GET \/profile/);
  expect(backend.listRequests(/official-files/)).toEqual([]);
});

test('check 10: application status update', async ({ app, page, backend, phone }) => {
  await app.signIn();
  await backend.waitForResponse(/PUT \/push-registration/);
  await backend.changeCase('PATCH', '/applications/application-benefit', { status: 'decided' });
  await phone.tapNotification('application');
  await expect(app.getHeading('Unemployment benefit')).toBeVisible();
  await expect(page.getByRole('listitem').last()).toContainText('Decided');
});

test('check 11: anonymous feedback', async ({ app, page, backend }) => {
  await page.goto('/');
  await app.pressButton('Feedback');
  await app.selectRadio('4 stars');
  await app.getField('Your feedback').fill('Easy to use.');
  await app.pressButton('Send');
  await expect(app.getHeading('Thank you')).toBeVisible();
  const [{ body, headers }] = backend.listRequests(/POST \/feedback/);
  expect(body).toEqual({
    rating: 4,
    text: 'Easy to use.',
    appVersion: expect.any(String),
    sentAt: expect.any(String),
  });
  expect(headers).not.toHaveProperty('authorization');
  expect(headers).not.toHaveProperty('cookie');
});

test('check 12: sign-out wipes data', async ({ app, page, phone }) => {
  await app.signIn();
  await app.attachToRequest([await createPdf('Payslip.pdf')]);
  await app.pressButton('Back');
  await app.signOut();
  await expect.poll(() => phone.listStoredKeys()).toEqual(['workline.installed']);

  await phone.setState({ isOffline: true });
  await page.goto('/mailboxes/thread-bank');
  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Mara|bank/);
});
