import { Big, isPositive } from "../values/decimal.js";
import {
  addKg,
  getExcessKg,
  getMinKg,
  subtractKg,
  sumKg,
} from "../values/kg.js";
import { EMPTY_BALANCE, isVoided } from "./batch.js";
import { getSentLines } from "./getSentLines.js";
import { compareBatches, getAvailableRange } from "./shelves.js";

// Only this module writes a batch's balance and an order's allocations. `shelf`
// is an overlay of the records, and `undo` collects the values that are replaced.

/** Undefined for a voided batch, and for one that a device has pruned. */
function findBatch(shelf, batchId) {
  const batch = shelf.get("roastedStock", batchId);
  return batch && !isVoided(batch) ? batch : undefined;
}

function setBalance({ shelf, undo }, batch, balance) {
  const { onHandKg, differenceKg, emptiedAt, isHeld } = batch;
  undo.balances[batch.id] ??= { onHandKg, differenceKg, emptiedAt, isHeld };
  shelf.put("roastedStock", { ...batch, ...balance });
}

/** A batch stops at 0, and the weight beyond that is its difference. */
function setWeight(step, batch, kg) {
  const wasStocked = isPositive(batch.onHandKg);
  const emptiedAt = wasStocked ? step.movement.at : batch.emptiedAt;
  setBalance(step, batch, {
    onHandKg: getExcessKg(kg, 0),
    differenceKg: getExcessKg(0, kg),
    emptiedAt: isPositive(kg) ? null : emptiedAt,
  });
}

function addWeight(step, batchId, kg) {
  const batch = findBatch(step.shelf, batchId);
  if (!batch) return;
  const signedKg = subtractKg(batch.onHandKg, batch.differenceKg);
  setWeight(step, batch, addKg(signedKg, kg));
}

/** The oldest batches of a range of roast dates, enough for `kg` if there are. */
function listOldestBatches({ shelf, movement }, dates, kg) {
  const batches = [];
  for (const shelfId of movement.shelfIds) {
    let missingKg = Big(kg);
    const range = getAvailableRange(shelfId, dates);
    const available = shelf.iterateRange("roastedStock", "availableKey", range);
    for (const batch of available) {
      if (batch.stockedAt > movement.at) continue;
      batches.push(batch);
      missingKg = missingKg.minus(batch.onHandKg);
      if (missingKg.lte(0)) break;
    }
  }
  return batches.sort(compareBatches);
}

/** Takes a pack's weight: stated batches, fresh ones, stale ones, and then none. */
function drawSources(step) {
  const { lines, statements, freshFrom } = step.movement;
  const sources = [];
  let missingKg = sumKg(lines);

  function drawWeight(batchId, maxKg, isStated) {
    const kg = getMinKg(missingKg, maxKg);
    if (!isPositive(kg)) return;
    sources.push({ batchId, kg, isStated });
    missingKg = subtractKg(missingKg, kg);
    addWeight(step, batchId, Big(kg).neg());
  }

  for (const { batchId, kg = missingKg } of statements) {
    if (findBatch(step.shelf, batchId)) drawWeight(batchId, kg, true);
  }
  for (const dates of [{ from: freshFrom }, { before: freshFrom }]) {
    if (!isPositive(missingKg)) break;
    for (const { id, onHandKg } of listOldestBatches(step, dates, missingKg)) {
      drawWeight(id, onHandKg, false);
    }
  }
  drawWeight(null, missingKg, false);
  return sources;
}

/** Fills `lines` in turn from `sources`, which weigh as much and are used up. */
function allocateLines({ lines, productId }, sources) {
  return lines.flatMap(({ lineId, kg: lineKg }) => {
    let missingKg = lineKg;
    return sources.flatMap((source) => {
      const kg = getMinKg(missingKg, source.kg);
      source.kg = subtractKg(source.kg, kg);
      missingKg = subtractKg(missingKg, kg);
      return isPositive(kg) ? { lineId, productId, ...source, kg } : [];
    });
  });
}

function setAllocations(shelf, { orderId, productId }, ownAllocations) {
  const order = shelf.get("orders", orderId);
  const getLineIndex = ({ lineId }) =>
    getSentLines(order).findIndex(({ id }) => id === lineId);
  const allocations = order.allocations
    .filter((allocation) => allocation.productId !== productId)
    .concat(ownAllocations)
    .sort((left, right) => getLineIndex(left) - getLineIndex(right));
  shelf.put("orders", { ...order, allocations });
}

/** Takes back the first of `allocations`, up to the weight of each line that stays out. */
function keepAllocations(step, allocations) {
  return step.movement.lines.flatMap(({ lineId, kg: lineKg }) => {
    let missingKg = lineKg;
    return allocations
      .filter((allocation) => allocation.lineId === lineId)
      .flatMap((allocation) => {
        const kg = getMinKg(missingKg, allocation.kg);
        if (!isPositive(kg)) return [];
        missingKg = subtractKg(missingKg, kg);
        addWeight(step, allocation.batchId, Big(kg).neg());
        return { ...allocation, kg };
      });
  });
}

/** Returns what the order holds of the coffee, and then takes the movement's lines. */
function replaceAllocations(step) {
  const { shelf, movement, undo } = step;
  undo.allocations = shelf
    .get("orders", movement.orderId)
    .allocations.filter(({ productId }) => productId === movement.productId);
  for (const { batchId, kg } of undo.allocations) addWeight(step, batchId, kg);
  const allocations =
    movement.type === "return"
      ? keepAllocations(step, undo.allocations)
      : allocateLines(movement, drawSources(step));
  setAllocations(shelf, movement, allocations);
}

const BATCH_STEPS = {
  entry(step, batch, { kg, isHeld }) {
    if (isHeld) setBalance(step, batch, { isHeld });
    addWeight(step, batch.id, kg);
  },
  count(step, batch, { kg, at }) {
    if (at >= batch.stockedAt) setWeight(step, batch, kg);
  },
  writeOff: (step, batch, { kg }) => addWeight(step, batch.id, Big(kg).neg()),
  hold: (step, batch) => setBalance(step, batch, { isHeld: true }),
  release: (step, batch) => setBalance(step, batch, { isHeld: false }),
};

/** Applies one movement to `shelf`, and returns what `revertMovement` needs. */
export function applyMovement(shelf, movement) {
  const step = { shelf, movement, undo: { balances: {}, allocations: [] } };
  const batch = findBatch(shelf, movement.batchId);
  if (movement.orderId) replaceAllocations(step);
  else if (batch && movement.kg !== null) {
    BATCH_STEPS[movement.type](step, batch, movement);
  }
  return step.undo;
}

export function revertMovement(shelf, movement) {
  const { balances, allocations } = movement.undo;
  for (const [batchId, balance] of Object.entries(balances)) {
    const batch = shelf.get("roastedStock", batchId);
    const restored = isVoided(batch) ? EMPTY_BALANCE : balance;
    shelf.put("roastedStock", { ...batch, ...restored });
  }
  if (movement.orderId) setAllocations(shelf, movement, allocations);
}
