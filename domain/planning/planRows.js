import { listMinimumNeeds, sumSpareBagKg } from "../bagging/bagDemand.js";
import { expandBlends, isBlend } from "../products/blendRecipe.js";
import { isFresh } from "../shelf/batch.js";
import { listAvailableBatches } from "../shelf/shelves.js";
import { groupBy } from "../values/collections.js";
import { Big, isPositive, toKg } from "../values/decimal.js";
import {
  addKg,
  getExcessKg,
  getMaxKg,
  subtractKg,
  sumKg,
} from "../values/kg.js";
import { listActiveLoads } from "./activeLoads.js";
import {
  getMinYieldKg,
  getRoastProfile,
  planLoads,
  splitByRecipe,
} from "./loadWeights.js";
import { splitByBlendRecipe } from "./mixing.js";

/** The `{greenKg, missedKg}` of a coffee's roasts of `roastDate`, against their targets. */
function listRoastResults(records, productId, roastDate) {
  return records
    .findBy("productionOrders", "retentionKey", roastDate)
    .flatMap(({ batchId, targetKg }) => {
      const batch = records.get("roastedStock", batchId);
      const isOwnRoast =
        batch?.productId === productId && batch.greenKg && !batch.isRejected;
      if (!isOwnRoast) return [];
      const missedKg = getExcessKg(targetKg, batch.roastedKg);
      return { greenKg: batch.greenKg, missedKg };
    });
}

/** Whether `shortKg` is less than a load, and only what the day's roasts missed. */
function isShortByNearMiss(records, { product, profile, shortKg, roastDate }) {
  const results = listRoastResults(records, product.id, roastDate);
  if (Big(shortKg).gt(sumKg(results, "missedKg"))) return false;
  const largestKg = results.map(({ greenKg }) => greenKg).reduce(getMaxKg);
  return Big(shortKg).lt(getMinYieldKg(product, profile, largestKg));
}

function planCoffee(
  records,
  { productId, demand, minimums, blendDemand, roastDate, roastery },
) {
  const product = records.get("products", productId);
  const profile = getRoastProfile(records, product, roastery);
  const batches = listAvailableBatches(records, product.id);
  const productionOrders = listActiveLoads(records, product.id);
  const orderedKg = sumKg(demand);
  const freshBatches = batches.filter((batch) =>
    isFresh(batch, roastDate, roastery),
  );
  const freshKg = sumKg(freshBatches, "onHandKg");
  const plannedKg = sumKg(productionOrders, "targetKg");
  const blendKg = sumKg(blendDemand);
  const minimumKg = sumKg(minimums);
  // A bag fills only an order or a minimum of its size and grind, and no blend.
  const spareBaggedKg = sumSpareBagKg(freshBatches, [...demand, ...minimums]);
  const usableKg = subtractKg(freshKg, spareBaggedKg);
  const shortKg = getExcessKg(
    addKg(addKg(orderedKg, minimumKg), blendKg),
    addKg(usableKg, plannedKg),
  );
  const mixKg = isBlend(product) ? shortKg : "0.000";
  // Whether that is worth another load is the roaster's decision.
  const isNearMiss =
    !isBlend(product) &&
    isPositive(shortKg) &&
    isShortByNearMiss(records, { product, profile, shortKg, roastDate });
  const loads = planLoads(
    isNearMiss || isBlend(product) ? 0 : shortKg,
    profile,
  );
  const loadInputs = splitByRecipe(loads.loadKg, product.recipe, profile);
  const multiplyKg = (kg) => toKg(Big(kg).times(loads.loadCount));
  return {
    product,
    profile,
    demand,
    blendDemand,
    productionOrders,
    orderedKg,
    minimumKg,
    freshKg: usableKg,
    spareBaggedKg,
    staleKg: subtractKg(sumKg(batches, "onHandKg"), freshKg),
    plannedKg,
    shortKg,
    isNearMiss,
    mixKg,
    components: isPositive(mixKg)
      ? splitByBlendRecipe(mixKg, product, roastery)
      : [],
    ...loads,
    loadInputs,
    greenKg: multiplyKg(loads.loadKg),
    inputs: loadInputs.map(({ lotId, kg }) => ({ lotId, kg: multiplyKg(kg) })),
  };
}

/** Plans each blend first, because what it is short of adds to its components' `blendDemand`. */
export function planCoffees(records, demand, { roastDate, roastery }, derive) {
  const demandById = groupBy(demand, ({ productId }) => productId);
  const minimumsById = groupBy(
    listMinimumNeeds(records),
    ({ productId }) => productId,
  );
  const neededIds = new Set([...demandById.keys(), ...minimumsById.keys()]);
  const mixInputs = [];
  return expandBlends(records, [...neededIds]).flatMap((id) => {
    const needs = {
      demand: demandById.get(id) ?? [],
      minimums: minimumsById.get(id) ?? [],
      blendDemand: mixInputs.filter(({ coffeeId }) => coffeeId === id),
    };
    if (!neededIds.has(id) && needs.blendDemand.length === 0) return [];
    const row = derive(planCoffee, {
      productId: id,
      ...needs,
      roastDate,
      roastery,
    });
    mixInputs.push(...row.components.map((item) => ({ ...item, blendId: id })));
    return row;
  });
}
