import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

// A token refresh can finish after the screen locks, and must still be saved.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  getItemAsync: (key) => getItemAsync(key, OPTIONS),
  setItemAsync: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteItemAsync: (key) => deleteItemAsync(key, OPTIONS),
};
