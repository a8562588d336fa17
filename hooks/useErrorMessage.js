import { useCallback } from "react";
import { isExpectedError } from "../utils/isExpectedError.js";
import { useServices } from "./useServices.js";

/** Returns `error => message for the user`, which also reports defects. */
export function useErrorMessage() {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (isExpectedError(error)) return error.message;
      crashReporter.reportError(error);
      return "Something went wrong. Please try again.";
    },
    [crashReporter],
  );
}
