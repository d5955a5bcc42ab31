import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { appointmentsResource } from '@/queries/resources';
import { getFingerprint } from '@/rules/appointments';
import { getEntryStatus, isSent } from '@/rules/outbox-status';
// Installed apps hold this format, so the sample is never edited. A new format gets a sample of its own.
import sample from '../fixtures/stored-format-1.json';
import { createPdf } from '../support/sample-files';
import { createReply, createSickNote } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';

const { createScenario, startSignedIn } = setUpScenarios();

function storeAsText(values: object, store = new Map<string, string>()) {
  for (const [key, value] of Object.entries(values)) store.set(key, JSON.stringify(value));
  return store;
}

async function openSampleOffline() {
  const scenario = createScenario();
  const { storage } = scenario.phone;
  storeAsText(sample.secureItems, storage.secureItems);
  storeAsText(sample.settings, storage.settings);
  for (const { id, encryptionKey, records } of sample.databases) {
    storage.databases.set(id, { encryptionKey, records: storeAsText(records) });
  }
  for (const [fileId, base64] of Object.entries(sample.encryptedFiles)) {
    storage.durableFiles.set(fileId, Buffer.from(base64, 'base64'));
  }
  scenario.server.backend.state.sessions.push({
    clientId: TEST_LOGINS.busy.clientId,
    accessToken: 'sample-access-token',
    refreshToken: 'sample-refresh-token',
    expiresAtMs: 0,
  });
  await scenario.app.setOnline(false);
  await scenario.app.restartProcess();
  return scenario;
}

describe('stored format 1', () => {
  test('opens with every outbox entry in its state', async () => {
    const { app } = await openSampleOffline();

    expect(
      app.entries.map((entry) => [entry.payload.kind, entry.pauseReason ?? getEntryStatus(entry)]),
    ).toEqual([
      ['changeReport', 'expired'],
      ['newThread', 'sent'],
      ['submission', 'sent'],
      ['submission', 'failed'],
      ['reply', 'failed'],
      ['reply', 'waiting'],
      ['reply', 'editing'],
      ['newThread', 'waiting'],
      ['reply', 'waiting'],
      ['changeReport', 'waiting'],
    ]);
  });

  test('opens with its drafts', async () => {
    const { app } = await openSampleOffline();

    expect(Object.values(app.client.drafts.store.getState())).toMatchObject([
      { values: { body: 'Paused reply, edited' } },
      { values: { note: 'Half a sentence' }, files: [{ fileName: 'draft.pdf' }], pages: [{ rotation: 90 }] },
    ]);
  });

  test('opens with its settings', async () => {
    const { app } = await openSampleOffline();

    expect(app.runtime.preferences.store.getState()).toMatchObject({
      language: 'de',
      appearance: 'dark',
      notifications: { messages: true, proposals: false },
    });
  });

  test('opens with its calendar links and other local state', async () => {
    const { app, server } = await openSampleOffline();
    const appointment = server.getCase().appointments.find(({ id }) => id === 'appointment-office')!;
    const fingerprint = getFingerprint(appointment);

    const maps = Object.entries(app.client.localState).map(([name, map]) => [name, map.store.getState()]);

    expect(Object.fromEntries(maps)).toMatchObject({
      calendarLinks: { [appointment.id]: { calendarEventId: 'sample-event', fingerprint } },
      seenAppointments: { [appointment.id]: fingerprint },
      seenDecisions: { 'application-costs': true },
      answeredProposals: { 'proposal-warehouse': true },
      owedSickNotes: { '2027-03-25': expect.any(Number) },
    });
  });

  test('sends its waiting entries under their stored keys', async () => {
    const { app, server } = await openSampleOffline();
    const waitingEntries = app.entries.filter((entry) => getEntryStatus(entry) === 'waiting');

    await app.setOnline(true);

    const { messages, changeReports } = server.getCase();
    const receivedKeys = [...messages, ...changeReports].flatMap(({ clientRef }) => clientRef ?? []);
    expect(receivedKeys.sort()).toEqual(waitingEntries.map(({ idempotencyKey }) => idempotencyKey).sort());
    expect(server.listReceivedBodies()).toEqual(['Unconfirmed reply', 'Waiting thread', 'Waiting reply']);
  });

  test('decrypts and uploads its waiting file', async () => {
    const { app, server } = await openSampleOffline();

    await app.setOnline(true);

    expect(server.listReceivedDocuments().map(({ bytes }) => bytes.toString())).toEqual([
      '%PDF-1.7\nsick-note.pdf\n%%EOF\n',
    ]);
  });

  test('sends its failed entries on Retry, without their acknowledged files', async () => {
    const { app, server, user } = await openSampleOffline();
    await app.setOnline(true);
    server.clearRequests();

    for (const { id } of app.entries.filter((entry) => !isSent(entry))) await user.retryEntry(id);

    expect(app.entries.every(isSent)).toBe(true);
    expect(server.listUploadAttempts()).toEqual(['refused.pdf']);
  });

  test('sends its marks and its feedback', async () => {
    const { app, server } = await openSampleOffline();

    await app.setOnline(true);

    const acceptedPaths = server.listRequests().flatMap(({ status, path }) => (status === 204 ? path : []));
    expect(acceptedPaths).toEqual(
      expect.arrayContaining([
        '/threads/thread-income/read',
        '/proposals/proposal-warehouse/seen',
        '/feedback',
      ]),
    );
  });
});

describe.each([
  ['corrupt', '{"version":1,"da'],
  ['of an unknown version', '{"version":99,"data":{}}'],
])('a record that is %s', (_name, unreadableText) => {
  async function startWithUnreadableEntry() {
    const scenario = await startSignedIn();
    const { app, phone, user } = scenario;
    await app.setOnline(false);
    const entryId = await user.sendForm(createSickNote(), [createPdf('note.pdf')]);
    await user.sendForm(createReply('Readable'));
    phone.storage.overwriteRecord(`outbox.${entryId}`, unreadableText);
    await app.restartProcess();
    await app.setOnline(true);
    return { ...scenario, entryId };
  }

  test('in the cache is fetched again', async () => {
    const { app, phone, user } = await startSignedIn();
    const readCachedData = () => [
      user.getBadgeCount(),
      user.listThreads(),
      app.client.cache.readData(appointmentsResource),
    ];
    const expectedData = readCachedData();
    for (const [key] of phone.storage.listRecords()) {
      if (key.startsWith('query.')) phone.storage.overwriteRecord(key, unreadableText);
    }

    await app.restartProcess();

    expect(readCachedData()).toEqual(expectedData);
  });

  test('in the outbox is listed as unreadable, and stays with its file', async () => {
    const { app, phone, entryId } = await startWithUnreadableEntry();

    await app.restartProcess();

    expect(app.client.outbox.store.getState().unreadableIds).toEqual([entryId]);
    expect(phone.storage.durableFiles.size).toBe(1);
  });

  test('in the outbox does not stop the other entries', async () => {
    const { server } = await startWithUnreadableEntry();

    expect(server.listReceivedBodies()).toEqual(['Readable']);
  });

  test('in the outbox is removed with its file once the user discards it', async () => {
    const { app, phone, entryId } = await startWithUnreadableEntry();

    app.client.outbox.discardEntry(entryId);
    await app.restartProcess();

    expect(app.client.outbox.store.getState().unreadableIds).toEqual([]);
    expect(phone.storage.durableFiles.size).toBe(0);
  });
});
