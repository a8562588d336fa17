import { createStore } from "zustand/vanilla";

export const DOUBLE_TAP_WINDOW_MS = 400;

// Half of a touch target and a little more, so the next control stays free.
export const DOUBLE_TAP_RADIUS = 26;

/** `position` is the `{x, y}` of the last tap, until its double-tap window ends. */
export const tapStore = createStore(() => ({ position: null }));

let windowTimer;

/** A press by keyboard or screen reader has no position, or reports 0, 0. */
function getPosition(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX || pageY ? { x: pageX, y: pageY } : null;
}

export function recordTap(event) {
  clearTimeout(windowTimer);
  windowTimer = setTimeout(
    () => tapStore.setState({ position: null }),
    DOUBLE_TAP_WINDOW_MS,
  );
  tapStore.setState({ position: getPosition(event) });
}

/** Catches a tap that the phone aimed before DoubleTapGuard was drawn. */
export function isSecondTap(event) {
  const first = tapStore.getState().position;
  const second = getPosition(event);
  if (!first || !second) return false;
  return Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS;
}
