import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { MAX_BLEND_LOTS } from "../products/coffee.js";
import {
  batchNoteSchema,
  roastDateSchema,
  roastedKgSchema,
} from "../shelf/batchSchemas.js";
import { Big } from "../values/decimal.js";
import { sumKg, sumKgBy } from "../values/kg.js";
import {
  createIdSchema,
  createKgSchema,
  createListSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";

export const greenInputSchema = z.object({
  lotId: createIdSchema("Choose a lot"),
  kg: createKgSchema("Green weight", { min: 0.001, max: MAX_ADJUSTMENT_KG }),
});

/** The input that recording and correcting a roast share. */
export const ROAST_FIELDS = {
  inputs: createListSchema(
    greenInputSchema,
    MAX_BLEND_LOTS,
    `A roast can have up to ${MAX_BLEND_LOTS} lots`,
  ).refine((inputs) => inputs.length > 0, "A roast needs at least one lot"),
  roastedKg: roastedKgSchema,
  roastDate: roastDateSchema.optional(),
  // When it was roasted, or else what the user knows it to have come between.
  roastedAt: timestampSchema.optional(),
  roastedAfter: timestampSchema.optional(),
  roastedBefore: timestampSchema.optional(),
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
