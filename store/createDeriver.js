import { ReadSet } from "../sync/ReadSet.js";

/**
 * Returns `derive(compute, options)`, which is `compute(records, options)` on the
 * shown records. Screens share the result until a record that it read changes.
 * `compute` must be pure and keep its identity, `options` must be JSON, and
 * callers must not mutate the result.
 */
export function createDeriver(engine) {
  const entries = new Set();

  engine.subscribe((changedIds) => {
    const records = engine.getRecords();
    for (const entry of entries) {
      const isStale =
        !changedIds || entry.readSet.overlaps(changedIds, records);
      if (isStale) entries.delete(entry);
    }
  });

  return function derive(compute, options) {
    const key = JSON.stringify(options);
    for (const entry of entries) {
      if (entry.compute === compute && entry.key === key) return entry.value;
    }
    const readSet = new ReadSet();
    const value = compute(readSet.trackReads(engine.getRecords()), options);
    entries.add({ compute, key, readSet, value });
    return value;
  };
}
