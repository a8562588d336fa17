import { getOnHandKg } from "../inventory/lot.js";
import { groupBy } from "../values/collections.js";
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

/** Whether `recipe` will take green from `lot`. An empty lot yields to its following lot. */
export function isLotNeeded(recipe, lot) {
  return recipe.some(({ lotId, nextLotId }) =>
    lotId === lot.id
      ? !nextLotId || isPositive(lot.onHandKg)
      : nextLotId === lot.id,
  );
}

/**
 * By the id of a following lot, each `{lot, share}` that it follows. `share` is
 * the part of the recipes with `lot` that name it.
 */
export function groupPredecessors(records) {
  const components = records
    .findBy("products", "isArchived", false)
    .flatMap(({ isCoffee, recipe }) => (isCoffee ? recipe : []));
  const links = [...groupBy(components, ({ lotId }) => lotId)].flatMap(
    ([lotId, items]) =>
      [...groupBy(items, ({ nextLotId }) => nextLotId)].map(
        ([nextLotId, { length }]) => ({
          nextLotId,
          lot: records.get("lots", lotId),
          share: length / items.length,
        }),
      ),
  );
  return groupBy(links, ({ nextLotId }) => nextLotId);
}
