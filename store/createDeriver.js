import { ReadSet } from "../sync/ReadSet.js";

function buildDelta(records, changedIds) {
  const delta = { records: {}, removed: {} };
  for (const [kind, idSet] of Object.entries(changedIds)) {
    const ids = [...idSet];
    delta.records[kind] = ids.flatMap((id) => records.get(kind, id) ?? []);
    delta.removed[kind] = ids.filter((id) => !records.get(kind, id));
  }
  return delta;
}

/**
 * Returns `derive(compute, options)`, which is `compute(records, options)` on the
 * shown records. Screens share the result until a record that it read changes.
 * `compute` must be pure and keep its identity, `options` must be JSON, and
 * callers must not mutate the result.
 */
export function createDeriver(engine) {
  const entries = new Set();

  engine.subscribe((changedIds) => {
    const delta = changedIds && buildDelta(engine.getRecords(), changedIds);
    for (const entry of entries) {
      if (!delta || entry.readSet.overlaps(delta)) entries.delete(entry);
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
