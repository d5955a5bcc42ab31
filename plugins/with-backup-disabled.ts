import { withAppDelegate, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { APP_DELEGATE_LAUNCH, insertCode } from './insert-code';

/**
 * Keeps client data out of backups. Android's device-to-device transfer ignores allowBackup; the extraction
 * rules of the expo-secure-store plugin limit it to shared preferences other than the secure store.
 */
export const withBackupDisabled: ConfigPlugin = (config) => {
  config.android = { ...config.android, allowBackup: false };
  config = withInfoPlist(config, (mod) => {
    mod.modResults.disableMMKVBackup = true;
    return mod;
  });
  // expo-file-system has no call that excludes a file from backups.
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertCode(mod.modResults.contents, {
      tag: 'backup-disabled',
      after: APP_DELEGATE_LAUNCH,
      lines: [
        'var documentsDirectory = URL.documentsDirectory',
        'var resourceValues = URLResourceValues()',
        'resourceValues.isExcludedFromBackup = true',
        'try? documentsDirectory.setResourceValues(resourceValues)',
      ],
    });
    return mod;
  });
};
