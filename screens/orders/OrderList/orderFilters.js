import {
  FULFILLMENT_STEPS,
  getDueState,
  isAtStep,
} from "@drumside/domain/orders/orderState.js";
import { needsPacking } from "@drumside/domain/today/workload.js";
import { statuses } from "../../../theme/index.js";

/**
 * Each filter is a status with a `name` and `isMatch(order, today)`. Its matches
 * are open orders, unless it names another `section`.
 */
export const ORDER_FILTERS = [
  {
    ...statuses.due.due,
    name: "due",
    label: "Due or late",
    isMatch: (order, today) => getDueState(order, today) !== null,
  },
  {
    ...statuses.due.late,
    name: "late",
    isMatch: (order, today) => getDueState(order, today) === "late",
  },
  {
    ...statuses.fulfillment.picking,
    name: "toPack",
    label: "To pack by tomorrow",
    isMatch: needsPacking,
  },
  ...FULFILLMENT_STEPS.map((step) => ({
    ...statuses.fulfillment[step],
    name: step,
    section: step === "delivered" ? "finished" : "open",
    isMatch: (order) => isAtStep(order, step),
  })),
];

export function applyFilter(
  { section = "open", isMatch },
  ordersBySection,
  today,
) {
  const orders = ordersBySection[section] ?? [];
  return orders.filter((order) => isMatch(order, today));
}
