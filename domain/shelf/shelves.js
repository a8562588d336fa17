import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { getStockProductId } from "../products/coffee.js";
import { requireRecord } from "../records/guards.js";
import { compareStrings } from "../values/collections.js";
import { END_OF_TIME, findLatestTime } from "../values/dates.js";
import { getAgeKey } from "./kinds.js";

/** Loads what this module reads, and resolves to the ids of the stock products. */
export async function readShelves(source, productIds) {
  const products = await source.load("products", productIds);
  const coffeeIds = products.map(getStockProductId);
  const [packs] = await Promise.all([
    source.loadBy("products", "coffeeId", coffeeIds),
    source.load("products", coffeeIds),
  ]);
  await source.load("shelves", [...coffeeIds, ...packs.map(({ id }) => id)]);
  return coffeeIds;
}

export function getStockProduct(records, productId) {
  const product = requireRecord(records, "products", productId);
  return requireRecord(records, "products", getStockProductId(product));
}

export function assertCoffee(records, productId) {
  if (!requireRecord(records, "products", productId).isCoffee) {
    throw createFieldRefusal(
      "not_coffee",
      "productId",
      "This product is not coffee",
    );
  }
}

/** The ids of the stock product of `productId` and of all its packs. */
export function listSharingProductIds(records, productId) {
  const { id } = getStockProduct(records, productId);
  const packs = records.findBy("products", "coffeeId", id);
  return [id, ...packs.map((pack) => pack.id)];
}

/** The stock product's id, and those of its packs that once had their own stock. */
export function listShelfIds(records, productId) {
  const [coffeeId, ...packIds] = listSharingProductIds(records, productId);
  return [coffeeId, ...packIds.filter((id) => records.get("shelves", id))];
}

/** The time of the latest movement of any of `productIds`. */
export function getShelfChangeTime(records, productIds) {
  const shelfIds = productIds
    .filter((id) => records.get("products", id))
    .flatMap((id) => listShelfIds(records, id));
  return findLatestTime(
    shelfIds.map((id) => records.get("shelves", id)?.latestAt),
  );
}

/** The `stockKey` ranges of a shelf's batches from the roast date `freshFrom`, and before it. */
export const getStockRanges = (shelfId, freshFrom = "") => ({
  fresh: {
    from: `${shelfId} ${freshFrom}`,
    before: `${shelfId} ${END_OF_TIME}`,
  },
  stale: { from: shelfId, before: `${shelfId} ${freshFrom}` },
});

export const compareBatches = (left, right) =>
  compareStrings(getAgeKey(left), getAgeKey(right));

/** The batches of a coffee that have stock and are not held, oldest first. */
export function listAvailableBatches(records, productId) {
  return listShelfIds(records, productId)
    .map((shelfId) => getStockRanges(shelfId).fresh)
    .flatMap((range) => [
      ...records.iterateRange("roastedStock", "stockKey", range),
    ])
    .filter(({ isHeld }) => !isHeld)
    .sort(compareBatches);
}
