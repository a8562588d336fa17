import isDeepEqual from "fast-deep-equal";
import { RecordSet } from "../records/RecordSet.js";
import { compareStrings } from "../values/collections.js";
import { findLatestTime } from "../values/dates.js";
import { applyMovement, revertMovement } from "./applyMovement.js";
import { calculateLossPct } from "./batch.js";
import { planReplay } from "./planReplay.js";

const RECENT_ROAST_COUNT = 5;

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

function updateShelfRecord(
  shelf,
  { shelfIds: [id], type, batchId, at },
  context,
) {
  const { latestAt, recentRoasts = [] } = shelf.get("shelves", id) ?? {};
  const batch = type === "entry" && shelf.get("roastedStock", batchId);
  shelf.put("shelves", {
    id,
    latestAt: findLatestTime([latestAt, at, context.at]),
    recentRoasts: batch ? listRecentRoasts(recentRoasts, batch) : recentRoasts,
  });
}

function logReallocation(order, { actor, at, clientId }) {
  const { shippedAt, fulfillment, history } = order;
  const entry = {
    event: "reallocated",
    fulfillment,
    userId: actor.id,
    at,
    clientId,
  };
  return shippedAt ? { ...order, history: [...history, entry] } : order;
}

/**
 * Completes a command's `delta` with the effect of its movements. One that comes
 * last costs one step; an earlier one replays those that follow it.
 */
export function applyLedger(delta, context) {
  if (!delta.records?.movements) return delta;
  const { result, reverted, applied } = planReplay(context.records, delta);
  const shelf = new RecordSet(result);
  for (const movement of reverted.reverse()) revertMovement(shelf, movement);
  for (const movement of applied) {
    shelf.put("movements", {
      ...movement,
      undo: applyMovement(shelf, movement),
    });
  }

  // A replay leaves most records as they were, and those are not written again.
  for (const [kind, list] of Object.entries(shelf.toDelta().records)) {
    for (const record of list) {
      if (isDeepEqual(record, result.get(kind, record.id))) continue;
      result.put(
        kind,
        kind === "orders" ? logReallocation(record, context) : record,
      );
    }
  }
  for (const movement of delta.records.movements) {
    updateShelfRecord(result, movement, context);
  }
  return result.toDelta();
}
