const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Expo's default configuration, under which every imported library is evaluated at start-up.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
