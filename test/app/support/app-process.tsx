import '@testing-library/react-native/dont-cleanup-after-each';
import { resetDevice, restartProcess } from '@/test/native/fakes';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type * as TestingLibrary from '@testing-library/react-native';
import type * as ExpoRouter from 'expo-router';
import type { AppStateStatus } from 'react-native';
import agency from '@/dev/agency.json';
import { resetState } from '@/dev/backend/state';
import { installExpoModule } from '@/test/native/fakes/native-modules';
import { fakeSystem } from '@/test/native/fakes/system';
import { backend } from './backend';
import './list-layout';
import { copyingImageCodec, fakeMedia } from './media';
import { APP_DIRECTORY, listRouteFiles } from './route-files';
import { recordTimeouts } from './timers';
import { createClosableTransport, type ClosableTransport } from './transport';

/** Only a failing test waits this long. */
const ASYNC_QUERY_TIMEOUT_MS = 20_000;
const PASSCODE_SECURITY_LEVEL = 1;

// Each start loads React again, so these bindings belong to the running app and cannot be imported directly.
export let testingLibrary: typeof TestingLibrary;
export let screen: TestingLibrary.RenderResult;
export let router: typeof ExpoRouter.router;

const appStateListeners = new Set<(status: AppStateStatus) => void>();
let transport: ClosableTransport;
let cancelTimeouts: () => void;

/** Jest has no `require.context`. */
function createRouteContext() {
  const loadRoute = (key: string) => jest.requireActual(join(APP_DIRECTORY, key));
  return Object.assign(loadRoute, { keys: () => listRouteFiles().map((file) => `./${file}`) });
}

async function installRemainingFakes() {
  fakeSystem.state.expoConfig.extra = { agency: { ...agency, backendUrl: backend.url } };
  fakeMedia.install();
  installExpoModule('ExpoLocalAuthentication', {
    getEnrolledLevelAsync: async () => PASSCODE_SECURITY_LEVEL,
    authenticateAsync: async () => ({ success: true }),
  });
  jest.doMock('@/native/transport', () => ({ transport }));
  jest.doMock('@/native/images', () => ({ images: copyingImageCodec }));
  jest.doMock('@/launch/route-context', () => ({ routeContext: createRouteContext() }));

  const { AppState } = await import('react-native');
  appStateListeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

async function runProductionEntry() {
  transport = createClosableTransport();
  cancelTimeouts = recordTimeouts();
  // Responses and timers update the screens at any time, so React must not expect act() around updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await installRemainingFakes();

  const { AppRegistry } = await import('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('@/index');
  // Expo first registers a placeholder under the same key.
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main')!;
  const RootComponent = getRootComponent();

  ({ router } = await import('expo-router'));
  testingLibrary = await import('@testing-library/react-native');
  testingLibrary.configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });
  screen = testingLibrary.render(<RootComponent />);
}

/** Starts index.ts on a phone with nothing stored, against a backend with its canned data. */
export async function startApp() {
  resetState(backend.state);
  resetDevice();
  await runProductionEntry();
}

/** The app has no shutdown of its own, so this cancels its timers and withholds its pending responses. */
export async function stopApp() {
  transport.isClosed = true;
  screen.unmount();
  await setImmediate();
  cancelTimeouts();
}

/** Keeps only what is stored on the phone and on the backend. */
export async function restartApp() {
  await stopApp();
  restartProcess();
  await runProductionEntry();
}

export async function setAppState(status: AppStateStatus) {
  const { AppState } = await import('react-native');
  AppState.currentState = status;
  testingLibrary.act(() => [...appStateListeners].forEach((listener) => listener(status)));
}

/** Resolves once no request is pending and the screens have rendered the last response. */
export async function waitForIdleNetwork() {
  let requestCount: number;
  do {
    await testingLibrary.waitFor(() =>
      expect(transport.settledRequestCount).toBe(transport.startedRequestCount),
    );
    requestCount = transport.settledRequestCount;
    // React Query notifies its observers in a timeout of zero.
    await testingLibrary.act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  } while (transport.startedRequestCount > requestCount);
}
