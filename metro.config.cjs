const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is compiled in, so a cached build for another server won't do.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
