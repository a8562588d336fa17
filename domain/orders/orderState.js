export const ORDER_STATUSES = ["draft", "confirmed", "cancelled"];

export const FULFILLMENT_STEPS = [
  "unfulfilled",
  "picking",
  "packed",
  "shipped",
  "delivered",
];

export const getStepIndex = (step) => FULFILLMENT_STEPS.indexOf(step);

export const getNextStep = (step) => FULFILLMENT_STEPS[getStepIndex(step) + 1];

export const getPreviousStep = (step) =>
  FULFILLMENT_STEPS[getStepIndex(step) - 1];

export function isOrderOpen(order) {
  return order.status !== "cancelled" && order.fulfillment !== "delivered";
}

export function canCancelOrders(user) {
  return user.role === "admin" || user.role === "sales";
}
