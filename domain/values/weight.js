import { Big, toKg } from "./decimal.js";

export const WEIGHT_UNITS = {
  kg: { kgPerUnit: "1", decimalPlaces: 3 },
  // With 2 decimals, a typed pound value survives rounding to whole grams.
  lb: { kgPerUnit: "0.45359237", decimalPlaces: 2 },
};

export function convertToKg(amount, unit) {
  return toKg(Big(amount).times(WEIGHT_UNITS[unit].kgPerUnit));
}

export function convertFromKg(kg, unit) {
  const { kgPerUnit, decimalPlaces } = WEIGHT_UNITS[unit];
  return Big(kg).div(kgPerUnit).round(decimalPlaces).toFixed();
}
