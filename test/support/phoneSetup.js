const { readdirSync } = require('node:fs');
const { join } = require('node:path');

jest.mock('@react-native-async-storage/async-storage', () => require('../fakes/asyncStorage'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-crypto', () => require('../../tools/nodeCrypto'));
jest.mock('expo-constants', () => {
  const closed = 'http://127.0.0.1:1';
  const services = { routing: closed, mapStyle: closed, search: closed, overpass: closed, forecast: closed };
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { version: '0.0.0', scheme: 'biketbt', extra: { services, usesLocalServices: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

// Each file there stands in for the library that it is named after, with "+" in place of "/".
const fakes = join(__dirname, '../fakes/native');
for (const file of readdirSync(fakes)) {
  jest.doMock(file.replace(/\.\w+$/, '').replaceAll('+', '/'), () => require(join(fakes, file)));
}

// react-native-toast-notifications still uses React Native's own SafeAreaView.
const warn = console.warn;
console.warn = (message, ...rest) =>
  String(message).startsWith('SafeAreaView has been') || warn(message, ...rest);
