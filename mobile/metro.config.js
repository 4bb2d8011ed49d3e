const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const COMMON = path.join(__dirname, '../common');
const config = getDefaultConfig(__dirname);

config.watchFolders.push(COMMON);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace(/^#common(?=\/)/, COMMON), platform);

module.exports = config;
