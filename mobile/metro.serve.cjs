const { mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// A debug build asks for dev/phone/index, and a URL cannot climb out of the server's root.
module.exports = mergeConfig(require('./metro.config.cjs'), {
  server: { unstable_serverRoot: path.resolve(__dirname, '..') },
});
