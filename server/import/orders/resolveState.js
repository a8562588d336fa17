import { ORDER_STATUSES } from "@drumside/domain/orders/orderState.js";

/** The `{status, fulfillment}` that the `values` of a row or an order amount to. */
export function resolveState(values) {
  const { status = "confirmed", fulfillment, shipped = true } = values;
  if (fulfillment === "cancelled") return resolveState({ status: "cancelled" });
  if (
    values.cancelDate ||
    values.cancelled ||
    values.paymentStatus === "refunded"
  ) {
    return resolveState({ status: "cancelled", fulfillment });
  }
  if (!ORDER_STATUSES.includes(status)) {
    return { status: "confirmed", fulfillment: fulfillment ?? status };
  }
  const defaultStep =
    status === "confirmed" && shipped ? "delivered" : "unfulfilled";
  return { status, fulfillment: fulfillment ?? defaultStep };
}
