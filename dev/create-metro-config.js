const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** For an Expo project inside this repository: it only adds the repository to the watched directories. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.join(__dirname, '..')] };
};
