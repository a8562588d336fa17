import { countDaysBetween, shiftDate } from "../values/dates.js";
import { listUntracedAllocations } from "./allocations.js";
import { getStartDate } from "./roastTime.js";
import { listUntracedOrders, readUntracedOrders } from "./settlement.js";
import {
  listActiveProductionOrders,
  listSharingProductIds,
} from "./sharedStock.js";
import { addKg, getMinKg, sumKg } from "./weights.js";

// Bounds the lookup: the most days that a started load waits to be recorded.
const MAX_UNRECORDED_DAYS = 14;

export function readPackedDemand(source, roastDate) {
  const startDate = shiftDate(roastDate, -MAX_UNRECORDED_DAYS);
  return readUntracedOrders(source, startDate, MAX_UNRECORDED_DAYS);
}

/** The `{targetKg, ageDays}` of each unrecorded load started before `roastDate`. */
function listEarlierLoads(records, productId, { roastDate, roastery }) {
  return listActiveProductionOrders(records, productId)
    .map((load) => ({
      targetKg: load.targetKg,
      ageDays: countDaysBetween(
        getStartDate(load, roastery) ?? roastDate,
        roastDate,
      ),
    }))
    .filter(({ ageDays }) => ageDays > 0 && ageDays <= MAX_UNRECORDED_DAYS);
}

/** The untraced weight that a coffee's next roasts will settle before they add stock. */
export function getPackedDemandKg(records, productId, { roastDate, roastery }) {
  const productIds = listSharingProductIds(records, productId);

  function sumUntracedKg(dayCount) {
    const startDate = shiftDate(roastDate, -dayCount);
    const orders = listUntracedOrders(records, productId, {
      startDate,
      dayCount,
      roastery,
    });
    return sumKg(
      orders.flatMap((order) => listUntracedAllocations(order, productIds)),
    );
  }

  // Only these loads can settle what was packed before `roastDate`.
  const loads = listEarlierLoads(records, productId, { roastDate, roastery });
  return getMinKg(
    sumUntracedKg(Math.max(0, ...loads.map(({ ageDays }) => ageDays))),
    addKg(sumUntracedKg(0), sumKg(loads, "targetKg")),
  );
}
