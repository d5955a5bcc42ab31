import path from 'node:path';
import { XML, type AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES } from '@/i18n/languages';
import { PERMISSION_TEXTS } from '@/i18n/permissions';
import { readAgency } from '@/plugins/agency/read-agency';
import { createProjectCopy, type ProjectCopy } from './project-copy';

const SAMPLE_PATH = path.join(__dirname, '../../dev/agency.json');
const FONT_FILES = ['SourceSans3-Regular.ttf', 'SourceSans3-SemiBold.ttf', 'SourceSans3-Bold.ttf'];

const compactXml = (xml: string) => xml.replace(/>\s+</g, '><');

describe('invalid settings', () => {
  let project: ProjectCopy;

  beforeEach(() => {
    project = createProjectCopy();
  });
  afterEach(() => project.delete());

  test('stops without AGENCY_CONFIG', () => {
    expect(() => project.runPrebuild({ AGENCY_CONFIG: '' })).toThrow('AGENCY_CONFIG is not set');
  });

  test('stops when AGENCY_CONFIG names an invalid configuration', () => {
    expect(() => project.runPrebuild({ AGENCY_CONFIG: 'package.json' })).toThrow('backendUrl: Required');
  });

  test('an export validates the configuration that .env names', () => {
    project.writeEnvFile('AGENCY_CONFIG=package.json');

    expect(() => project.runExpo(['export'], { AGENCY_CONFIG: undefined })).toThrow('backendUrl: Required');
  });

  test('stops when BUILD_NUMBER is not an integer', () => {
    expect(() => project.runPrebuild({ AGENCY_CONFIG: SAMPLE_PATH, BUILD_NUMBER: '1.2' })).toThrow(
      'BUILD_NUMBER must be',
    );
  });
});

describe.each([
  ['the sample agency', SAMPLE_PATH],
  ['a second agency', path.join(__dirname, 'second-agency.json')],
])('%s', (_description, agencyPath) => {
  const agency = readAgency(agencyPath);
  const pinnedHosts = Object.entries(agency.pinnedHosts);
  const escapedAppName = agency.appName.replaceAll('&', '&amp;');
  let project: ProjectCopy;

  beforeAll(() => {
    project = createProjectCopy();
    project.runPrebuild({ AGENCY_CONFIG: agencyPath, BUILD_NUMBER: '42' });
  });
  afterAll(() => project.delete());

  describe('iOS', () => {
    const readInfoPlist = () => compactXml(project.readFile('ios', '/Info.plist'));
    const readAppDelegate = () => project.readFile('ios', 'AppDelegate.swift');
    const readXcodeProject = () => project.readFile('ios', 'project.pbxproj');

    test("has the agency's name, identifier and build number", () => {
      expect(readInfoPlist()).toContain(`<key>CFBundleDisplayName</key><string>${escapedAppName}</string>`);
      expect(readInfoPlist()).toContain('<key>CFBundleVersion</key><string>42</string>');
      expect(readXcodeProject()).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${agency.identifiers.ios}"`);
    });

    test.each(pinnedHosts)('pins %s', (host, pins) => {
      const identities = pins.map(
        (pin) => `<dict><key>SPKI-SHA256-BASE64</key><string>${pin}</string></dict>`,
      );

      expect(readInfoPlist().split('<key>NSPinnedDomains</key>')[1]).toContain(
        `<key>${host}</key><dict><key>NSIncludesSubdomains</key><false/>` +
          `<key>NSPinnedLeafIdentities</key><array>${identities.join('')}</array>`,
      );
    });

    test('forbids cleartext', () => {
      expect(readInfoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
      expect(readInfoPlist()).toContain('<key>NSAllowsLocalNetworking</key><false/>');
    });

    test('allows local networking in the Debug configuration', () => {
      expect(readXcodeProject()).toMatch(/CONFIGURATION\\" = \\"Debug.*NSAllowsLocalNetworking true/);
    });

    test('excludes databases and files from backups', () => {
      expect(readInfoPlist()).toContain('<key>disableMMKVBackup</key><true/>');
      expect(readAppDelegate()).toContain('isExcludedFromBackup = true');
    });

    test('disables the HTTP cache before React Native starts', () => {
      expect(readAppDelegate()).toMatch(/URLCache\(memoryCapacity: 0, diskCapacity: 0.*startReactNative/s);
    });

    test('declares only the expected purposes', () => {
      expect(
        readInfoPlist()
          .match(/NS\w+UsageDescription/g)
          ?.sort(),
      ).toEqual([
        'NSCalendarsFullAccessUsageDescription',
        'NSCalendarsUsageDescription',
        'NSCameraUsageDescription',
        'NSFaceIDUsageDescription',
        // A build phase of expo-dev-client removes this one from release builds.
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });

    test("replaces the libraries' purpose texts", () => {
      for (const text of Object.values(PERMISSION_TEXTS[agency.workingLanguage])) {
        expect(readInfoPlist()).toContain(text);
      }
    });

    test.each(LANGUAGES)('has purpose texts in %s', (language) => {
      const strings = project.readFile('ios', `${language}.lproj/InfoPlist.strings`);
      const texts = [...strings.matchAll(/^\w+ = "([^"]+)";$/gm)].map((match) => match[1]);

      expect(new Set(texts)).toEqual(new Set(Object.values(PERMISSION_TEXTS[language])));
    });

    test.each(FONT_FILES)('embeds %s', (fileName) => {
      expect(readInfoPlist()).toContain(`<string>${fileName}</string>`);
    });
  });

  describe('Android', () => {
    function readSecurityConfig(sourceSet: string) {
      return compactXml(project.readFile('android', `${sourceSet}/res/xml/network_security_config.xml`));
    }

    async function readManifest() {
      const xml = await XML.parseXMLAsync(project.readFile('android', 'main/AndroidManifest.xml'));
      return (xml as AndroidConfig.Manifest.AndroidManifest).manifest;
    }

    test("has the agency's name, identifier and build number", () => {
      const buildScript = project.readFile('android', 'app/build.gradle');

      expect(project.readFile('android', 'values/strings.xml')).toContain(`"app_name">${escapedAppName}<`);
      expect(buildScript).toContain(`applicationId '${agency.identifiers.android}'`);
      expect(buildScript).toContain('versionCode 42');
    });

    test.each([
      ['android:networkSecurityConfig', '@xml/network_security_config'],
      ['android:allowBackup', 'false'],
      ['android:dataExtractionRules', '@xml/secure_store_data_extraction_rules'],
      ['android:supportsRtl', 'true'],
    ])('sets %s to %s', async (attribute, value) => {
      expect((await readManifest()).application?.[0]?.$[attribute]).toBe(value);
    });

    test.each(pinnedHosts)('pins %s without an expiration date', (host, pins) => {
      const pinElements = pins.map((pin) => `<pin digest="SHA-256">${pin}</pin>`).join('');

      expect(readSecurityConfig('main')).toContain(`>${host}</domain><pin-set>${pinElements}</pin-set>`);
    });

    test.each([
      ['main', false],
      ['debug', true],
      ['debugOptimized', true],
    ])('in the source set %s, cleartextTrafficPermitted is %s', (sourceSet, isPermitted) => {
      expect(readSecurityConfig(sourceSet)).toContain(
        `<base-config cleartextTrafficPermitted="${isPermitted}"`,
      );
    });

    test('declares only the expected permissions', async () => {
      const permissions = (await readManifest())['uses-permission'] ?? [];
      const names = permissions
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']);

      expect(names.sort()).toEqual([
        'android.permission.INTERNET',
        'android.permission.READ_CALENDAR',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.VIBRATE',
        'android.permission.WRITE_CALENDAR',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ]);
    });

    test('disables the HTTP cache before React Native starts', () => {
      expect(project.readFile('android', 'MainApplication.kt')).toMatch(
        /setOkHttpClientFactory.*loadReactNative\(this\)/s,
      );
    });

    test('hides the recents thumbnail', () => {
      expect(project.readFile('android', 'MainActivity.kt')).toMatch(
        /setRecentsScreenshotEnabled\(false\).*FLAG_SECURE/s,
      );
    });

    test.each([
      ...FONT_FILES.map((fileName) => `assets/fonts/${fileName}`),
      'res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
      'res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
      'res/drawable-xxxhdpi/notification_icon.png',
      'res/drawable-night-xxxhdpi/splashscreen_logo.png',
    ])('has %s', (filePath) => {
      expect(project.listFiles('android')).toContain(`app/src/main/${filePath}`);
    });
  });
});
