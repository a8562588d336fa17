import { getStockProductId } from "../products/coffee.js";
import {
  createBag,
  getBagKey,
  mergeBags,
  sumBaggedKg,
  weighBags,
} from "../shelf/bags.js";
import { sumDecimals } from "../values/decimal.js";
import { MINIMUM_KEY } from "./productFields.js";

// A need is `{productId, kg, bag}`, like a row of `listRequirements`: `productId`
// owns the stock, and `bag` is null for coffee that is sold loose.

export const readMinimums = (source) =>
  source.loadBy("products", "minimumKey", [MINIMUM_KEY]);

/** The need of each product that has a minimum. */
export function listMinimumNeeds(records) {
  return records
    .findBy("products", "minimumKey", MINIMUM_KEY)
    .map((product) => {
      const bag = createBag(product, null);
      const kg = weighBags(bag, product.minBagCount);
      return { productId: getStockProductId(product), kg, bag };
    });
}

/** The bags of `batches` together, with one item for each pack and grind. */
export const sumBags = (batches) =>
  mergeBags(batches.flatMap(({ bags }) => bags));

/** How many of `bag` the `needs` ask for. */
export function countNeededBags(needs, bag) {
  const key = getBagKey(bag);
  const weights = needs
    .filter((need) => need.bag && getBagKey(need.bag) === key)
    .map(({ kg }) => kg);
  return sumDecimals(weights).div(bag.unitKg).round().toNumber();
}

/** The weight in the bags of `batches` that none of `needs` can take. */
export function sumSpareBagKg(batches, needs) {
  return sumBaggedKg(
    sumBags(batches).map((bag) => ({
      ...bag,
      qty: Math.max(0, bag.qty - countNeededBags(needs, bag)),
    })),
  );
}
