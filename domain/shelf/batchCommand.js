import { addBatchEvent } from "./batch.js";
import { getBatchChangeTime, readBatch } from "./batchEntry.js";
import { createMovement } from "./movements.js";

// A change that took longer than this to arrive was made offline.
const MAX_LIVE_DELAY_MS = 60_000;

export const BATCH_COMMAND = {
  method: "POST",
  entity: "roastedStock",
  op: "action",
  read: readBatch,
  getLatestTime: getBatchChangeTime,
};

/** A late change of the batch `id` is a fact, whatever the books have come to show since. */
export function isLate({ records, at, now }, id) {
  const delayMs = Date.parse(now) - Date.parse(at);
  return (
    delayMs > MAX_LIVE_DELAY_MS || at < getBatchChangeTime(records, { id })
  );
}

/** The delta of one movement of `batch`, with its history entry. */
export function logMovement(batch, fields, context) {
  const { type, event, kg = "0.000", bag = null } = fields;
  const { id: batchId, productId } = batch;
  const movement = createMovement(
    { type, batchId, productId, kg, bag },
    context,
  );
  const entry = { event, kg, bag, movementId: movement.id };
  const roastedStock = [addBatchEvent(batch, entry, context)];
  return { records: { roastedStock, movements: [movement] } };
}
