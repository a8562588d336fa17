import { Big, isPositive } from "../values/decimal.js";
import { addKg, getExcessKg, subtractKg } from "../values/kg.js";
import { getLooseKg, mergeBags, sumBaggedKg } from "./bags.js";
import { isVoided } from "./batch.js";

// Only this module changes a batch's balance. A `step` is `{shelf, movement, undo}`:
// `shelf` is an overlay of the records, and `undo` collects the replaced values.

/** Undefined for a voided batch, and for one that a device has pruned. */
export function findBatch(shelf, batchId) {
  const batch = shelf.get("roastedStock", batchId);
  return batch && !isVoided(batch) ? batch : undefined;
}

/** Negative if the batch gave more than it held. */
export const getSignedLooseKg = (batch) =>
  subtractKg(getLooseKg(batch), batch.differenceKg);

/**
 * Adds `kg` to a batch, of which `qty` of `bag`. Either can be negative. Bags stop at
 * 0, and loose coffee makes up the rest. What that lacks is the batch's difference.
 */
export function addStock(step, batchId, { kg = 0, bag, qty, isCount }) {
  const { shelf, movement, undo } = step;
  const batch = findBatch(shelf, batchId);
  if (!batch) return;
  const { onHandKg, differenceKg, bags, countedAt, emptiedAt } = batch;
  // A later weighing that no replay repeats, as 1.0.0 stored it, includes this change.
  if (!bag && movement.at < countedAt) return;
  undo.balances[batchId] ??= {
    onHandKg,
    differenceKg,
    bags,
    countedAt,
    emptiedAt,
  };
  // The margin report reads what a count found.
  if (isCount) undo.foundKg = kg;

  const newBags = bag ? mergeBags([...bags, { ...bag, qty }]) : bags;
  const totalKg = addKg(subtractKg(onHandKg, differenceKg), kg);
  const newDifferenceKg = getExcessKg(sumBaggedKg(newBags), totalKg);
  const newOnHandKg = addKg(totalKg, newDifferenceKg);
  const wasUsed = isPositive(onHandKg) || Big(kg).lt(0);
  const lastUsedAt = wasUsed ? movement.at : emptiedAt;
  shelf.put("roastedStock", {
    ...batch,
    onHandKg: newOnHandKg,
    differenceKg: newDifferenceKg,
    bags: newBags,
    countedAt: isCount && !bag ? movement.at : countedAt,
    emptiedAt: isPositive(newOnHandKg) ? null : lastUsedAt,
  });
}

/** Puts an allocation on the shelf with a `sign` of 1, and takes it off with -1. */
export function moveAllocation(step, { batchId, kg, bags }, sign) {
  const change = { bag: bags, qty: sign * (bags?.qty ?? 0) };
  addStock(step, batchId, { ...change, kg: Big(kg).times(sign) });
}
