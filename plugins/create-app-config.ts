import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { LANGUAGES } from '@/i18n/languages';
import { PERMISSION_TEXTS } from '@/i18n/permissions';
import { NOTIFICATION_CHANNEL_ID } from '@/native/notification-channel';
import type { Agency } from '@/types/agency.type';
import { name as slug, version } from '../package.json';
import { BLOCKED_ANDROID_PERMISSIONS, PERMISSION_LOCALES } from './permissions';
import { withAndroidNetworkSecurity } from './with-android-network-security';
import { withBackupDisabled } from './with-backup-disabled';
import { withHttpCacheDisabled } from './with-http-cache-disabled';
import { withIosNetworkSecurity } from './with-ios-network-security';
import { withRecentsThumbnailHidden } from './with-recents-thumbnail-hidden';

interface AppConfigOptions {
  agency: Agency;
  /** The directory of the calling app.config.ts, against which Expo resolves asset paths. */
  projectRoot: string;
  buildNumber: number;
}

function listLibraryPlugins(agency: Agency, assetsDirectory: string): ExpoConfig['plugins'] {
  const texts = PERMISSION_TEXTS[agency.workingLanguage];
  return [
    'expo-router',
    'expo-secure-store',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-font',
      { fonts: Object.values(FONT_FAMILIES).map((family) => `${assetsDirectory}/fonts/${family}.ttf`) },
    ],
    [
      'expo-image-picker',
      { cameraPermission: texts.camera, photosPermission: texts.photos, microphonePermission: false },
    ],
    ['expo-calendar', { calendarPermission: texts.calendar, remindersPermission: false }],
    ['expo-local-authentication', { faceIDPermission: texts.faceId }],
    [
      'expo-notifications',
      {
        icon: `${assetsDirectory}/images/notification-icon.png`,
        color: LIGHT_PALETTE.accent,
        defaultChannel: NOTIFICATION_CHANNEL_ID,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${assetsDirectory}/images/mark.png`,
        imageWidth: 200,
        backgroundColor: LIGHT_PALETTE.gradient[0],
        dark: { image: `${assetsDirectory}/images/mark.png`, backgroundColor: DARK_PALETTE.gradient[0] },
      },
    ],
    // React Native and react-native-pdf's renderer each ship this library.
    ['expo-build-properties', { android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } } }],
  ];
}

export function createAppConfig({ agency, projectRoot, buildNumber }: AppConfigOptions): ExpoConfig {
  const assetsDirectory = `./${path.relative(projectRoot, path.join(__dirname, '../assets'))}`;
  let config: ExpoConfig = {
    name: agency.appName,
    slug,
    version,
    scheme: agency.identifiers.scheme,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/images/icon.png`,
    locales: PERMISSION_LOCALES,
    ios: { bundleIdentifier: agency.identifiers.ios, buildNumber: String(buildNumber), supportsTablet: true },
    android: {
      package: agency.identifiers.android,
      versionCode: buildNumber,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/images/mark.png`,
        monochromeImage: `${assetsDirectory}/images/mark.png`,
        backgroundImage: `${assetsDirectory}/images/icon-background.png`,
      },
    },
    plugins: listLibraryPlugins(agency, assetsDirectory),
    extra: { agency },
  };
  config = withAndroidNetworkSecurity(config, agency.pinnedHosts);
  config = withIosNetworkSecurity(config, agency.pinnedHosts);
  config = withBackupDisabled(config);
  config = withHttpCacheDisabled(config);
  return withRecentsThumbnailHidden(config);
}
