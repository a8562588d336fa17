import { isDueBy, OPEN_DEMAND_KEY } from "../orders/orderState.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { Big } from "../values/decimal.js";
import { isFresh } from "./batch.js";
import { calculateChargedKg, countLoads } from "./charges.js";
import { getPackedDemandKg, readPackedDemand } from "./packedDemand.js";
import { listRequirements } from "./packing.js";
import {
  listActiveProductionOrders,
  listBatchesInStock,
  readSharedStock,
} from "./sharedStock.js";
import {
  addKg,
  calculateRoastedKg,
  getExcessKg,
  removeRoundingError,
  splitByRecipe,
  splitKg,
  subtractKg,
  sumKg,
  sumKgBy,
} from "./weights.js";

/** Confirmed, unpacked orders that are due by `dueBy`, late or undated. */
export function listDueOrders(records, dueBy) {
  return records
    .findBy("orders", "demandKey", OPEN_DEMAND_KEY)
    .filter((order) => isDueBy(order, dueBy));
}

/** Loads what `buildPlan` reads, and resolves to the ids of the ordered coffees. */
export async function readPlan(source, roastDate) {
  const [orders] = await Promise.all([
    source.loadBy("orders", "demandKey", [OPEN_DEMAND_KEY]),
    readPackedDemand(source, roastDate),
  ]);
  const lines = orders.flatMap((order) => order.lines);
  return readSharedStock(
    source,
    lines.map(({ productId }) => productId),
  );
}

function planCoffee(records, product, demand, { roastDate, roastery }) {
  const batches = listBatchesInStock(records, product.id);
  const productionOrders = listActiveProductionOrders(records, product.id);
  const orderedKg = sumKg(demand);
  const packedKg = getPackedDemandKg(records, product.id, {
    roastDate,
    roastery,
  });
  const freshKg = sumKg(
    batches.filter((batch) => isFresh(batch, roastDate, roastery)),
    "onHandKg",
  );
  const plannedKg = sumKg(productionOrders, "targetKg");
  const requiredKg = addKg(orderedKg, packedKg);
  const shortKg = getExcessKg(
    requiredKg,
    removeRoundingError(addKg(freshKg, plannedKg), requiredKg, roastery),
  );
  const loadCount = countLoads(shortKg, product);
  const greenKg = calculateChargedKg(shortKg, product, roastery, loadCount);
  return {
    product,
    demand,
    productionOrders,
    orderedKg,
    packedKg,
    freshKg,
    staleKg: subtractKg(sumKg(batches, "onHandKg"), freshKg),
    plannedKg,
    shortKg,
    greenKg,
    inputs: splitByRecipe(greenKg, product.recipe),
    loadCount,
  };
}

/**
 * One row for each ordered coffee, by name. `options` is `{dueBy, roastDate,
 * roastery}`; stock counts if it is fresh on `roastDate`.
 */
export function buildPlan(records, options) {
  const demand = listDueOrders(records, options.dueBy).flatMap((order) =>
    listRequirements(records, order).map(({ productId, kg }) => ({
      orderId: order.id,
      productId,
      kg,
    })),
  );
  return [...groupBy(demand, ({ productId }) => productId)]
    .map(([productId, items]) =>
      planCoffee(records, records.get("products", productId), items, options),
    )
    .sort((left, right) =>
      compareStrings(left.product.name, right.product.name),
    );
}

export const countPlanLoads = (plan) =>
  plan.reduce((sum, { loadCount }) => sum + loadCount, 0);

/** Even `{targetKg, inputs}` loads that sum to a plan row's weights, lot by lot. */
export function splitIntoLoads({
  product,
  shortKg,
  greenKg,
  inputs,
  loadCount,
}) {
  if (loadCount === 0) return [];
  const evenRatios = Array(loadCount).fill(1);
  // A yield is an estimate, so it is stated in tens of grams.
  const loadYieldKg = Big(calculateRoastedKg(greenKg, product))
    .div(loadCount)
    .round(2, Big.roundDown);
  const surplusKg = getExcessKg(loadYieldKg.times(loadCount), shortKg);
  const targetWeights = splitKg(addKg(shortKg, surplusKg), evenRatios);
  const remainingKgByLotId = new Map(
    inputs.map(({ lotId, kg }) => [lotId, kg]),
  );
  return splitKg(greenKg, evenRatios).map((loadKg, index) => {
    const recipe = [...remainingKgByLotId].map(([lotId, parts]) => ({
      lotId,
      parts,
    }));
    const loadInputs = splitByRecipe(loadKg, recipe);
    for (const { lotId, kg } of loadInputs) {
      remainingKgByLotId.set(
        lotId,
        subtractKg(remainingKgByLotId.get(lotId), kg),
      );
    }
    return { targetKg: targetWeights[index], inputs: loadInputs };
  });
}

/** The `{lot, kg, shortKg}` that plan rows and production orders need together. */
export function listGreenNeeds(records, roasts) {
  const inputs = roasts.flatMap((roast) => roast.inputs);
  return sumKgBy(inputs, "lotId").map(({ lotId, kg }) => {
    const lot = records.get("lots", lotId);
    return { lot, kg, shortKg: getExcessKg(kg, lot.onHandKg) };
  });
}
