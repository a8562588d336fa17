import {
  getOrCreate,
  sumNumbers,
} from "@drumside/domain/values/collections.js";
import { ReadSet } from "../sync/ReadSet.js";

// Options that are no longer used would otherwise keep their results for good.
const MAX_RESULTS_PER_FUNCTION = 1000;

// Past this many pairs of a changed record and a result, computing again beats checking.
const MAX_CHECK_COUNT = 10_000;

const isStale = ({ readSet, nestedEntries }, changedIds, records) =>
  readSet.overlaps(changedIds, records) ||
  nestedEntries.some((entry) => isStale(entry, changedIds, records));

/**
 * Returns `derive(compute, options)`, which is `compute(records, options, derive)` on
 * the shown records. Screens share the result until a record that it read changes,
 * also through a nested `derive`. `compute` must be pure and keep its identity,
 * `options` must be JSON, and callers must not mutate the result.
 */
export function createDeriver(engine) {
  const entriesByFunction = new Map();

  engine.subscribe((changedIds) => {
    const changeCount = changedIds
      ? sumNumbers(Object.values(changedIds), "size")
      : Infinity;
    if (changeCount === 0) return;
    const records = engine.getRecords();
    for (const entries of entriesByFunction.values()) {
      if (changeCount * entries.size > MAX_CHECK_COUNT) entries.clear();
      for (const [key, entry] of entries) {
        if (isStale(entry, changedIds, records)) entries.delete(key);
      }
    }
  });

  function createEntry(compute, options) {
    const readSet = new ReadSet();
    const nestedEntries = [];
    function deriveNested(nestedCompute, nestedOptions) {
      const entry = getEntry(nestedCompute, nestedOptions);
      nestedEntries.push(entry);
      return entry.value;
    }
    const records = readSet.trackReads(engine.getRecords());
    const value = compute(records, options, deriveNested);
    return { readSet, nestedEntries, value };
  }

  function getEntry(compute, options) {
    const entries = getOrCreate(entriesByFunction, compute, () => new Map());
    const entry = getOrCreate(entries, JSON.stringify(options), () =>
      createEntry(compute, options),
    );
    if (entries.size > MAX_RESULTS_PER_FUNCTION) {
      const [oldestKey] = entries.keys();
      entries.delete(oldestKey);
    }
    return entry;
  }

  return (compute, options) => getEntry(compute, options).value;
}
