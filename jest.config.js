const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const { paths } = require('./tsconfig.json').compilerOptions;

const esmPackages = [
  '@maplibre',
  '@mapbox',
  '@exodus',
  'encoding-sniffer',
  'pbf',
  'flatbush',
  'flatqueue',
  'p-queue',
  'p-timeout',
].join('|');

const aliases = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${target.replace('*', '$1')}`,
  ]),
);

const roots = ['<rootDir>/src', '<rootDir>/test', '<rootDir>/tools'];

/** Plain TypeScript: `*.test.ts`. */
const logic = {
  displayName: 'logic',
  roots,
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['\\.phone\\.test\\.ts$'],
  transform: { '\\.(ts|m?js)$': '<rootDir>/test/support/esbuildTransform.js' },
  transformIgnorePatterns: [`/node_modules/(?!${esmPackages})`],
  moduleNameMapper: {
    ...aliases,
    '^expo-crypto$': '<rootDir>/tools/nodeCrypto.ts',
    '^@react-native-async-storage/async-storage$': '<rootDir>/test/fakes/asyncStorage.ts',
  },
  sandboxInjectedGlobals: ['Math'],
};

/** Components and native calls: `*.test.tsx` and `*.phone.test.ts`. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots,
  testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/phoneSetup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esmPackages}|`),
  ),
  moduleNameMapper: aliases,
});

module.exports = { projects: [logic, phone('ios'), phone('android')], testTimeout: 120_000 };
