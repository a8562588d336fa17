import { compareStrings } from "../values/collections.js";
import { getZonedDate } from "../values/dates.js";

// A count already reflects green that was taken before it, so a roast on the day
// of a count needs a time on the right side of it.

const shiftTime = (time, offsetMs) =>
  new Date(Date.parse(time) + offsetMs).toISOString();

/** The `{lot, at}` of each lot of `inputs` that was last counted on `roastDate`, earliest first. */
export function listCountsOnDate(records, { inputs, roastDate }, roastery) {
  return [...new Set(inputs.map(({ lotId }) => lotId))]
    .flatMap((lotId) => records.get("lots", lotId) ?? [])
    .map((lot) => ({ lot, at: lot.countTimes.at(-1) }))
    .filter(({ at }) => at && getZonedDate(at, roastery) === roastDate)
    .sort((left, right) => compareStrings(left.at, right.at));
}

/** A time just before each of `counts`, and one just after the last. */
export function listTimesAroundCounts(counts) {
  return [
    ...counts.map(({ at }) => shiftTime(at, -1)),
    shiftTime(counts.at(-1).at, 1),
  ];
}

/** The time around `counts` that has the same effect on stock as `roastedAt`. */
export function getEquivalentTime(roastedAt, counts) {
  const earlierCounts = counts.filter(({ at }) => at <= roastedAt);
  return listTimesAroundCounts(counts)[earlierCounts.length];
}
