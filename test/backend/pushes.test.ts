import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { setUpBackend } from './harness';

const { anonymous, callControl, signIn } = setUpBackend();
const ALL_PREFS = { appointments: true, messages: true, proposals: true, statusChanges: true };
const RAW_PUSH = { type: 'futureType', id: 'item-1' };

async function registerPush(prefs = ALL_PREFS, login = TEST_LOGINS.busy) {
  const client = await signIn(login);
  await client.sendRequest('PUT', '/push-registration', { platform: 'ios', token: 'token-1', prefs });
  return client;
}

async function getPushes(afterSequence = 0) {
  return (await anonymous.getJson(`/dev/pushes?token=token-1&after=${afterSequence}`)).items;
}

async function emitRawPush() {
  return (await callControl('POST', '/pushes', RAW_PUSH)).json;
}

describe.each([
  ['POST', '/messages', { threadId: 'thread-bank', body: 'Hello' }, 'message', 'messages'],
  ['POST', '/appointments', { startsAt: '2027-04-01T09:00', kind: 'phone' }, 'appointment', 'appointments'],
  ['PATCH', '/appointments/appointment-office', { state: 'cancelled' }, 'appointment', 'appointments'],
  ['POST', '/proposals', undefined, 'proposal', 'proposals'],
  ['PATCH', '/applications/application-benefit', { status: 'decided' }, 'application', 'statusChanges'],
  ['POST', '/upload-requests', { title: 'Lease' }, 'uploadRequest', 'statusChanges'],
  ['POST', '/official-files', { title: 'Decision' }, 'officialFile', 'statusChanges'],
])('%s %s', (method, path, body, type, preference) => {
  it(`emits a push of type ${type}`, async () => {
    await registerPush();
    const item = (await callControl(method, path, body)).json;
    expect(await getPushes()).toEqual([{ sequence: expect.any(Number), type, id: item.threadId ?? item.id }]);
  });

  it(`emits no push if ${preference} is off`, async () => {
    await registerPush({ ...ALL_PREFS, [preference]: false });
    await callControl(method, path, body);
    expect(await getPushes()).toEqual([]);
  });
});

it('lists only the pushes after a sequence', async () => {
  await registerPush();
  const [first, second] = [await emitRawPush(), await emitRawPush()];
  expect(await getPushes(first.sequence)).toEqual([second]);
});

it('continues the sequence after a reset', async () => {
  const { sequence } = await emitRawPush();
  await anonymous.sendRequest('POST', '/dev/reset');
  expect((await emitRawPush()).sequence).toBeGreaterThan(sequence);
});

it("replaces another client's registration for the same token", async () => {
  await registerPush();
  await registerPush(ALL_PREFS, TEST_LOGINS.empty);
  await emitRawPush();
  expect(await getPushes()).toEqual([]);
});

it.each([
  ['/auth/refresh', 1],
  ['/auth/sign-out', 0],
])('after POST %s delivers %i pushes', async (path, expectedCount) => {
  const { session } = await registerPush();
  await anonymous.sendRequest('POST', path, { refreshToken: session.refreshToken });
  await emitRawPush();
  expect(await getPushes()).toHaveLength(expectedCount);
});
