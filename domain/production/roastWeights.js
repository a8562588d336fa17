import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { applyAdjustments } from "../inventory/applyAdjustment.js";
import { MAX_ADJUSTMENT_KG, MAX_NOTE_LENGTH } from "../limits.js";
import { MAX_BLEND_LOTS } from "../products/coffee.js";
import { requireRecord } from "../records/guards.js";
import { Big, isPositive } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import {
  createIdSchema,
  createKgSchema,
  createListSchema,
  createNullableTextSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";
import { roastDateSchema } from "./productionOrder.js";
import { getExcessKg, subtractKg, sumKg, sumKgBy } from "./weights.js";

export const greenInputSchema = z.object({
  lotId: createIdSchema("Choose a lot"),
  kg: createKgSchema("Green weight", { min: 0.001, max: MAX_ADJUSTMENT_KG }),
});

export const roastedKgSchema = createKgSchema("Roasted weight", {
  min: 0.001,
  max: MAX_ADJUSTMENT_KG,
});

export const batchNoteSchema = createNullableTextSchema(
  "Note",
  MAX_NOTE_LENGTH,
).default(null);

/** The input that recording and correcting a roast share. */
export const ROAST_FIELDS = {
  inputs: createListSchema(
    greenInputSchema,
    MAX_BLEND_LOTS,
    `A roast can have up to ${MAX_BLEND_LOTS} lots`,
  ).refine((inputs) => inputs.length > 0, "A roast needs at least one lot"),
  roastedKg: roastedKgSchema,
  roastDate: roastDateSchema.optional(),
  // When the green left stock, which matters on the day of a count.
  roastedAt: timestampSchema.optional(),
  note: batchNoteSchema,
  // Lots whose shortfall the user agreed to log as a correction.
  correctedLotIds: createListSchema(idSchema, MAX_BLEND_LOTS).default([]),
};

/** The `{inputs, greenKg, roastedKg}` of a batch, with one input for each lot. */
export function buildRoastWeights({ inputs, roastedKg }) {
  const greenKg = sumKg(inputs);
  if (Big(roastedKg).gt(greenKg)) {
    throw createFieldRefusal(
      "roasted_exceeds_green",
      "roastedKg",
      "Roasted weight cannot be more than the green weight",
    );
  }
  return { inputs: sumKgBy(inputs, "lotId"), greenKg, roastedKg };
}

/** The signed `{lotId, kg}` that `inputs` use beyond `previousInputs`. */
export function calculateUsage(inputs, previousInputs = []) {
  const reversals = previousInputs.map(({ lotId, kg }) => ({
    lotId,
    kg: subtractKg(0, kg),
  }));
  return sumKgBy([...inputs, ...reversals], "lotId");
}

/** The `{lot, kg}` by which stock falls short of `usage` at time `roastedAt`. */
export function listShortfalls(records, usage, roastedAt) {
  return usage.flatMap(({ lotId, kg }) => {
    const lot = requireRecord(records, "lots", lotId);
    const shortKg = getExcessKg(kg, lot.onHandKg);
    const isCountedSince = lot.countTimes.some((time) => time > roastedAt);
    return isPositive(shortKg) && !isCountedSince ? { lot, kg: shortKg } : [];
  });
}

/** `eventNumber` is the 1-based position in the batch's history. */
export function deriveAdjustmentId(
  batch,
  label,
  lotId,
  eventNumber = batch.history.length,
) {
  return deriveId(batch.id, `${eventNumber}:${label}:${lotId}`);
}

/**
 * The `{lots, adjustments}` that log `usage` for the latest event of `batch`,
 * after correcting the shortfalls of `correctedLotIds`.
 */
export function consumeGreen(batch, { usage, note, correctedLotIds }, context) {
  const { roastedAt } = batch;
  const createEntry = (lotId, reason, fields) => ({
    id: deriveAdjustmentId(batch, reason, lotId),
    lotId,
    reason,
    ...fields,
  });
  const corrections = listShortfalls(context.records, usage, roastedAt)
    .filter(({ lot }) => correctedLotIds.includes(lot.id))
    .map(({ lot, kg }) =>
      createEntry(lot.id, "correction", {
        deltaKg: kg,
        note: "The books were short for a roast",
        shortfall: { kg, roastedAt, recordedAt: context.at },
      }),
    );
  const roasts = usage.map(({ lotId, kg }) =>
    createEntry(lotId, "roast", { deltaKg: subtractKg(0, kg), note }),
  );
  return applyAdjustments([...corrections, ...roasts], {
    ...context,
    at: roastedAt,
  });
}

/** The `{lots, adjustments}` that reverse all of the usage of `batch`. */
export function returnGreen(batch, note, context) {
  const entries = batch.inputs.map(({ lotId, kg }) => ({
    id: deriveAdjustmentId(batch, "return", lotId),
    lotId,
    reason: "roast",
    deltaKg: kg,
    note,
  }));
  return applyAdjustments(entries, { ...context, at: batch.roastedAt });
}
