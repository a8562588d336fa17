import { getCoffeeKg } from "../products/coffee.js";
import { isLooseUnit } from "../products/units.js";
import { compareStrings } from "../values/collections.js";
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

const findBags = (bags, bag) =>
  bags.find((other) => getBagKey(other) === getBagKey(bag));

export const getBagCount = (bags, bag) => findBags(bags, bag)?.qty ?? 0;

export const weighBags = ({ unitKg }, qty) => toKg(Big(unitKg).times(qty));

/** How many whole bags `kg` fills. */
export const countWholeBags = ({ unitKg }, kg) =>
  Big(kg).minus(Big(kg).mod(unitKg)).div(unitKg).toNumber();

export const sumBaggedKg = (bags) =>
  toKg(sumDecimals(bags.map((item) => weighBags(item, item.qty))));

export const getLooseKg = ({ onHandKg, bags }) =>
  subtractKg(onHandKg, sumBaggedKg(bags));

/** `bags` with `qty` of `bag`. */
export function setBagCount(bags, bag, qty) {
  const stored = findBags(bags, bag);
  return bags
    .filter((other) => other !== stored)
    .concat(qty > 0 ? { ...(stored ?? bag), qty } : [])
    .sort((left, right) => compareStrings(getBagKey(left), getBagKey(right)));
}
