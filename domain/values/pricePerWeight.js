import { MAX_UNIT_PRICE } from "../limits.js";
import { Big, toMoney, toUnitPrice } from "./decimal.js";
import { createDecimalSchema } from "./schemas.js";
import { WEIGHT_UNITS } from "./weight.js";

// A price per lb has no finite decimal form per kg.
const PRICE_PER_KG_DECIMALS = 16;

/** The exact price, with at least 2 decimals. */
function toPricePerKg(value) {
  const price = Big(value);
  return price.round(2).eq(price) ? price.toFixed(2) : price.toFixed();
}

export function createPricePerKgSchema(label) {
  return createDecimalSchema(label, {
    min: 0,
    max: MAX_UNIT_PRICE,
    decimalPlaces: PRICE_PER_KG_DECIMALS,
  }).transform(toPricePerKg);
}

/** Rounds the quotient up, so that a value of exactly half a cent still rounds up. */
export function dividePrice(amount, kg) {
  const quotient = Big(amount).div(kg);
  return toPricePerKg(quotient.round(PRICE_PER_KG_DECIMALS, Big.roundUp));
}

export function convertPriceToKg(pricePerUnit, unit) {
  return dividePrice(toUnitPrice(pricePerUnit), WEIGHT_UNITS[unit].kgPerUnit);
}

/** The inverse of `convertPriceToKg`, so that a form shows a price as it was typed. */
export function restoreTypedPrice(pricePerKg, unit) {
  return toUnitPrice(Big(pricePerKg).times(WEIGHT_UNITS[unit].kgPerUnit));
}

/** For display: as typed, or in whole cents if it was typed per another unit. */
export function convertPriceFromKg(pricePerKg, unit) {
  const price = restoreTypedPrice(pricePerKg, unit);
  const wasTypedPerUnit = Big(convertPriceToKg(price, unit)).eq(pricePerKg);
  return wasTypedPerUnit ? price : toMoney(price);
}
