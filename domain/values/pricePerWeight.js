import { Big, toUnitPrice } from "./decimal.js";
import { WEIGHT_UNITS } from "./weight.js";

export function convertPriceToKg(pricePerUnit, unit) {
  return toUnitPrice(Big(pricePerUnit).div(WEIGHT_UNITS[unit].kgPerUnit));
}

export function convertPriceFromKg(pricePerKg, unit) {
  return toUnitPrice(Big(pricePerKg).times(WEIGHT_UNITS[unit].kgPerUnit));
}
