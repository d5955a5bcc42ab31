import { MINUTE_MS } from '@/constants/durations';
import { getRoute, ROUTE_NAMES } from '@/contract/routes';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { setUpBackend } from './harness';

const { anonymous, advanceClock, callControl, createClient, signIn } = setUpBackend();
const { username, password } = TEST_LOGINS.busy;

async function sendPasswords(...passwords: string[]) {
  const statuses = [];
  for (const candidate of passwords) {
    statuses.push(
      (await anonymous.sendRequest('POST', '/auth/sign-in', { username, password: candidate })).status,
    );
  }
  return statuses;
}

function refreshSession({ refreshToken }: { refreshToken: string }) {
  return anonymous.sendRequest('POST', '/auth/refresh', { refreshToken });
}

describe('sign-in', () => {
  it('locks the account with the fifth failure, also for the correct password', async () => {
    expect(await sendPasswords('a', 'b', 'c', 'd', 'e', password)).toEqual([401, 401, 401, 401, 423, 423]);
  });

  it('resets the failure count on success', async () => {
    expect(await sendPasswords('a', 'b', 'c', 'd', password, 'e')).toEqual([401, 401, 401, 401, 200, 401]);
  });

  it('succeeds after the account is unlocked', async () => {
    await sendPasswords('a', 'b', 'c', 'd', 'e');
    await callControl('POST', '/unlock');
    expect(await sendPasswords(password)).toEqual([200]);
  });
});

describe('access token', () => {
  it.each(ROUTE_NAMES.map(getRoute).filter(({ isPublic }) => !isPublic))(
    'is required by $method $path',
    async ({ method, path }) => {
      expect((await anonymous.sendRequest(method, path.replace('{id}', 'thread-bank'))).status).toBe(401);
    },
  );

  it.each([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 401],
  ])('after %i ms gets %i', async (durationMs, expectedStatus) => {
    const client = await signIn();
    advanceClock(durationMs);
    expect((await client.sendRequest('GET', '/profile')).status).toBe(expectedStatus);
  });

  it('expires on demand while the session stays renewable', async () => {
    const client = await signIn();
    await callControl('POST', '/expire-access-tokens');
    expect((await client.sendRequest('GET', '/profile')).status).toBe(401);
    const { accessToken } = (await refreshSession(client.session)).json;
    expect((await createClient(accessToken).sendRequest('GET', '/profile')).status).toBe(200);
  });
});

describe('refresh token', () => {
  it('is valid once', async () => {
    const { session } = await signIn();
    expect((await refreshSession(session)).status).toBe(200);
    expect((await refreshSession(session)).status).toBe(401);
  });

  it('is revoked by sign-out for that session only', async () => {
    const [first, second] = [await signIn(), await signIn()];
    await anonymous.sendRequest('POST', '/auth/sign-out', { refreshToken: first.session.refreshToken });
    expect((await refreshSession(first.session)).status).toBe(401);
    expect((await refreshSession(second.session)).status).toBe(200);
  });

  it('is revoked on demand for that client only', async () => {
    const [busy, empty] = [await signIn(), await signIn(TEST_LOGINS.empty)];
    await callControl('POST', '/revoke-sessions');
    expect((await refreshSession(busy.session)).status).toBe(401);
    expect((await refreshSession(empty.session)).status).toBe(200);
  });
});

it.each([
  '/threads/thread-bank',
  '/threads/thread-bank/messages',
  '/appointments/appointment-office',
  '/proposals/proposal-warehouse',
  '/applications/application-benefit',
  '/upload-requests/request-payslip',
  '/documents/document-cv/content',
  '/official-files/official-decision',
])('serves %s to its owner only', async (path) => {
  const [owner, otherClient] = [await signIn(), await signIn(TEST_LOGINS.empty)];
  expect((await owner.sendRequest('GET', path)).status).toBe(200);
  expect((await otherClient.sendRequest('GET', path)).status).toBe(404);
});
