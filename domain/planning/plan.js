import { createGreenAllocator } from "../buying/followingLots.js";
import { getOnHandKg } from "../inventory/lot.js";
import { isDueBy, OPEN_DEMAND_KEY } from "../orders/orderState.js";
import { isFresh } from "../shelf/batch.js";
import { listRequirements } from "../shelf/orderMovements.js";
import {
  getAvailableRange,
  listAvailableBatches,
  listShelfIds,
} from "../shelf/shelves.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { Big, isPositive, sumDecimals, toKg } from "../values/decimal.js";
import {
  addKg,
  getExcessKg,
  subtractKg,
  sumKg,
  sumKgBy,
} from "../values/kg.js";
import { listActiveLoads, readActiveLoads } from "./activeLoads.js";
import {
  calculateRoastedKg,
  getRoastProfile,
  planLoads,
  splitByRecipe,
} from "./loadWeights.js";

/** Confirmed, unpacked orders that are due by `dueBy`, late or undated. */
export function listDueOrders(records, dueBy) {
  return records
    .findBy("orders", "demandKey", OPEN_DEMAND_KEY)
    .filter((order) => isDueBy(order, dueBy));
}

/** Loads what `buildPlan` reads, and resolves to the ids of the ordered coffees. */
export async function readPlan(source, roastDate) {
  const [orders, doneLoads] = await Promise.all([
    source.loadBy("orders", "demandKey", [OPEN_DEMAND_KEY]),
    source.loadBy("productionOrders", "retentionKey", [roastDate]),
  ]);
  const lines = orders.flatMap((order) => order.lines);
  const productIds = lines.map(({ productId }) => productId);
  const coffeeIds = [...new Set(await readActiveLoads(source, productIds))];
  const ranges = coffeeIds
    .flatMap((id) => listShelfIds(source, id))
    .map((id) => getAvailableRange(id));
  await Promise.all([
    source.load(
      "roastedStock",
      doneLoads.map(({ batchId }) => batchId),
    ),
    ...ranges.map((range) =>
      source.loadWholeRange("roastedStock", "availableKey", range),
    ),
  ]);
  return coffeeIds;
}

/** The weight by which a coffee's roasts of `roastDate` came in under their targets. */
function sumMissedKg(records, productId, roastDate) {
  const missedWeights = records
    .findBy("productionOrders", "retentionKey", roastDate)
    .flatMap(({ batchId, targetKg }) => {
      const batch = records.get("roastedStock", batchId);
      const isOwnRoast =
        batch?.productId === productId && batch.greenKg && !batch.isRejected;
      return isOwnRoast ? getExcessKg(targetKg, batch.roastedKg) : [];
    });
  return sumDecimals(missedWeights);
}

function planCoffee(records, product, demand, { roastDate, roastery }) {
  const profile = getRoastProfile(records, product, roastery);
  const batches = listAvailableBatches(records, product.id);
  const productionOrders = listActiveLoads(records, product.id);
  const orderedKg = sumKg(demand);
  const freshKg = sumKg(
    batches.filter((batch) => isFresh(batch, roastDate, roastery)),
    "onHandKg",
  );
  const plannedKg = sumKg(productionOrders, "targetKg");
  const shortKg = getExcessKg(orderedKg, addKg(freshKg, plannedKg));
  // Whether that is worth another load is the roaster's decision.
  const isNearMiss =
    isPositive(shortKg) &&
    sumMissedKg(records, product.id, roastDate).gte(shortKg) &&
    Big(shortKg).lt(calculateRoastedKg(profile.minLoadKg, profile));
  const loads = planLoads(isNearMiss ? 0 : shortKg, profile);
  const loadInputs = splitByRecipe(loads.loadKg, product.recipe, profile);
  const multiplyKg = (kg) => toKg(Big(kg).times(loads.loadCount));
  return {
    product,
    profile,
    demand,
    productionOrders,
    orderedKg,
    freshKg,
    staleKg: subtractKg(sumKg(batches, "onHandKg"), freshKg),
    plannedKg,
    shortKg,
    isNearMiss,
    ...loads,
    loadInputs,
    greenKg: multiplyKg(loads.loadKg),
    inputs: loadInputs.map(({ lotId, kg }) => ({ lotId, kg: multiplyKg(kg) })),
  };
}

/** A `createGreenAllocator` for the new loads of `plan`, which follow its active ones. */
export function createPlanAllocator(records, plan, { roastDate }) {
  const reserved = plan
    .flatMap(({ productionOrders }) => productionOrders)
    .flatMap(({ inputs }) => inputs);
  return createGreenAllocator(records, { date: roastDate, reserved });
}

/**
 * One row for each ordered coffee, by name. `options` is `{dueBy, roastDate,
 * roastery}`; stock counts if it is fresh on `roastDate` and not held.
 */
export function buildPlan(records, options) {
  const demand = listDueOrders(records, options.dueBy).flatMap((order) =>
    listRequirements(records, order).map(({ productId, kg }) => ({
      orderId: order.id,
      productId,
      kg,
    })),
  );
  const plan = [...groupBy(demand, ({ productId }) => productId)]
    .map(([productId, items]) =>
      planCoffee(records, records.get("products", productId), items, options),
    )
    .sort((left, right) =>
      compareStrings(left.product.name, right.product.name),
    );
  const allocateGreen = createPlanAllocator(records, plan, options);
  return plan.map((row) => ({
    ...row,
    inputs: allocateGreen(row.inputs, row.product.recipe),
  }));
}

export const countPlanLoads = (plan) =>
  plan.reduce((sum, { loadCount }) => sum + loadCount, 0);

/** What is left to roast: `unplannedKg` of the plan's new loads, and `totalKg` with the active ones. */
export function sumKgToRoast(plan, productionOrders) {
  const unplannedKg = toKg(
    sumDecimals(plan.map((row) => Big(row.targetKg).times(row.loadCount))),
  );
  const activeLoads = productionOrders.filter(({ state }) => state !== "done");
  return {
    unplannedKg,
    totalKg: addKg(unplannedKg, sumKg(activeLoads, "targetKg")),
  };
}

/** The `{lot, kg, onHandKg, shortKg}` that plan rows and production orders need together. */
export function listGreenNeeds(records, roasts, today) {
  const inputs = roasts.flatMap((roast) => roast.inputs);
  return sumKgBy(inputs, "lotId").map(({ lotId, kg }) => {
    const lot = records.get("lots", lotId);
    const onHandKg = getOnHandKg(lot, today);
    return { lot, kg, onHandKg, shortKg: getExcessKg(kg, onHandKg) };
  });
}
