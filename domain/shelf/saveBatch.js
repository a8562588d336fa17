import isDeepEqual from "fast-deep-equal";
import { RecordSet } from "../records/RecordSet.js";
import { END_OF_TIME } from "../values/dates.js";
import { addKg, subtractKgBy } from "../values/kg.js";
import { addBatchEvent, isVoided, listBlends, listHeldIds } from "./batch.js";
import {
  createMovement,
  listMovements,
  supersedeMovement,
} from "./movements.js";

/** The `{batchId, from, to}` of each hold of the batch itself, up to the next release. */
function listOwnHolds({ id, history }) {
  const listTimes = (type) =>
    history
      .filter(({ event }) => event === type)
      .map(({ at }) => at)
      .sort();
  return listTimes("held").map((heldAt) => ({
    batchId: id,
    // A hold that was recorded with the roast has no start.
    from: heldAt === history[0].at ? "" : heldAt,
    to: listTimes("released").find((at) => at >= heldAt) ?? END_OF_TIME,
  }));
}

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
    ...(isVoided(batch) ? [] : listOwnHolds(batch)),
    ...parts.flatMap((part) => part.holds),
  ];
  const isHeld = listHeldIds({ holds }).length > 0;
  return { ...batch, roastDate, holds, isHeld };
}

/** A movement without weight, which makes a batch's shelf replay from when it was stocked. */
const createRevision = ({ id: batchId, productId, stockedAt: at }, context) =>
  createMovement({ type: "revision", batchId, productId, at }, context);

/** Carries a change of the batch `partId` to its blends. */
export function updateBlends(overlay, partId, context) {
  for (const blend of listBlends(overlay, partId)) {
    const updated = addDerivedFields(overlay, blend);
    if (isDeepEqual(updated, blend)) continue;
    overlay.put("roastedStock", updated);
    overlay.put("movements", createRevision(blend, context));
    updateBlends(overlay, blend.id, context);
  }
}

/** An overlay with `batch` and `movements`. */
export function putBatch(batch, movements, context) {
  const overlay = new RecordSet(context.records);
  const roastedStock = [addDerivedFields(overlay, batch)];
  overlay.applyDelta({ records: { roastedStock, movements } });
  return overlay;
}

/** What making `batch` adds to it, and to each of its parts. */
const listEntries = ({ id, isRejected, roastedKg, parts }) =>
  subtractKgBy(
    [{ batchId: id, kg: isRejected ? 0 : roastedKg }],
    parts,
    "batchId",
  );

/** An overlay with `batch` on the shelf, in place of its `previous` version if it has one. */
export function saveBatch(batch, previous, context) {
  const { records } = context;
  const stored = previous ? listMovements(records, batch.id) : [];
  const changes = subtractKgBy(
    listEntries(batch),
    previous ? listEntries(previous) : [],
    "batchId",
  );
  const movements = changes.flatMap(({ batchId, kg }) => {
    const subject =
      batchId === batch.id ? batch : records.get("roastedStock", batchId);
    if (!subject) return [];
    const entry = stored.find(
      (item) => item.type === "entry" && item.batchId === batchId,
    );
    const fields = {
      type: "entry",
      ownerId: batch.id,
      batchId,
      productId: subject.productId,
      at: batch.stockedAt,
      // Without its entry, the stored weight is the start, and only the change enters.
      kg: addKg(entry?.kg ?? 0, kg),
    };
    return supersedeMovement(entry, fields, context);
  });
  const overlay = putBatch(batch, movements, context);
  if (previous) updateBlends(overlay, batch.id, context);
  return overlay;
}

/** An overlay with `previous` corrected by an `edit`, `{fields, editTimes}`. */
export function correctBatch(previous, { fields, editTimes }, context) {
  const batch = { ...previous, ...fields };
  const entry = {
    event: "corrected",
    kg: batch.roastedKg,
    greenKg: batch.greenKg,
  };
  const overlay = saveBatch(
    addBatchEvent(batch, entry, context),
    previous,
    context,
  );
  // A batch of 1.0.0 has no entry that would start the replay at its former time.
  overlay.put("movements", createRevision(previous, context));
  overlay.put("editTimes", editTimes);
  return overlay;
}
