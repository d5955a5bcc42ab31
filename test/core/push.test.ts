import { HOUR_MS } from '@/constants/durations';
import { ROUTES } from '@/constants/routes';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { applicationsResource, getApplicationResource } from '@/queries/resources';
import { setUpScenarios, type Scenario } from '../support/scenario';

const APPLICATION_ID = 'application-benefit';
const APPLICATION_ROUTE = ROUTES.application(APPLICATION_ID);
const { createScenario, startSignedIn } = setUpScenarios();

async function listRegistrations({ server }: Scenario) {
  return (await server.callControl('GET', '')).pushRegistrations;
}

describe('a tapped push', () => {
  test('is held while signed out, and is the target after sign-in', async () => {
    const { app, phone } = createScenario();
    await app.restartProcess();

    phone.tappedPushes.emit('application', APPLICATION_ID);
    await app.signIn();

    expect(app.session.pendingTarget).toEqual({
      route: APPLICATION_ROUTE,
      staleLists: ['applications', 'uploadRequests'],
    });
  });

  test('is held through the lock as one target, even if it is tapped twice', async () => {
    const { app, phone } = await startSignedIn();
    await app.suspendProcess(HOUR_MS);

    phone.tappedPushes.emit('application', APPLICATION_ID);
    phone.tappedPushes.emit('application', APPLICATION_ID);
    await app.signIn();

    expect(app.session.pendingTarget?.route).toBe(APPLICATION_ROUTE);
  });

  test('is held while a cold start waits for the keychain', async () => {
    const { app, phone } = await startSignedIn();
    phone.storage.isKeychainLocked = true;
    await app.restartProcess();

    phone.tappedPushes.emit('application', APPLICATION_ID);
    phone.storage.isKeychainLocked = false;
    await app.suspendProcess(0);

    expect([app.session.phase, app.session.pendingTarget?.route]).toEqual(['signedIn', APPLICATION_ROUTE]);
  });

  test("is dropped at sign-out, so the next client requests nothing of the first one's", async () => {
    const { app, phone, server } = await startSignedIn();
    phone.tappedPushes.emit('application', APPLICATION_ID);

    await app.signOut();
    await app.signIn(TEST_LOGINS.empty);

    expect(app.session.pendingTarget).toBeNull();
    expect(server.listRequests('GET /applications/{id}')).toEqual([]);
  });

  test("for another account's item ends in a 404 and keeps the session", async () => {
    const { app } = await startSignedIn();

    const request = app.client.cache.fetchFresh(getApplicationResource('application-moving'));

    await expect(app.runUntilIdle(request)).rejects.toMatchObject({
      kind: 'refused',
      details: { status: 404 },
    });
    expect(app.session.phase).toBe('signedIn');
  });

  test.each(['survey', 'constructor'])('of the unknown type "%s" leads to the Overview', async (type) => {
    const { app, phone } = await startSignedIn();

    phone.tappedPushes.emit(type, 'any-id');

    expect(app.session.pendingTarget?.route).toBe(ROUTES.overview);
  });
});

test('a received push refreshes its list', async () => {
  const { app, phone, server } = await startSignedIn();
  const application = await server.callControl('PATCH', `/applications/${APPLICATION_ID}`, {
    status: 'decided',
  });

  phone.receivedPushes.emit('application', APPLICATION_ID);
  await app.waitUntilIdle();

  expect(app.client.cache.readData(applicationsResource)).toContainEqual(application);
});

test('preferences that were changed offline reach the registration after reconnecting', async () => {
  const scenario = await startSignedIn();
  const prefs = { appointments: true, messages: false, proposals: false, statusChanges: true };
  await scenario.app.setOnline(false);
  scenario.app.runtime.preferences.update({ notifications: prefs });
  await scenario.app.waitUntilIdle();

  await scenario.app.setOnline(true);

  expect(await listRegistrations(scenario)).toMatchObject([{ prefs }]);
});

test('the phone stays registered after a password unlock', async () => {
  const scenario = await startSignedIn();

  await scenario.app.signIn();

  expect(await listRegistrations(scenario)).toHaveLength(1);
});
