import type * as ExpoModulesCore from 'expo';
import type * as ReactNative from 'react-native';

type ModuleLookup = Pick<typeof ExpoModulesCore, 'requireNativeModule' | 'requireOptionalNativeModule'>;

const expoModules = new Map<string, object | null>();

/** Forgets the installed fakes and makes Expo look up later ones first. Call once per module registry. */
export function interceptExpoModules(): void {
  expoModules.clear();
  const core = jest.requireMock<ModuleLookup>('expo-modules-core');
  const { requireNativeModule, requireOptionalNativeModule } = core;
  Object.assign(core, {
    requireNativeModule: (name: string) =>
      expoModules.has(name) ? expoModules.get(name) : requireNativeModule(name),
    requireOptionalNativeModule: (name: string) =>
      expoModules.has(name) ? expoModules.get(name) : requireOptionalNativeModule(name),
  });
}

/** Must run before the library is imported, because a library looks its native module up once. */
export function installExpoModule(moduleName: string, nativeModule: object | null): void {
  expoModules.set(moduleName, nativeModule);
}

export function installReactNativeModule(moduleName: string, nativeModule: object): void {
  jest.requireActual<typeof ReactNative>('react-native').NativeModules[moduleName] = nativeModule;
}

export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** The event interface of a native Expo module. */
export function createEventEmitter() {
  const subscriptions = new Set<{ eventName: string; listener: (event: unknown) => unknown }>();
  return {
    // Marks the object as a module that emits its own events.
    __expo_module_name__: 'Fake',
    addListener(eventName: string, listener: (event: unknown) => unknown) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    async emit(eventName: string, event: unknown) {
      const matches = [...subscriptions].filter((subscription) => subscription.eventName === eventName);
      await Promise.all(matches.map(({ listener }) => listener(event)));
    },
  };
}
