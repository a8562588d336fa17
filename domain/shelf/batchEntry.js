import { readEditTimes } from "../records/editTimes.js";
import { RecordSet } from "../records/RecordSet.js";
import { addKg, subtractKg } from "../values/kg.js";
import { addBatchEvent } from "./batch.js";
import { getOldestRoastDate, listBatchIds } from "./blendParts.js";
import {
  createMovement,
  listMovements,
  supersedeMovement,
} from "./movements.js";
import { getShelfChangeTime, readShelves } from "./shelves.js";

const getStockedKg = (batch) => (batch.isRejected ? "0.000" : batch.roastedKg);

const getRejectedKg = (batch) => (batch.isRejected ? batch.roastedKg : "0.000");

/** Loads batches with what a movement of each one reads. */
export async function readBatches(source, ids) {
  const [batches] = await Promise.all([
    source.load("roastedStock", ids),
    source.loadBy("movements", "batchId", ids),
  ]);
  await readShelves(
    source,
    batches.map(({ productId }) => productId),
  );
  return batches;
}

/** Loads every blend that holds coffee of `batches`, with the parts that date it. */
async function readBlends(source, batches) {
  const ids = batches.flatMap(({ blends }) => listBatchIds(blends));
  if (ids.length === 0) return;
  const blends = await readBatches(source, ids);
  const partIds = blends.flatMap(({ parts }) => listBatchIds(parts));
  await Promise.all([
    source.load("roastedStock", partIds),
    readBlends(source, blends),
  ]);
}

/** Loads what a change to the batch `id` reads, and resolves to that batch. */
export async function readBatch(source, { id }) {
  const [batches] = await Promise.all([
    readBatches(source, [id]),
    readEditTimes(source, id),
  ]);
  const partIds = batches.flatMap(({ parts }) => listBatchIds(parts));
  await Promise.all([
    readBlends(source, batches),
    readBatches(source, partIds),
  ]);
  return batches[0];
}

export const getBatchChangeTime = (records, { id }) =>
  getShelfChangeTime(records, [records.get("roastedStock", id)?.productId]);

function getEntryFields({ id, productId, stockedAt }) {
  return { type: "entry", batchId: id, productId, at: stockedAt };
}

/** The movement that puts a new batch on the shelf. */
export function createEntry(batch, context, isHeld = false) {
  const fields = { ...getEntryFields(batch), kg: getStockedKg(batch), isHeld };
  return createMovement(fields, context);
}

/** A batch that is older than the ledger has none, nor has a synced one on a device. */
const findEntry = (records, { id }) =>
  listMovements(records, "batchId", id).find(({ type }) => type === "entry");

/** The movements that put `fields` in place of the batch's entry. */
export function supersedeEntry(batch, fields, context) {
  const entry = findEntry(context.records, batch);
  return supersedeMovement(
    entry,
    { ...getEntryFields(batch), ...fields },
    context,
  );
}

/** Whether the batch's weight was fixed by a weighing that no replay can repeat. */
function isWeighedOutsideLedger(records, { id, history }) {
  const movementIds = listMovements(records, "batchId", id).map(
    ({ originalId }) => originalId,
  );
  return history.some(
    ({ event, movementId }) =>
      event === "counted" && !movementIds.includes(movementId),
  );
}

/** Carries a new roast date to the blends of `batch`, whose shelves then replay. */
function redateBlends(overlay, batch, context) {
  for (const id of listBatchIds(batch.blends)) {
    const blend = overlay.get("roastedStock", id);
    const roastDate =
      blend && getOldestRoastDate(overlay, blend.parts, blend.roastDate);
    if (roastDate === blend?.roastDate) continue;
    const redated = { ...blend, roastDate };
    const movements = supersedeEntry(redated, {}, context);
    overlay.applyDelta({ records: { roastedStock: [redated], movements } });
    redateBlends(overlay, redated, context);
  }
}

/** Returns the `batch` that `previous` becomes with `fields`, and an `overlay` with the changes. */
export function correctBatch(previous, fields, context) {
  const { records } = context;
  const batch = { ...previous, ...fields };
  const getChangeKg = (getKg) => subtractKg(getKg(batch), getKg(previous));
  batch.stockedAt = batch.roastedAt ?? previous.stockedAt;
  batch.writtenOffKg = addKg(batch.writtenOffKg, getChangeKg(getRejectedKg));

  // Without an entry the stored weight is the start, so only the change enters.
  const enteredKg = addKg(
    findEntry(records, batch)?.kg ?? 0,
    isWeighedOutsideLedger(records, batch) ? 0 : getChangeKg(getStockedKg),
  );
  const { roastedKg: kg, greenKg } = batch;
  const entry = { event: "corrected", kg, greenKg };
  const corrected = addBatchEvent(batch, entry, context);
  const movements = supersedeEntry(batch, { kg: enteredKg }, context);
  const overlay = new RecordSet(records);
  overlay.applyDelta({ records: { roastedStock: [corrected], movements } });
  redateBlends(overlay, corrected, context);
  return { batch: corrected, overlay };
}
