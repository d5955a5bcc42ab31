import { expect, test } from './support/fixtures';

const MAX_MOUNTED_ROWS = 60;

test.beforeEach(async ({ app, backend }) => {
  const sizes = {
    threadCount: 5000,
    messageCount: 5500,
    longThreadMessageCount: 500,
    documentCount: 0,
    appointmentCount: 0,
  };
  await backend.changeCase('POST', '/generate', { seed: 1, mailbox: 'benefits', ...sizes });
  await app.signIn();
  await app.selectTab('Mailboxes');
});

test('5,000 threads load page by page and mount few rows', async ({ page, backend }) => {
  expect(backend.listRequests(/GET \/threads\?.*cursor/)).toEqual([]);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(backend.listRequests(/GET \/threads\?.*cursor/).length).toBeGreaterThanOrEqual(4);
  }).toPass();
  expect(await page.getByRole('button').count()).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
});

test('a 500-message thread opens at its end, pages back and mounts few rows', async ({
  app,
  page,
  backend,
}) => {
  const { threads, messages } = await backend.readCase();
  const newestThread = threads.reduce((newest, thread) =>
    thread.lastMessageAt > newest.lastMessageAt ? thread : newest,
  );
  await app.getButton(new RegExp(newestThread.subject)).first().click();
  const lastBody = messages.findLast(({ threadId }) => threadId === newestThread.id).body;
  await expect(app.getMessage(lastBody).last()).toBeInViewport();

  await app.pressButton('Show older');
  await backend.waitForResponse(/messages\?.*cursor/);
  expect(await page.getByRole('article').count()).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
  await app.sendReply('A reply at the very end.');
  await expect(app.getMessage('A reply at the very end.')).toBeInViewport();
});

test('the search says that older mail was not searched', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('payment');
  await expect(app.getText('Older mail that is not on this phone was not searched.')).toBeVisible();
});
