import { REPLY, REPLY_PATH, setUpBackend, waitUntil } from './harness';

const { anonymous, countReplies, getBackend, signIn } = setUpBackend();
let client: Awaited<ReturnType<typeof signIn>>;

beforeEach(async () => {
  client = await signIn();
});

function addFailure(failure: object) {
  return anonymous.sendRequest('POST', '/dev/failures', { route: 'POST /threads/{id}/messages', ...failure });
}

function sendReply() {
  return client.sendRequest('POST', REPLY_PATH, REPLY);
}

function getReplyStatus() {
  return sendReply().then(
    ({ status }) => status,
    () => 'dropped',
  );
}

function waitUntilSuspended() {
  return waitUntil(() => getBackend().state.resumeCallbacks.length > 0);
}

describe('modes', () => {
  it.each([
    ['status', 503, 0],
    ['statusAfterCommit', 504, 1],
    ['dropRequest', 'dropped', 0],
    ['dropReply', 'dropped', 1],
    ['html', 200, 0],
    ['redirect', 200, 0],
    ['truncatedJson', 200, 1],
  ])('%s gives the status %s and a record count of %i', async (mode, expectedStatus, expectedCount) => {
    await addFailure({ mode });
    expect(await getReplyStatus()).toBe(expectedStatus);
    expect(countReplies()).toBe(expectedCount);
  });

  it.each([
    ['noAnswer', 0, 'dropped'],
    ['holdReply', 1, 200],
  ])(
    '%s suspends with a record count of %i, then gives the status %s',
    async (mode, expectedCount, expectedStatus) => {
      await addFailure({ mode });
      const pendingStatus = getReplyStatus();
      await waitUntilSuspended();
      expect((await anonymous.getJson('/dev/requests')).items.at(-1).status).toBeNull();
      expect(countReplies()).toBe(expectedCount);
      await anonymous.sendRequest('DELETE', '/dev/failures');
      expect(await pendingStatus).toBe(expectedStatus);
    },
  );

  it('status sends message and a Retry-After that a browser can read', async () => {
    await addFailure({ mode: 'status', status: 429, message: 'Too many requests.', retryAfterSeconds: 30 });
    const response = await sendReply();
    expect(response).toMatchObject({ status: 429, json: { message: 'Too many requests.' } });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'retry-after': '30',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringContaining('Retry-After'),
    });
  });

  it('html sends a page with the given status', async () => {
    await addFailure({ mode: 'html', status: 401 });
    const { status, headers } = await sendReply();
    expect([status, headers.get('Content-Type')]).toEqual([401, 'text/html; charset=UTF-8']);
  });

  it('redirect stays on the same server', async () => {
    await addFailure({ mode: 'redirect' });
    expect((await sendReply()).url).toBe(`${getBackend().url}/dev/captive-portal`);
  });

  it('truncatedJson sends a body that does not parse', async () => {
    await addFailure({ mode: 'truncatedJson' });
    const { bytes } = await sendReply();
    expect(() => JSON.parse(bytes.toString())).toThrow(SyntaxError);
  });
});

describe('matching', () => {
  it('applies skip, then count', async () => {
    await addFailure({ mode: 'status', skip: 1, count: 1 });
    expect([await getReplyStatus(), await getReplyStatus(), await getReplyStatus()]).toEqual([200, 503, 200]);
  });

  it('ignores another method on the same path', async () => {
    await addFailure({ mode: 'status' });
    expect((await client.sendRequest('GET', REPLY_PATH)).status).toBe(200);
  });

  it('selects an upload by fileName', async () => {
    await addFailure({ route: 'POST /documents', mode: 'status', fileName: 'second.pdf' });
    expect((await client.uploadFile({ fileName: 'first.pdf' })).status).toBe(200);
    expect((await client.uploadFile({ fileName: 'second.pdf' })).status).toBe(503);
  });

  it.each([
    ['GET', '/overview', 503],
    ['OPTIONS', '/overview', 204],
    ['GET', '/dev/feedback', 200],
  ])('answers %s %s with %i if the route is "*"', async (method, path, expectedStatus) => {
    await addFailure({ route: '*', mode: 'status' });
    expect((await client.sendRequest(method, path)).status).toBe(expectedStatus);
  });

  it('refuses a route outside the contract', async () => {
    expect((await addFailure({ route: 'POST /threads/:id/messages', mode: 'status' })).status).toBe(400);
  });
});

it('ends a suspended request when the backend closes', async () => {
  await addFailure({ mode: 'noAnswer' });
  const pendingStatus = getReplyStatus();
  await waitUntilSuspended();
  await getBackend().close();
  expect(await pendingStatus).toBe('dropped');
});
