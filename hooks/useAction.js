import { useRef, useState } from "react";
import { showErrorToast } from "../store/toastStore.js";
import { useErrorMessage } from "./useErrorMessage.js";

/** Runs `action` one call at a time, and shows its failure in a toast. */
export function useAction(action) {
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  // State lags by a render, and a double tap can be faster than that.
  const isRunningRef = useRef(false);

  async function runAction() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = action();
      if (typeof result?.then === "function") {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
