import { RETENTION_DAYS } from "../records/retention.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { DAY_MS, getZonedNoon, shiftTime } from "../values/dates.js";
import { Big, sumDecimals, toKg } from "../values/decimal.js";
import { getLotMonthKey } from "./getLotMonthKey.js";

export function sumDeltas(adjustments) {
  return sumDecimals(adjustments.map(({ deltaKg }) => deltaKg));
}

/** The time of the lot's latest adjustment or count. */
export const getStockChangeTime = (records, { lotId }) =>
  records.get("lots", lotId)?.stockChangedAt;

/** The time of the count that already reflects a change at `timestamp`, if any. */
export function findNextCountTime({ countTimes }, timestamp) {
  return countTimes.find((time) => time > timestamp);
}

export function listAdjustmentsAfter(records, lot, timestamp) {
  return records
    .findBy("adjustments", "lotId", lot.id)
    .filter(({ createdAt }) => createdAt > timestamp);
}

/** The keys of the lot's log from the month of `timestamp` to its latest change. */
function listMonthKeys({ id, stockChangedAt }, timestamp) {
  if (stockChangedAt === null || stockChangedAt <= timestamp) return [];
  const keys = [];
  const month = new Date(`${timestamp.slice(0, 7)}-01`);
  while (month.toISOString() <= stockChangedAt) {
    keys.push(getLotMonthKey(id, month.toISOString()));
    month.setUTCMonth(month.getUTCMonth() + 1);
  }
  return keys;
}

/**
 * Loads the lot, and as much of its log as `getStockAt` reads for a change that is
 * not before the earliest of `times`.
 */
export async function readStockLog(source, lotId, times) {
  const [lot] = await source.load("lots", [lotId]);
  if (!lot) return;
  const [since] = times.filter(Boolean).sort();
  const keys = listMonthKeys(lot, shiftTime(since, -1));
  await source.loadBy("adjustments", "lotMonthKey", keys);
}

/** The lot's stock on the books at `timestamp`, adjustments at that instant included. */
export function getStockAt(records, lot, timestamp) {
  const later = listMonthKeys(lot, timestamp)
    .flatMap((key) => records.findBy("adjustments", "lotMonthKey", key))
    .filter(({ createdAt }) => createdAt > timestamp);
  return toKg(Big(lot.onHandKg).minus(sumDeltas(later)));
}

/** The `{start, end}` timestamps, up to the end of `today`, that every device caches. */
export function getCachedPeriod(today, roastery) {
  const endMs = Date.parse(getZonedNoon(today, roastery)) + DAY_MS / 2;
  return {
    start: new Date(endMs - RETENTION_DAYS * DAY_MS).toISOString(),
    end: new Date(endMs).toISOString(),
  };
}

/** Each `{at, beforeKg, afterKg}` change of the lot's stock after `start`, oldest first. */
export function listStockSteps(records, lot, start) {
  const adjustments = listAdjustmentsAfter(records, lot, start).sort(
    (left, right) => compareStrings(left.createdAt, right.createdAt),
  );
  const steps = [];
  let beforeKg = toKg(Big(lot.onHandKg).minus(sumDeltas(adjustments)));
  for (const [at, group] of groupBy(
    adjustments,
    ({ createdAt }) => createdAt,
  )) {
    const afterKg = toKg(sumDeltas(group).plus(beforeKg));
    steps.push({ at, beforeKg, afterKg });
    beforeKg = afterKg;
  }
  return steps;
}
