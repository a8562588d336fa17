import { Big, isPositive } from "../values/decimal.js";
import { getMinKg, subtractKg, sumKg } from "../values/kg.js";
import { countWholeBags, getBagCount, getLooseKg, weighBags } from "./bags.js";
import { findBatch, moveAllocation } from "./balances.js";
import { compareBatches, getStockRanges, isDrawable } from "./shelves.js";

const measureLoose = (kg) => ({ kg, bags: null });

/** The ready bags of `batch` that fit in `kg` of a line. */
function measureBags(kg, { bag }, batch) {
  if (!bag) return measureLoose(0);
  const qty = Math.min(getBagCount(batch.bags, bag), countWholeBags(bag, kg));
  return { kg: weighBags(bag, qty), bags: { ...bag, qty } };
}

/** The oldest batches of `range`, with `kg` of loose coffee if there is. */
function listLooseBatches({ shelf, movement }, range, kg) {
  const batches = [];
  let missingKg = Big(kg);
  for (const batch of shelf.iterateRange("roastedStock", "stockKey", range)) {
    if (!isDrawable(batch, movement.at)) continue;
    batches.push(batch);
    missingKg = missingKg.minus(getLooseKg(batch));
    if (missingKg.lte(0)) break;
  }
  return batches;
}

/**
 * Takes a pack's lines from stated batches, fresh ones, stale ones and then none,
 * and within each of those bags before loose coffee. Returns the allocations.
 */
export function drawLines(step) {
  const { shelf, movement } = step;
  const { productId, shelfIds, statements, freshFrom, at } = movement;
  // The `kg` of a need is what its line still lacks.
  const needs = movement.lines.map((line) => ({ ...line }));
  const allocations = [];

  /** Fills the `lineId`, or every line, with up to `maxKg`. Returns what is left of that. */
  function take({ batchId, lineId, isStated = false }, maxKg, measure) {
    const line = needs.find((need) => need.lineId === lineId);
    let remainingKg = maxKg;
    for (const need of line ? [line] : needs) {
      const batch = findBatch(shelf, batchId);
      const { kg, bags } = measure(getMinKg(need.kg, remainingKg), need, batch);
      if (!isPositive(kg)) continue;
      allocations.push({
        lineId: need.lineId,
        productId,
        batchId,
        isStated,
        kg,
        bags,
      });
      moveAllocation(step, { batchId, kg, bags }, -1);
      need.kg = subtractKg(need.kg, kg);
      remainingKg = subtractKg(remainingKg, kg);
    }
    return remainingKg;
  }

  for (const { kg = sumKg(needs), ...statement } of statements) {
    if (!findBatch(shelf, statement.batchId)) continue;
    const source = { ...statement, isStated: true };
    take(source, take(source, kg, measureBags), measureLoose);
  }
  for (const tier of ["fresh", "stale"]) {
    if (!isPositive(sumKg(needs))) break;
    const baggedBatches = shelfIds
      .flatMap((id) => shelf.findBy("roastedStock", "baggedKey", id))
      .filter((batch) => isDrawable(batch, at))
      .filter(
        ({ roastDate }) => (roastDate < freshFrom ? "stale" : "fresh") === tier,
      );
    for (const { id } of baggedBatches.sort(compareBatches)) {
      take({ batchId: id }, sumKg(needs), measureBags);
    }
    const looseBatches = shelfIds.flatMap((id) =>
      listLooseBatches(step, getStockRanges(id, freshFrom)[tier], sumKg(needs)),
    );
    for (const batch of looseBatches.sort(compareBatches)) {
      take({ batchId: batch.id }, getLooseKg(batch), measureLoose);
    }
  }
  take({ batchId: null }, sumKg(needs), measureLoose);
  return allocations;
}
