/* global requestAnimationFrame */

// A hidden window draws no frames.
const FRAME_TIMEOUT_MS = 500;

/** Resolves after the next frame, so that what is pending is drawn and taps are handled. */
export function waitForPaint() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FRAME_TIMEOUT_MS);
    requestAnimationFrame(() => {
      clearTimeout(timer);
      setTimeout(resolve);
    });
  });
}
