import { z } from "zod";
import { getShelfLifeDays, isSoldInBags } from "../bagging/productFields.js";
import { Refusal } from "../changes/Refusal.js";
import { MAX_CODE_LENGTH } from "../limits.js";
import { getGrindLabel } from "../orders/orderLines.js";
import { getUnitKg, getUnitLabel, parseUnit } from "../products/units.js";
import { requireRecord } from "../records/guards.js";
import { requireBatch } from "../shelf/batch.js";
import { createWeightSchema } from "../shelf/batchSchemas.js";
import { getStockProduct } from "../shelf/shelves.js";
import { formatPrintedDate } from "../team/printFormat.js";
import { sumNumbers } from "../values/collections.js";
import { shiftDate } from "../values/dates.js";
import {
  createListSchema,
  createNullableTextSchema,
  idSchema,
} from "../values/schemas.js";
import { BAG_LABEL_FORMATS } from "./labelFormats.js";
import {
  createCountSchema,
  createPaperSchema,
  LABEL_LIMIT_MESSAGE,
  MAX_LABELS_PER_FILE,
} from "./labelRequest.js";

const MAX_TOP_UPS = 20;

const bagsSchema = z.object({
  batchId: idSchema,
  // The other batches in each bag.
  topUps: createListSchema(
    z.object({ batchId: idSchema, kg: createWeightSchema("Weight", 0) }),
    MAX_TOP_UPS,
  ).default([]),
  productId: idSchema,
  // Null is whole bean.
  grind: createNullableTextSchema("Grind", MAX_CODE_LENGTH).default(null),
  qty: createCountSchema("Labels"),
});

export const countLabels = (bags) => sumNumbers(bags, "qty");

export const bagLabelRequestSchema = createPaperSchema(BAG_LABEL_FORMATS, {
  bags: createListSchema(bagsSchema, MAX_LABELS_PER_FILE, LABEL_LIMIT_MESSAGE)
    .refine((bags) => bags.length > 0, "Choose at least one label")
    .refine(
      (bags) => countLabels(bags) <= MAX_LABELS_PER_FILE,
      LABEL_LIMIT_MESSAGE,
    ),
});

/** Such as "250 g", or "12 oz (340 g)". */
function formatNetWeight(unit) {
  const label = getUnitLabel(unit);
  if (["g", "kg"].includes(parseUnit(unit).measure)) return label;
  const kg = getUnitKg(unit);
  const metric = kg.lt(1) ? `${kg.times(1000).round()} g` : `${kg.round(2)} kg`;
  return `${label} (${metric})`;
}

/** What the label of a bag says. */
export function getBagLabelContent(records, bags, roastery) {
  const { batchId, productId, grind } = bags;
  const batch = requireBatch(records, batchId);
  const product = requireRecord(records, "products", productId);
  const coffee = getStockProduct(records, batch.productId);
  if (
    !isSoldInBags(product) ||
    getStockProduct(records, productId).id !== coffee.id
  ) {
    const message = `${product.name} is not a pack size of ${batch.number}`;
    throw new Refusal("wrong_coffee", message);
  }
  const shelfLifeDays = getShelfLifeDays(records, product);
  return {
    name: product.name,
    netWeight: formatNetWeight(product.unit),
    grind: getGrindLabel({ grind }),
    roastDate: formatPrintedDate(batch.roastDate, roastery),
    bestBefore:
      shelfLifeDays &&
      formatPrintedDate(shiftDate(batch.roastDate, shelfLifeDays), roastery),
    batchNumber: batch.number,
    ean: product.ean,
  };
}

/** The `{batchNumber, kg}` of the other batches that a label names. */
export const listLabelTopUps = (records, { topUps }) =>
  topUps.map(({ batchId, kg }) => ({
    batchNumber: requireBatch(records, batchId).number,
    kg,
  }));
