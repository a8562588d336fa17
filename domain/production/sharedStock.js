import { getStockProductId } from "../products/coffee.js";
import { requireRecord } from "../records/guards.js";
import { compareStrings } from "../values/collections.js";

export function getStockProduct(records, productId) {
  const product = requireRecord(records, "products", productId);
  return requireRecord(records, "products", getStockProductId(product));
}

/**
 * The ids of all products that share roasted stock with `productId`. Packs are
 * included because a pack may have had its own stock before it was linked.
 */
export function listSharingProductIds(records, productId) {
  const { id } = getStockProduct(records, productId);
  const packs = records.findBy("products", "coffeeId", id);
  return [id, ...packs.map((pack) => pack.id)];
}

function findShared(records, kind, keyName, productId) {
  return listSharingProductIds(records, productId).flatMap((id) =>
    records.findBy(kind, keyName, id),
  );
}

const getSortKey = ({ roastDate, history, id }) =>
  roastDate + history[0].at + id;

/** Oldest first, in the same order on a device and on the server. */
export const compareBatches = (left, right) =>
  compareStrings(getSortKey(left), getSortKey(right));

export function listBatchesInStock(records, productId) {
  return findShared(records, "roastedStock", "stockKey", productId).sort(
    compareBatches,
  );
}

export function listActiveProductionOrders(records, productId) {
  return findShared(records, "productionOrders", "activeKey", productId).sort(
    (left, right) =>
      compareStrings(left.roastDate + left.id, right.roastDate + right.id),
  );
}

/** Loads what this module reads, and resolves to the ids of the stock products. */
export async function readSharedStock(source, productIds) {
  const products = await source.load("products", productIds);
  const stockProductIds = products.map(getStockProductId);
  const [packs] = await Promise.all([
    source.loadBy("products", "coffeeId", stockProductIds),
    source.load("products", stockProductIds),
  ]);
  const sharingIds = [...stockProductIds, ...packs.map(({ id }) => id)];
  await Promise.all([
    source.loadBy("roastedStock", "stockKey", sharingIds),
    source.loadBy("productionOrders", "activeKey", sharingIds),
  ]);
  return stockProductIds;
}
