import { z } from "zod";
import { Big, roundKg } from "../values/decimal.js";
import { createDecimalSchema, createKgSchema } from "../values/schemas.js";
import { restoreExactKg, WEIGHT_UNITS } from "../values/weight.js";
import { countStock } from "./countStock.js";

const MAX_BAG_COUNT = 99_999;

const weightSchema = countStock.input.pick({ countedKg: true });

const bagsSchema = z
  .object({
    bagCount: createDecimalSchema("Bags", {
      min: 0,
      max: MAX_BAG_COUNT,
      decimalPlaces: 2,
    }),
    bagWeightKg: createKgSchema("Bag weight", { min: 0.001 }),
    looseKg: createKgSchema("Open bag").nullable(),
    weightUnit: z.enum(Object.keys(WEIGHT_UNITS)).default("kg"),
  })
  .transform(({ bagCount, bagWeightKg, looseKg, weightUnit }) => ({
    countedKg: roundKg(
      Big(bagCount)
        .times(restoreExactKg(bagWeightKg, weightUnit))
        .plus(looseKg ?? 0),
    ),
  }))
  .pipe(weightSchema);

/** The schema of each way to count a lot. Both output `{countedKg}`. */
export const COUNT_SCHEMAS = { weight: weightSchema, bags: bagsSchema };
