import { END_OF_TIME } from "../values/dates.js";
import { Big, isPositive } from "../values/decimal.js";
import { addKg, getMinKg, subtractKg, sumKg } from "../values/kg.js";
import { countWholeBags, getBagCount, getLooseKg, weighBags } from "./bags.js";
import { addStock, findBatch } from "./balances.js";
import { compareBatches, getAvailableRange } from "./shelves.js";

// `needs` are a pack's lines, each with its `missingKg` and `allocations` so far.

function allocate(need, { batchId, isStated }, kg, bagCount = 0) {
  const { lineId, productId, bag, allocations } = need;
  const isSame = (other) =>
    other.batchId === batchId && other.isStated === isStated;
  if (!allocations.some(isSame)) {
    allocations.push({
      lineId,
      productId,
      batchId,
      isStated,
      kg: 0,
      bags: null,
    });
  }
  const allocation = allocations.find(isSame);
  const qty = (allocation.bags?.qty ?? 0) + bagCount;
  allocation.kg = addKg(allocation.kg, kg);
  allocation.bags = qty > 0 ? { ...bag, qty } : null;
  need.missingKg = subtractKg(need.missingKg, kg);
}

/** Takes ready bags of up to `maxKg` from `source`. Returns what is left of `maxKg`. */
function drawBags(step, needs, source, maxKg) {
  let remainingKg = maxKg;
  for (const need of needs.filter(({ bag }) => bag)) {
    const { bag, missingKg } = need;
    const qty = Math.min(
      getBagCount(findBatch(step.shelf, source.batchId).bags, bag),
      countWholeBags(bag, getMinKg(missingKg, remainingKg)),
    );
    if (qty === 0) continue;
    addStock(step, source.batchId, { bag, qty: -qty });
    allocate(need, source, weighBags(bag, qty), qty);
    remainingKg = subtractKg(remainingKg, weighBags(bag, qty));
  }
  return remainingKg;
}

function drawLoose(step, needs, source, maxKg) {
  let remainingKg = maxKg;
  for (const need of needs) {
    const kg = getMinKg(need.missingKg, remainingKg);
    if (!isPositive(kg)) continue;
    addStock(step, source.batchId, { looseKg: Big(kg).neg() });
    allocate(need, source, kg);
    remainingKg = subtractKg(remainingKg, kg);
  }
}

function listBaggedBatches(
  { shelf, movement },
  { from = "", before = END_OF_TIME },
) {
  return movement.shelfIds
    .flatMap((shelfId) => shelf.findBy("roastedStock", "baggedKey", shelfId))
    .filter(({ isHeld, stockedAt }) => !isHeld && stockedAt <= movement.at)
    .filter(({ roastDate }) => roastDate >= from && roastDate < before)
    .sort(compareBatches);
}

/** The oldest batches of a range of roast dates, with `kg` of loose coffee if there is. */
function listLooseBatches({ shelf, movement }, dates, kg) {
  const batches = [];
  for (const shelfId of movement.shelfIds) {
    let missingKg = Big(kg);
    const range = getAvailableRange(shelfId, dates);
    const available = shelf.iterateRange("roastedStock", "availableKey", range);
    for (const batch of available) {
      if (batch.stockedAt > movement.at) continue;
      batches.push(batch);
      missingKg = missingKg.minus(getLooseKg(batch));
      if (missingKg.lte(0)) break;
    }
  }
  return batches.sort(compareBatches);
}

/**
 * Takes a pack's lines from stated batches, fresh ones, stale ones and then none,
 * and within each of those bags before loose coffee. Returns the allocations.
 */
export function drawLines(step) {
  const { productId, lines, statements, freshFrom } = step.movement;
  const needs = lines.map((line) => ({
    ...line,
    productId,
    missingKg: line.kg,
    allocations: [],
  }));
  const getMissingKg = () => sumKg(needs, "missingKg");
  const assume = (batchId) => ({ batchId, isStated: false });

  for (const { batchId, lineId, kg = getMissingKg() } of statements) {
    if (!findBatch(step.shelf, batchId)) continue;
    const source = { batchId, isStated: true };
    const line = needs.find((need) => need.lineId === lineId);
    const filled = line ? [line] : needs;
    drawLoose(step, filled, source, drawBags(step, filled, source, kg));
  }
  for (const dates of [{ from: freshFrom }, { before: freshFrom }]) {
    if (!isPositive(getMissingKg())) break;
    for (const { id } of listBaggedBatches(step, dates)) {
      drawBags(step, needs, assume(id), getMissingKg());
    }
    for (const batch of listLooseBatches(step, dates, getMissingKg())) {
      drawLoose(step, needs, assume(batch.id), getLooseKg(batch));
    }
  }
  drawLoose(step, needs, assume(null), getMissingKg());
  return needs.flatMap(({ allocations }) => allocations);
}
