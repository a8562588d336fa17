import { z } from "zod";
import { pickCurrentFields } from "../records/editTimes.js";
import { assertUnusedId } from "../records/guards.js";
import { idSchema } from "../values/schemas.js";
import {
  assertBatchOrigin,
  buildBatch,
  describeBatch,
  requireBatch,
} from "./batch.js";
import {
  correctBatch,
  createEntry,
  getBatchChangeTime,
  readBatch,
} from "./batchEntry.js";
import {
  assertNotInFuture,
  batchNoteSchema,
  coffeeIdSchema,
  roastDateSchema,
  roastedKgSchema,
} from "./batchSchemas.js";
import {
  assertCoffee,
  getShelfChangeTime,
  getStockProduct,
  readShelves,
} from "./shelves.js";

const OPENING_FIELDS = {
  roastedKg: roastedKgSchema,
  roastDate: roastDateSchema,
  note: batchNoteSchema,
};

/** The weight is on the shelf now, so it uses no green and fills no earlier order. */
export const createOpeningBatch = {
  name: "createOpeningBatch",
  method: "POST",
  path: "/batches",
  entity: "roastedStock",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    productId: coffeeIdSchema,
    ...OPENING_FIELDS,
  }),
  read: (source, { id, productId }) =>
    Promise.all([
      source.load("roastedStock", [id]),
      readShelves(source, [productId]),
    ]),
  getLatestTime: (records, { productId }) =>
    getShelfChangeTime(records, [productId]),
  apply(context) {
    const { records, input } = context;
    const { id, roastDate, roastedKg } = input;
    assertUnusedId(records, "roastedStock", id);
    assertCoffee(records, input.productId);
    assertNotInFuture(roastDate, context);
    const productId = getStockProduct(records, input.productId).id;
    const batch = buildBatch({ id, productId, roastDate, roastedKg }, context);
    const movements = [createEntry(batch, context)];
    return { records: { roastedStock: [batch], movements } };
  },
  describe({ input, records, format }) {
    const name = records.get("products", input.productId)?.name ?? "coffee";
    return `Add ${format.formatWeight(input.roastedKg)} of ${name} to the shelf`;
  },
};

export const correctOpeningBatch = {
  name: "correctOpeningBatch",
  method: "POST",
  path: "/batches/:id/correct-opening",
  entity: "roastedStock",
  op: "action",
  input: z
    .object({ id: idSchema, ...OPENING_FIELDS })
    .partial({ roastedKg: true, roastDate: true }),
  read: readBatch,
  getLatestTime: getBatchChangeTime,
  apply(context) {
    const { id, note, ...editedFields } = context.input;
    const previous = requireBatch(context.records, id);
    assertBatchOrigin(previous, "opened");
    assertNotInFuture(editedFields.roastDate, context);
    const { fields, editTimes } = pickCurrentFields(context, id, editedFields);
    const { overlay } = correctBatch(previous, fields, context);
    overlay.put("editTimes", editTimes);
    return overlay.toDelta();
  },
  describe: ({ input, records }) =>
    `Correct ${describeBatch(records, input.id)}`,
};
