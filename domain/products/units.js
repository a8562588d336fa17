import { z } from "zod";
import { Big } from "../values/decimal.js";
import { WEIGHT_UNITS } from "../values/weight.js";

// A unit is "kg" or "lb" (sold loose), or a pack: "bag250g", "bag1kg", "bag12oz".
const UNIT_PATTERN = /^(?:kg|lb|bag(\d{1,5}(?:\.\d{1,3})?)(g|kg|oz|lb))$/;

export const KG_PER_PACK_MEASURE = {
  g: "0.001",
  kg: WEIGHT_UNITS.kg.kgPerUnit,
  oz: "0.028349523125",
  lb: WEIGHT_UNITS.lb.kgPerUnit,
};

export const isLooseUnit = (unit) => Object.hasOwn(WEIGHT_UNITS, unit);

/** Returns the `{amount, measure}` of one unit. */
export function parseUnit(unit) {
  const [, amount = "1", measure = unit] = unit.match(UNIT_PATTERN);
  return { amount, measure };
}

const UNIT_MESSAGE = "Choose a pack size, such as 250 g, 1 kg or 12 oz";

export const unitSchema = z
  .string(UNIT_MESSAGE)
  .regex(UNIT_PATTERN, { error: UNIT_MESSAGE, abort: true })
  .refine((unit) => getUnitKg(unit).gt(0), UNIT_MESSAGE);

/** The exact weight of one unit, as a Big. Round only after multiplying. */
export function getUnitKg(unit) {
  const { amount, measure } = parseUnit(unit);
  return Big(amount).times(KG_PER_PACK_MEASURE[measure]);
}

export function getUnitLabel(unit) {
  if (isLooseUnit(unit)) return `per ${unit}`;
  const { amount, measure } = parseUnit(unit);
  return `${amount} ${measure}`;
}
