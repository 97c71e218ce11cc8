const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Core and the hoisted node_modules lie in the workspace, above this folder.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.dirname(__dirname)],
});
