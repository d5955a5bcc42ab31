import type * as ReactNative from 'react-native';
import agency from '@/dev/agency.json';
import { createEventEmitter, installExpoModule, installReactNativeModule } from './native-modules';

function createState() {
  return {
    /** Read when expo-constants is imported. */
    expoConfig: { version: '1.0.0', scheme: agency.identifiers.scheme, extra: { agency } as object },
    languageCodes: ['en'] as (string | null)[],
    network: { isConnected: true } as { isConnected?: boolean; isInternetReachable?: boolean },
  };
}

const state = createState();
let networkEmitter = createEventEmitter();

/** The remaining native modules that the production entry needs in order to start. */
export const fakeSystem = {
  state,

  reset() {
    Object.assign(state, createState());
  },

  async setNetworkState(network: typeof state.network) {
    state.network = network;
    await networkEmitter.emit('onNetworkStateChanged', network);
  },

  install() {
    networkEmitter = createEventEmitter();
    jest.requireActual<typeof ReactNative>('react-native').AppState.currentState = 'active';
    // jest-expo imitates Expo Go, in which expo-notifications disables remote push.
    installExpoModule('ExpoGo', null);
    installExpoModule('ExponentConstants', {
      executionEnvironment: 'bare',
      get manifest() {
        return state.expoConfig;
      },
    });
    installExpoModule('ExpoLocalization', {
      getLocales: () => state.languageCodes.map((languageCode) => ({ languageCode })),
    });
    installExpoModule('ExpoNetwork', { ...networkEmitter, getNetworkStateAsync: async () => state.network });
    installReactNativeModule('ReactNativeBlobUtil', {
      getConstants: () => ({ CacheDir: '/app/cache' }),
      unlink: (_path: string, callback: () => void) => callback(),
      fetchBlob() {},
      fetchBlobForm() {},
      addListener() {},
      removeListeners() {},
    });
    for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
      installReactNativeModule(name, { open: jest.fn(), dismiss: jest.fn() });
    }
  },
};
