import { listOrdersAtStep } from "../delivery/stops.js";
import { isAwaitingPacking, isDueBy } from "../orders/orderState.js";
import { buildPlan, countPlanLoads, listDueOrders } from "../planning/plan.js";
import { getOpenRange, isDue, listDeliveries } from "../standing/deliveries.js";
import { shiftDate } from "../values/dates.js";

/** What leaves tomorrow is roasted and packed today. */
export const getWorkHorizon = (today) => shiftDate(today, 1);

export const needsPacking = (order, today) =>
  isAwaitingPacking(order) && isDueBy(order, getWorkHorizon(today));

export const countDueDeliveries = (records, today) =>
  listDeliveries(records, getOpenRange(today)).filter(isDue).length;

/** The loads on today's list, and those that the plan would add. */
function countLoads(records, { today, roastery }) {
  const listedLoads = ["planned", "roasting"]
    .flatMap((state) => records.findBy("productionOrders", "state", state))
    .filter(
      ({ state, roastDate }) => state === "roasting" || roastDate <= today,
    );
  const plan = buildPlan(records, {
    dueBy: getWorkHorizon(today),
    roastDate: today,
    roastery,
  });
  return listedLoads.length + countPlanLoads(plan);
}

/** The work that is waiting on the date `today`. */
export function summarizeWorkload(records, { today, roastery }) {
  return {
    draftCount: records.findBy("orders", "status", "draft").length,
    deliveryCount: countDueDeliveries(records, today),
    loadCount: countLoads(records, { today, roastery }),
    unpackedCount: listDueOrders(records, getWorkHorizon(today)).length,
    shippedCount: listOrdersAtStep(records, "shipped").length,
  };
}
