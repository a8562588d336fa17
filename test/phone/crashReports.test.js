import { render, waitFor } from "@testing-library/react-native";
import PolyfillPromise from "promise/setimmediate";
import FatalErrorBoundary from "../../services/crashReports/FatalErrorBoundary.js";
import { startCrashReporter } from "../../services/crashReports/startCrashReporter.js";

const RECORD_TEXT = "Harbour Deli";

const mockNativeModule = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
  setAttribute: jest.fn(),
  logPromise: jest.fn(),
  recordErrorPromise: jest.fn(),
  crashWithStackPromise: jest.fn(),
};

// Crashlytics's own JavaScript runs; only the native module behind it is mocked.
jest.mock("@react-native-firebase/app", () => ({}));
jest.mock("@react-native-firebase/app/dist/module/internal", () => ({
  FirebaseModule: class {
    native = mockNativeModule;
  },
  getOrCreateModularInstance: (Module) => new Module(),
}));

let crashReporter;
let rejectionTracker;

beforeAll(() => {
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker(options) {
      rejectionTracker = options;
    },
  };
  crashReporter = startCrashReporter();
});

function createLeakingError() {
  return new TypeError(`Invalid note:\n    at ${RECORD_TEXT} (dock:10:30)`);
}

async function expectRedactedReport(nativeMethod) {
  await waitFor(() => expect(nativeMethod).toHaveBeenCalledTimes(1));
  const [report] = nativeMethod.mock.lastCall;
  expect(JSON.stringify(report)).not.toContain(RECORD_TEXT);
  expect(report.message).toBe("TypeError");
  expect(report.frames[0].fn).toBe("createLeakingError");
}

test("a handled error is reported with its type and frames only", async () => {
  crashReporter.reportError(createLeakingError());
  await expectRedactedReport(mockNativeModule.recordErrorPromise);
});

test("a fatal error is reported with its type and frames only", async () => {
  globalThis.ErrorUtils.reportFatalError(createLeakingError());
  await expectRedactedReport(mockNativeModule.crashWithStackPromise);
});

test("a render error outside App's boundary is reported with its type and frames only", async () => {
  function FailingApp() {
    throw createLeakingError();
  }
  render(<FailingApp />, { wrapper: FatalErrorBoundary });
  // React logs each error that a boundary catches.
  console.error.mockClear();
  await expectRedactedReport(mockNativeModule.crashWithStackPromise);
});

test("an unhandled rejection is reported with its type and frames only", async () => {
  rejectionTracker.onUnhandled(1, createLeakingError());
  await expectRedactedReport(mockNativeModule.recordErrorPromise);
});

test("a thrown string is reported as a crash without its text", async () => {
  const { crashWithStackPromise, logPromise } = mockNativeModule;
  await globalThis.ErrorUtils.getGlobalHandler()(RECORD_TEXT, true);
  expect(crashWithStackPromise).toHaveBeenCalledTimes(1);
  expect(
    JSON.stringify([crashWithStackPromise.mock.calls, logPromise.mock.calls]),
  ).not.toContain(RECORD_TEXT);
});

test("Crashlytics's own rejection tracker is off", async () => {
  PolyfillPromise.reject(createLeakingError());
  await jest.runAllTimersAsync();
  expect(mockNativeModule.recordErrorPromise).not.toHaveBeenCalled();
});
