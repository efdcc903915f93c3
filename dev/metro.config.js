const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// A new screenshot would otherwise trigger a refresh.
config.resolver.blockList = [config.resolver.blockList, /[\\/]screenshots[\\/]/].flat();

module.exports = config;
