import { z } from "zod";
import { Big } from "../values/decimal.js";
import { createDecimalSchema, createKgSchema } from "../values/schemas.js";
import {
  convertFromKg,
  convertToKg,
  toStoredKg,
  WEIGHT_UNITS,
} from "../values/weight.js";
import { countStock } from "./countStock.js";

const MAX_BAG_COUNT = 99_999;

const weightSchema = countStock.input.pick({ countedKg: true });

const bagCountSchema = createDecimalSchema("Bags", {
  min: 0,
  max: MAX_BAG_COUNT,
  decimalPlaces: 2,
});

export const bagCountInputSchema = z.object({
  bagCount: bagCountSchema.nullable(),
});

/**
 * A metric bag, such as 69 kg, weighs that in any unit. Others weigh what is
 * shown, because 1.0.0 stored a bag of 152.1 lb in whole grams.
 */
function getBagKg(bagWeightKg, unit) {
  const isMetricBag = Big(bagWeightKg).round(1).eq(bagWeightKg);
  return isMetricBag
    ? bagWeightKg
    : convertToKg(convertFromKg(bagWeightKg, unit), unit);
}

function sumBags({ bagCount, bagWeightKg, looseKg, weightUnit }) {
  const bagsKg = Big(bagCount).times(getBagKg(bagWeightKg, weightUnit));
  return toStoredKg(bagsKg.plus(looseKg ?? 0), weightUnit);
}

const bagsSchema = z
  .object({
    bagCount: bagCountSchema,
    bagWeightKg: createKgSchema("Bag weight", { min: 0.001 }),
    looseKg: createKgSchema("Open bag").nullish(),
    weightUnit: z.enum(Object.keys(WEIGHT_UNITS)).default("kg"),
  })
  .transform((bags) => ({ countedKg: sumBags(bags) }))
  .pipe(weightSchema);

/** The schema of each way to count a lot. Both output `{countedKg}`. */
export const COUNT_SCHEMAS = { weight: weightSchema, bags: bagsSchema };
