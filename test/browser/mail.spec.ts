import { expect, test } from './support/fixtures';
import { createPdf } from './support/sample-files';

test.beforeEach(({ app }) => app.signIn());

test('a row says that it is unread until its thread is opened', async ({ app, backend }) => {
  await app.selectTab('Mailboxes');
  await app.pressButton(/^Unread, Your bank details, Cash benefits/);
  await backend.waitForResponse(/POST \/threads\/thread-bank\/read/);
  await app.pressButton('Back');
  await expect(app.getButton(/^Your bank details, Cash benefits/)).toBeVisible();
});

test('a thread that was never opened can be read offline', async ({ app, page, phone }) => {
  await phone.setState({ isOffline: true });
  await page.reload();
  await app.pressButton(/Question about your side income/);
  await expect(app.getMessage('How many hours a week')).toBeVisible();
});

test('links and phone numbers in a message open', async ({ app, page, phone }) => {
  await app.pressButton(/Question about your side income/);
  await page.getByRole('link', { name: 'example.org/side-income' }).click();
  await page.getByRole('link', { name: '+49 40 66969 123' }).click();
  await expect
    .poll(() => phone.openedLinks)
    .toEqual(['https://example.org/side-income', 'tel:+494066969123']);
});

test('markup in a message stays text', async ({ app }) => {
  const body = '<b>bold</b> {{count}} $t(actions.send) javascript:alert(1)';
  await app.pressButton(/Your bank details/);
  await app.sendReply(body);
  await expect(app.getMessage(body)).toContainText('Sent');
  await expect(app.getMessage(body).getByRole('link')).toHaveCount(0);
});

test('a double tap on Send sends one reply', async ({ app, backend }) => {
  await app.pressButton(/Your bank details/);
  await app.getField('Reply').fill('Only once.');
  await app.getButton('Send').dblclick();
  await expect(app.getMessage('Only once.')).toContainText('Sent');
  expect(await backend.listCreated('messages')).toHaveLength(1);
});

test('a new message arrives with its attachment', async ({ app, backend }) => {
  await app.fillNewMessage('My CV', 'Here it is.');
  await app.attachFile('Choose file', await createPdf('CV.pdf'));
  await app.pressButton('Send');
  await expect(app.getMessage('Here it is.')).toContainText('Sent');
  expect(await backend.listCreated('messages')).toMatchObject([{ attachments: [{ fileName: 'CV.pdf' }] }]);
});

test('changing the mailbox offers its own topics', async ({ app }) => {
  await app.fillNewMessage('Subject', 'Text');
  await app.chooseOption('Mailbox', 'Benefits');
  await app.pressButton('Topic, Choose');
  await expect(app.getByPrefix('radio', 'Cash benefits')).toBeVisible();
  await expect(app.getByPrefix('radio', 'Counselling')).toHaveCount(0);
});

test('text over a limit stays in its field with an error', async ({ app, page, backend }) => {
  await app.fillNewMessage('s'.repeat(101), 'b'.repeat(4001));
  await app.pressButton('Send');
  await expect(page.getByRole('alert')).toContainText(['at most 100 characters', 'at most 4000 characters']);
  await expect(app.getField('Message')).toHaveValue('b'.repeat(4001));
  expect(backend.listRequests(/POST \/threads/)).toEqual([]);
});

test.describe('drafts', () => {
  test('a draft survives a restart and is not sent by itself', async ({ app, page, backend }) => {
    await app.fillNewMessage('Half done', 'First line');
    await page.goto('/');
    await app.openShortcut('New message');
    await expect(app.getField('Message')).toHaveValue('First line');
    await expect(app.getButton('Topic, Counselling')).toBeVisible();
    expect(backend.listRequests(/POST \/threads/)).toEqual([]);
  });

  test('the form is empty after its draft was sent', async ({ app }) => {
    await app.fillNewMessage('Finished', 'All of it');
    await app.pressButton('Send');
    await expect(app.getMessage('All of it')).toContainText('Sent');
    await app.pressButton('Back');
    await app.openShortcut('New message');
    await expect(app.getField('Message')).toHaveValue('');
  });

  test('a restored draft can be discarded', async ({ app }) => {
    await app.fillNewMessage('Outdated', 'No longer true');
    await app.pressButton('Back');
    await app.openShortcut('New message');
    await app.pressButton('Discard draft');
    await app.answerPrompt('Discard');
    await expect(app.getField('Message')).toHaveValue('');
  });

  test('a reply being typed survives its new thread getting a server id', async ({ app, phone }) => {
    await phone.setState({ isOffline: true });
    await app.fillNewMessage('Offline', 'First message');
    await app.pressButton('Send');
    await app.getField('Reply').fill('One more thing');
    await phone.setState({ isOffline: false });
    await expect(app.getMessage('First message')).toContainText('Sent');
    await expect(app.getField('Reply')).toHaveValue('One more thing');
  });
});

test.describe('search', () => {
  for (const [scope, query] of [
    ['the subject, ignoring case and accents', 'TRÁVEL'],
    ['the topic', 'reimbursement'],
    ['the text', 'original ticket'],
  ]) {
    test(`finds ${scope} offline`, async ({ app, page, phone }) => {
      await phone.setState({ isOffline: true });
      await app.selectTab('Mailboxes');
      await page.getByRole('searchbox').fill(query);
      await expect(app.getText(/^1 result\.$/)).toBeVisible();
      await expect(app.getButton(/^Travel costs/)).toBeVisible();
    });
  }
});
