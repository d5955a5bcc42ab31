import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { CACHE_PATH, fakeFileSystem, toPath } from '@/test/native/fakes/file-system';
import { fakeNotifications } from '@/test/native/fakes/notifications';
import { restartApp, screen, startApp, stopApp } from './support/app-process';
import {
  findInEncryptedStores,
  findInLogs,
  findInNotifications,
  listPlaintextLocations,
} from './support/device-search';
import {
  createMarkedData,
  listTokens,
  MARKER,
  openMarkedPdf,
  returnToOverview,
  shareMarkedPdf,
  signInToMarkedCase,
  STORED_MARKERS,
} from './support/marked-data';
import { fakeMedia } from './support/media';

describe('with every kind of client data on the phone', () => {
  let markers: string[];

  beforeAll(async () => {
    await startApp();
    markers = await createMarkedData();
  });
  afterAll(stopApp);

  test('the encrypted stores hold it', () => {
    const expectedTexts = [...Object.values(STORED_MARKERS), TEST_LOGINS.busy.username, ...listTokens()];

    expect(findInEncryptedStores(expectedTexts)).toEqual(expectedTexts);
  });

  test('not even an encrypted store holds the password', () => {
    expect(findInEncryptedStores([TEST_LOGINS.busy.password])).toEqual([]);
  });

  test('no file or setting holds it unencrypted', () => {
    expect(listPlaintextLocations(markers)).toEqual([]);
  });

  test('no notification holds it', () => {
    expect(fakeNotifications.state.scheduled.size).toBeGreaterThan(0);
    expect(findInNotifications(markers)).toEqual([]);
  });

  test('no log holds it', () => {
    expect(findInLogs(markers)).toEqual([]);
  });
});

describe('a temporary file', () => {
  beforeEach(startApp);
  afterEach(stopApp);

  test('of a viewed PDF exists only while the viewer is open', async () => {
    await signInToMarkedCase();

    await openMarkedPdf();
    expect(listPlaintextLocations([MARKER])).toEqual([expect.stringContaining(CACHE_PATH)]);

    await returnToOverview();
    expect(listPlaintextLocations([MARKER])).toEqual([]);
  });

  test('of a shared PDF stays for the receiving app until the next start', async () => {
    await signInToMarkedCase();

    await shareMarkedPdf();
    expect(listPlaintextLocations([MARKER])).toEqual(fakeMedia.sharedUris.map(toPath));

    await restartApp();
    await screen.findByText(/Last updated/);
    expect(listPlaintextLocations([MARKER])).toEqual([]);
  });

  test('that a library left behind is deleted at start, without a sign-in', async () => {
    await screen.findByRole('button', { name: 'Sign in' });
    for (const directoryName of ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print']) {
      fakeFileSystem.addFile(`${CACHE_PATH}/${directoryName}/output`, Buffer.from(MARKER));
    }

    await restartApp();
    await screen.findByRole('button', { name: 'Sign in' });

    expect(listPlaintextLocations([MARKER])).toEqual([]);
  });
});
