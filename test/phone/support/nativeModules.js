import { NativeModules } from "react-native";

// Each library's own mock where it ships one; jest-expo supplies the rest.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-camera", () => ({
  ...jest.requireActual("expo-camera"),
  useCameraPermissions: jest.fn(),
}));

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: require("../../../app.config.js").default(),
  },
}));

jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));

jest.mock("expo-document-picker");
// The suites expect day-first dates, and the library's mock is in en-US.
jest.mock("expo-localization", () => {
  const localization = jest.requireActual("expo-localization");
  const locales = [{ ...localization.getLocales()[0], languageTag: "en-GB" }];
  const calendars = [{ uses24hourClock: true }];
  return {
    ...localization,
    useLocales: () => locales,
    useCalendars: () => calendars,
  };
});

jest.mock("expo-location");
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing");

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

jest.mock("expo-secure-store", () => {
  const entries = new Map();
  return {
    getItemAsync: jest.fn(async (key) => entries.get(key) ?? null),
    setItemAsync: async (key, value) => entries.set(key, value),
    deleteItemAsync: async (key) => entries.delete(key),
  };
});

// datetimepicker looks these up when it is imported on Android.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
