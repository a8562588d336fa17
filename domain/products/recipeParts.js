import { Big, isPositive, sumDecimals } from "../values/decimal.js";
import { splitKg } from "../values/kg.js";
import { WEIGHT_UNITS } from "../values/weight.js";

// `components` is a product's `recipe` of lots or its `blendOf` coffees.

export const sumParts = (components) =>
  sumDecimals(components.map(({ parts }) => parts));

export function getScaleStepKg({ weightUnit }) {
  const { kgPerUnit, decimalPlaces } = WEIGHT_UNITS[weightUnit];
  return Big(kgPerUnit).div(10 ** decimalPlaces);
}

/** The `{[idField], kg}` shares of `totalKg`, in weights that a scale shows. */
export function splitByParts(totalKg, components, idField, roastery) {
  const ratios = components.map(({ parts }) => parts);
  return splitKg(totalKg, ratios, getScaleStepKg(roastery))
    .map((kg, index) => ({ [idField]: components[index][idField], kg }))
    .filter(({ kg }) => isPositive(kg));
}
