/** AsyncStorage's multi-key methods over a Map. */
export function createMemoryStorage(entries = new Map()) {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) =>
      keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}
