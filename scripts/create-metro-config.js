const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of every entry point. It resolves all modules as Expo does by default. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(require.resolve('../package.json'))];
  // Inline requires evaluate a module at its first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
