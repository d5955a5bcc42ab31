import { getIds, NEW_THREAD, REPLY, REPLY_PATH, setUpBackend } from './harness';

const { callControl, signIn } = setUpBackend();
let client: Awaited<ReturnType<typeof signIn>>;

beforeEach(async () => {
  client = await signIn();
});

function markRead(lastMessageId: string) {
  return client.sendRequest('POST', '/threads/thread-bank/read', { lastMessageId });
}

async function sendAgencyReply() {
  return (await callControl('POST', '/messages', { threadId: 'thread-bank', body: 'A reminder.' })).json;
}

async function getThreadsChangedAtMs() {
  return Date.parse((await client.getJson('/overview')).changedAt.threads);
}

describe('read marks', () => {
  it('leave later messages unread', async () => {
    await sendAgencyReply();
    await markRead('thread-bank-message-1');
    expect((await client.getJson('/threads/thread-bank')).unreadCount).toBe(1);
  });

  it('never increase unreadCount', async () => {
    await markRead((await sendAgencyReply()).id);
    await markRead('thread-bank-message-1');
    expect((await client.getJson('/threads/thread-bank')).unreadCount).toBe(0);
  });

  it("refuse another thread's message", async () => {
    expect((await markRead('thread-income-message-1')).status).toBe(422);
  });
});

describe('sending', () => {
  it('answers 422 for a closed thread', async () => {
    await callControl('POST', '/threads/thread-bank/close');
    const response = await client.sendRequest('POST', REPLY_PATH, REPLY);
    expect(response).toMatchObject({ status: 422, json: { code: 'threadClosed' } });
  });

  it('creates no thread for an unknown attachment', async () => {
    const response = await client.sendRequest('POST', '/threads', {
      ...NEW_THREAD,
      attachmentIds: ['unknown'],
    });
    expect(response.status).toBe(422);
    expect((await client.getJson('/threads?mailbox=placement')).items).toHaveLength(2);
  });

  it('names the field that exceeds its limit', async () => {
    const response = await client.sendRequest('POST', '/threads', {
      ...NEW_THREAD,
      subject: 'a'.repeat(101),
    });
    expect(response).toMatchObject({ status: 400, json: { message: expect.stringMatching(/^subject: /) } });
  });

  it('links an answer to its proposal', async () => {
    const response = await client.sendRequest('POST', '/threads', {
      ...NEW_THREAD,
      proposalId: 'proposal-warehouse',
    });
    const proposal = await client.getJson('/proposals/proposal-warehouse');
    expect(proposal.answerThreadId).toBe(response.json.thread.id);
  });
});

describe('paging', () => {
  it('does not shift the next page when a thread arrives', async () => {
    const firstPage = await client.getJson('/threads?mailbox=benefits&limit=2');
    await client.sendRequest('POST', '/threads', { ...NEW_THREAD, mailbox: 'benefits' });
    const secondPage = await client.getJson(
      `/threads?mailbox=benefits&limit=2&cursor=${firstPage.nextCursor}`,
    );
    expect(getIds(secondPage.items)).toEqual(['thread-travel', 'thread-insurance']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it.each(['cursor=invalid', 'limit=0'])('answers 400 to %s', async (parameter) => {
    expect((await client.sendRequest('GET', `/threads?mailbox=benefits&${parameter}`)).status).toBe(400);
  });
});

it.each([
  ['a read mark', () => markRead('thread-bank-message-1')],
  ['a client message', () => client.sendRequest('POST', REPLY_PATH, REPLY)],
  ['an agency message', sendAgencyReply],
])('increases changedAt.threads after %s, although the clock is frozen', async (_, changeThread) => {
  const previousMs = await getThreadsChangedAtMs();
  await changeThread();
  expect(await getThreadsChangedAtMs()).toBeGreaterThan(previousMs);
});
