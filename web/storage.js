import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from "idb-keyval";

const dataStore = createStore("drumside", "entries");
const sessionStore = createStore("drumside-session", "entries");

/** AsyncStorage's interface on IndexedDB, which has no 5 MB limit. */
export const storage = {
  getAllKeys: () => keys(dataStore),
  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys, dataStore);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, dataStore),
  multiRemove: (removedKeys) => delMany(removedKeys, dataStore),
};

/** A browser has no keychain; the origin and its CSP protect these entries. */
export const secureStorage = {
  getItemAsync: (key) => get(key, sessionStore),
  setItemAsync: (key, value) => set(key, value, sessionStore),
  deleteItemAsync: (key) => del(key, sessionStore),
};
