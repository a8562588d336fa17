/* global requestAnimationFrame */

/** Resolves after the next frame, so that what is pending is drawn and taps are handled. */
export const waitForPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
