import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { getDayStart } from "../reports/getDayStart.js";
import {
  findLatestTime,
  getZonedDate,
  shiftDate,
  shiftTime,
} from "../values/dates.js";

// A mix is assumed to have happened as late as it can have, which is its `stockedAt`.
// `roastedAfter` is the earliest time, so that it is asked about as a roast is.

const listBatches = (records, parts) =>
  parts.flatMap(({ batchId }) => records.get("roastedStock", batchId) ?? []);

export function assertPartsRoasted(records, parts, mixDate) {
  const batch = listBatches(records, parts).find(
    ({ roastDate }) => roastDate > mixDate,
  );
  if (batch) {
    const message = `${batch.number ?? "A batch"} was roasted after that day`;
    throw createFieldRefusal("invalid_input", "mixDate", message);
  }
}

/** The `{stockedAt, roastedAfter}` of a mix of `parts` on `mixDate`, recorded at `at`. */
export function getMixTiming(records, parts, mixDate, { at, roastery }) {
  const batches = listBatches(records, parts);
  const getStart = (dayOffset) =>
    getDayStart(shiftDate(mixDate, dayOffset), roastery);
  const isToday = mixDate >= getZonedDate(at, roastery);
  const stockedAt = isToday ? at : shiftTime(getStart(1), -1);
  // Today is also the form's default, so yesterday's mix may have been left at it.
  const earliestTimes = [
    getStart(isToday ? -1 : 0),
    ...batches.map((batch) => batch.stockedAt),
  ];
  const roastedAfter = findLatestTime(
    earliestTimes.filter((time) => time < stockedAt),
  );
  return { stockedAt, roastedAfter };
}

/** The input of a blend command for the bounds of an answer. Without `roastedBefore`, the time stays. */
export const toMixBounds = ({ roastedAfter, roastedBefore }) => ({
  mixedAfter: roastedAfter,
  mixedAt: roastedBefore ? shiftTime(roastedBefore, -1) : undefined,
});
