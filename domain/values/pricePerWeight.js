import { Big, toMoney, toUnitPrice } from "./decimal.js";
import { WEIGHT_UNITS } from "./weight.js";

export function convertPriceToKg(pricePerUnit, unit) {
  return toUnitPrice(Big(pricePerUnit).div(WEIGHT_UNITS[unit].kgPerUnit));
}

/** The inverse of `convertPriceToKg`, so that a form shows a price as it was typed. */
export function restoreTypedPrice(pricePerKg, unit) {
  return toUnitPrice(Big(pricePerKg).times(WEIGHT_UNITS[unit].kgPerUnit));
}

/** For display. The sub-cent digits that a conversion leaves are rounded off. */
export function convertPriceFromKg(pricePerKg, unit) {
  return unit === "kg"
    ? pricePerKg
    : toMoney(restoreTypedPrice(pricePerKg, unit));
}
