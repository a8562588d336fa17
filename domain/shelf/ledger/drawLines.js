import { listDistinct, sortBy } from "../../values/collections.js";
import { Big, isPositive } from "../../values/decimal.js";
import { getMinKg, subtractKg, sumKg } from "../../values/kg.js";
import { getLooseKg, measureBags } from "../bags.js";
import { getAgeKey } from "../kinds.js";
import { getStockRanges } from "../shelves.js";
import { addStock, findBatch, negateStock } from "./balances.js";

const isDrawable = ({ stockedAt, holds }, at) =>
  stockedAt <= at && !holds.some(({ from, to }) => from <= at && at < to);

/** A shelf's batches of `tier` that have bags, and its oldest with `kg` of loose coffee. */
function listCandidates({ shelf, movement }, shelfId, tier, kg) {
  const { freshFrom, at } = movement;
  const batches = shelf
    .findBy("roastedStock", "baggedKey", shelfId)
    .filter(
      ({ roastDate }) => (roastDate < freshFrom ? "stale" : "fresh") === tier,
    );
  const range = getStockRanges(shelfId, freshFrom)[tier];
  let missingKg = Big(kg);
  for (const batch of shelf.iterateRange("roastedStock", "stockKey", range)) {
    batches.push(batch);
    if (isDrawable(batch, at)) missingKg = missingKg.minus(getLooseKg(batch));
    if (missingKg.lte(0)) break;
  }
  return listDistinct(batches).filter((batch) => isDrawable(batch, at));
}

const measureLoose = (kg) => ({ kg, bags: null });

/**
 * Takes a pack's lines from stated batches, fresh ones, stale ones and then none,
 * and within each of those bags before loose coffee. Returns the allocations.
 */
export function drawLines(step) {
  const { productId, shelfIds, lines, statements } = step.movement;
  // The `kg` of a need is what its line still lacks.
  const needs = lines.map((line) => ({ ...line }));
  const allocations = [];

  /** Fills the `lineId`, or every line, with up to `maxKg`. Returns what is left of that. */
  function takeStock({ batchId, lineId, isStated = false }, maxKg, measure) {
    const statedNeed = needs.find((need) => need.lineId === lineId);
    let remainingKg = maxKg;
    for (const need of statedNeed ? [statedNeed] : needs) {
      if (!isPositive(need.kg) || !isPositive(remainingKg)) continue;
      const batch = findBatch(step.shelf, batchId);
      const stock = measure(getMinKg(need.kg, remainingKg), need.bag, batch);
      if (!isPositive(stock.kg)) continue;
      const source = { lineId: need.lineId, productId, batchId, isStated };
      allocations.push({ ...source, ...stock });
      addStock(step, negateStock({ batchId, ...stock }));
      need.kg = subtractKg(need.kg, stock.kg);
      remainingKg = subtractKg(remainingKg, stock.kg);
    }
    return remainingKg;
  }

  for (const { kg = sumKg(needs), ...statement } of statements) {
    if (!findBatch(step.shelf, statement.batchId)) continue;
    const source = { ...statement, isStated: true };
    takeStock(source, takeStock(source, kg, measureBags), measureLoose);
  }
  for (const tier of ["fresh", "stale"]) {
    const kg = sumKg(needs);
    if (!isPositive(kg)) break;
    const lists = shelfIds.map((id) => listCandidates(step, id, tier, kg));
    const batches = sortBy(lists.flat(), getAgeKey);
    const bagged = batches.filter(({ bags }) => bags.length > 0);
    for (const { id } of bagged) takeStock({ batchId: id }, kg, measureBags);
    for (const batch of batches) {
      takeStock({ batchId: batch.id }, getLooseKg(batch), measureLoose);
    }
  }
  takeStock({ batchId: null }, sumKg(needs), measureLoose);
  return allocations;
}
