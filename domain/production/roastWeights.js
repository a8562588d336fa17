import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_ADJUSTMENT_KG, MAX_NOTE_LENGTH } from "../limits.js";
import { MAX_BLEND_LOTS } from "../products/coffee.js";
import { Big } from "../values/decimal.js";
import {
  createIdSchema,
  createKgSchema,
  createListSchema,
  createNullableTextSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";
import { roastDateSchema } from "./productionOrder.js";
import { sumKg, sumKgBy } from "./weights.js";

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
