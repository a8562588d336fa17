import { createStore } from "zustand/vanilla";

export const TOAST_DURATION_MS = 5000;

/** `toast` gives way to the next one. Each of `undoToasts` lasts its own time. */
export const toastStore = createStore(() => ({ toast: null, undoToasts: [] }));

const timersByToast = new Map();
let nextToastId = 0;

/** Oldest first. */
export const selectToasts = ({ toast, undoToasts }) =>
  toast ? [...undoToasts, toast] : undoToasts;

/** Without `dismissed`, it dismisses the toast that offers no Undo. */
export function dismissToast(dismissed = toastStore.getState().toast) {
  if (!timersByToast.has(dismissed)) return;
  clearTimeout(timersByToast.get(dismissed));
  timersByToast.delete(dismissed);
  toastStore.setState(({ toast, undoToasts }) => ({
    toast: toast === dismissed ? null : toast,
    undoToasts: undoToasts.filter((undoToast) => undoToast !== dismissed),
  }));
}

export function dismissAllToasts() {
  for (const toast of selectToasts(toastStore.getState())) dismissToast(toast);
}

function startDismissTimer(toast) {
  const timer = setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
  timersByToast.set(toast, timer);
}

function addToast(fields) {
  const toast = { id: nextToastId++, ...fields };
  dismissToast();
  startDismissTimer(toast);
  toastStore.setState(({ undoToasts }) =>
    toast.action?.kind === "undo"
      ? { undoToasts: [...undoToasts, toast] }
      : { toast },
  );
}

/** `action` is an optional `{label, onPress}`, whose `kind` may be "undo" or "review". */
export const showToast = (message, action) => addToast({ message, action });

/** An error is about the current screen, so navigating dismisses it. */
export const showErrorToast = (message) => addToast({ message, isError: true });

export function dismissErrorToast() {
  if (toastStore.getState().toast?.isError) dismissToast();
}

/** Keeps `toast` open. Returns the function that restarts its timer. */
export function pauseDismissTimer(toast) {
  clearTimeout(timersByToast.get(toast));
  return () => {
    if (timersByToast.has(toast)) startDismissTimer(toast);
  };
}
