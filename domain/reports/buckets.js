import { shiftDate } from "../values/dates.js";
import { countPeriodDays, getCalendarPeriod } from "./period.js";

function chooseBucketUnit(dayCount) {
  if (dayCount <= 45) return "day";
  if (dayCount <= 185) return "week";
  return dayCount <= 3660 ? "month" : "year";
}

/** Splits `period` into the consecutive periods that a chart has a point for. */
export function listBuckets(period) {
  const unit = chooseBucketUnit(countPeriodDays(period));
  const buckets = [];
  let { from } = period;
  while (from <= period.to) {
    const { to } = getCalendarPeriod(unit, from);
    buckets.push({ from, to: to < period.to ? to : period.to });
    from = shiftDate(to, 1);
  }
  return buckets;
}
