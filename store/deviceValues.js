import {
  createScopedStorage,
  encodeValue,
} from "../sync/storage/scopedStorage.js";

const getKey = (name) => `value:${name}`;

/** Named JSON values that never sync. Sign-out erases them with the user's cache. */
export function createDeviceValues(storage, identity) {
  const scopedStorage = createScopedStorage(storage, identity);
  return {
    async readValue(name) {
      const [value] = await scopedStorage.readValues([getKey(name)]);
      return value;
    },
    writeValue: (name, value) =>
      scopedStorage.writeEntries([[getKey(name), encodeValue(value)]]),
  };
}
