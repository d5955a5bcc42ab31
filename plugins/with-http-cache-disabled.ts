import { withAppDelegate, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';
import { ANDROID_ON_CREATE, APP_DELEGATE_LAUNCH, insertCode } from './insert-code';

const CLIENT_PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';

/** The default HTTP caches store responses in plaintext files that outlive sign-out. */
export const withHttpCacheDisabled: ConfigPlugin = (config) => {
  config = withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertCode(mod.modResults.contents, {
      tag: 'http-cache-disabled',
      after: APP_DELEGATE_LAUNCH,
      lines: ['URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)'],
    });
    return mod;
  });
  return withMainApplication(config, (mod) => {
    mod.modResults.contents = insertCode(mod.modResults.contents, {
      tag: 'http-cache-disabled',
      after: ANDROID_ON_CREATE,
      // createClientBuilder adds a cache only when it is given a Context.
      lines: [
        `${CLIENT_PROVIDER}.setOkHttpClientFactory {`,
        `  ${CLIENT_PROVIDER}.createClientBuilder().build()`,
        '}',
      ],
    });
    return mod;
  });
};
