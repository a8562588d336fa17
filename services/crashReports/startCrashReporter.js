import {
  getCrashlytics,
  recordError,
} from "@react-native-firebase/crashlytics";
import { disable as disablePolyfillTracking } from "promise/setimmediate/rejection-tracking";
import { redactError } from "./redactError.js";

/** Starts Crashlytics so that every error is redacted before it gets there. */
export function startCrashReporter() {
  const { ErrorUtils, HermesInternal } = globalThis;
  // This installs a global handler and a rejection tracker that send messages as is.
  const crashlytics = getCrashlytics();
  const reportError = (error) => recordError(crashlytics, redactError(error));

  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError(error), isFatal),
  );

  disablePolyfillTracking();
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, error) => reportError(error),
    onHandled() {},
  });

  return { reportError };
}
