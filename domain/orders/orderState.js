import { Big } from "../values/decimal.js";
import { sumKg } from "../values/kg.js";

export const ORDER_STATUSES = ["draft", "confirmed", "cancelled"];

export const FULFILLMENT_STEPS = [
  "unfulfilled",
  "picking",
  "packed",
  "shipped",
  "delivered",
];

/** The `demandKey` of every order that is awaiting packing. */
export const OPEN_DEMAND_KEY = "open";

export const getStepIndex = (step) => FULFILLMENT_STEPS.indexOf(step);

export const getNextStep = (step) => FULFILLMENT_STEPS[getStepIndex(step) + 1];

export const getPreviousStep = (step) =>
  FULFILLMENT_STEPS[getStepIndex(step) - 1];

export function isOrderOpen(order) {
  return order.status !== "cancelled" && order.fulfillment !== "delivered";
}

/** Whether `order` is an earlier version of a changed order. Its status is "cancelled". */
export const isReplaced = (order) => order.replacedByOrderId !== null;

export function isAtStep(order, step) {
  return order.status !== "cancelled" && order.fulfillment === step;
}

export function hasReachedStep(order, step) {
  return getStepIndex(order.fulfillment) >= getStepIndex(step);
}

/** When `order` was delivered, if it still is. */
export function getDeliveryTime(order) {
  if (!isAtStep(order, "delivered")) return undefined;
  return order.history.findLast(({ event }) => event === "delivered")?.at;
}

export function isAwaitingPacking(order) {
  return order.status === "confirmed" && !hasReachedStep(order, "packed");
}

export function isAwaitingShipment(order) {
  return order.status !== "cancelled" && !hasReachedStep(order, "shipped");
}

/** An order without a due date is due on every date. */
export function isDueBy(order, date) {
  return order.dueDate === null || order.dueDate <= date;
}

/** "late" or "due" (today) until the order ships, and otherwise null. */
export function getDueState(order, today) {
  const { dueDate } = order;
  if (!isAwaitingShipment(order) || dueDate === null || dueDate > today) {
    return null;
  }
  return dueDate < today ? "late" : "due";
}

/** Whether an allocation is packed weight that no batch accounts for. */
export const isUntraced = (allocation) => allocation.batchId === null;

export const getUntracedKg = ({ allocations }) =>
  sumKg(allocations.filter(isUntraced));

/** Whether the order has untraced weight that nobody has accepted. */
export const hasOpenUntracedWeight = (order) =>
  order.allocations.some(isUntraced) &&
  Big(getUntracedKg(order)).gt(order.acceptedUntracedKg);

/** Confirming fixes an order's customer and lines. */
export function canUpdateOrder({ status }, { customerId, lines }) {
  return (
    status === "draft" || (status === "confirmed" && !customerId && !lines)
  );
}

export function canCancelOrders(user) {
  return user.role === "admin" || user.role === "sales";
}
