import { DAY_MS } from '@/constants/durations';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { CASE_SCENES } from './scenes/case-scenes';
import { openScene } from './scenes';
import { expect, test } from './support/fixtures';

test('without a duty there is no notice', async ({ app }) => {
  await app.signIn(TEST_LOGINS.empty);
  await expect(app.getText('Do next')).toHaveCount(0);
});

test('an unknown link leads back to the start', async ({ app, page }) => {
  await page.goto('/no-such-page');
  await app.pressButton('Go to the start');
  await expect(app.getText('does not generate sign-in codes')).toBeVisible();
});

test('an error while rendering leads back to the Overview', async ({ app, backend, phone }) => {
  await openScene(CASE_SCENES['render-error'], { app, backend, phone });
  await app.pressButton('Go to the start');
  await expect(app.getButton('Refresh')).toBeVisible();
});

test('"Try again" loads a list even while the overview fails', async ({ app, backend, phone }) => {
  await openScene(CASE_SCENES['mailboxes-error'], { app, backend, phone });
  await backend.clearFailures();
  await backend.addFailure('GET /overview', 'status');
  await app.pressButton('Try again');
  await expect(app.getButton(/Your bank details/)).toBeVisible();
});

test('a visitor can call the hotline', async ({ app, page, phone }) => {
  await page.goto('/');
  await app.pressButton('Help & hotline');
  await app.pressButton(/^Call hotline, \+49 30 23125 000, (Open|Closed) now$/);
  await expect.poll(() => phone.openedLinks).toEqual(['tel:+493023125000']);
});

test.describe('signed in', () => {
  // Without a push registration, only the action under test can refresh the data.
  test.beforeEach(async ({ app, backend }) => {
    await backend.addFailure('PUT /push-registration', 'status');
    await app.signIn();
  });

  for (const [card, expectedHeading] of [
    ['Appointments', 'Appointments'],
    ['Messages', 'Mailboxes'],
    ['Upload requests', 'Documents'],
    ['Placement proposals', 'Placement proposals'],
    ['Applications', 'Applications'],
  ]) {
    test(`the ${card} card leads to its list`, async ({ app }) => {
      await app.pressButton(new RegExp(`^${card}, \\d, See all$`));
      await expect(app.getHeading(expectedHeading)).toBeVisible();
    });
  }

  test('a mailbox counter opens its own mailbox', async ({ app }) => {
    await app.pressButton('Placement, 0 unread');
    await expect(app.getButton(/^Forklift licence course/)).toBeVisible();
  });

  test('returning to the foreground refreshes', async ({ app, backend, phone }) => {
    await backend.changeCase('POST', '/upload-requests', { title: 'Rent contract' });
    await phone.skipTime(0);
    await expect(app.getButton(/^Rent contract/)).toBeVisible();
  });

  test('an offline start shows the cached data and its age', async ({ app, page, phone }) => {
    await phone.setState({ isOffline: true });
    await page.reload();
    await expect(app.getText(/^No connection\. Last updated: \w+, \d\d:\d\d\.$/)).toBeVisible();
    await expect(app.getButton(/Your bank details/)).toBeVisible();
  });

  test('data over a day old says so', async ({ app, phone }) => {
    await phone.setState({ isOffline: true });
    await phone.skipTime(1.1 * DAY_MS);
    await app.pressButton('Unlock');
    await expect(app.getText('This is more than a day old')).toBeVisible();
  });

  test('the other duties are one tap away, most urgent first', async ({ app }) => {
    await app.pressButton('2 more things to do');
    await expect(app.getButton(/^(Send|Answer)/)).toContainText([
      'Latest payslip',
      'Course offer',
      'Warehouse coordinator',
    ]);
  });

  for (const [change, path, body, expectedDuty] of [
    [
      'a cancelled appointment',
      '/appointments/appointment-office',
      { state: 'cancelled' },
      /^Do next: .* is cancelled$/,
    ],
    [
      'a moved appointment',
      '/appointments/appointment-office',
      { startsAt: '2031-05-05T10:00:00Z' },
      /^Do next: Check your changed appointment: Monday, 5 May, 12:00$/,
    ],
  ]) {
    test(`${change} is the next duty until it is opened`, async ({ app, backend }) => {
      await backend.changeCase('PATCH', path, body);
      await app.pressButton('Refresh');
      await app.pressButton(expectedDuty);
      await app.pressButton('Back');
      await expect(app.getButton(/^Do next: Send “Latest payslip”/)).toBeVisible();
    });
  }

  test('the agency’s service notice is shown', async ({ app, backend, phone }) => {
    await backend.setServiceStatus({ notice: 'Maintenance tonight.' });
    await phone.skipTime(0);
    await expect(app.getText('From the agency: Maintenance tonight.')).toBeVisible();
  });

  test('"Update needed" shows the hotline and keeps unsent items', async ({ app, backend, phone }) => {
    await backend.addFailure('POST /threads/{id}/messages', 'status');
    await app.pressButton(/Your bank details/);
    await app.sendReply('Kept through the update.');
    await backend.setServiceStatus({ minimumAppVersion: '99.0' });
    await phone.skipTime(0);
    await expect(app.getHeading('Update needed')).toBeVisible();
    await expect(app.getButton(/^Call hotline/)).toBeVisible();

    await backend.setServiceStatus({});
    await app.page.goto('/not-sent');
    await expect(app.getText('Kept through the update.')).toBeVisible();
  });
});
