import { getOnHandKg } from "../inventory/lot.js";
import { isPositive } from "../values/decimal.js";
import {
  addKg,
  getExcessKg,
  getMinKg,
  subtractKg,
  sumKgBy,
} from "../values/kg.js";

/** Loads the lots that `createGreenAllocator` reads for the recipes of the loaded `coffeeIds`. */
export function readFollowedLots(source, coffeeIds) {
  const components = coffeeIds.flatMap(
    (id) => source.get("products", id).recipe,
  );
  return source.load(
    "lots",
    components.filter(({ nextLotId }) => nextLotId).map(({ lotId }) => lotId),
  );
}

/**
 * Returns `allocateGreen(inputs, recipe)` for one load after another. It uses up
 * a lot that has a following lot, and takes the rest from that one. `reserved`
 * are the inputs of loads that are already planned.
 */
export function createGreenAllocator(records, { date, reserved = [] }) {
  const usedKgByLotId = new Map(
    sumKgBy(reserved, "lotId").map(({ lotId, kg }) => [lotId, kg]),
  );
  const getUsedKg = (lotId) => usedKgByLotId.get(lotId) ?? 0;

  function splitInput(input, recipe) {
    const { lotId, kg } = input;
    const { nextLotId } = recipe.find((item) => item.lotId === lotId);
    if (!nextLotId) return [input];
    const onHandKg = getOnHandKg(records.get("lots", lotId), date);
    const ownKg = getMinKg(kg, getExcessKg(onHandKg, getUsedKg(lotId)));
    return [
      { lotId, kg: ownKg },
      { lotId: nextLotId, kg: subtractKg(kg, ownKg) },
    ].filter((part) => isPositive(part.kg));
  }

  return function allocateGreen(inputs, recipe) {
    const parts = inputs.flatMap((input) => splitInput(input, recipe));
    for (const { lotId, kg } of parts) {
      usedKgByLotId.set(lotId, addKg(getUsedKg(lotId), kg));
    }
    return sumKgBy(parts, "lotId");
  };
}

/** The `{lot, parts}` of `recipe`, with the following lot in place of an empty one. */
export function listCurrentComponents(records, recipe) {
  return recipe.map(({ lotId, nextLotId, parts }) => {
    const lot = records.get("lots", lotId);
    const isFollowed = nextLotId && !isPositive(lot.onHandKg);
    return { lot: isFollowed ? records.get("lots", nextLotId) : lot, parts };
  });
}

const listRecipes = (records) =>
  records
    .findBy("products", "isArchived", false)
    .filter(({ isCoffee, recipe }) => isCoffee && recipe.length > 0);

/** The `{lot, share}` that `lotId` follows; `share` is of the recipes that use `lot`. */
export function listPredecessors(records, lotId) {
  const components = listRecipes(records).flatMap(({ recipe }) => recipe);
  const followed = components.filter(({ nextLotId }) => nextLotId === lotId);
  return [...new Set(followed.map((item) => item.lotId))].map((previousId) => {
    const isOfLot = (item) => item.lotId === previousId;
    return {
      lot: records.get("lots", previousId),
      share:
        followed.filter(isOfLot).length / components.filter(isOfLot).length,
    };
  });
}
