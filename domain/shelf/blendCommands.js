import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { pickCurrentFields } from "../records/editTimes.js";
import { assertUnusedId } from "../records/guards.js";
import { Big } from "../values/decimal.js";
import { sumKg, sumKgBy } from "../values/kg.js";
import {
  createIdSchema,
  createKgSchema,
  createListSchema,
  idSchema,
} from "../values/schemas.js";
import { getLooseKg } from "./bags.js";
import {
  assertBatchOrigin,
  buildBatch,
  describeBatch,
  requireBatch,
} from "./batch.js";
import { isLate } from "./batchCommand.js";
import {
  correctBatch,
  createEntry,
  readBatch,
  readBatches,
} from "./batchEntry.js";
import { batchNoteSchema, coffeeIdSchema } from "./batchSchemas.js";
import {
  getOldestRoastDate,
  listBatchIds,
  listDescendantIds,
  moveParts,
} from "./blendParts.js";
import {
  assertCoffee,
  getShelfChangeTime,
  getStockProduct,
  readShelves,
} from "./shelves.js";

const MAX_BLEND_BATCHES = 100;

const inputsSchema = createListSchema(
  z.object({
    batchId: createIdSchema("Choose a batch"),
    kg: createKgSchema("Weight", { min: 0.001, max: MAX_ADJUSTMENT_KG }),
  }),
  MAX_BLEND_BATCHES,
).refine((inputs) => inputs.length > 0, "A blend needs at least one batch");

function refuseInput({ inputs }, batchId, code, message) {
  const index = inputs.findIndex((item) => item.batchId === batchId);
  throw createFieldRefusal(code, `inputs.${index}.kg`, message);
}

function assertUsable({ batchId, kg }, context) {
  const { records, input } = context;
  const batch = requireBatch(records, batchId);
  if (isLate(context, batchId)) return;
  const name = describeBatch(records, batchId);
  if (batch.isHeld) {
    refuseInput(input, batchId, "batch_held", `${name} is on hold`);
  }
  if (Big(kg).gt(getLooseKg(batch))) {
    const message = `${name} does not have that much. If it has, weigh it first`;
    refuseInput(input, batchId, "negative_stock", message);
  }
}

function getBlendFields(records, inputs, fallbackDate) {
  const parts = sumKgBy(inputs, "batchId");
  const roastDate = getOldestRoastDate(records, parts, fallbackDate);
  return { parts, roastDate, roastedKg: sumKg(parts) };
}

function getBlendChangeTime(records, { id, productId, inputs }) {
  const productIds = [id, ...listBatchIds(inputs)].map(
    (batchId) => records.get("roastedStock", batchId)?.productId,
  );
  return getShelfChangeTime(records, [productId, ...productIds]);
}

/** Mixes loose coffee of roasted batches into a new batch, which is as old as the oldest. */
export const createBlend = {
  name: "createBlend",
  method: "POST",
  path: "/blends",
  entity: "roastedStock",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    productId: coffeeIdSchema,
    inputs: inputsSchema,
    note: batchNoteSchema,
  }),
  read: (source, { id, productId, inputs }) =>
    Promise.all([
      readBatches(source, [id, ...listBatchIds(inputs)]),
      readShelves(source, [productId]),
    ]),
  getLatestTime: getBlendChangeTime,
  apply(context) {
    const { records, input } = context;
    assertUnusedId(records, "roastedStock", input.id);
    assertCoffee(records, input.productId);
    const fields = getBlendFields(records, input.inputs);
    for (const part of fields.parts) assertUsable(part, context);
    const productId = getStockProduct(records, input.productId).id;
    const blend = buildBatch({ ...fields, id: input.id, productId }, context);
    const { roastedStock, movements } = moveParts(blend, [], context);
    return {
      records: {
        roastedStock: [blend, ...roastedStock],
        movements: [createEntry(blend, context), ...movements],
      },
    };
  },
  describe({ input, records, format }) {
    const name = records.get("products", input.productId)?.name ?? "a blend";
    return `Mix ${format.formatWeight(sumKg(input.inputs))} of ${name}`;
  },
};

function assertNoCycle(blend, { records, input }) {
  const ownIds = [blend.id, ...listDescendantIds(records, blend)];
  const partIds = listBatchIds(blend.parts);
  for (const batchId of listBatchIds(input.inputs)) {
    // A device may have pruned a part that the blend already has.
    if (!partIds.includes(batchId)) requireBatch(records, batchId);
    if (ownIds.includes(batchId)) {
      const message = "A blend cannot be made of itself";
      refuseInput(input, batchId, "invalid_input", message);
    }
  }
}

/** States what a blend was really mixed from. It keeps its time. */
export const correctBlend = {
  name: "correctBlend",
  method: "POST",
  path: "/batches/:id/correct-blend",
  entity: "roastedStock",
  op: "action",
  input: z.object({
    id: idSchema,
    inputs: inputsSchema,
    note: batchNoteSchema,
  }),
  read: (source, input) =>
    Promise.all([
      readBatch(source, input),
      readBatches(source, listBatchIds(input.inputs)),
    ]),
  getLatestTime: getBlendChangeTime,
  apply(context) {
    const { records, input } = context;
    const { id, inputs } = input;
    const previous = requireBatch(records, id);
    assertBatchOrigin(previous, "mixed");
    const edit = pickCurrentFields(context, id, { inputs });
    if (!edit.fields.inputs) return { records: { roastedStock: [previous] } };
    assertNoCycle(previous, context);
    const fields = getBlendFields(records, inputs, previous.roastDate);
    const { batch, overlay } = correctBatch(previous, fields, context);
    overlay.applyDelta({ records: moveParts(batch, previous.parts, context) });
    overlay.put("editTimes", edit.editTimes);
    return overlay.toDelta();
  },
  describe: ({ input, records }) =>
    `Correct the parts of ${describeBatch(records, input.id)}`,
};
