import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { pickCurrentFields } from "../records/editTimes.js";
import { getLooseKg } from "../shelf/bags.js";
import {
  addBlends,
  describeBatch,
  listBatchIds,
  requireBatch,
} from "../shelf/batch.js";
import {
  createBatch,
  defineBatchCommand,
  defineNewBatchCommand,
  isLate,
} from "../shelf/batchCommand.js";
import { batchWeightSchema } from "../shelf/batchSchemas.js";
import { correctBatch } from "../shelf/saveBatch.js";
import { getEarlierTime } from "../values/dates.js";
import { Big } from "../values/decimal.js";
import { sumKg, sumKgBy } from "../values/kg.js";
import {
  createIdSchema,
  createListSchema,
  timestampSchema,
} from "../values/schemas.js";

const MAX_BLEND_BATCHES = 100;

const inputsSchema = createListSchema(
  z.object({
    batchId: createIdSchema("Choose a batch"),
    kg: batchWeightSchema,
  }),
  MAX_BLEND_BATCHES,
).refine((inputs) => inputs.length > 0, "A blend needs at least one batch");

// When it was mixed. With `mixedAfter`, that is only the latest that it can have been.
const TIME_FIELDS = {
  mixedAt: timestampSchema.optional(),
  mixedAfter: timestampSchema.optional(),
};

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

/** The fields of a blend that the input states. The others are undefined. */
function getBlendFields({ input: { inputs, mixedAt, mixedAfter }, at }) {
  return {
    parts: inputs && sumKgBy(inputs, "batchId"),
    roastedKg: inputs && sumKg(inputs),
    stockedAt: mixedAt && getEarlierTime(mixedAt, at),
    roastedAfter: mixedAfter,
  };
}

/** Mixes loose coffee of roasted batches into a new batch. */
export const createBlend = defineNewBatchCommand({
  name: "createBlend",
  path: "/blends",
  fields: { inputs: inputsSchema, ...TIME_FIELDS },
  apply(context) {
    const {
      stockedAt = context.at,
      roastedAfter = null,
      ...weights
    } = getBlendFields(context);
    for (const part of weights.parts) {
      assertUsable(part, { ...context, at: stockedAt });
    }
    return createBatch({ ...weights, stockedAt, roastedAfter }, context);
  },
  describe({ input, records, format }) {
    const name = records.get("products", input.productId)?.name ?? "a blend";
    return `Mix ${format.formatWeight(sumKg(input.inputs))} of ${name}`;
  },
});

function assertNoCycle(blend, { records, input }) {
  const ownIds = addBlends(records, [blend]).map(({ id }) => id);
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

/** States what a blend was really mixed from, or when. Fields that are left out stay. */
export const correctBlend = defineBatchCommand({
  name: "correctBlend",
  path: "correct-blend",
  fields: { inputs: inputsSchema.optional(), ...TIME_FIELDS },
  apply(context) {
    const previous = requireBatch(context.records, context.input.id, "mixed");
    const edit = pickCurrentFields(
      context,
      previous.id,
      getBlendFields(context),
    );
    if (edit.fields.parts) assertNoCycle(previous, context);
    return correctBatch(previous, edit, context).toDelta();
  },
  describe: ({ input, records }) =>
    `Correct the mix of ${describeBatch(records, input.id)}`,
});
