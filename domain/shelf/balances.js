import { isPositive } from "../values/decimal.js";
import { addKg, getExcessKg, subtractKg } from "../values/kg.js";
import { getBagCount, getLooseKg, setBagCount, sumBaggedKg } from "./bags.js";
import { isVoided } from "./batch.js";

// Only this module changes a batch's balance. A `step` is `{shelf, movement, undo}`:
// `shelf` is an overlay of the records, and `undo` collects the replaced values.

/** Undefined for a voided batch, and for one that a device has pruned. */
export function findBatch(shelf, batchId) {
  const batch = shelf.get("roastedStock", batchId);
  return batch && !isVoided(batch) ? batch : undefined;
}

function setBalance({ shelf, undo }, batch, balance) {
  const { onHandKg, differenceKg, bags, emptiedAt, isHeld } = batch;
  undo.balances[batch.id] ??= {
    onHandKg,
    differenceKg,
    bags,
    emptiedAt,
    isHeld,
  };
  shelf.put("roastedStock", { ...batch, ...balance });
}

export const setHeld = (step, batch, isHeld) =>
  setBalance(step, batch, { isHeld });

/** Loose weight stops at 0, and the weight beyond that is the batch's difference. */
export function setStock(step, batch, { looseKg, bags = batch.bags }) {
  const onHandKg = addKg(sumBaggedKg(bags), getExcessKg(looseKg, 0));
  const wasStocked = isPositive(batch.onHandKg);
  const emptiedAt = wasStocked ? step.movement.at : batch.emptiedAt;
  setBalance(step, batch, {
    onHandKg,
    bags,
    differenceKg: getExcessKg(0, looseKg),
    emptiedAt: isPositive(onHandKg) ? null : emptiedAt,
  });
}

/** Adds `looseKg` and `qty` of `bag` to a batch. Either can be negative. */
export function addStock(step, batchId, { looseKg = 0, bag, qty }) {
  const batch = findBatch(step.shelf, batchId);
  if (!batch) return;
  const signedKg = subtractKg(getLooseKg(batch), batch.differenceKg);
  const bags = bag
    ? setBagCount(batch.bags, bag, getBagCount(batch.bags, bag) + qty)
    : batch.bags;
  setStock(step, batch, { looseKg: addKg(signedKg, looseKg), bags });
}
