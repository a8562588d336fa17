import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_ADJUSTMENT_KG, MAX_NOTE_LENGTH } from "../limits.js";
import { getZonedDate } from "../values/dates.js";
import {
  createDateSchema,
  createIdSchema,
  createKgSchema,
  createListSchema,
  createNullableTextSchema,
  idSchema,
} from "../values/schemas.js";

export const coffeeIdSchema = createIdSchema("Choose a coffee");

export const roastDateSchema = createDateSchema("Roast date");

export const MIN_BATCH_KG = 0.001;

export const createWeightSchema = (label, min = MIN_BATCH_KG) =>
  createKgSchema(label, { min, max: MAX_ADJUSTMENT_KG });

export const batchWeightSchema = createWeightSchema("Weight");

export const countedKgSchema = createWeightSchema("Weight", 0);

export const roastedKgSchema = createWeightSchema("Roasted weight");

export const batchNoteSchema = createNullableTextSchema(
  "Note",
  MAX_NOTE_LENGTH,
).default(null);

const MAX_STATEMENTS = 200;

/**
 * The batches that a packer chose. One without `kg` fills the rest of its coffee,
 * and one with a `lineId` fills only that line.
 */
export const statementsSchema = createListSchema(
  z.object({
    batchId: idSchema,
    lineId: idSchema.optional(),
    kg: batchWeightSchema.optional(),
  }),
  MAX_STATEMENTS,
);

export function assertNotInFuture(roastDate, { at, roastery }) {
  if (roastDate > getZonedDate(at, roastery)) {
    throw createFieldRefusal(
      "invalid_input",
      "roastDate",
      "Roast date cannot be in the future",
    );
  }
}
