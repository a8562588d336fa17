import {
  getCurrentPrice,
  readCustomerPrices,
} from "../customers/customerPrices.js";
import { resolveCustomer } from "../customers/resolveCustomer.js";
import { Big, isPositive } from "../values/decimal.js";
import { calculateNetTotal } from "./orderLines.js";

export const isDeliveryCharge = (line) => line.mark === "deliveryCharge";

/** Loads what `findDeliveryCharge` reads. */
export async function readDeliveryCharge(source, roastery, customerId) {
  const productId = roastery?.deliveryCharge?.productId;
  if (!productId) return;
  await Promise.all([
    source.load("products", [productId]),
    readCustomerPrices(source, customerId, [{ productId }]),
  ]);
}

/**
 * The input line that the roastery's rule adds to `lines`, or null. Samples
 * alone are sent free, and a customer's price of 0 exempts that customer.
 */
export function findDeliveryCharge(records, roastery, { customerId, lines }) {
  if (!roastery.deliveryCharge) return null;
  const { productId, minimumTotal } = roastery.deliveryCharge;
  const goodsLines = lines.filter((line) => !isDeliveryCharge(line));
  const isChargeable =
    goodsLines.some(({ mark }) => mark !== "sample") &&
    goodsLines.every((line) => line.productId !== productId) &&
    Big(calculateNetTotal(goodsLines)).lt(minimumTotal);
  if (!isChargeable) return null;
  const unitPrice = getCurrentPrice(records, { customerId, productId });
  return isPositive(unitPrice)
    ? { productId, qty: 1, unitPrice, grind: null, mark: "deliveryCharge" }
    : null;
}

/** The `lines` of `fields`, with the charge that the rule adds if they have none. */
export function addDeliveryCharge(records, roastery, fields) {
  const { lines } = fields;
  if (lines.some(isDeliveryCharge)) return lines;
  const customerId = resolveCustomer(records, fields.customerId).id;
  const charge = findDeliveryCharge(records, roastery, { customerId, lines });
  return charge ? [...lines, charge] : lines;
}
