const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Service addresses are inlined into cached modules, so each set of them needs its own cache.
config.cacheVersion = JSON.stringify([
  require('./package.json').version,
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
]);

module.exports = config;
