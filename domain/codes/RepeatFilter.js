import { isEan } from "./ean.js";
import { parseScannedText } from "./labelCode.js";
import { normalizeCode } from "./normalizeCode.js";

export const REPEAT_WINDOW_MS = 2000;

const BAG_KEY_PREFIX = "bag ";

// A label's QR code and its Code128 have the same key.
function getKey(text) {
  const { code, bag } = parseScannedText(text);
  return bag ? BAG_KEY_PREFIX + bag.serial : normalizeCode(code);
}

/** A camera reports a code in every frame. This reduces that to one scan. */
export class RepeatFilter {
  #entries = new Map();

  markScanned(text, nowMs) {
    this.#entries.set(getKey(text), { seenAtMs: nowMs, isRenewable: true });
  }

  /** Returns whether `text` repeats a scan. Each repeat renews the window. */
  checkRepeat(text, nowMs) {
    for (const [key, { seenAtMs }] of this.#entries) {
      if (nowMs - seenAtMs > REPEAT_WINDOW_MS) this.#entries.delete(key);
    }
    // An EAN that is seen with a bag's QR code is part of the same label.
    if (isEan(text) && this.#hasRecentBag()) this.markScanned(text, nowMs);
    const entry = this.#entries.get(getKey(text));
    if (entry?.isRenewable) entry.seenAtMs = nowMs;
    return entry !== undefined;
  }

  #hasRecentBag() {
    return [...this.#entries].some(
      ([key, { isRenewable }]) => isRenewable && key.startsWith(BAG_KEY_PREFIX),
    );
  }

  /**
   * Call when the camera restarts. The last codes are suppressed for one more
   * window, so that going back with the label in view does not reopen it at once.
   */
  restartWindow(nowMs) {
    for (const key of this.#entries.keys()) {
      this.#entries.set(key, { seenAtMs: nowMs, isRenewable: false });
    }
  }
}
