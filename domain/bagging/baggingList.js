import { listDueOrders } from "../planning/plan.js";
import { getComparator } from "../records/kinds.js";
import { countWholeBags, getBagCount, getLooseKg } from "../shelf/bags.js";
import { isFresh } from "../shelf/batch.js";
import { listRequirements } from "../shelf/ledger/orderMovements.js";
import { listAvailableBatches } from "../shelf/shelves.js";
import { groupBy } from "../values/collections.js";
import { countNeededBags, listMinimumNeeds, sumBags } from "./bagDemand.js";

/**
 * One `{product, stockedQty, orderedQty, missingQty, batches}` for each product with
 * a minimum. Fresh bags count once the orders due by `dueBy` have taken theirs.
 * `batches` are the fresh ones that can fill a bag, oldest first.
 */
export function listMinimums(records, { dueBy, date, roastery }) {
  const minimums = listMinimumNeeds(records);
  if (minimums.length === 0) return [];
  const needsByCoffee = groupBy(
    listDueOrders(records, dueBy).flatMap((order) =>
      listRequirements(records, order),
    ),
    ({ productId }) => productId,
  );
  const compareProducts = getComparator("products");
  return minimums
    .map(({ productId, bag }) => {
      const product = records.get("products", bag.productId);
      const freshBatches = listAvailableBatches(records, productId).filter(
        (batch) => isFresh(batch, date, roastery),
      );
      const stockedQty = getBagCount(sumBags(freshBatches), bag);
      const orderNeeds = needsByCoffee.get(productId) ?? [];
      const orderedQty = Math.min(stockedQty, countNeededBags(orderNeeds, bag));
      return {
        product,
        stockedQty,
        orderedQty,
        missingQty: Math.max(0, product.minBagCount - stockedQty + orderedQty),
        batches: freshBatches.filter(
          (batch) => countWholeBags(bag, getLooseKg(batch)) > 0,
        ),
      };
    })
    .sort((left, right) => compareProducts(left.product, right.product));
}
