const { getDefaultConfig } = require('expo/metro-config');

const { join } = require('node:path');

const config = getDefaultConfig(__dirname);

const ALIASES = {
  '@expo/vector-icons': join(__dirname, 'scripts/metro/vectorIcons.js'),
  './wa-sqlite/sqlite-api': join(__dirname, 'scripts/metro/sqliteApi.js'),
};

config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, ALIASES[name] ?? name, platform);

module.exports = config;
