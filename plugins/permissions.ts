import type { ExpoConfig } from 'expo/config';
import { LANGUAGES } from '@/i18n/languages';
import { PERMISSION_TEXTS, type PermissionTexts } from '@/i18n/permissions';

// Declared by the template or by libraries, for features that the app does not use. WRITE_EXTERNAL_STORAGE
// stays, because the camera requires it on Android 7 to 9.
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function toInfoPlistStrings(texts: PermissionTexts): Record<string, string> {
  return {
    NSCameraUsageDescription: texts.camera,
    NSPhotoLibraryUsageDescription: texts.photos,
    NSCalendarsUsageDescription: texts.calendar,
    NSCalendarsFullAccessUsageDescription: texts.calendar,
    NSFaceIDUsageDescription: texts.faceId,
  };
}

/** Only iOS shows purpose texts in its permission prompts. */
export const PERMISSION_LOCALES: ExpoConfig['locales'] = Object.fromEntries(
  LANGUAGES.map((language) => [language, { ios: toInfoPlistStrings(PERMISSION_TEXTS[language]) }]),
);
