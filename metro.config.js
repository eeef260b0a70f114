const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Service addresses are inlined into cached modules, so each set of them needs its own cache.
config.cacheVersion = JSON.stringify([
  require('./package.json').version,
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
]);

// The package's `browser` and `react-native` fields redirect this to files that its `exports` lack, which
// Metro warns about. These are the files that both mean.
config.resolver.resolveRequest = (context, name, platform) => {
  if (name !== '@exodus/bytes/utf16.js') return context.resolveRequest(context, name, platform);
  const twin = platform === 'web' ? 'browser' : 'native';
  return { type: 'sourceFile', filePath: require.resolve(name).replace(/node\.js$/, `${twin}.js`) };
};

module.exports = config;
