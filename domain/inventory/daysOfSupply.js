import { DAY_MS, getEarlierTime, shiftTime } from "../values/dates.js";
import { formatCount } from "../values/formatCount.js";
import { listAdjustmentsAfter, sumDeltas } from "./stockHistory.js";

const WEEK_MS = 7 * DAY_MS;
const MAX_WINDOW_WEEKS = 4;

// Losses and corrections are one-off events, and would distort the rate.
const USAGE_REASONS = ["roast", "sample"];

/**
 * A lot's mean weekly use of the last four weeks, or null without recent use. If
 * its use began later, the mean is over fewer whole weeks, because roasting
 * follows a weekly cycle. `period` is `getCachedPeriod`'s.
 */
export function estimateWeeklyUseKg(records, lot, period) {
  const usage = listAdjustmentsAfter(records, lot, period.start).filter(
    ({ reason }) => USAGE_REASONS.includes(reason),
  );
  const firstUsedAt = usage
    .map(({ createdAt }) => createdAt)
    .reduce(getEarlierTime, period.end);
  const ageMs = Date.parse(period.end) - Date.parse(firstUsedAt);
  const weekCount = Math.min(Math.ceil(ageMs / WEEK_MS) || 1, MAX_WINDOW_WEEKS);
  const windowStart = shiftTime(period.end, -weekCount * WEEK_MS);
  const usedKg = sumDeltas(
    usage.filter(({ createdAt }) => createdAt >= windowStart),
  ).neg();
  return usedKg.gt(0) ? usedKg.div(weekCount) : null;
}

/** Shortest supply first. Lots that are not in use go last, in their given order. */
export function sortByDaysOfSupply(lots, forecastLot) {
  return lots
    .map((lot) => ({
      lot,
      dayCount: Math.min(forecastLot(lot).hereDayCount, Number.MAX_VALUE),
    }))
    .sort((left, right) => left.dayCount - right.dayCount)
    .map(({ lot }) => lot);
}

// The unit grows with the error of the estimate.
function formatDuration(dayCount) {
  if (dayCount < 21) return formatCount(Math.round(dayCount) || 1, "day");
  if (dayCount < 91) return formatCount(Math.round(dayCount / 7), "week");
  return formatCount(Math.round(dayCount / 30.4), "month");
}

/** Returns `{label, duration}`, such as "Lasts about" and "9 days". */
export function describeDaysOfSupply(dayCount) {
  return dayCount > 365
    ? { label: "Lasts over", duration: "a year" }
    : { label: "Lasts about", duration: formatDuration(dayCount) };
}
