import { createStore } from "zustand/vanilla";

const TOAST_DURATION_MS = 5000;

export const toastStore = createStore(() => ({ toast: null }));

let dismissTimer;

export function dismissToast() {
  clearTimeout(dismissTimer);
  toastStore.setState({ toast: null });
}

/** `action` is an optional `{label, onPress}`. */
export function showToast(message, action) {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  toastStore.setState({ toast: { message, action } });
}
