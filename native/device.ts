import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { DeviceInfo } from '@/ports/system.port';

export const device: DeviceInfo = {
  // Expo's own default for a configuration without a version.
  appVersion: Constants.expoConfig?.version ?? '1.0.0',
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
