import { shiftDate } from "../values/dates.js";
import { countPeriodDays, getCalendarPeriod } from "./period.js";

function chooseBucketUnit(dayCount) {
  if (dayCount <= 45) return "day";
  if (dayCount <= 185) return "week";
  return dayCount <= 3660 ? "month" : "year";
}

const getEarlierDate = (left, right) => (left < right ? left : right);

/**
 * Splits `period` into the consecutive periods that a chart has a point for.
 * Their length suits the part up to `today`; the future is a single bucket.
 */
export function listBuckets(period, today) {
  const elapsedPeriod = { ...period, to: getEarlierDate(period.to, today) };
  const unit = chooseBucketUnit(countPeriodDays(elapsedPeriod));
  const buckets = [];
  let { from } = period;
  while (from <= period.to) {
    const { to } = from > today ? period : getCalendarPeriod(unit, from);
    buckets.push({ from, to: getEarlierDate(to, period.to) });
    from = shiftDate(to, 1);
  }
  return buckets;
}
