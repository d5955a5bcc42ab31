import { MINUTE_MS } from '@/constants/durations';
import { OUTBOX_EXPIRY_MS } from '@/constants/limits';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { createPdf } from './support/sample-files';

const REPLY_ROUTE = 'POST /threads/{id}/messages';

async function replyAndOpenUnsentList(app: AppDriver) {
  await app.pressButton(/Your bank details/);
  await app.sendReply('My first wording.');
  await app.pressButton('Back');
  await app.pressButton(/^Do next: (Keep the app open|Check 1 item)/);
  await expect(app.getHeading('Not sent yet')).toBeVisible();
}

test.beforeEach(({ app }) => app.signIn());

test('a lost response leads to one message', async ({ app, backend }) => {
  await backend.addFailure(REPLY_ROUTE, 'dropReply', { count: 1 });
  await app.pressButton(/Your bank details/);
  await app.sendReply('Exactly once.');
  await expect(app.getMessage('Exactly once.')).toContainText('Sent');
  expect(await backend.listCreated('messages')).toHaveLength(1);
});

test('a restart in mid-upload resumes with the same key and leads to one document', async ({
  app,
  page,
  backend,
}) => {
  await backend.addFailure('POST /documents', 'noAnswer', { count: 1 });
  await app.submitToRequest([await createPdf('Payslip.pdf')]);
  await expect.poll(() => backend.listRequests(/POST \/documents/)).toHaveLength(1);
  await expect(app.getText('Reference number')).toHaveCount(0);

  await page.reload();
  await expect(app.getHeading('The agency has it')).toBeVisible();
  const [firstKey, secondKey] = backend
    .listRequests(/POST \/documents/)
    .map(({ headers }) => headers['idempotency-key']);
  expect(secondKey).toBe(firstKey);
  expect(await backend.listCreated('documents')).toHaveLength(1);
});

test('a slow upload shows its real progress', async ({ app, page, context }) => {
  await app.attachToRequest([await createPdf('Payslip.pdf', 9_000_000)]);
  const session = await context.newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 200_000,
  });
  await app.pressButton('Submit');
  await expect(page.getByRole('progressbar', { name: 'Payslip.pdf' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );
});

test('a failed file is sent again without the others', async ({ app, backend }) => {
  await backend.addFailure('POST /documents', 'status', { status: 500, fileName: '2.pdf', count: 1 });
  await app.submitToRequest(await Promise.all(['1.pdf', '2.pdf', '3.pdf'].map((name) => createPdf(name))));
  await expect(app.getHeading('The agency has it')).toBeVisible();
  const sentNames = backend.listRequests(/POST \/documents/).map(({ body }) => body.fileName);
  expect(sentNames.sort()).toEqual(['1.pdf', '2.pdf', '2.pdf', '3.pdf']);
});

test('a refused file can be replaced, and only then is there a receipt', async ({ app, backend }) => {
  await backend.addFailure('POST /documents', 'status', { status: 413, fileName: 'Large.pdf' });
  await app.submitToRequest([await createPdf('Small.pdf'), await createPdf('Large.pdf')]);
  await expect(app.getGroup('Large.pdf')).toContainText('The file is too large for the agency.');
  await expect(app.getText('Reference number')).toHaveCount(0);

  await app.pressButton('Replace');
  await app.pickFiles('Choose file', await createPdf('Smaller.pdf'));
  await expect(app.getHeading('The agency has it')).toBeVisible();
  expect(await backend.listCreated('documents')).toMatchObject([
    { fileName: 'Small.pdf' },
    { fileName: 'Smaller.pdf' },
  ]);
});

test('several files cannot replace one', async ({ app, backend }) => {
  await backend.addFailure('POST /documents', 'status', { status: 415 });
  await app.submitToRequest([await createPdf('Refused.pdf')]);
  await app.pressButton('Replace');
  await app.pickFiles('Choose file', [await createPdf('1.pdf'), await createPdf('2.pdf')]);
  await expect(app.getAlert('Choose only one file here.')).toBeVisible();
  await expect(app.getGroup('Refused.pdf')).toBeVisible();
});

test('discarding a submission in flight warns that it may have arrived, and leads back', async ({
  app,
  page,
  backend,
}) => {
  await backend.addFailure('POST /documents', 'noAnswer');
  await app.submitToRequest([await createPdf('Payslip.pdf')]);
  await expect.poll(() => backend.listRequests(/POST \/documents/)).toHaveLength(1);
  await app.pressButton('Discard');
  await expect(page.getByRole('dialog')).toContainText('Its arrival is not confirmed.');
  await app.answerPrompt('Discard');
  await expect(app.getButton('Refresh')).toBeVisible();
});

test('a failed item is the first thing on the Overview', async ({ app, phone }) => {
  await phone.setState({ isOffline: true });
  await app.submitToRequest([await createPdf('Payslip.pdf')]);
  await app.pressButton('Close');
  await phone.skipTime(3 * OUTBOX_EXPIRY_MS);
  await app.pressButton('Unlock');
  await expect(app.getButton('Do next: Check 1 item whose sending failed')).toBeInViewport();
});

test('files for a withdrawn request can go to another matter', async ({ app, backend }) => {
  await backend.addFailure('GET /overview', 'dropRequest');
  await app.attachToRequest([await createPdf('Payslip.pdf')]);
  await backend.changeCase('DELETE', '/upload-requests/request-payslip');
  await app.pressButton('Submit');
  await expect(app.getHeading('Sending has stopped')).toBeVisible();
  await app.pressButton('Edit');
  await app.chooseOption('Matter', 'General');
  await app.pressButton('Submit');
  await expect(app.getHeading('The agency has it')).toBeVisible();
  expect(await backend.listCreated('documents')).toMatchObject([
    { fileName: 'Payslip.pdf', matterType: 'general' },
  ]);
});

test('a reply to a closed thread can leave as a new message', async ({ app, backend }) => {
  await backend.changeCase('POST', '/threads/thread-bank/close');
  await replyAndOpenUnsentList(app);
  await expect(app.getAlert('This conversation is closed.')).toBeVisible();
  await app.pressButton('Edit');
  await app.pressButton('Send');
  await expect(app.getHeading('Nothing is waiting')).toBeVisible();
  expect(await backend.listCreated('threads')).toMatchObject([{ subject: 'Your bank details' }]);
});

test('a message that was never tried can be edited', async ({ app, backend, phone }) => {
  await phone.setState({ isOffline: true });
  await replyAndOpenUnsentList(app);
  await app.pressButton('Edit');
  await expect(app.getField('Message')).toHaveValue('My first wording.');
  await app.getField('Message').fill('My second wording.');
  await app.pressButton('Send');
  await phone.setState({ isOffline: false });
  await expect(app.getHeading('Nothing is waiting')).toBeVisible();
  expect(await backend.listCreated('messages')).toMatchObject([
    { threadId: 'thread-bank', body: 'My second wording.' },
  ]);
});

test('a discarded message is never sent', async ({ app, backend, phone }) => {
  await phone.setState({ isOffline: true });
  await replyAndOpenUnsentList(app);
  await app.pressButton('Discard');
  await app.answerPrompt('Discard');
  await phone.setState({ isOffline: false });
  await backend.waitForResponse(/read$/);
  expect(await backend.listCreated('messages')).toEqual([]);
});

test('after 24 hours a message fails, and Retry sends it', async ({ app, backend, phone }) => {
  await phone.setState({ isOffline: true });
  await replyAndOpenUnsentList(app);
  await phone.skipTime(OUTBOX_EXPIRY_MS);
  await phone.setState({ isOffline: false });
  await app.pressButton('Unlock');
  await expect(app.getAlert('Not sent. The app stopped trying after 24 hours.')).toBeVisible();
  await app.pressButton('Retry');
  await expect.poll(() => backend.listCreated('messages')).toHaveLength(1);
});

test('an expired message that may have arrived is "not confirmed" and cannot be edited', async ({
  app,
  backend,
  phone,
}) => {
  await backend.addFailure(REPLY_ROUTE, 'noAnswer');
  await replyAndOpenUnsentList(app);
  await phone.skipTime(OUTBOX_EXPIRY_MS);
  await app.pressButton('Unlock');
  await expect(app.getAlert('Not confirmed')).toBeVisible();
  await expect(app.getButton('Edit')).toHaveCount(0);
});

test('a notification warns about an unsent item and opens the list', async ({ app, phone }) => {
  await phone.setState({ isOffline: true });
  await app.submitToRequest([await createPdf('Payslip.pdf')]);
  await app.pressButton('Close');
  await phone.skipTime(31 * MINUTE_MS);
  await phone.tapNotification('unsent');
  await app.pressButton('Unlock');
  await expect(app.getText('The app must be open to send.')).toBeVisible();
});

test('a waiting submission stands apart under Submitted', async ({ app, phone }) => {
  await phone.setState({ isOffline: true });
  await app.submitToRequest([await createPdf('Payslip.pdf')]);
  await app.pressButton('Close');
  await app.selectTab('Documents');
  await app.selectTab('Submitted');
  await expect(app.getHeading('Not sent yet')).toBeVisible();
  await expect(app.getButton('Latest payslip, Sending')).toBeVisible();
});

test('a full disk at Send keeps the form and sends nothing', async ({ app, page, backend }) => {
  await app.fillNewMessage('Subject', 'Not lost');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await app.pressButton('Send');
  await expect(app.getAlert('nothing was sent')).toBeVisible();
  await expect(app.getField('Message')).toHaveValue('Not lost');
  expect(backend.listRequests(/POST \/threads/)).toEqual([]);
});
