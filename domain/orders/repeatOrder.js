import { getCurrentPrice } from "../customers/customerPrices.js";
import { compareStrings } from "../values/collections.js";
import { countDaysBetween, getZonedDate, shiftDate } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";

const MIN_LEAD_DAYS = 1;

export function findLastConfirmedOrder(records, customerId) {
  return records
    .findBy("orders", "customerId", customerId)
    .filter(({ status }) => status === "confirmed")
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt))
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

/** The products of `order` that a repeat leaves out. */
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
  return { customerId, lines, dueDate, note };
}
