import { normalizeCode } from "../codes/normalizeCode.js";
import { getPairKey } from "../customers/customerPrices.js";
import { isAwaitingPacking, isUntraced } from "../orders/orderState.js";
import { isPositive } from "../values/decimal.js";
import { RETENTION_KEYS } from "./retention.js";

export const OPEN_DEMAND_KEY = "open";

const getCodeKey = (record) => normalizeCode(record.code);

/**
 * Lookup keys computed from a record. The server stores each one in an indexed
 * column of the same name, so a lookup rule is never repeated in SQL. A null
 * key excludes the record from that index.
 */
export const COMPUTED_KEYS = {
  customers: { codeKey: getCodeKey },
  lots: { codeKey: getCodeKey },
  products: { skuKey: (product) => normalizeCode(product.sku) },
  customerPrices: { pairKey: getPairKey },
  orders: {
    codeKey: getCodeKey,
    numberKey: (order) => order.number && normalizeCode(order.number),
    demandKey: (order) => (isAwaitingPacking(order) ? OPEN_DEMAND_KEY : null),
    // The UTC packing date, so a roast loads no order that was packed before it.
    untracedKey: ({ allocations, packedAt }) =>
      allocations.some(isUntraced) ? packedAt.slice(0, 10) : null,
    retentionKey: RETENTION_KEYS.orders,
  },
  adjustments: { retentionKey: RETENTION_KEYS.adjustments },
  productionOrders: {
    activeKey: ({ state, productId }) => (state === "done" ? null : productId),
    retentionKey: RETENTION_KEYS.productionOrders,
  },
  roastedStock: {
    stockKey: ({ onHandKg, productId }) =>
      isPositive(onHandKg) ? productId : null,
    retentionKey: RETENTION_KEYS.roastedStock,
  },
};

/**
 * Keys of which a record has several. They have no column: the server queries
 * at most one record for each, so they only tell whether a match exists.
 */
const MULTI_ENTRY_KEYS = {
  orders: {
    packedProductId: ({ packedAt, lines }) =>
      packedAt ? lines.map(({ productId }) => productId) : [],
  },
};

/** `keyName` is a computed key or a field of the record. */
export function getIndexKey(kind, keyName, record) {
  const computeKey = COMPUTED_KEYS[kind]?.[keyName];
  return computeKey ? computeKey(record) : record[keyName];
}

export function listIndexKeys(kind, keyName, record) {
  const listKeys = MULTI_ENTRY_KEYS[kind]?.[keyName];
  return listKeys ? listKeys(record) : [getIndexKey(kind, keyName, record)];
}
