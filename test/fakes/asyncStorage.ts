const entries = new Map();

export default {
  getItem: async (key) => entries.get(key) ?? null,
  setItem: async (key, value) => void entries.set(key, value),
  multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
  multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  getAllKeys: async () => [...entries.keys()],
  clear: async () => entries.clear(),
};
