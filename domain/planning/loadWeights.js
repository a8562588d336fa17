import { MAX_ROAST_LOSS_PCT } from "../products/coffee.js";
import { splitByParts } from "../products/recipeParts.js";
import { Big, isPositive, sumDecimals, toKg } from "../values/decimal.js";
import { getMaxKg, getMinKg } from "../values/kg.js";
import { WEIGHT_UNITS } from "../values/weight.js";

const USUAL_LOSS = { lossPct: "15", lossSource: "usual" };

// Without a setting, the smallest load is this share of the drum, or else this weight.
const MIN_DRUM_SHARE = "0.1";
const MIN_LOAD_KG = "0.100";

// In the roastery's unit. Below it, a step of 0.1 is too large a share of a load.
const FINE_STEP_LIMIT = 2;

/** `lossSource` is "coffee", or else the "recent" or "usual" loss that is assumed. */
function getRoastLoss(records, { id, roastLossPct }) {
  if (roastLossPct !== null) {
    return { lossPct: roastLossPct, lossSource: "coffee" };
  }
  const losses = (records.get("shelves", id)?.recentRoasts ?? [])
    .map(({ lossPct }) => lossPct)
    .filter((lossPct) => Big(lossPct).lte(MAX_ROAST_LOSS_PCT));
  if (losses.length === 0) return USUAL_LOSS;
  const meanPct = sumDecimals(losses).div(losses.length);
  return { lossPct: meanPct.round(1).toFixed(), lossSource: "recent" };
}

function getMinLoadKg({ drumLoadKg, minLoadKg, usesFullLoads }) {
  if (!drumLoadKg) return minLoadKg ?? MIN_LOAD_KG;
  if (usesFullLoads) return drumLoadKg;
  return minLoadKg ?? toKg(Big(drumLoadKg).times(MIN_DRUM_SHARE));
}

/** How `product` is roasted: the `profile` that the other functions here take. */
export function getRoastProfile(records, product, { weightUnit }) {
  return {
    ...getRoastLoss(records, product),
    drumLoadKg: product.drumLoadKg,
    minLoadKg: getMinLoadKg(product),
    weightUnit,
  };
}

const getYield = ({ lossPct }) => Big(100).minus(lossPct).div(100);

/** Rounds `kg` to `decimalPlaces` of the roastery's unit. */
function roundInUnit(kg, { weightUnit }, decimalPlaces, roundingMode) {
  const { kgPerUnit } = WEIGHT_UNITS[weightUnit];
  const amount = Big(kg).div(kgPerUnit).round(decimalPlaces, roundingMode);
  return toKg(amount.times(kgPerUnit));
}

/** What `greenKg` should yield, rounded down so that it needs no more green. */
export const calculateRoastedKg = (greenKg, profile) =>
  roundInUnit(getYield(profile).times(greenKg), profile, 3, Big.roundDown);

/** The yield of the smallest load. Without a drum load, `roastGreenKg` stands for one. */
export function getMinYieldKg(product, profile, roastGreenKg) {
  const minLoadKg = product.drumLoadKg
    ? profile.minLoadKg
    : (product.minLoadKg ??
      getMaxKg(MIN_LOAD_KG, Big(roastGreenKg).times(MIN_DRUM_SHARE)));
  return calculateRoastedKg(minLoadKg, profile);
}

/** Rounds green weight up to a step of the scale, but not past a full drum. */
function roundLoad(greenKg, profile) {
  const { drumLoadKg, weightUnit } = profile;
  const amount = Big(greenKg).div(WEIGHT_UNITS[weightUnit].kgPerUnit);
  const decimalPlaces = amount.lt(FINE_STEP_LIMIT) ? 2 : 1;
  const kg = roundInUnit(greenKg, profile, decimalPlaces, Big.roundUp);
  const fitsDrum = drumLoadKg && Big(greenKg).lte(drumLoadKg);
  return fitsDrum ? getMinKg(kg, drumLoadKg) : kg;
}

/** The green weight of one load that yields `roastedKg`. */
export const calculateGreenKg = (roastedKg, profile) =>
  roundLoad(Big(roastedKg).div(getYield(profile)), profile);

/** The fewest equal loads that yield `roastedKg`: `{loadCount, loadKg, targetKg}`. */
export function planLoads(roastedKg, profile) {
  if (!isPositive(roastedKg)) {
    return { loadCount: 0, loadKg: "0.000", targetKg: "0.000" };
  }
  const greenKg = Big(roastedKg).div(getYield(profile));
  const drumCount = greenKg.div(profile.drumLoadKg ?? greenKg);
  const loadCount = drumCount.round(0, Big.roundUp).toNumber();
  const loadKg = roundLoad(
    getMaxKg(greenKg.div(loadCount), profile.minLoadKg),
    profile,
  );
  // A yield is an estimate, so it has two decimals unless the orders need more.
  const targetKg = getMaxKg(
    roundInUnit(getYield(profile).times(loadKg), profile, 2, Big.roundDown),
    roundInUnit(Big(roastedKg).div(loadCount), profile, 3, Big.roundUp),
  );
  return { loadCount, loadKg, targetKg };
}

/** The `{lotId, kg}` inputs of `greenKg` of a recipe. */
export const splitByRecipe = (greenKg, recipe, roastery) =>
  splitByParts(greenKg, recipe, "lotId", roastery);
