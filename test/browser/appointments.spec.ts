import { DAY_MS } from '@/constants/durations';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const OFFICE_PATH = '/appointments/appointment-office';

async function addToCalendar(app: AppDriver) {
  await app.pressButton(/In person, Placement adviser/);
  await app.pressButton('Add to calendar');
}

test.beforeEach(({ app }) => app.signIn());

test('Past lists the last 90 days only', async ({ app }) => {
  await app.selectTab('Appointments');
  await app.selectTab('Past');
  await expect(app.getButton(/, \d\d:\d\d,/)).toContainText(['10:30', '13:00']);
  await expect(app.getButton(/08:30/)).toHaveCount(0);
});

test('a cancelled appointment stays in the list, labelled', async ({ app }) => {
  await app.selectTab('Appointments');
  await expect(app.getButton(/Careers coach, Cancelled$/)).toBeVisible();
});

test('Copy address copies the whole address', async ({ app, page }) => {
  await app.pressButton(/In person, Placement adviser/);
  await app.pressButton('Copy address');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Harbour Street 14, Room 2.07\n20457 Northport');
});

test('Join opens a video appointment’s link', async ({ app, backend, phone }) => {
  const { joinUrl } = (await backend.readCase()).appointments.find(({ kind }) => kind === 'video');
  await app.pressButton(/Video, Training adviser/);
  await app.pressButton('Join');
  await expect.poll(() => phone.openedLinks).toEqual([joinUrl]);
});

test('"I missed it" needs a written reason for "Another reason"', async ({ app, page, backend }) => {
  await page.goto('/appointments/appointment-past');
  await app.pressButton('I missed it');
  await app.selectRadio('Another reason');
  await app.pressButton('Send');
  await expect(app.getAlert('Write your reason.')).toBeVisible();
  await app.getField('Your reason').fill('My train was cancelled.');
  await app.pressButton('Send');
  await expect
    .poll(() => backend.listCreated('messages'))
    .toMatchObject([
      {
        body: expect.stringMatching(
          /^I missed my appointment on .* at 10:30\. My reason:\s+My train was cancelled\./,
        ),
      },
    ]);
});

test.describe('calendar', () => {
  test('adding twice makes one event', async ({ app, phone }) => {
    await addToCalendar(app);
    await app.pressButton('Add to calendar again');
    await expect(app.getText('Your calendar is up to date')).toBeVisible();
    expect((await phone.getState()).calendarEvents).toHaveLength(1);
  });

  test('the Overview offers to update the event of a moved appointment', async ({ app, backend, phone }) => {
    const startsAt = new Date(Math.round(Date.now() / DAY_MS + 5) * DAY_MS).toISOString();
    await addToCalendar(app);
    await app.pressButton('Back');
    await backend.changeCase('PATCH', OFFICE_PATH, { startsAt });
    await app.pressButton('Update calendar');
    await expect.poll(async () => (await phone.getState()).calendarEvents).toMatchObject([{ startsAt }]);
  });

  test('a cancelled appointment offers to remove its event', async ({ app, backend, phone }) => {
    await addToCalendar(app);
    await backend.changeCase('PATCH', OFFICE_PATH, { state: 'cancelled' });
    await app.pressButton('Remove from calendar');
    await expect.poll(async () => (await phone.getState()).calendarEvents).toEqual([]);
  });

  test('a denied permission is explained with a link to Settings', async ({ app, phone }) => {
    await phone.setState({ allowsCalendar: false });
    await addToCalendar(app);
    await expect(app.getAlert('The app needs access to your calendar')).toBeVisible();
    await expect(app.getButton('Open Settings')).toBeVisible();
  });

  test('a phone without a writable calendar gets an explanation and no link', async ({ app, phone }) => {
    await phone.setState({ hasWritableCalendar: false });
    await addToCalendar(app);
    await expect(app.getAlert('no calendar that the app can write to')).toBeVisible();
    await expect(app.getButton('Add to calendar')).toBeVisible();
  });
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the agency’s time comes first and the local time beside it', async ({ app, page, backend }) => {
    const { id } = await backend.changeCase('POST', '/appointments', {
      startsAt: '2027-03-29T07:00:00Z',
      kind: 'phone',
    });
    await page.goto(`/appointments/${id}`);
    await expect(app.getText('09:00 – 09:45 · 03:00 where you are')).toBeVisible();
  });

  test('a date without a time does not shift', async ({ app, backend }) => {
    await backend.changeCase('POST', '/upload-requests', { title: 'Rent contract', dueDate: '2026-03-02' });
    await app.pressButton('Refresh');
    await expect(app.getButton(/^Rent contract, Due Monday, 2 March/)).toBeVisible();
  });
});
