import { createStore } from "zustand/vanilla";

const TOAST_DURATION_MS = 5000;

export const toastStore = createStore(() => ({ toast: null }));

let dismissTimer;

export function dismissToast() {
  clearTimeout(dismissTimer);
  toastStore.setState({ toast: null });
}

function restartDismissTimer() {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
}

/** `action` is an optional `{label, onPress}`, whose `kind` may be "undo" or "review". */
export function showToast(message, action) {
  restartDismissTimer();
  toastStore.setState({ toast: { message, action } });
}

/** Keeps the toast open. Returns the function that restarts its timer. */
export function pauseDismissTimer() {
  clearTimeout(dismissTimer);
  return restartDismissTimer;
}
