import { compareStrings, groupBy } from "../values/collections.js";
import { getZonedDate } from "../values/dates.js";
import { Big, toKg } from "../values/decimal.js";
import { listAdjustmentsAfter } from "./stockHistory.js";

// A lot's `shortfalls` are the `{kg, roastedAt, recordedAt}` of the corrections
// that were saved with roasts. Each stands in for green that the books lacked,
// so it is withdrawn once that green is booked.

/** Splits `shortfalls` into the part that a change of `deltaKg` at `at` covers, and the rest. */
export function coverShortfalls(shortfalls, deltaKg, at) {
  const covered = [];
  const remaining = [];
  let availableKg = Big(deltaKg);
  for (const shortfall of shortfalls) {
    if (availableKg.lte(0) || at > shortfall.recordedAt) {
      remaining.push(shortfall);
    } else if (availableKg.gte(shortfall.kg)) {
      covered.push(shortfall);
      availableKg = availableKg.minus(shortfall.kg);
    } else {
      const remainingKg = Big(shortfall.kg).minus(availableKg);
      covered.push({ ...shortfall, kg: toKg(availableKg) });
      remaining.push({ ...shortfall, kg: toKg(remainingKg) });
      availableKg = Big(0);
    }
  }
  return { covered, remaining };
}

/** The time of each day's first roast that found `lot` short since its last receipt. */
export function listShortRoastTimes(records, lot, { timeZone }) {
  const hasReceiptAfter = (time) =>
    listAdjustmentsAfter(records, lot, time).some(
      ({ reason }) => reason === "receipt",
    );
  const times = lot.shortfalls
    .map(({ roastedAt }) => roastedAt)
    .filter((time) => !hasReceiptAfter(time))
    .sort(compareStrings);
  const timesByDate = groupBy(times, (time) => getZonedDate(time, timeZone));
  return [...timesByDate.values()].map(([firstTime]) => firstTime);
}
