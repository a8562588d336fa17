import { DAY_MS, listUtcDates } from "../values/dates.js";

// Bounds the lookup: the most days between a packing step and a count that matters.
const COUNT_WINDOW_DAYS = 14;

/** Starts a day early, because the commit's clock was read before this one. */
export function readEmptiedBatches(source, packedAt) {
  const startMs = Math.min(
    Date.now(),
    packedAt ? Date.parse(packedAt) : Infinity,
  );
  const dates = listUtcDates(startMs - DAY_MS, COUNT_WINDOW_DAYS + 2);
  return source.loadBy("roastedStock", "emptiedOn", dates);
}

/** The batches that a count emptied on the UTC date of `packedAt` or after it. */
export function listEmptiedBatches(records, packedAt) {
  return listUtcDates(Date.parse(packedAt), COUNT_WINDOW_DAYS + 1).flatMap(
    (date) => records.findBy("roastedStock", "emptiedOn", date),
  );
}
