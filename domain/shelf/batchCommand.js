import { z } from "zod";
import { readEditTimes } from "../records/editTimes.js";
import { assertUnusedId } from "../records/guards.js";
import { idSchema } from "../values/schemas.js";
import {
  addBatchEvent,
  buildBatch,
  listBatchIds,
  requireBatch,
} from "./batch.js";
import { batchNoteSchema, coffeeIdSchema } from "./batchSchemas.js";
import { createMovement } from "./ledger/movements.js";
import { addBatch, updateBatch } from "./saveBatch.js";
import {
  assertCoffee,
  getShelfChangeTime,
  getStockProduct,
  readShelves,
} from "./shelves.js";

// A change that took longer than this to arrive was made offline.
const MAX_LIVE_DELAY_MS = 60_000;

/** Loads the parts of `batches`, and every blend that holds their coffee, with its parts. */
async function readLineage(source, batches) {
  const [blends] = await Promise.all([
    source.loadBy(
      "roastedStock",
      "partId",
      batches.map(({ id }) => id),
    ),
    source.load(
      "roastedStock",
      listBatchIds(batches.flatMap(({ parts }) => parts)),
    ),
  ]);
  if (blends.length > 0) await readLineage(source, blends);
}

/** Loads what a change to the batch `id`, or a new one of `productId`, reads. */
export async function readBatch(source, { id, productId, inputs = [] }) {
  const [batches] = await Promise.all([
    source.load("roastedStock", [id, ...listBatchIds(inputs)]),
    source.loadBy("movements", "ownerId", [id]),
    readEditTimes(source, id),
  ]);
  await Promise.all([
    readShelves(source, [
      productId,
      ...batches.map((batch) => batch.productId),
    ]),
    readLineage(
      source,
      batches.filter((batch) => batch.id === id),
    ),
  ]);
}

function getBatchChangeTime(records, { id, productId, inputs = [] }) {
  const productIds = [id, ...listBatchIds(inputs)].map(
    (batchId) => records.get("roastedStock", batchId)?.productId,
  );
  return getShelfChangeTime(records, [productId, ...productIds]);
}

/** A command on one batch, at `/batches/:id/<path>`, whose input adds `fields`. */
export const defineBatchCommand = ({ path, fields, ...command }) => ({
  method: "POST",
  path: `/batches/:id/${path}`,
  entity: "roastedStock",
  op: "action",
  input: z.object({ id: idSchema, note: batchNoteSchema, ...fields }),
  read: readBatch,
  getLatestTime: getBatchChangeTime,
  ...command,
});

export function defineNewBatchCommand({ path, fields, ...command }) {
  const newFields = {
    id: idSchema.optional(),
    productId: coffeeIdSchema,
    ...fields,
  };
  return {
    ...defineBatchCommand({ ...command, fields: newFields }),
    path,
    op: "create",
  };
}

/** The delta that puts a new batch of `input.productId` with `fields` on the shelf. */
export function createBatch(fields, context) {
  const { records, input } = context;
  assertUnusedId(records, "roastedStock", input.id);
  assertCoffee(records, input.productId);
  const productId = getStockProduct(records, input.productId).id;
  const batch = buildBatch({ ...fields, id: input.id, productId }, context);
  return addBatch(batch, context);
}

/** A late change of the batch `id` is a fact, whatever the books have come to show since. */
export const isLate = ({ records, at, now }, id) =>
  Date.parse(now) - Date.parse(at) > MAX_LIVE_DELAY_MS ||
  at < getBatchChangeTime(records, { id });

/** The delta of a movement of the batch `input.id`, with the history entry `event`. */
export function logMovement({ event, ...fields }, context) {
  const batch = requireBatch(context.records, context.input.id);
  const { id: batchId, productId } = batch;
  const movement = createMovement({ ...fields, batchId, productId }, context);
  const { id: movementId, kg, bag } = movement;
  const logged = addBatchEvent(batch, { event, kg, bag, movementId }, context);
  return updateBatch(logged, [movement], context).toDelta();
}
