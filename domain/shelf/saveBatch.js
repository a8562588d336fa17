import isDeepEqual from "fast-deep-equal";
import { RecordSet } from "../records/RecordSet.js";
import { addBatchEvent, listBlends } from "./batch.js";
import { listHeldIds, listOwnHolds } from "./holds.js";
import { createRevision, enterBatch } from "./ledger/batchMovements.js";

/** A blend is as old as its oldest part, and is held while any part is. */
function addDerivedFields(records, batch) {
  // A device may have pruned a part.
  const pruned = { roastDate: batch.roastDate, holds: [] };
  const parts = batch.parts.map(
    ({ batchId }) => records.get("roastedStock", batchId) ?? pruned,
  );
  const [roastDate = batch.roastDate] = parts
    .map((part) => part.roastDate)
    .sort();
  const holds = [
    ...listOwnHolds(batch),
    ...parts.flatMap((part) => part.holds),
  ];
  const isHeld = listHeldIds({ holds }).length > 0;
  return { ...batch, roastDate, holds, isHeld };
}

/** Carries a change of the batch `partId` to its blends. */
function updateBlends(overlay, partId, context) {
  for (const blend of listBlends(overlay, partId)) {
    const updated = addDerivedFields(overlay, blend);
    if (isDeepEqual(updated, blend)) continue;
    overlay.put("roastedStock", updated);
    overlay.put("movements", createRevision(updated, blend, context));
    updateBlends(overlay, blend.id, context);
  }
}

/** The delta that puts a new `batch` on the shelf. */
export function addBatch(batch, context) {
  const roastedStock = [addDerivedFields(context.records, batch)];
  return {
    records: { roastedStock, movements: enterBatch(batch, null, context) },
  };
}

/** An overlay with a changed `batch` and its `movements`. */
export function updateBatch(batch, movements, context) {
  const overlay = new RecordSet(context.records);
  const roastedStock = [addDerivedFields(overlay, batch)];
  overlay.applyDelta({ records: { roastedStock, movements } });
  updateBlends(overlay, batch.id, context);
  return overlay;
}

/** An overlay in which `previous` was made with `fields`, and has the history entry `event`. */
export function reviseBatch(previous, fields, event, context) {
  const batch = addBatchEvent({ ...previous, ...fields }, event, context);
  const entries = enterBatch(batch, previous, context);
  const revision = createRevision(batch, previous, context);
  return updateBatch(batch, [...entries, revision], context);
}

/** An overlay with `previous` corrected by an `edit`, `{fields, editTimes}`. */
export function correctBatch(previous, { fields, editTimes }, context) {
  const { roastedKg: kg, greenKg } = { ...previous, ...fields };
  const isRejection = fields.isRejected && !previous.isRejected;
  const event = { event: isRejection ? "rejected" : "corrected", kg, greenKg };
  const overlay = reviseBatch(previous, fields, event, context);
  overlay.put("editTimes", editTimes);
  return overlay;
}
