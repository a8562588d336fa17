import { createCommonServices } from "../services/commonServices.js";
import DateInput from "./DateInput.js";
import { files } from "./files.js";
import { secureStorage, storage } from "./storage.js";

export function createBrowserServices() {
  return {
    ...createCommonServices(window.location.origin),
    storage,
    secureStorage,
    DateInput,
    files,
    hasAdminScreens: true,
    // Crashlytics has no browser SDK.
    crashReporter: { reportError: (error) => console.error(error) },
  };
}
