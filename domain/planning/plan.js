import { readMinimums } from "../bagging/bagDemand.js";
import { createGreenAllocator } from "../buying/followingLots.js";
import { getOnHandKg } from "../inventory/lot.js";
import { isDueBy, OPEN_DEMAND_KEY } from "../orders/orderState.js";
import { expandBlends, readBlendProducts } from "../products/blendRecipe.js";
import { createUncachedDeriver } from "../records/createUncachedDeriver.js";
import { listRequirements } from "../shelf/ledger/orderMovements.js";
import { getStockRanges, listShelfIds, readShelves } from "../shelf/shelves.js";
import { compareStrings, sumNumbers } from "../values/collections.js";
import { Big, isPositive, sumDecimals, toKg } from "../values/decimal.js";
import { addKg, getExcessKg, sumKg, sumKgBy } from "../values/kg.js";
import { readActiveLoads } from "./activeLoads.js";
import { planCoffees } from "./planRows.js";

/** Confirmed, unpacked orders that are due by `dueBy`, late or undated. */
export function listDueOrders(records, dueBy) {
  return records
    .findBy("orders", "demandKey", OPEN_DEMAND_KEY)
    .filter((order) => isDueBy(order, dueBy));
}

/** Loads what `buildPlan` reads, and resolves to the ids of the planned coffees. */
export async function readPlan(source, roastDate) {
  const [orders, doneLoads, keptProducts] = await Promise.all([
    source.loadBy("orders", "demandKey", [OPEN_DEMAND_KEY]),
    source.loadBy("productionOrders", "retentionKey", [roastDate]),
    readMinimums(source),
    readBlendProducts(source),
  ]);
  const lines = orders.flatMap((order) => order.lines);
  const productIds = [
    ...lines.map(({ productId }) => productId),
    ...keptProducts.map(({ id }) => id),
  ];
  const coffeeIds = expandBlends(source, await readShelves(source, productIds));
  await readActiveLoads(source, coffeeIds);
  const ranges = coffeeIds
    .flatMap((id) => listShelfIds(source, id))
    .map((id) => getStockRanges(id).fresh);
  await Promise.all([
    source.load(
      "roastedStock",
      doneLoads.map(({ batchId }) => batchId),
    ),
    ...ranges.map((range) =>
      source.loadWholeRange("roastedStock", "stockKey", range),
    ),
  ]);
  return coffeeIds;
}

/** A `createGreenAllocator` for the new loads of `plan`, which follow its active ones. */
export function createPlanAllocator(records, plan, { roastDate }) {
  const reserved = plan
    .flatMap(({ productionOrders }) => productionOrders)
    .flatMap(({ inputs }) => inputs);
  return createGreenAllocator(records, { date: roastDate, reserved });
}

/**
 * One row for each coffee that orders, minimums or blends need, by name. `options` is
 * `{dueBy, roastDate, roastery}`; stock counts if it is fresh on `roastDate` and not held.
 * `derive` may cache the row of each coffee.
 */
export function buildPlan(
  records,
  options,
  derive = createUncachedDeriver(records),
) {
  const demand = listDueOrders(records, options.dueBy).flatMap((order) =>
    listRequirements(records, order).map(({ productId, kg, bag }) => ({
      orderId: order.id,
      productId,
      kg,
      bag,
    })),
  );
  const plan = planCoffees(records, demand, options, derive).sort(
    (left, right) => compareStrings(left.product.name, right.product.name),
  );
  const allocateGreen = createPlanAllocator(records, plan, options);
  return plan.map((row) => ({
    ...row,
    inputs: allocateGreen(row.inputs, row.product.recipe),
  }));
}

/** The rows of `plan` that are to be mixed, each blend after its components. */
export function listPlanMixes(records, plan) {
  const rows = plan.filter(({ mixKg }) => isPositive(mixKg));
  return expandBlends(
    records,
    rows.map(({ product }) => product.id),
  )
    .reverse()
    .flatMap((id) => rows.filter(({ product }) => product.id === id));
}

export const countPlanLoads = (plan) => sumNumbers(plan, "loadCount");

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
