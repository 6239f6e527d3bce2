const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// Dependencies and the domain workspace live above this folder.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
});
