import { revokeSessions } from '@/dev/backend/domain/sessions';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import type { Ports } from '@/ports';
import { fakeSecureStore } from '@/test/native/fakes/secure-store';
import {
  restartApp,
  screen,
  setAppState,
  startApp,
  stopApp,
  testingLibrary,
  waitForIdleNetwork,
} from './support/app-process';
import { backend, getBusyCase } from './support/backend';
import {
  findInEncryptedStores,
  findInLogs,
  listDataFiles,
  listNotifications,
  listPlaintextLocations,
} from './support/device-search';
import { createMarkedData, shareMarkedPdf } from './support/marked-data';
import { pressButton, signOut, submitCredentials } from './support/user-actions';

const WIPE_STEPS: [name: string, spyOnStep: (ports: Ports) => jest.SpyInstance][] = [
  ['the keys', ({ secureStorage }) => jest.spyOn(secureStorage, 'remove')],
  ['the databases', ({ databases }) => jest.spyOn(databases, 'deleteAllExcept')],
  ['the encrypted files', ({ durableFiles }) => jest.spyOn(durableFiles, 'delete')],
  ['the notifications', ({ notifications }) => jest.spyOn(notifications, 'clearAll')],
];

const NO_REMAINS = {
  files: [],
  secureItems: [],
  storedTexts: [],
  plaintextLocations: [],
  notifications: [],
  loggedTexts: [],
};

let markers: string[];
let clientFiles: string[];
let clientSecureItems: string[];

function listSecureItems(): string[] {
  return [...fakeSecureStore.items.values()].map(({ value }) => value);
}

/** Encrypted files cannot be searched, so none of the client's files may exist at all. */
function findRemains(): Record<keyof typeof NO_REMAINS, unknown[]> {
  return {
    files: listDataFiles().filter((path) => clientFiles.includes(path)),
    secureItems: listSecureItems().filter((value) => clientSecureItems.includes(value)),
    storedTexts: findInEncryptedStores(markers),
    plaintextLocations: listPlaintextLocations(markers),
    notifications: listNotifications(),
    loggedTexts: findInLogs(markers),
  };
}

beforeEach(async () => {
  await startApp();
  markers = await createMarkedData();
  await shareMarkedPdf();
  clientFiles = listDataFiles();
  clientSecureItems = listSecureItems();
});
afterEach(stopApp);

test('a sign-out leaves no client data', async () => {
  await signOut();
  await waitForIdleNetwork();

  expect(findRemains()).toEqual(NO_REMAINS);
});

test.each(WIPE_STEPS)(
  'the next start finishes a sign-out that ended before deleting %s',
  async (_name, spyOnStep) => {
    const { nativePorts } = await import('@/native');
    const suspendedStep = spyOnStep(nativePorts).mockReturnValue(new Promise(() => {}));
    await signOut();
    await testingLibrary.waitFor(() => expect(suspendedStep).toHaveBeenCalled());

    await restartApp();
    await screen.findByRole('button', { name: 'Sign in' });

    expect(findRemains()).toEqual(NO_REMAINS);
  },
);

test('an account switch leaves no data of the previous client', async () => {
  revokeSessions(backend.state, getBusyCase());
  await setAppState('background');
  await setAppState('active');

  await submitCredentials(TEST_LOGINS.empty);
  await pressButton('Delete and sign in');
  await screen.findByText(/Jonas Okafor/);
  await waitForIdleNetwork();

  expect(findRemains()).toEqual(NO_REMAINS);
});
