import {
  getScaleStepKg,
  splitByParts,
  sumParts,
} from "../products/recipeParts.js";
import { getLooseKg } from "../shelf/bags.js";
import { isFresh } from "../shelf/batch.js";
import { listAvailableBatches } from "../shelf/shelves.js";
import {
  Big,
  calculatePct,
  isPositive,
  sumDecimals,
  toKg,
} from "../values/decimal.js";
import { getMinKg, subtractKg, sumKg } from "../values/kg.js";

const sumLooseKg = (batches) => toKg(sumDecimals(batches.map(getLooseKg)));

/** The `{coffeeId, kg}` components of `kg` of a blend. */
export const splitByBlendRecipe = (kg, { blendOf }, roastery) =>
  splitByParts(kg, blendOf, "coffeeId", roastery);

/**
 * A coffee's batches with loose stock: fresh ones from the oldest, then stale ones,
 * which would make the whole blend stale. `options` is `{date, roastery}`.
 */
function listMixableBatches(records, coffeeId, { date, roastery }) {
  const batches = listAvailableBatches(records, coffeeId).filter((batch) =>
    isPositive(getLooseKg(batch)),
  );
  return [
    ...batches.filter((batch) => isFresh(batch, date, roastery)),
    ...batches.filter((batch) => !isFresh(batch, date, roastery)),
  ];
}

function drawLooseKg(batches, kg) {
  let remainingKg = kg;
  return batches.flatMap((batch) => {
    const drawnKg = getMinKg(remainingKg, getLooseKg(batch));
    remainingKg = subtractKg(remainingKg, drawnKg);
    return isPositive(drawnKg) ? { batchId: batch.id, kg: drawnKg } : [];
  });
}

/** The `{batchId, kg}` `inputs` for `kg` of `blend`, and its `{coffeeId, kg}` `shortages`. */
export function proposeMix(records, blend, kg, options) {
  const components = splitByBlendRecipe(kg, blend, options.roastery).map(
    (component) => {
      const batches = listMixableBatches(records, component.coffeeId, options);
      return { ...component, inputs: drawLooseKg(batches, component.kg) };
    },
  );
  return {
    inputs: components.flatMap(({ inputs }) => inputs),
    shortages: components
      .map(({ coffeeId, kg: neededKg, inputs }) => ({
        coffeeId,
        kg: subtractKg(neededKg, sumKg(inputs)),
      }))
      .filter((shortage) => isPositive(shortage.kg)),
  };
}

/** The most of `blend` that the shelf gives without leaving its recipe. */
export function calculateMixableKg(records, blend, options) {
  const totalParts = sumParts(blend.blendOf);
  const stepKg = getScaleStepKg(options.roastery);
  return blend.blendOf
    .map(({ coffeeId, parts }) => {
      const batches = listMixableBatches(records, coffeeId, options);
      const kg = totalParts.times(sumLooseKg(batches)).div(parts);
      return toKg(kg.minus(kg.mod(stepKg)));
    })
    .reduce(getMinKg);
}

const calculatePctOrZero = (amount, total) =>
  isPositive(total) ? calculatePct(amount, total) : "0";

// Within this many percentage points, a mix counts as following its recipe.
const SHARE_TOLERANCE = 2;

/**
 * One `{coffeeId, kg, pct, recipePct, isOffRecipe}` for each coffee of the recipe
 * or of `weights`, which are `{coffeeId, kg}`.
 */
export function compareWithRecipe({ blendOf }, weights) {
  const totalParts = sumParts(blendOf);
  const coffeeIds = [...blendOf, ...weights].map(({ coffeeId }) => coffeeId);
  return [...new Set(coffeeIds)].map((coffeeId) => {
    const isOwn = (item) => item.coffeeId === coffeeId;
    const kg = sumKg(weights.filter(isOwn));
    const pct = calculatePctOrZero(kg, sumKg(weights));
    const recipePct = calculatePctOrZero(
      blendOf.find(isOwn)?.parts ?? 0,
      totalParts,
    );
    return {
      coffeeId,
      kg,
      pct,
      recipePct,
      isOffRecipe:
        blendOf.length > 0 &&
        Big(pct).minus(recipePct).abs().gt(SHARE_TOLERANCE),
    };
  });
}
