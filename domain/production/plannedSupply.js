import { countDaysBetween, shiftDate } from "../values/dates.js";
import { getStartDate } from "./roastTime.js";
import { listUntracedWeights, readUntracedOrders } from "./settlement.js";
import { listActiveProductionOrders } from "./sharedStock.js";
import { getMinKg, subtractKg, sumKg } from "./weights.js";

// Bounds the lookup: the most days that a started load waits to be recorded.
const MAX_UNRECORDED_DAYS = 14;

export function readPlannedSupply(source, roastDate) {
  return readUntracedOrders(source, shiftDate(roastDate, -MAX_UNRECORDED_DAYS));
}

/** The days from the earliest start of `productionOrders` to `roastDate`, or 0. */
function countUnrecordedDays(productionOrders, { roastDate, roastery }) {
  const dayCounts = productionOrders
    .flatMap((productionOrder) => getStartDate(productionOrder, roastery) ?? [])
    .map((startDate) => countDaysBetween(startDate, roastDate));
  return Math.min(Math.max(0, ...dayCounts), MAX_UNRECORDED_DAYS);
}

/**
 * A coffee's unrecorded `productionOrders`. Recording them will settle `packedKg`
 * of untraced weight, so only `plannedKg` is left for unpacked orders.
 */
export function getPlannedSupply(records, productId, { roastDate, roastery }) {
  const productionOrders = listActiveProductionOrders(records, productId);
  const dayCount = countUnrecordedDays(productionOrders, {
    roastDate,
    roastery,
  });
  const untracedWeights = listUntracedWeights(records, productId, {
    startDate: shiftDate(roastDate, -dayCount),
    dayCount,
    roastery,
  });
  const targetKg = sumKg(productionOrders, "targetKg");
  const packedKg = getMinKg(sumKg(untracedWeights), targetKg);
  return {
    productionOrders,
    packedKg,
    plannedKg: subtractKg(targetKg, packedKg),
  };
}
