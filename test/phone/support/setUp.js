import "react-native-gesture-handler/jestSetup.js";
import "./nativeModules.js";
import { format } from "node:util";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { dismissAllToasts } from "../../../store/toastStore.js";

// A Wednesday, so that no test depends on the day or hour at which it runs.
const START_TIME = new Date("2027-01-13T10:00:00Z");

configure({ asyncUtilTimeout: 30_000 });

// React's scheduler reads this clock; tests get the fake timers' own. The preset's
// mock records every call, and a running clock makes React capture a stack trace
// for every element.
performance.now = () => 0;

// Each read of these getters is a call to Jest's slow require.
const ReactNative = require("react-native");
for (const name of ["Platform", "Pressable", "StyleSheet", "Text", "View"]) {
  Object.defineProperty(ReactNative, name, { value: ReactNative[name] });
}

beforeEach(async () => {
  // Fake timers advance only while a test waits, and none outlives its test.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

// Sync updates the stores in the background, outside any test action.
const ACT_WARNING = /not wrapped in act|not configured to support act/;

afterEach(() => {
  dismissAllToasts();
  // The double-tap window must end before the next test.
  jest.advanceTimersByTime(1000);
  jest.clearAllTimers();
  const problems = [...console.error.mock.calls, ...console.warn.mock.calls]
    .map((logArguments) => format(...logArguments))
    .filter((message) => !ACT_WARNING.test(message));
  expect(problems).toEqual([]);
});
