import { createCommonServices } from "../services/commonServices.js";
import { showToast } from "../store/toastStore.js";
import { loadBarcodeDecoder } from "./barcodeDecoder.js";
import DateInput from "./DateInput.js";
import { files } from "./files.js";
import { UNDO_SHORTCUT } from "./keyboard.js";
import ListCell from "./ListCell.js";
import RefreshButton from "./RefreshButton.js";
import ScreenView from "./ScreenView.js";
import SearchField from "./SearchField.js";
import { createSheetFocusRef } from "./sheetFocus.js";
import { secureStorage, storage } from "./storage.js";
import { addUnloadGuard } from "./unloadGuard.js";

export function createBrowserServices() {
  return {
    ...createCommonServices(window.location.origin),
    storage,
    secureStorage,
    DateInput,
    RefreshButton,
    ListCell,
    ScreenView,
    SearchField,
    undoShortcut: UNDO_SHORTCUT,
    files,
    loadBarcodeDecoder,
    createSheetFocusRef,
    addUnloadGuard,
    clearLink: () => window.history.replaceState(null, "", "/"),
    // A page cannot open the browser's settings, so it says where they are.
    openSettings: () =>
      showToast(
        "Press the icon beside the web address to change what Drumside may use.",
      ),
    // Crashlytics has no browser SDK.
    crashReporter: { reportError: (error) => console.error(error) },
  };
}
