import { pickFields } from "../../values/collections.js";
import { Big, isPositive } from "../../values/decimal.js";
import { addKg, getExcessKg, subtractKg } from "../../values/kg.js";
import { mergeBags, sumBaggedKg } from "../bags.js";
import { EMPTY_BALANCE, isVoided } from "../batch.js";

// Stock is `{batchId, kg, bags}`, where `bags` is null or the bagged part of `kg`.

export function negateStock({ kg, bags, ...stock }) {
  const negatedBags = bags && { ...bags, qty: -bags.qty };
  return { ...stock, kg: subtractKg(0, kg), bags: negatedBags };
}

/** Undefined for a voided batch, and for one that a device has pruned. */
export function findBatch(shelf, batchId) {
  const batch = shelf.get("roastedStock", batchId);
  return batch && !isVoided(batch) ? batch : undefined;
}

/** Only this function changes a batch's balance. */
export function setBalance({ shelf, undo }, batch, fields) {
  undo.balances[batch.id] ??= pickFields(batch, Object.keys(EMPTY_BALANCE));
  shelf.put("roastedStock", { ...batch, ...fields });
}

/** Bags stop at 0, and loose coffee makes up the rest. What that lacks is the difference. */
export function addStock(step, { batchId, kg, bags }) {
  const { shelf, movement, undo } = step;
  const batch = findBatch(shelf, batchId);
  // A later weighing that no replay repeats, as 1.0.0 stored it, includes this change.
  if (!batch || (!bags && movement.at < batch.countedAt)) return;
  const isCount = movement.type === "count";
  // The margin report reads what a count found.
  if (isCount) undo.foundKg = kg;

  const allBags = bags ? mergeBags([...batch.bags, bags]) : batch.bags;
  const totalKg = addKg(subtractKg(batch.onHandKg, batch.differenceKg), kg);
  const differenceKg = getExcessKg(sumBaggedKg(allBags), totalKg);
  const onHandKg = addKg(totalKg, differenceKg);
  const wasUsed = isPositive(batch.onHandKg) || Big(kg).lt(0);
  const lastUsedAt = wasUsed ? movement.at : batch.emptiedAt;
  setBalance(step, batch, {
    onHandKg,
    differenceKg,
    bags: allBags,
    countedAt: isCount && !bags ? movement.at : batch.countedAt,
    emptiedAt: isPositive(onHandKg) ? null : lastUsedAt,
  });
}
