import { readEditTimes } from "../records/editTimes.js";
import { addKg, subtractKg } from "../values/kg.js";
import { addBatchEvent } from "./batch.js";
import {
  createMovement,
  listMovements,
  supersedeMovement,
} from "./movements.js";
import { getShelfChangeTime, readShelves } from "./shelves.js";

const getStockedKg = (batch) => (batch.isRejected ? "0.000" : batch.roastedKg);

const getRejectedKg = (batch) => (batch.isRejected ? batch.roastedKg : "0.000");

/** Loads what a change to the batch `id` reads, and resolves to that batch. */
export async function readBatch(source, { id }) {
  const [[batch]] = await Promise.all([
    source.load("roastedStock", [id]),
    source.loadBy("movements", "batchId", [id]),
    readEditTimes(source, id),
  ]);
  await readShelves(source, [batch?.productId]);
  return batch;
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

/** Returns `{batch, movements}` for `previous` with corrected `fields`. */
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
  return {
    batch: addBatchEvent(batch, { event: "corrected", kg, greenKg }, context),
    movements: supersedeEntry(batch, { kg: enteredKg }, context),
  };
}
