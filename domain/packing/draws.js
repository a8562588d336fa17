import { mergeBags } from "../shelf/bags.js";
import { isFresh, isVoided } from "../shelf/batch.js";
import { compareBatches, listSharingProductIds } from "../shelf/shelves.js";
import { groupBy } from "../values/collections.js";
import { isPositive } from "../values/decimal.js";
import { sumKg, sumKgBy } from "../values/kg.js";

/** Every batch of a coffee that `records` hold, whatever its state. */
export const listCoffeeBatches = (records, productId) =>
  listSharingProductIds(records, productId).flatMap((id) =>
    records.findBy("roastedStock", "productId", id),
  );

/** False for a product that was never roasted or planned here, whose shelf is always short. */
export function keepsRoastedStock(records, productId) {
  const product = records.get("products", productId);
  const hasRecords = (kind) =>
    records.findBy(kind, "productId", productId).length > 0;
  return (
    product?.recipe.length > 0 ||
    product?.blendOf.length > 0 ||
    records.get("shelves", productId)?.recentRoasts.length > 0 ||
    hasRecords("productionOrders") ||
    hasRecords("roastedStock")
  );
}

/** The batches that a packer can name: stocked ones from the oldest, then empty ones from the newest. */
export function listBatchChoices(records, productId) {
  const batches = listCoffeeBatches(records, productId)
    .filter((batch) => !isVoided(batch) && !batch.isRejected)
    .sort(compareBatches);
  const isStocked = ({ onHandKg }) => isPositive(onHandKg);
  return [
    ...batches.filter(isStocked),
    ...batches.filter((batch) => !isStocked(batch)).reverse(),
  ];
}

function summarizeCoffee(records, productId, allocations, { date, roastery }) {
  const unstated = allocations.filter(({ isStated }) => !isStated);
  const assumedDraws = sumKgBy(unstated, "batchId").flatMap(
    ({ batchId, kg }) => {
      const batch = records.get("roastedStock", batchId);
      if (!batch) return [];
      const bags = mergeBags(
        unstated
          .filter((item) => item.batchId === batchId && item.bags)
          .map((item) => item.bags),
      );
      return { batch, kg, bags, isStale: !isFresh(batch, date, roastery) };
    },
  );
  return {
    product: records.get("products", productId),
    kg: sumKg(allocations),
    assumedDraws,
    shortKg: sumKg(allocations.filter(({ batchId }) => batchId === null)),
  };
}

/**
 * One `{product, kg, assumedDraws, shortKg}` for each coffee of `allocations` that
 * keeps roasted stock. `options` is `{date, roastery}`, with the date of packing.
 */
export function summarizeDraws(records, allocations, options) {
  return [...groupBy(allocations, ({ productId }) => productId)]
    .filter(
      ([productId, items]) =>
        items.some(({ batchId }) => batchId) ||
        keepsRoastedStock(records, productId),
    )
    .map(([productId, items]) =>
      summarizeCoffee(records, productId, items, options),
    );
}

/** Whether the packer is asked about a row of `summarizeDraws`. */
export const isStaleOrShort = ({ assumedDraws, shortKg }) =>
  isPositive(shortKg) || assumedDraws.some(({ isStale }) => isStale);
