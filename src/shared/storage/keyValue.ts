import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './keyValue.types';

export const keyValue: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  getMany: async (keys) => (keys.length ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value) : []),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: async (keys) => (keys.length ? AsyncStorage.multiRemove(keys) : undefined),
  keys: () => AsyncStorage.getAllKeys(),
};
