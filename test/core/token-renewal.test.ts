import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { getProfile } from '@/services/overview.api';
import { SECURE_KEYS } from '@/store/storage-keys';
import { createPdf } from '../support/sample-files';
import { createReply, createSubmission } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';

const REFRESH_ROUTE = 'POST /auth/refresh';
const { startSignedIn } = setUpScenarios();

async function startWithExpiredToken() {
  const scenario = await startSignedIn();
  await scenario.server.callControl('POST', '/expire-access-tokens');
  return scenario;
}

test('six calls get 401 together and a seventh after the refresh: one refresh, and one replay each', async () => {
  const { app, phone, server } = await startWithExpiredToken();
  phone.network.holdNext('response', 'GET /profile');

  const calls = Array.from({ length: 7 }, () => getProfile(app.client.http));
  await app.waitUntilIdle();
  await app.releaseHeldTransfers();

  expect(await Promise.all(calls)).toEqual(Array(7).fill(server.getCase().profile));
  expect(server.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  expect(server.listRequests('GET /profile')).toHaveLength(14);
});

test('an upload is replayed after a 401 with its key and a rebuilt body', async () => {
  const { server, user } = await startWithExpiredToken();
  const file = createPdf('payslip.pdf');

  await user.sendForm(createSubmission(), [file]);

  const [firstKey] = server.listIdempotencyKeys('POST /documents');
  expect(server.listReceivedDocuments()).toMatchObject([
    { clientRef: firstKey, bytes: Buffer.from(file.bytes) },
  ]);
});

test('renewed tokens are saved before they are used', async () => {
  const { app, phone } = await startWithExpiredToken();
  const savedStates: (boolean | undefined)[] = [];
  phone.network.requestStarts.subscribe(({ route, config }) => {
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    if (route === 'GET /profile')
      savedStates.push(phone.storage.secureItems.get(SECURE_KEYS.accessToken)?.includes(token));
  });

  await app.runUntilIdle(getProfile(app.client.http));

  expect(savedStates).toEqual([true, true]);
});

test('a 401 that persists after the refresh causes no refresh loop', async () => {
  const { app, server } = await startSignedIn();
  server.injectFailure({ route: 'GET /profile', mode: 'status', status: 401 });

  await expect(app.runUntilIdle(getProfile(app.client.http))).rejects.toMatchObject({ kind: 'unavailable' });

  expect(server.listRoutes()).toEqual(['GET /profile', REFRESH_ROUTE, 'GET /profile']);
});

test.each([3, -3])('the clock jumps by %i days: the token is used until a 401', async (dayCount) => {
  const { app, phone, server } = await startSignedIn();
  phone.time.phoneOffsetMs = dayCount * DAY_MS;

  await app.refreshData();

  expect(server.listRoutes()).toEqual(['GET /overview']);
});

test.each([
  ['503', { mode: 'status' }],
  ['no response', { mode: 'dropRequest' }],
  ['401 with HTML', { mode: 'html', status: 401 }],
] as const)('a refresh that gets %s keeps the session and is retried', async (_name, failure) => {
  const { app, server, user } = await startWithExpiredToken();
  server.injectFailure({ route: REFRESH_ROUTE, ...failure, count: 1 });

  const entryId = await user.sendForm(createReply());
  await app.advanceTime(MINUTE_MS);

  expect(app.getStatus(entryId)).toBe('sent');
});

describe('the server rotates the token', () => {
  test('and its response is lost: the retry is refused, and the queue resumes after sign-in', async () => {
    const { app, server, user } = await startWithExpiredToken();
    server.injectFailure({ route: REFRESH_ROUTE, mode: 'dropReply', count: 1 });
    await user.sendForm(createReply('Kept'));
    expect(app.session.phase).toBe('signedIn');

    await app.advanceTime(MINUTE_MS);
    expect(app.session).toMatchObject({ phase: 'expired', client: null });
    await app.signIn();

    expect(server.listReceivedBodies()).toEqual(['Kept']);
  });

  test('and the app is killed before saving it: the queue resumes after sign-in', async () => {
    const { app, phone, server, user } = await startWithExpiredToken();
    phone.storage.injectFault({ effect: 'kill', keyPrefix: SECURE_KEYS.refreshToken });
    await user.sendForm(createReply('Kept'));

    await app.restartProcess();
    expect(app.session.phase).toBe('expired');
    await app.signIn();

    expect(server.listReceivedBodies()).toEqual(['Kept']);
  });

  test('and the app is killed after saving only the refresh token: the session continues', async () => {
    const { app, phone, user } = await startWithExpiredToken();
    phone.storage.injectFault({ effect: 'kill', keyPrefix: SECURE_KEYS.accessToken });
    const entryId = await user.sendForm(createReply());

    await app.restartProcess();

    expect(app.getStatus(entryId)).toBe('sent');
  });
});

describe('the token expires while a message is typed', () => {
  test('the message is sent after a silent refresh', async () => {
    const { app, server, user } = await startSignedIn();
    await app.advanceTime(20 * MINUTE_MS);

    const entryId = await user.sendForm(createReply());

    expect(app.getStatus(entryId)).toBe('sent');
    expect(server.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('if the refresh is refused, the text survives for the same client', async () => {
    const { app, server, user } = await startSignedIn();
    user.typeValues({ body: 'Half a sentence' });
    await server.callControl('POST', '/revoke-sessions');
    await app.refreshData();

    await app.signIn();

    expect(user.getDraft()?.values).toEqual({ body: 'Half a sentence' });
  });
});
