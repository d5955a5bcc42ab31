import { expect, test } from './support/fixtures';
import { createImage } from './support/sample-files';

let tapCount: number;

test.beforeEach(async ({ app, page }) => {
  await app.signIn();
  tapCount = 0;
  await page.exposeFunction('recordTap', () => tapCount++);
  await page.evaluate(() => addEventListener('pointerdown', () => window.recordTap(), { capture: true }));
});

test('reading a new message takes 1 tap', async ({ app }) => {
  await app.pressButton(/^Unread, Your bank details/);
  await expect(app.getMessage('Your bank returned our last payment.')).toBeVisible();
  expect(tapCount).toBe(1);
});

test('directions take 1 tap and carry the whole address', async ({ app, phone }) => {
  await app.pressButton('Directions');
  await expect
    .poll(() => phone.openedLinks)
    .toEqual([expect.stringContaining(encodeURIComponent('Harbour Street 14, Room 2.07, 20457 Northport'))]);
  expect(tapCount).toBe(1);
});

test('adding to the calendar takes 2 taps', async ({ app }) => {
  await app.pressButton(/In person, Placement adviser/);
  await app.pressButton('Add to calendar');
  await expect(app.getText('Added to your calendar')).toBeVisible();
  expect(tapCount).toBe(2);
});

test('answering a proposal takes 4 taps', async ({ app, backend }) => {
  await app.pressButton(/^New, Warehouse coordinator/);
  await app.pressButton('Answer');
  await app.selectRadio('Yes, I applied');
  await app.pressButton('Send');
  await expect
    .poll(() => backend.listRequests(/POST \/threads$/))
    .toMatchObject([{ status: 200, body: { mailbox: 'placement', proposalId: 'proposal-warehouse' } }]);
  expect(tapCount).toBe(4);
});

test('sending a requested photo takes 2 taps', async ({ app, page, backend }) => {
  await app.attachFile('Take photo for Latest payslip', await createImage(page, 'camera.jpg'), 'Photo 1.jpg');
  await app.pressButton('Submit');
  expect(await app.waitForReceipt(backend)).toMatchObject([{ matterId: 'request-payslip' }]);
  expect(tapCount).toBe(2);
});

test('reporting a sick note with a photo takes 5 taps', async ({ app, page, backend }) => {
  await app.reportSickNote(await createImage(page, 'camera.jpg'));
  expect(await app.waitForReceipt(backend)).toMatchObject([{ matterType: 'change' }]);
  expect(tapCount).toBe(5);
});

test('saying "I can’t attend" takes 4 taps', async ({ app }) => {
  await app.pressButton(/In person, Placement adviser/);
  await app.pressButton('I can’t attend');
  await expect(app.getText('The appointment stands until the agency answers.')).toBeVisible();
  await app.selectRadio('Illness');
  await app.pressButton('Send');
  await expect(app.getMessage('at 09:00. The reason is illness.')).toContainText('Sent');
  await expect(app.getHeading('Placement')).toBeVisible();
  expect(tapCount).toBe(4);
});
