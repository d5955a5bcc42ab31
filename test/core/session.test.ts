import { MINUTE_MS } from '@/constants/durations';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { SECURE_KEYS } from '@/store/storage-keys';
import { createPdf } from '../support/sample-files';
import { createNewThread, createSubmission } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';

const OTHER_LOGIN = TEST_LOGINS.empty;
const { createScenario, startSignedIn } = setUpScenarios();

async function startWithUnsentData() {
  const scenario = await startSignedIn();
  await scenario.app.setOnline(false);
  await scenario.user.sendForm(createNewThread('Unsent'), [createPdf('statement.pdf')]);
  scenario.user.typeValues({ body: 'Half a sentence' });
  return scenario;
}

test('a wrong password on a fresh install stores nothing', async () => {
  const { app, phone } = createScenario();
  await app.restartProcess();

  await expect(app.signIn({ ...OTHER_LOGIN, password: 'wrong' })).rejects.toMatchObject({ kind: 'refused' });

  expect(phone.storage.writtenKeys).toEqual([]);
});

describe('the keychain', () => {
  test('is unreadable at start: the app writes nothing, and resumes once it is readable', async () => {
    const { app, phone, server } = await startWithUnsentData();
    phone.storage.isKeychainLocked = true;
    phone.storage.writtenKeys = [];

    await app.restartProcess();
    expect(app.session.phase).toBe('storageUnavailable');
    expect(phone.storage.writtenKeys).toEqual([]);
    phone.storage.isKeychainLocked = false;
    await app.setOnline(true);

    expect(server.listReceivedBodies()).toEqual(['Unsent']);
  });

  test.each([
    ['is empty after a restored backup', Object.values(SECURE_KEYS)],
    ['has lost the keys but kept the tokens', [SECURE_KEYS.account]],
  ])('%s: the app starts signed out and erases the rest', async (_name, lostKeys) => {
    const { app, phone } = await startWithUnsentData();
    for (const key of lostKeys) phone.storage.secureItems.delete(key);

    await app.restartProcess();

    expect(app.session.phase).toBe('signedOut');
    expect(phone.storage.listClientItems()).toEqual([]);
  });

  test('keeps old tokens across a reinstall: the app starts signed out and erases them', async () => {
    const { app, phone } = await startSignedIn();
    phone.storage.settings.clear();
    phone.storage.databases.clear();

    await app.restartProcess();

    expect(app.session.phase).toBe('signedOut');
    expect(phone.storage.secureItems.size).toBe(0);
  });

  test("loses the keys while a client is signed in: another client's sign-in still wipes the queue", async () => {
    const { app, phone, server } = await startWithUnsentData();
    phone.storage.secureItems.clear();
    phone.network.isReachable = true;

    await app.signIn(OTHER_LOGIN);
    await app.advanceTime(MINUTE_MS);

    expect(server.listReceivedBodies(OTHER_LOGIN)).toEqual([]);
  });
});

describe('a refresh is refused with items queued, and another client', () => {
  async function startExpired() {
    const scenario = await startWithUnsentData();
    await scenario.server.callControl('POST', '/revoke-sessions');
    await scenario.app.setOnline(true);
    scenario.phone.storage.writtenKeys = [];
    return scenario;
  }

  test('mistypes a password: nothing changes', async () => {
    const { app, phone } = await startExpired();

    await expect(app.signIn({ ...OTHER_LOGIN, password: 'wrong' })).rejects.toThrow();

    expect(app.session.phase).toBe('expired');
    expect(phone.storage.writtenKeys).toEqual([]);
  });

  test('declines the warning: the queue stays for the first client', async () => {
    const { app, server } = await startExpired();

    await app.signIn(OTHER_LOGIN, async () => false);
    expect(server.backend.state.sessions).toEqual([]);
    await app.signIn();

    expect(server.listReceivedBodies()).toEqual(['Unsent']);
  });

  test("confirms the warning: the first client's data is wiped, and none of it is sent", async () => {
    const { app, phone, server, user } = await startExpired();

    await app.signIn(OTHER_LOGIN);

    expect([app.entries, user.getDraft(), user.listThreads()]).toEqual([[], undefined, []]);
    expect(JSON.stringify(phone.storage.listRecords())).not.toMatch(/lindqvist|Unsent|Half a sentence/i);
    expect([...phone.storage.durableFiles, ...phone.notifications]).toEqual([]);
    expect(server.getCase(OTHER_LOGIN)).toMatchObject({ messages: [], documents: [] });
  });
});

describe('sign-out', () => {
  test.each(['GET /overview', 'POST /documents', 'POST /auth/refresh'])(
    'with %s in flight: the late response restores nothing',
    async (route) => {
      const { app, phone, server, user } = await startSignedIn();
      await server.callControl('POST', '/expire-access-tokens');
      phone.network.holdNext('response', route);
      await user.sendForm(createSubmission(), [createPdf('payslip.pdf')]);
      expect(phone.network.heldTransfers).toHaveLength(1);

      await app.signOut();
      await app.releaseHeldTransfers();
      await app.advanceTime(MINUTE_MS);

      expect([...phone.storage.listClientItems(), ...phone.notifications]).toEqual([]);
    },
  );

  test('followed by a new sign-in: a late 401 does not end the new session', async () => {
    const { app, phone, server } = await startSignedIn();
    await server.callControl('POST', '/revoke-sessions');
    phone.network.holdNext('response', 'POST /auth/refresh');
    await app.refreshData();
    await app.signOut();
    await app.signIn();

    await app.releaseHeldTransfers();

    expect(app.session.phase).toBe('signedIn');
  });

  test('with a password unlock in flight: the late response does not sign the client in again', async () => {
    const { app, phone, server } = await startSignedIn();
    phone.network.holdNext('response', 'POST /auth/sign-in');
    await app.signIn();
    await app.signOut();

    await app.releaseHeldTransfers();

    expect(app.session.phase).toBe('signedOut');
    expect(server.backend.state.sessions).toEqual([]);
  });

  test('after a password unlock leaves no session on the server', async () => {
    const { app, server } = await startSignedIn();
    await app.signIn();

    await app.signOut();

    expect(server.backend.state.sessions).toEqual([]);
  });

  test('offline, killed at any write after the marker: the next start finishes the wipe', async () => {
    let wasKilled = true;
    for (let writeIndex = 1; wasKilled; writeIndex += 1) {
      const { app, phone } = await startWithUnsentData();
      await app.client.files.writeTemporaryCopy(
        'Decision',
        'application/pdf',
        createPdf('decision.pdf').bytes,
      );
      phone.storage.injectFault({ effect: 'kill', skip: writeIndex });
      await app.signOut();
      wasKilled = app.isKilled;
      phone.storage.clearFaults();

      await app.launchProcess();

      expect(app.session.phase).toBe('signedOut');
      expect([...phone.storage.listClientItems(), ...phone.notifications]).toEqual([]);
    }
  });

  test('with a full disk still wipes everything', async () => {
    const { app, phone } = await startWithUnsentData();
    phone.storage.injectFault({ effect: 'diskFull', count: Infinity });

    await app.signOut();

    expect(phone.storage.listClientItems()).toEqual([]);
  });

  test('with a full disk and an unreadable keychain is finished once the keychain is readable', async () => {
    const { app, phone } = await startWithUnsentData();
    phone.storage.injectFault({ effect: 'diskFull', count: Infinity });
    phone.storage.isKeychainLocked = true;
    await app.signOut();

    phone.storage.isKeychainLocked = false;
    await app.suspendProcess(0);

    expect(app.session.phase).toBe('signedOut');
    expect(phone.storage.listClientItems()).toEqual([]);
  });
});
