import type { Locator } from '@playwright/test';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { expect, test } from './support/fixtures';
import { createPdf } from './support/sample-files';

const MAX_TAB_PRESSES = 80;
/** What an open keyboard leaves of a small phone's screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 310 };

async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} is not in the Tab order.`);
}

async function activateByKeyboard(target: Locator) {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
}

async function typeByKeyboard(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

async function submitFileByKeyboard(app) {
  const chooser = app.page.waitForEvent('filechooser');
  await activateByKeyboard(app.getButton('Choose file'));
  await (await chooser).setFiles(await createPdf('Document.pdf'));
  await expect(app.getGroup('Document.pdf')).toBeVisible();
  await activateByKeyboard(app.getButton('Submit'));
}

test('sign-in works by keyboard alone', async ({ app, page }) => {
  await page.goto('/');
  await activateByKeyboard(app.getButton('Sign in'));
  await typeByKeyboard(app.getField('Username'), TEST_LOGINS.busy.username);
  await typeByKeyboard(app.getField('Password'), `${TEST_LOGINS.busy.password}\n`);
  await expect(app.getText('Mara Lindqvist')).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(({ app }) => app.signIn());

  test('a reply works by keyboard alone', async ({ app }) => {
    await activateByKeyboard(app.getByPrefix('tab', 'Mailboxes'));
    await activateByKeyboard(app.getButton(/^Unread, Your bank details, Cash/));
    await typeByKeyboard(app.getField('Reply'), 'By keyboard.');
    await activateByKeyboard(app.getButton('Send'));
    await expect(app.getMessage('By keyboard.')).toContainText('Sent');
  });

  test('an upload works by keyboard alone', async ({ app }) => {
    await activateByKeyboard(app.getButton(/^Latest payslip/));
    await submitFileByKeyboard(app);
    await expect(app.getHeading('The agency has it')).toBeVisible();
  });

  test('a sick note works by keyboard alone', async ({ app }) => {
    await activateByKeyboard(app.getButton('Shortcuts'));
    await activateByKeyboard(app.getButton('Report a change'));
    await activateByKeyboard(app.getByPrefix('radio', 'Sick note'));
    await submitFileByKeyboard(app);
    await expect(app.getHeading('The agency has it')).toBeVisible();
  });

  test('focus moves into a sheet and back to its button', async ({ app, page }) => {
    await activateByKeyboard(app.getButton('Shortcuts'));
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(app.getButton('Shortcuts')).toBeFocused();
  });

  test('focus moves to the first error, which is a field that appeared last', async ({ app }) => {
    await app.openShortcut('New message');
    await app.chooseOption('Mailbox', 'Benefits');
    await app.pressButton('Send');
    await expect(app.getButton('Topic, Choose')).toBeFocused();
  });

  test('the result of sending is announced', async ({ app, phone }) => {
    await app.pressButton(/Your bank details/);
    await app.sendReply('Announced.');
    await expect.poll(() => phone.listAnnouncements()).toContain('Your bank details: Sent');
  });

  test.describe('at 200% text', () => {
    test.use({ initialDeviceState: { fontScale: 2 } });

    test('a long reply and Send fit above the keyboard', async ({ app, page }) => {
      await app.pressButton(/Your bank details/);
      await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
      await app.getField('Reply').fill('A long reply. '.repeat(30));
      await expect(app.getField('Reply')).toBeInViewport({ ratio: 1 });
      await expect(app.getButton('Send')).toBeInViewport({ ratio: 1 });
    });
  });
});
