// AsyncStorage as its native modules behave.
// Android: a value over 2 MB is written but cannot be read, and fails any batch that it is part of.
// iOS: a batch is not atomic, and a refused write still shows in reads, then reaches the disk with the next one.

const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;
const IOS_MANIFEST_VALUE = 1024;

const defaults = () => ({
  system: 'android',
  /** What survives a restart. */
  entries: new Map(),
  /** iOS only: changes held in memory. A null is a removal. */
  unflushed: new Map(),
  isFull: false,
  /** Asked before each change and each read, with its number since the last reset. */
  failsWrite: (_number, _key) => false,
  failsRead: (_key) => false,
  writeCount: 0,
  readKeys: [],
});

export const disk = {
  ...defaults(),
  reset: (settings = {}) => Object.assign(disk, defaults(), settings),
  restart: () => disk.reset({ system: disk.system, entries: disk.entries }),
  bytes: () => [...disk.entries.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0),
};

const apply = (entries, key, value) => (value === null ? entries.delete(key) : entries.set(key, value));

function change(pairs) {
  const isRefused = ([key, value]) =>
    disk.failsWrite(disk.writeCount++, key) || (disk.isFull && value !== null);
  if (disk.system === 'android') {
    if (pairs.some(isRefused)) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    return pairs.forEach(([key, value]) => apply(disk.entries, key, value));
  }
  for (const [key, value] of pairs) {
    const fails = isRefused([key, value]);
    if (!fails || (value?.length ?? 0) <= IOS_MANIFEST_VALUE) disk.unflushed.set(key, value);
    if (fails) throw new Error('Failed to write value.');
    disk.unflushed.forEach((held, heldKey) => apply(disk.entries, heldKey, held));
    disk.unflushed.clear();
  }
}

function read(key) {
  disk.readKeys.push(key);
  if (disk.failsRead(key)) throw new Error('Failed to read storage file.');
  const value = (disk.unflushed.has(key) ? disk.unflushed.get(key) : disk.entries.get(key)) ?? null;
  if (disk.system === 'android' && value && Buffer.byteLength(value) > ANDROID_VALUE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

export default {
  getItem: async (key) => read(key) || null,
  setItem: async (key, value) => change([[key, value]]),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  multiRemove: async (keys) => change(keys.map((key) => [key, null])),
  async getAllKeys() {
    if (disk.failsRead('')) throw new Error('Failed to read storage file.');
    const entries = new Map(disk.entries);
    disk.unflushed.forEach((value, key) => apply(entries, key, value));
    return [...entries.keys()];
  },
  clear: async () => void disk.reset(),
};
