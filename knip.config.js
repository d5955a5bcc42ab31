// knip evaluates app.config.ts, which has no default configuration.
process.env.AGENCY_CONFIG ??= 'dev/agency.json';

module.exports = {
  entry: [
    'app/**/*.tsx',
    'bench/bare/app/*.tsx',
    '{dev,dev/phone,bench/bare,bench/plain}/{index.ts,app.config.*,metro.config.js}',
    'test/release/check-bundles.ts',
    'test/**/*.{test,spec}.{ts,tsx}',
  ],
  // expo supplies the first two at its own versions; expo-font needs the third at the top level.
  ignoreDependencies: ['babel-preset-expo', 'expo-modules-core', 'expo-asset'],
  ignoreBinaries: ['convert'],
  ignoreExportsUsedInFile: { interface: true, type: true },
};
