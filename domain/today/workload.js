import { listOrdersAtStep, listOrdersOnVan } from "../delivery/stops.js";
import { isAwaitingPacking, isDueBy } from "../orders/orderState.js";
import { buildPlan, countPlanLoads, listDueOrders } from "../planning/plan.js";
import { createUncachedDeriver } from "../records/createUncachedDeriver.js";
import { getOpenRange, isDue, listDeliveries } from "../standing/deliveries.js";
import { memoize } from "../values/collections.js";
import { shiftDate } from "../values/dates.js";

/** What leaves tomorrow is roasted and packed today. */
export const getWorkHorizon = memoize((today) => shiftDate(today, 1));

export const needsPacking = (order, today) =>
  isAwaitingPacking(order) && isDueBy(order, getWorkHorizon(today));

export const countDueDeliveries = (records, { today }) =>
  listDeliveries(records, getOpenRange(today)).filter(isDue).length;

/** The loads on today's list, and those that the plan would add. */
function countLoads(records, { today, roastery }, derive) {
  const listedLoads = ["planned", "roasting"]
    .flatMap((state) => records.findBy("productionOrders", "state", state))
    .filter(
      ({ state, roastDate }) => state === "roasting" || roastDate <= today,
    );
  const plan = derive(buildPlan, {
    dueBy: getWorkHorizon(today),
    roastDate: today,
    roastery,
  });
  return listedLoads.length + countPlanLoads(plan);
}

/** The work that is waiting on the date `today`. `derive` may cache the costly parts. */
export function summarizeWorkload(
  records,
  calendar,
  derive = createUncachedDeriver(records),
) {
  const { today } = calendar;
  return {
    draftCount: records.findBy("orders", "status", "draft").length,
    deliveryCount: derive(countDueDeliveries, calendar),
    loadCount: countLoads(records, calendar, derive),
    unpackedCount: listDueOrders(records, getWorkHorizon(today)).length,
    shippedCount: listOrdersAtStep(records, "shipped").length,
    onVanCount: listOrdersOnVan(records).length,
  };
}
