import { setImmediate } from "node:timers/promises";

const SLICE_MS = 10;

/** Maps `items` in order, and lets other requests run whenever it has held the event loop for a while. */
export async function mapInSlices(items, mapItem) {
  const results = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    if (performance.now() - sliceStartMs > SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
    results.push(await mapItem(item));
  }
  return results;
}
