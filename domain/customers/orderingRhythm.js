import { getOrCreate, memoize } from "../values/collections.js";
import { createZonedDayNumberGetter, toDayNumber } from "../values/dates.js";

/** How many of a customer's latest orders the rhythm is computed from. */
export const RHYTHM_ORDER_COUNT = 12;

const MIN_ORDER_DATE_COUNT = 3;
const MIN_TOLERANCE_DAYS = 2;
const TOLERANCE_RATIO = 0.25;

const NO_TIMES = [];

function calculateMedian(values) {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** A draft counts: its customer has been heard from. */
function listOrderTimes(orders) {
  return orders
    .filter(({ status }) => status !== "cancelled")
    .map(({ createdAt }) => createdAt);
}

/**
 * Returns `{intervalDays, daysSinceOrder, isLate}` for one customer's order
 * timestamps, or null if they fall on too few dates to show a rhythm.
 */
export function calculateRhythm(
  orderTimes,
  { today, roastery, getDayNumber = createZonedDayNumberGetter(roastery) },
) {
  const latestTimes = [...new Set(orderTimes)]
    .sort()
    .slice(-RHYTHM_ORDER_COUNT);
  const days = [...new Set(latestTimes.map(getDayNumber))];
  if (days.length < MIN_ORDER_DATE_COUNT) return null;
  const intervals = days.slice(1).map((day, index) => day - days[index]);
  // The median ignores one holiday or one top-up order.
  const intervalDays = Math.round(calculateMedian(intervals));
  const daysSinceOrder = toDayNumber(today) - days.at(-1);
  const toleranceDays = Math.max(
    MIN_TOLERANCE_DAYS,
    intervalDays * TOLERANCE_RATIO,
  );
  const isLate = daysSinceOrder > intervalDays + toleranceDays;
  return { intervalDays, daysSinceOrder, isLate };
}

const countDaysLate = ({ rhythm }) =>
  rhythm.daysSinceOrder - rhythm.intervalDays;

/**
 * Returns `getRhythm(orders, olderTimes)` for one customer. `olderTimes` are the
 * timestamps that `orders` may lack. It keeps the result for each pair of arrays.
 */
export function createRhythmGetter(calendar) {
  const getDayNumber = createZonedDayNumberGetter(calendar.roastery);
  const getCache = memoize(() => new WeakMap(), new WeakMap());
  return (orders, olderTimes = NO_TIMES) =>
    getOrCreate(getCache(orders), olderTimes, () =>
      calculateRhythm([...listOrderTimes(orders), ...olderTimes], {
        ...calendar,
        getDayNumber,
      }),
    );
}

/**
 * The late `customers`, each with the `rhythm` of `getRhythm(id)`. The least late
 * come first, so that those who left long ago do not bury them.
 */
export function listLateCustomers(customers, getRhythm) {
  return customers
    .flatMap((customer) => {
      const rhythm = getRhythm(customer.id);
      return rhythm?.isLate ? { ...customer, rhythm } : [];
    })
    .sort((left, right) => countDaysLate(left) - countDaysLate(right));
}

export function describeRhythm({ intervalDays, daysSinceOrder }) {
  const interval = intervalDays === 1 ? "day" : `${intervalDays} days`;
  const lastOrder =
    ["today", "yesterday"][daysSinceOrder] ?? `${daysSinceOrder} days ago`;
  return `Usually every ${interval}, last ${lastOrder}`;
}
