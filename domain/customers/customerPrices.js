import { isEqualDecimal } from "../values/decimal.js";

/** A customer has at most one price for each product. */
export const getPairKey = ({ customerId, productId }) =>
  `${customerId}:${productId}`;

/** Loads what `findCustomerPrice` reads for the `productId` of each of `items`. */
export function readCustomerPrices(source, customerId, items) {
  const pairKeys = items.map(({ productId }) =>
    getPairKey({ customerId, productId }),
  );
  return source.loadBy("customerPrices", "pairKey", pairKeys);
}

export function findCustomerPrice(records, pair) {
  return records.findBy("customerPrices", "pairKey", getPairKey(pair))[0];
}

/** The customer's price for the product if there is one, else its list price. */
export function getCurrentPrice(records, pair) {
  const priced =
    findCustomerPrice(records, pair) ?? records.get("products", pair.productId);
  return priced?.unitPrice;
}

/**
 * A line's unit price after the order's customer changes. A price that differs
 * from the previous customer's was typed on purpose, and is kept.
 */
export function repriceLine(records, line, { previousCustomerId, customerId }) {
  const { productId, unitPrice } = line;
  const previousPrice = getCurrentPrice(records, {
    customerId: previousCustomerId,
    productId,
  });
  return isEqualDecimal(unitPrice, previousPrice)
    ? getCurrentPrice(records, { customerId, productId })
    : unitPrice;
}
