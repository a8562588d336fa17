import AsyncStorage from "@react-native-async-storage/async-storage";
import { clearInitialURL, openSettings } from "expo-linking";
import { createCommonServices } from "./commonServices.js";
import DateInput from "./DateInput.js";
import { files } from "./files.js";
import { secureStorage } from "./secureStorage.js";

/** Every service of a phone except `crashReporter`, which needs Firebase. */
export function createPhoneServices(apiUrl) {
  return {
    ...createCommonServices(apiUrl),
    storage: AsyncStorage,
    secureStorage,
    DateInput,
    files,
    openSettings,
    clearLink: clearInitialURL,
  };
}
