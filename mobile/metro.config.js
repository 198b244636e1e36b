const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspace = path.dirname(__dirname);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [
    path.join(workspace, 'domain'),
    path.join(workspace, 'node_modules'),
  ],
  // Babel inlines the address, so a cached transform would keep the old one.
  cacheVersion: `server:${process.env.SERVER_URL ?? ''}`,
});
