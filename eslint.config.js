const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

// A layer may import only the layers after it.
const LAYERS = [
  'launch',
  'app',
  'components',
  'hooks',
  'client',
  'queries',
  'outbox',
  'intake',
  'services',
  'store',
  'rules',
  'validation',
  'types',
  'ports',
  'constants',
  'i18n',
];
const NATIVE_DEPENDENCIES = ['types', 'ports', 'constants'];
const TOOLING = ['dev', 'test', 'bench'];

const DEVICE_LIBRARIES = {
  group: [
    'expo-*',
    '!expo-router',
    '!expo-font',
    '!expo-linear-gradient',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-mmkv-storage',
    'react-native-pdf',
    'react-native-blob-util',
  ],
  message: 'Device libraries are imported only in native/. Use a port.',
};
const BARREL_IMPORTS = [
  'zod',
  'date-fns',
  'date-fns/locale',
  'date-fns-tz',
  'date-fns-tz/formatInTimeZone',
  '@expo/vector-icons',
].map((name) => ({
  name,
  message: 'This import adds several hundred kB of bytecode. Use a narrower one.',
}));
const KIT_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Modal', 'Alert', 'Button'],
  message: 'Use the kit in components/ui/.',
};
const RAW_COLOR = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black|red|gr[ae]y)$/i]',
  message: 'Read colors from the theme.',
};
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  { property: 'formatRange', message: HERMES_MESSAGE },
  { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
  { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
  { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
  { property: 'getExpoPushTokenAsync', message: 'Contacts a push vendor.' },
  { property: 'setAutoServerRegistrationEnabledAsync', message: 'Contacts a push vendor.' },
];

const toGlobs = (directories) => directories.map((directory) => `${directory}/**/*.{ts,tsx}`);
const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: toPaths([...LAYERS.slice(0, index), 'native', ...TOOLING]),
  })),
  { target: toPaths(['app', 'components']), from: './services' },
  { target: './native', from: toPaths(LAYERS.filter((layer) => !NATIVE_DEPENDENCIES.includes(layer))) },
  {
    target: toPaths(['index.ts', 'app.config.ts', 'native', 'plugins', 'contract', 'scripts']),
    from: toPaths(TOOLING),
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', ...toGlobs([...LAYERS, 'native'])],
    rules: {
      // A log line could hold client data.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'WebSocket'],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', RAW_COLOR],
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter's pattern.
  { files: ['test/browser/support/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['constants/colors.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: toGlobs(LAYERS),
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEVICE_LIBRARIES] }] },
  },
  {
    files: toGlobs(['app', 'components']),
    ignores: ['components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...BARREL_IMPORTS, KIT_PRIMITIVES, { name: 'axios' }], patterns: [DEVICE_LIBRARIES] },
      ],
    },
  },
  {
    files: toGlobs(['launch', 'app', 'components', 'native']),
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Their string arguments are translation keys or enum values.
          callees: { exclude: ['t', 'formatDate', 'formatDateTime', 'createEntryPill', 'ROUTES\\..*'] },
          'jsx-attributes': {
            include: ['title', 'subtitle', 'text', 'label', 'hint', 'placeholder', 'aria-label', '.*Label'],
          },
        },
      ],
    },
  },
]);
