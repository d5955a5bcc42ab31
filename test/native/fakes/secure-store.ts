import { createCodedError, installExpoModule } from './native-modules';

const items = new Map<string, { value: string; accessibility: string }>();

function assertAvailable() {
  if (!fakeSecureStore.isAvailable) throw createCodedError('ERR_KEY_CHAIN');
}

export const fakeSecureStore = {
  items,
  /** False simulates a locked keychain or a Keystore fault. */
  isAvailable: true,

  reset() {
    items.clear();
    fakeSecureStore.isAvailable = true;
  },

  install() {
    installExpoModule('ExpoSecureStore', {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
      async getValueWithKeyAsync(key: string) {
        assertAvailable();
        return items.get(key)?.value ?? null;
      },
      async setValueWithKeyAsync(value: string, key: string, options: { keychainAccessible?: string }) {
        assertAvailable();
        // Overwriting an item never changes its accessibility class.
        const accessibility = items.get(key)?.accessibility ?? options.keychainAccessible ?? 'whenUnlocked';
        items.set(key, { value, accessibility });
      },
      async deleteValueWithKeyAsync(key: string) {
        items.delete(key);
      },
    });
  },
};
