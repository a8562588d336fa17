import { setImmediate as yieldToEventLoop } from "node:timers/promises";

// Android reads a row through a CursorWindow of this size.
const MAX_ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage as a phone has it. On "android" a multi-key write is atomic and a
 * large value cannot be read back; on "ios" keys are written one by one.
 */
export class FaultyStorage {
  entries = new Map();
  /** How many more characters fit. */
  freeLength = Infinity;
  isKilled = false;
  /** Gets the pairs of each write, before it waits for the disk. */
  onWrite = null;
  #writesUntilKill = Infinity;
  #onKill;

  constructor(platform, waitForDisk = yieldToEventLoop) {
    Object.assign(this, { platform, waitForDisk });
  }

  /** Lets `writeCount` more writes through, then none until `cancelKill`. */
  scheduleKill(writeCount, onKill = () => {}) {
    this.#writesUntilKill = writeCount;
    this.#onKill = onKill;
  }

  cancelKill() {
    this.#writesUntilKill = Infinity;
    this.isKilled = false;
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys) {
    const pairs = keys.map((key) => [key, this.entries.get(key) ?? null]);
    const isTooLarge = ([, value]) =>
      Buffer.byteLength(value ?? "") > MAX_ANDROID_VALUE_BYTES;
    if (this.platform === "android" && pairs.some(isTooLarge)) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return pairs;
  }

  async multiSet(pairs) {
    this.onWrite?.(pairs);
    const writes =
      this.platform === "android" ? [pairs] : pairs.map((pair) => [pair]);
    for (const write of writes) {
      await this.waitForDisk();
      this.#writeAtomically(write);
    }
  }

  multiRemove(keys) {
    return this.multiSet(keys.map((key) => [key, null]));
  }

  #writeAtomically(pairs) {
    if (!this.isKilled && this.#writesUntilKill-- === 0) {
      this.isKilled = true;
      this.#onKill();
    }
    if (this.isKilled) throw new Error("The app was killed");

    const addedLength = pairs.reduce(
      (sum, [key, value]) =>
        sum + (value?.length ?? 0) - (this.entries.get(key)?.length ?? 0),
      0,
    );
    if (addedLength > this.freeLength) throw new Error("SQLITE_FULL");
    this.freeLength -= addedLength;
    for (const [key, value] of pairs) {
      if (value === null) this.entries.delete(key);
      else this.entries.set(key, value);
    }
  }
}
