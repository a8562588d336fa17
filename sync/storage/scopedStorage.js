const STORAGE_FORMAT_VERSION = 1;

class StorageError extends Error {
  name = "StorageError";

  constructor(cause) {
    super(
      "This device could not save. Free some storage space and try again.",
      { cause },
    );
  }
}

/** Returns undefined for a value that is missing, damaged or of another format. */
function decodeValue(text) {
  try {
    const { formatVersion, value } = JSON.parse(text);
    return formatVersion === STORAGE_FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

export function encodeValue(value) {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
}

function throwStorageError(cause) {
  throw new StorageError(cause);
}

/**
 * The part of `storage` that belongs to one server, roastery and user.
 * `storage` has AsyncStorage's getAllKeys, multiGet, multiSet and multiRemove.
 */
export function createScopedStorage(storage, { apiUrl, roasteryId, userId }) {
  const scope = `drumside:${encodeURIComponent(apiUrl)}:${roasteryId}:${userId}:`;
  const addScope = (key) => scope + key;

  return {
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(scope))
        .map((key) => key.slice(scope.length));
    },

    async readValues(keys) {
      if (keys.length === 0) return [];
      const textByKey = new Map(await storage.multiGet(keys.map(addScope)));
      return keys.map((key) => decodeValue(textByKey.get(addScope(key))));
    },

    /** `entries` are `[key, text]` pairs with text from `encodeValue`. */
    async writeEntries(entries) {
      if (entries.length === 0) return;
      const scoped = entries.map(([key, text]) => [addScope(key), text]);
      await storage.multiSet(scoped).catch(throwStorageError);
    },

    async removeKeys(keys) {
      if (keys.length === 0) return;
      await storage.multiRemove(keys.map(addScope)).catch(throwStorageError);
    },
  };
}
