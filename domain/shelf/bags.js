import { getCoffeeKg } from "../products/coffee.js";
import { isLooseUnit } from "../products/units.js";
import { compareStrings, groupBy, sumNumbers } from "../values/collections.js";
import { Big, sumDecimals, toKg } from "../values/decimal.js";
import { subtractKg } from "../values/kg.js";

// A bag is `{productId, grind, unitKg}`. A batch's `bags` add a `qty` to each.

/** The bag of `product`, or null if that is not coffee in a pack. */
export function createBag(product, grind) {
  if (!product.isCoffee || isLooseUnit(product.unit)) return null;
  return { productId: product.id, grind, unitKg: getCoffeeKg(product) };
}

/** A grind is free text, so its case does not count. */
export const getBagKey = ({ productId, grind, unitKg }) =>
  `${productId} ${unitKg} ${grind?.toLowerCase() ?? ""}`;

export const getBagCount = (bags, bag) =>
  bags.find((other) => getBagKey(other) === getBagKey(bag))?.qty ?? 0;

export const weighBags = ({ unitKg }, qty) => toKg(Big(unitKg).times(qty));

/** How many whole bags `kg` fills. */
export const countWholeBags = ({ unitKg }, kg) =>
  Big(kg).minus(Big(kg).mod(unitKg)).div(unitKg).toNumber();

/** The `{batchId, kg, bags}` of a weight, which is all in `bag` unless that is null. */
export const toStock = ({ batchId, kg, bag }) => ({
  batchId,
  kg,
  bags: bag && { ...bag, qty: countWholeBags(bag, kg) },
});

/** The `{kg, bags}` of the ready `bag`s of `batch` that fit in `kg`. */
export function measureBags(kg, bag, batch) {
  if (!bag) return { kg: 0, bags: null };
  const qty = Math.min(getBagCount(batch.bags, bag), countWholeBags(bag, kg));
  return { kg: weighBags(bag, qty), bags: { ...bag, qty } };
}

export const sumBaggedKg = (bags) =>
  toKg(sumDecimals(bags.map((item) => weighBags(item, item.qty))));

export const getLooseKg = ({ onHandKg, bags }) =>
  subtractKg(onHandKg, sumBaggedKg(bags));

/** One item for each kind of bag in `items`, without those that sum to none or less. */
export const mergeBags = (items) =>
  [...groupBy(items, getBagKey)]
    .sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey))
    .map(([, group]) => ({
      ...group[0],
      qty: sumNumbers(group, "qty"),
    }))
    .filter(({ qty }) => qty > 0);
