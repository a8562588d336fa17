import { getCurrentPrice } from "../customers/customerPrices.js";
import { compareStrings } from "../values/collections.js";
import { countDaysBetween, getZonedDate, shiftDate } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";
import { addDeliveryCharge } from "./deliveryCharge.js";

const MIN_LEAD_DAYS = 1;

/** A follow-up is the rest of an earlier order, and samples alone repeat as nothing. */
export const isRepeatable = ({ status, followsOrderId, lines }) =>
  status === "confirmed" && !followsOrderId && lines.some(({ mark }) => !mark);

/** When the first version of `order` was taken. Release 1.0.0 dated each version anew. */
function getOrderedAt(records, order) {
  const earlier = records.get("orders", order.replacesOrderId);
  return earlier ? getOrderedAt(records, earlier) : order.createdAt;
}

export function findLastConfirmedOrder(records, customerId) {
  return records
    .findBy("orders", "customerId", customerId)
    .filter(isRepeatable)
    .sort((left, right) =>
      compareStrings(getOrderedAt(records, left), getOrderedAt(records, right)),
    )
    .at(-1);
}

/**
 * The lines of `order` that a repeat or a standing order takes. A line that was
 * given away counts as a sample, unless the customer always gets it free.
 */
export function listRepeatedLines(records, { customerId, lines }) {
  return lines.filter(({ productId, unitPrice, mark }) => {
    if (mark || records.get("products", productId).isArchived) return false;
    return (
      isPositive(unitPrice) ||
      !isPositive(getCurrentPrice(records, { customerId, productId }))
    );
  });
}

/** The archived products of `order`, which a repeat leaves out. */
export function listArchivedProducts(records, { lines }) {
  const products = lines.map(({ productId }) =>
    records.get("products", productId),
  );
  return [...new Set(products)].filter(({ isArchived }) => isArchived);
}

/** Days from taking `order` to its due date or, without one, to its shipment. */
function countLeadDays({ createdAt, dueDate, shippedAt }, roastery) {
  const leadDays = countDaysBetween(
    getZonedDate(createdAt, roastery),
    dueDate ?? getZonedDate(shippedAt ?? createdAt, roastery),
  );
  return Math.max(MIN_LEAD_DAYS, leadDays);
}

/** The `createOrder` fields that repeat `order` at current prices. */
export function buildRepeatFields(records, order, { today, roastery }) {
  const { customerId, note } = order;
  const lines = listRepeatedLines(records, order).map(
    ({ productId, qty, grind }) => ({
      productId,
      qty,
      grind,
      unitPrice: getCurrentPrice(records, { customerId, productId }),
    }),
  );
  const dueDate = shiftDate(today, countLeadDays(order, roastery));
  return {
    customerId,
    lines: addDeliveryCharge(records, roastery, { customerId, lines }),
    dueDate,
    note,
  };
}
