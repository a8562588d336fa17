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

/** Copies to `result` what a replay on its overlay `shelf` did not leave as it was. */
function keepChanges(result, shelf, context) {
  for (const [kind, list] of Object.entries(shelf.toDelta().records)) {
    for (const record of list) {
      if (isDeepEqual(record, result.get(kind, record.id))) continue;
      result.put(
        kind,
        kind === "orders" ? logReallocation(record, context) : record,
      );
    }
  }
}

/**
 * Returns the `steps` that apply the movements of a command's `delta`, and `finish()`,
 * which then returns the delta with their effect. A movement that comes last costs
 * one step; an earlier one replays those that follow it.
 */
export function beginLedger(delta, context) {
  if (!delta.records?.movements) return { steps: [], finish: () => delta };
  const { result, reverted, applied } = planReplay(context.records, delta);
  const shelf = new RecordSet(result);
  const revert = (movement) => () => revertMovement(shelf, movement);
  const apply = (movement) => () =>
    shelf.put("movements", {
      ...movement,
      undo: applyMovement(shelf, movement),
    });

  function finish() {
    keepChanges(result, shelf, context);
    for (const movement of delta.records.movements) {
      updateShelfRecord(result, movement, context);
    }
    return result.toDelta();
  }

  const steps = [...reverted.reverse().map(revert), ...applied.map(apply)];
  return { steps, finish };
}

export function applyLedger(delta, context) {
  const { steps, finish } = beginLedger(delta, context);
  for (const runStep of steps) runStep();
  return finish();
}
