import isDeepEqual from "fast-deep-equal";
import { RecordSet } from "../records/RecordSet.js";
import { compareStrings } from "../values/collections.js";
import { findLatestTime } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";
import { addKg, subtractKg, sumKg } from "../values/kg.js";
import { applyMovement, revertMovement } from "./applyMovement.js";
import { calculateLossPct } from "./batch.js";
import { planReplay } from "./planReplay.js";

const RECENT_ROAST_COUNT = 5;

const compareDraws = (left, right) =>
  compareStrings(left.packedAt, right.packedAt) ||
  compareStrings(left.orderId, right.orderId);

/** Makes the batch's draw for `order` match that order's allocations. */
function updateDraw(shelf, batchId, { id: orderId, packedAt, allocations }) {
  const batch = shelf.get("roastedStock", batchId);
  if (!batch) return;
  const kg = sumKg(allocations.filter((item) => item.batchId === batchId));
  const draws = batch.draws
    .filter((draw) => draw.orderId !== orderId)
    .concat(isPositive(kg) ? { orderId, kg, packedAt } : [])
    .sort(compareDraws);
  shelf.put("roastedStock", { ...batch, draws });
}

/** Carries changed allocations to their batches, and to a shipped order's history. */
function recordAllocations(shelf, order, previous, { actor, at, clientId }) {
  if (isDeepEqual(previous, order.allocations)) return;
  const allocations = [...previous, ...order.allocations];
  for (const batchId of new Set(allocations.map((item) => item.batchId))) {
    updateDraw(shelf, batchId, order);
  }
  if (!order.shippedAt) return;
  const { fulfillment } = order;
  const entry = {
    event: "reallocated",
    fulfillment,
    userId: actor.id,
    at,
    clientId,
  };
  shelf.put("orders", { ...order, history: [...order.history, entry] });
}

/** Keeps roastedKg + countDeltaKg = onHandKg + writtenOffKg + `draws` + `blends`. */
function balanceBatch(batch) {
  const usedKg = sumKg([...batch.draws, ...batch.blends]);
  const removedKg = addKg(batch.writtenOffKg, usedKg);
  const accountedKg = addKg(batch.onHandKg, removedKg);
  return { ...batch, countDeltaKg: subtractKg(accountedKg, batch.roastedKg) };
}

function listRecentRoasts(recentRoasts, batch) {
  const { id: batchId, roastedAt, greenKg, isRejected } = batch;
  const isSample = greenKg !== null && !isRejected;
  return recentRoasts
    .filter((roast) => roast.batchId !== batchId)
    .concat(
      isSample ? { batchId, roastedAt, lossPct: calculateLossPct(batch) } : [],
    )
    .sort((left, right) => compareStrings(left.roastedAt, right.roastedAt))
    .slice(-RECENT_ROAST_COUNT);
}

function updateShelfRecord(shelf, movement, context) {
  const [id] = movement.shelfIds;
  const stored = shelf.get("shelves", id) ?? { id, recentRoasts: [] };
  const batch =
    movement.type === "entry" && shelf.get("roastedStock", movement.batchId);
  shelf.put("shelves", {
    ...stored,
    latestAt: findLatestTime([stored.latestAt, movement.at, context.at]),
    recentRoasts: batch
      ? listRecentRoasts(stored.recentRoasts, batch)
      : stored.recentRoasts,
  });
}

/** `delta` with the overlay's records, apart from those that a replay left as they were. */
function pickChanges(shelf, delta) {
  const changes = new RecordSet(shelf.base);
  changes.applyDelta(delta);
  for (const [kind, list] of Object.entries(shelf.toDelta().records)) {
    for (const record of list) {
      const isUnchanged = isDeepEqual(record, changes.get(kind, record.id));
      if (!isUnchanged) changes.put(kind, record);
    }
  }
  return changes.toDelta();
}

/**
 * Completes a command's `delta` with the effect of its movements. One that comes
 * last costs one step; an earlier one replays those that follow it.
 */
export function applyLedger(delta, context) {
  if (!delta.records?.movements) return delta;
  const { shelf, reverted, applied } = planReplay(context.records, delta);
  for (const movement of reverted.reverse()) revertMovement(shelf, movement);
  for (const movement of applied) {
    const undo = applyMovement(shelf, movement);
    shelf.put("movements", { ...movement, undo });
  }

  const listChanged = (kind) => shelf.toDelta().records[kind] ?? [];
  for (const order of listChanged("orders")) {
    // An order that the command created is in its delta alone.
    const previous =
      delta.records.orders?.find(({ id }) => id === order.id) ??
      context.records.get("orders", order.id);
    recordAllocations(shelf, order, previous.allocations, context);
  }
  for (const batch of listChanged("roastedStock")) {
    shelf.put("roastedStock", balanceBatch(batch));
  }
  for (const movement of delta.records.movements) {
    updateShelfRecord(shelf, movement, context);
  }
  return pickChanges(shelf, delta);
}
