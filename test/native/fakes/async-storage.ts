import { installReactNativeModule } from './native-modules';

const items = new Map<string, string>();

export const fakeAsyncStorage = {
  items,
  reset: () => items.clear(),

  install() {
    installReactNativeModule('RNCAsyncStorage', {
      multiGet(keys: string[], callback: (errors: null, entries: [string, string | null][]) => void) {
        callback(
          null,
          keys.map((key) => [key, items.get(key) ?? null]),
        );
      },
      multiSet(entries: [string, string][], callback: () => void) {
        for (const [key, value] of entries) items.set(key, value);
        callback();
      },
      multiRemove(keys: string[], callback: () => void) {
        for (const key of keys) items.delete(key);
        callback();
      },
    });
  },
};
