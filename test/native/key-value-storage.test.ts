import './fakes';
import { secureStorage } from '@/native/secure-storage';
import { settingsStorage } from '@/native/settings-storage';
import { fakeAsyncStorage } from './fakes/async-storage';
import { fakeSecureStore } from './fakes/secure-store';

beforeEach(() => {
  fakeSecureStore.reset();
  fakeAsyncStorage.reset();
});

describe.each([
  ['secureStorage', secureStorage],
  ['settingsStorage', settingsStorage],
])('%s', (_name, storage) => {
  test('returns a stored value', async () => {
    await storage.set('key', 'value');

    expect(await storage.get('key')).toBe('value');
  });

  test('returns null for a removed key', async () => {
    await storage.set('key', 'value');
    await storage.remove('key');

    expect(await storage.get('key')).toBeNull();
  });
});

test('keychain items are bound to the device from the first write', async () => {
  await secureStorage.set('token', 'value');

  expect(fakeSecureStore.items.get('token')?.accessibility).toBe('afterFirstUnlockThisDeviceOnly');
});

test('an unreadable keychain is not reported as a missing item', async () => {
  fakeSecureStore.isAvailable = false;

  await expect(secureStorage.get('token')).rejects.toThrow('ERR_KEY_CHAIN');
});
