import { delMany, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStore } from './keyValue.types';

/** IndexedDB, because AsyncStorage in a browser is localStorage and ends at about 5 MB. */
export const keyValue: KeyValueStore = {
  get: async (key) => (await get<string>(key)) ?? null,
  getMany: async (wanted) => (await getMany<string | undefined>(wanted)).map((value) => value ?? null),
  set: (key, value) => set(key, value),
  remove: (unwanted) => delMany(unwanted),
  keys: () => keys<string>(),
};
