const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default watches workspaces only, and the app is in the repository root.
config.watchFolders = [dirname(__dirname)];
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
