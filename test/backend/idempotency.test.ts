import { MINUTE_MS } from '@/constants/durations';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { NEW_THREAD, REPLY, REPLY_PATH, setUpBackend, waitUntil } from './harness';

const { anonymous, countReplies, getBackend, signIn } = setUpBackend();
const KEY = '3f0c2a52-6f0e-4c59-9b53-0d6f1c7e8a41';

it('answers a repeat with the first response and creates nothing', async () => {
  const client = await signIn();
  const first = await client.sendRequest('POST', REPLY_PATH, REPLY, KEY);
  const repeat = await client.sendRequest('POST', REPLY_PATH, REPLY, KEY);
  expect(repeat.json).toEqual(first.json);
  expect(countReplies()).toBe(1);
});

it('answers 400 without a key', async () => {
  const client = await signIn();
  expect((await client.sendRequest('POST', REPLY_PATH, REPLY, null)).status).toBe(400);
});

it('scopes a key to its client', async () => {
  for (const login of [TEST_LOGINS.busy, TEST_LOGINS.empty]) {
    const client = await signIn(login);
    await client.sendRequest('POST', '/threads', NEW_THREAD, KEY);
  }
  expect(countReplies()).toBe(2);
});

it('keeps a key across sessions', async () => {
  for (const client of [await signIn(), await signIn()])
    await client.sendRequest('POST', REPLY_PATH, REPLY, KEY);
  expect(countReplies()).toBe(1);
});

it('does not store a refusal', async () => {
  const client = await signIn();
  await client.sendRequest('POST', REPLY_PATH, { ...REPLY, attachmentIds: ['unknown'] }, KEY);
  expect((await client.sendRequest('POST', REPLY_PATH, REPLY, KEY)).status).toBe(200);
});

it('answers 422 to a key that was used for another path', async () => {
  const client = await signIn();
  await client.sendRequest('POST', REPLY_PATH, REPLY, KEY);
  expect((await client.sendRequest('POST', '/threads', NEW_THREAD, KEY)).status).toBe(422);
});

it('answers 409 while the first request is running', async () => {
  const client = await signIn();
  await anonymous.sendRequest('PUT', '/dev/delay', { delayMs: 10 * MINUTE_MS });
  // The first request is still pending when the backend closes.
  client.sendRequest('POST', REPLY_PATH, REPLY, KEY).catch(() => undefined);
  await waitUntil(() => getBackend().state.idempotencyRecords.size === 1);
  await anonymous.sendRequest('PUT', '/dev/delay', { delayMs: 0 });
  expect((await client.sendRequest('POST', REPLY_PATH, REPLY, KEY)).status).toBe(409);
});

it('stores repeated feedback once', async () => {
  const feedback = { rating: 4, text: 'Easy to use.', appVersion: '1.0.0', sentAt: '2027-03-26T10:00:00Z' };
  await anonymous.sendRequest('POST', '/feedback', feedback, KEY);
  expect((await anonymous.sendRequest('POST', '/feedback', feedback, KEY)).status).toBe(204);
  expect(await anonymous.getJson('/dev/feedback')).toEqual({ items: [feedback] });
});
