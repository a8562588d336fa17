import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { parseInput } from "../changes/parseInput.js";
import { Big, isDecimal, isPositive, toUnitPrice } from "../values/decimal.js";
import { dividePrice } from "../values/pricePerWeight.js";
import { createPriceSchema } from "../values/schemas.js";
import { WEIGHT_UNITS } from "../values/weight.js";

/** What a price of green can be typed for. It is always stored per kg. */
export const PRICE_BASES = [...Object.keys(WEIGHT_UNITS), "bag"];

const typedPriceSchema = z.object({
  price: createPriceSchema("Price").nullable(),
});

export const isValidPrice = (price) =>
  price !== null && typedPriceSchema.safeParse({ price }).success;

const getBasisKg = ({ priceBasis, bagWeightKg }) =>
  priceBasis === "bag" ? bagWeightKg : WEIGHT_UNITS[priceBasis].kgPerUnit;

/** The `costPerKg` of `{price, priceBasis, bagWeightKg}`, or null without a price. */
export function parseTypedPrice(values) {
  const { price } = parseInput(typedPriceSchema, values);
  if (price === null) return null;
  const basisKg = getBasisKg(values);
  if (!isDecimal(basisKg) || !isPositive(basisKg)) {
    throw createFieldRefusal(
      "invalid_input",
      "bagWeightKg",
      "Enter the bag weight that the price is for",
    );
  }
  return dividePrice(price, basisKg);
}

/** Like `parseTypedPrice`, but null for values that it refuses. */
export function findTypedCost(values) {
  const basisKg = getBasisKg(values);
  return isValidPrice(values.price) && isDecimal(basisKg) && isPositive(basisKg)
    ? parseTypedPrice(values)
    : null;
}

/** The inverse of `parseTypedPrice`, for `{costPerKg, priceBasis, bagWeightKg}`. */
export function getTypedPrice({ costPerKg, ...basis }) {
  return costPerKg
    ? toUnitPrice(Big(costPerKg).times(getBasisKg(basis)))
    : null;
}

/** Such as "€420.00 per bag", or null without a price. */
export function formatTypedPrice(record, { formatMoney }) {
  const price = getTypedPrice(record);
  return price && `${formatMoney(price)} per\u00a0${record.priceBasis}`;
}
