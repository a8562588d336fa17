import { compareStrings } from "../values/collections.js";
import { getZonedDate } from "../values/dates.js";

// A `countOrder` says whether a roast's green was taken "before" or "after" the
// `counts` of its day. A count already reflects green that was taken before it.

const shiftTime = (time, offsetMs) =>
  new Date(Date.parse(time) + offsetMs).toISOString();

/** The `{lot, at}` of each lot of `inputs` that was last counted on `roastDate`, earliest first. */
export function listCountsOnDate(records, { inputs, roastDate }, { timeZone }) {
  return [...new Set(inputs.map(({ lotId }) => lotId))]
    .flatMap((lotId) => records.get("lots", lotId) ?? [])
    .map((lot) => ({ lot, at: lot.countTimes.at(-1) }))
    .filter(({ at }) => at && getZonedDate(at, timeZone) === roastDate)
    .sort((left, right) => compareStrings(left.at, right.at));
}

/** The `countOrder` of `roastedAt`. A blend can also lie "between" its lots' counts. */
export function getCountOrder(roastedAt, counts) {
  if (counts.every(({ at }) => roastedAt >= at)) return "after";
  return counts.every(({ at }) => roastedAt < at) ? "before" : "between";
}

/** The time next to `counts` that has `countOrder`. */
export function getAdjacentTime(counts, countOrder) {
  return countOrder === "before"
    ? shiftTime(counts[0].at, -1)
    : shiftTime(counts.at(-1).at, 1);
}
