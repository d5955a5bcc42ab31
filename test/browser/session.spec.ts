import { MINUTE_MS } from '@/constants/durations';
import { LOCK_TIMEOUT_MS } from '@/constants/limits';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { expect, test, type Drivers } from './support/fixtures';

const { busy, empty } = TEST_LOGINS;
const WRONG_CREDENTIALS = { ...busy, password: 'wrong' };

test.describe('sign-in', () => {
  test.beforeEach(({ app }) => app.page.goto('/sign-in'));

  test('empty fields get errors, the first is focused, and nothing is sent', async ({
    app,
    page,
    backend,
  }) => {
    await app.pressButton('Sign in');
    await expect(page.getByRole('alert')).toContainText(['Enter your username.', 'Enter your password.']);
    await expect(app.getField('Username')).toBeFocused();
    expect(backend.listRequests(/sign-in/)).toEqual([]);
  });

  test('a password of 129 characters is refused and kept', async ({ app }) => {
    await app.submitCredentials({ ...busy, password: 'x'.repeat(129) });
    await expect(app.getAlert('at most 128 characters')).toBeVisible();
    await expect(app.getField('Password')).toHaveValue('x'.repeat(129));
  });

  test('an unreachable server keeps the form for another try', async ({ app, backend }) => {
    await backend.addFailure('POST /auth/sign-in', 'dropRequest', { count: 1 });
    await app.submitCredentials();
    await expect(app.getAlert('Check your connection and try again')).toBeVisible();
    await app.pressButton('Sign in');
    await expect(app.getText('Mara Lindqvist')).toBeVisible();
  });

  test('a double tap counts as one attempt', async ({ app, backend }) => {
    await backend.addFailure('POST /auth/sign-in', 'holdReply');
    await app.submitCredentials(WRONG_CREDENTIALS);
    await app.pressButton('Sign in');
    await backend.clearFailures();
    await expect(app.getAlert(/username or password/i)).toBeVisible();
    expect(backend.listRequests(/sign-in/)).toHaveLength(1);
  });

  test('five failures show the server’s lock message beside the hotline', async ({ app, page }) => {
    for (let attempt = 0; attempt < 5; attempt++) {
      const response = page.waitForResponse(/auth\/sign-in/);
      await app.submitCredentials(WRONG_CREDENTIALS);
      await response;
      await expect(app.getButton('Sign in')).toHaveAttribute('aria-busy', 'false');
    }
    await expect(app.getAlert('Your account is locked after five failed attempts.')).toBeVisible();
    await expect(app.getButton(/^Call hotline/)).toBeVisible();
  });

  test('notification permission is asked only after signing in', async ({ app, phone }) => {
    await expect(app.getField('Username')).toBeVisible();
    expect((await phone.getState()).notificationPermission).toBe('undetermined');
    await app.submitCredentials();
    await expect.poll(async () => (await phone.getState()).notificationPermission).toBe('granted');
  });
});

test.describe('token renewal', () => {
  async function sendReplyAfter(control: string, { app, backend }: Omit<Drivers, 'phone'>) {
    await app.signIn();
    await app.pressButton(/Your bank details/);
    await backend.waitForResponse(/POST \/threads\/thread-bank\/read/);
    await backend.waitForResponse(/GET \/threads\/thread-bank$/);
    await app.getField('Reply').fill('Typed before the session ended.');
    await backend.changeCase('POST', control);
    await app.pressButton('Send');
  }

  test('an expired token is renewed silently', async ({ app, backend }) => {
    await sendReplyAfter('/expire-access-tokens', { app, backend });
    await expect(app.getMessage('Typed before')).toContainText('Sent');
    expect(backend.listRequests(/auth\/refresh/)).toHaveLength(1);
  });

  test('after a refused refresh, the queue resumes for the same client', async ({ app, backend }) => {
    await sendReplyAfter('/revoke-sessions', { app, backend });
    await expect(app.getText('Please sign in again.')).toBeVisible();
    await app.submitCredentials();
    await expect
      .poll(() => backend.listCreated('messages'))
      .toMatchObject([{ body: 'Typed before the session ended.' }]);
  });

  test('another client is warned, and then neither sees nor sends the queue', async ({
    app,
    page,
    backend,
  }) => {
    await sendReplyAfter('/revoke-sessions', { app, backend });
    await app.submitCredentials(empty);
    await expect(page.getByRole('dialog')).not.toContainText(/Mara|Typed before|bank/);
    await app.answerPrompt('Delete and sign in');
    await expect(app.getText('Nothing new right now.')).toHaveCount(5);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/mara|Typed before|bank/i);
    expect(
      backend.listRequests(/POST \/threads/).filter(({ clientId }) => clientId === empty.clientId),
    ).toEqual([]);
  });
});

test.describe('lock', () => {
  test.beforeEach(({ app }) => app.signIn());

  test('10 minutes in the background do not lock', async ({ app, phone }) => {
    await phone.skipTime(10 * MINUTE_MS);
    await app.pressButton(/Your bank details/);
    await expect(app.getField('Reply')).toBeVisible();
  });

  test('15 minutes in the background hide an open form and keep its text', async ({ app, phone }) => {
    await app.fillNewMessage('Subject', 'Half a sentence');
    await phone.skipTime(LOCK_TIMEOUT_MS);
    await expect(app.getField('Message')).toBeHidden();
    await app.pressButton('Unlock');
    await expect(app.getField('Message')).toHaveValue('Half a sentence');
  });

  test('a restart does not unlock', async ({ app, page, phone }) => {
    await phone.skipTime(LOCK_TIMEOUT_MS);
    await page.reload();
    await expect(app.getHeading('Locked')).toBeVisible();
    await expect(app.getText('Mara Lindqvist')).toBeHidden();
  });

  test('the password unlocks when biometrics fail', async ({ app, phone }) => {
    await phone.setState({ passesUnlock: false });
    await phone.skipTime(LOCK_TIMEOUT_MS);
    await app.pressButton('Unlock');
    await app.pressButton('Use password');
    await app.getField('Password').fill(busy.password);
    await app.pressButton('Sign in');
    await expect(app.getText('Mara Lindqvist')).toBeVisible();
  });

  test('an open sheet does not show above the lock', async ({ app, page, phone }) => {
    await app.pressButton(/^Latest payslip/);
    await app.pressButton(/^Matter/);
    await phone.skipTime(LOCK_TIMEOUT_MS);
    await expect(app.getHeading('Locked')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('mail that arrives behind the lock stays unread', async ({ app, page, backend, phone }) => {
    await app.pressButton(/Your bank details/);
    await backend.waitForResponse(/read$/);
    await phone.skipTime(LOCK_TIMEOUT_MS);
    await backend.changeCase('POST', '/messages', { threadId: 'thread-bank', body: 'A second question.' });
    await expect(page.getByText('A second question.')).toBeAttached();
    expect(backend.listRequests(/read$/)).toHaveLength(1);
  });

  test('the app switcher sees a cover', async ({ app, page, phone }) => {
    await phone.setAppState('inactive');
    await expect(app.getHeading('Workline')).toBeVisible();
    expect(await page.evaluate(() => document.elementFromPoint(100, 55).textContent)).not.toContain('Mara');
  });
});

test('signing out offline warns about unsent items', async ({ app, page, phone }) => {
  await app.signIn();
  await phone.setState({ isOffline: true });
  await app.pressButton(/Your bank details/);
  await app.sendReply('Waiting.');
  await app.pressButton('Back');
  await app.openFromMore('Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 item has not been confirmed');
  await app.answerPrompt('Sign out');
  await expect.poll(() => phone.listStoredKeys()).toEqual(['workline.installed']);
});
