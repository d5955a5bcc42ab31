import { resetDevice } from './fakes';
import { installExpoModule } from './fakes/native-modules';
import { fakeSystem } from './fakes/system';

beforeEach(resetDevice);

describe('authentication', () => {
  async function loadAuthentication(nativeModule: object) {
    installExpoModule('ExpoLocalAuthentication', nativeModule);
    return (await import('@/native/authentication')).authentication;
  }

  test.each([
    ['no lock', 0, false],
    ['only a passcode', 1, true],
    ['biometrics', 3, true],
  ])('reports availability on a phone with %s', async (_description, securityLevel, isAvailable) => {
    const authentication = await loadAuthentication({ getEnrolledLevelAsync: async () => securityLevel });

    expect(await authentication.isAvailable()).toBe(isAvailable);
  });

  test('resolves to false when the user cancels', async () => {
    const authentication = await loadAuthentication({
      authenticateAsync: async () => ({ success: false, error: 'user_cancel' }),
    });

    expect(await authentication.authenticate({ prompt: 'Unlock', cancel: 'Cancel' })).toBe(false);
  });
});

describe('connectivity', () => {
  test('counts a network that the OS has not validated as connected', async () => {
    const { connectivity } = await import('@/native/connectivity');
    await fakeSystem.setNetworkState({ isConnected: true, isInternetReachable: false });

    expect(await connectivity.isConnected()).toBe(true);
  });

  test('reports changes until the listener unsubscribes', async () => {
    const { connectivity } = await import('@/native/connectivity');
    const listener = jest.fn();

    const unsubscribe = connectivity.onChange(listener);
    await fakeSystem.setNetworkState({ isConnected: false });
    unsubscribe();
    await fakeSystem.setNetworkState({ isConnected: true });

    expect(listener.mock.calls).toEqual([[false]]);
  });
});

test('device skips a locale without a language code', async () => {
  fakeSystem.state.languageCodes = ['uk', null, 'de'];
  const { device } = await import('@/native/device');

  expect(device.getLanguageCodes()).toEqual(['uk', 'de']);
});

test('printer prints on A4', async () => {
  const printToFileAsync = jest.fn().mockResolvedValue({ uri: 'file:///output.pdf' });
  installExpoModule('ExpoPrint', { printToFileAsync });
  const { printer } = await import('@/native/printer');

  await printer.printHtml('<p>Receipt</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Receipt</p>', width: 595, height: 842 });
});

test('readBundledAgency returns the embedded configuration', async () => {
  const { readBundledAgency } = await import('@/native/agency');

  expect(readBundledAgency().appName).toBe('Workline');
});
