import { getCoffeeLabel } from "../products/product.js";
import { getBatchTitle, isFresh } from "../shelf/batch.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { isPositive } from "../values/decimal.js";
import { sumKg } from "../values/kg.js";
import { compareLoads } from "./equalLoads.js";

const compareRoastDates = (left, right) =>
  compareStrings(left.roastDate, right.roastDate);

const isRoasting = ({ state }) => state === "roasting";

/** Unfinished production orders by day: earliest first, and running roasts on top. */
export function summarizeActiveOrders(productionOrders) {
  const active = productionOrders
    .filter(({ state }) => state !== "done")
    .sort(
      (left, right) =>
        compareRoastDates(left, right) ||
        isRoasting(right) - isRoasting(left) ||
        compareStrings(left.productId, right.productId) ||
        compareLoads(left, right),
    );
  const groups = [...groupBy(active, ({ roastDate }) => roastDate)].map(
    ([key, records]) => ({ key, records, totalKg: sumKg(records, "targetKg") }),
  );
  const roastingCount = active.filter(isRoasting).length;
  return {
    groups,
    roastingCount,
    plannedCount: active.length - roastingCount,
  };
}

/** Batches with stock by product, each product's oldest first. */
export function summarizeRoastedStock({ batches, products, roastery, today }) {
  const inStock = batches
    .filter(({ onHandKg }) => isPositive(onHandKg))
    .sort(
      (left, right) =>
        compareRoastDates(left, right) ||
        compareStrings(getBatchTitle(left), getBatchTitle(right)),
    );
  const batchesByProductId = groupBy(inStock, ({ productId }) => productId);
  const packsByCoffeeId = groupBy(products, ({ coffeeId }) => coffeeId);
  const groups = products
    .filter(({ id }) => batchesByProductId.has(id))
    .map((product) => {
      const records = batchesByProductId.get(product.id);
      return {
        key: product.id,
        title: getCoffeeLabel(product, packsByCoffeeId.get(product.id) ?? []),
        records,
        totalKg: sumKg(records, "onHandKg"),
      };
    });
  const stale = inStock.filter((batch) => !isFresh(batch, today, roastery));
  return {
    groups,
    batchCount: inStock.length,
    totalKg: sumKg(inStock, "onHandKg"),
    staleKg: sumKg(stale, "onHandKg"),
  };
}
