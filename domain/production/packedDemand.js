import { countDaysBetween, shiftDate } from "../values/dates.js";
import { getStartDate } from "./roastTime.js";
import { listUntracedWeights, readUntracedOrders } from "./settlement.js";
import { listActiveProductionOrders } from "./sharedStock.js";
import { sumKg } from "./weights.js";

// Bounds the lookup: the most days that a started load waits to be recorded.
const MAX_UNRECORDED_DAYS = 14;

export function readPackedDemand(source, roastDate) {
  return readUntracedOrders(source, shiftDate(roastDate, -MAX_UNRECORDED_DAYS));
}

/** The days from the earliest start of `productionOrders` to `roastDate`, or 0. */
function countUnrecordedDays(productionOrders, { roastDate, roastery }) {
  const dayCounts = productionOrders
    .flatMap((productionOrder) => getStartDate(productionOrder, roastery) ?? [])
    .map((startDate) => countDaysBetween(startDate, roastDate));
  return Math.min(Math.max(0, ...dayCounts), MAX_UNRECORDED_DAYS);
}

/** The untraced weight that a coffee's next roasts will settle before they add stock. */
export function getPackedDemandKg(records, productId, { roastDate, roastery }) {
  const productionOrders = listActiveProductionOrders(records, productId);
  const dayCount = countUnrecordedDays(productionOrders, {
    roastDate,
    roastery,
  });
  const startDate = shiftDate(roastDate, -dayCount);
  return sumKg(
    listUntracedWeights(records, productId, { startDate, dayCount, roastery }),
  );
}
