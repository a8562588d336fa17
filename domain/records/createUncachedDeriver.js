/** A `derive(compute, options)` as in store/createDeriver.js, which keeps no result. */
export function createUncachedDeriver(records) {
  const derive = (compute, options) => compute(records, options, derive);
  return derive;
}
