import { eanSchema } from "../codes/ean.js";
import { MAX_LINE_QUANTITY } from "../limits.js";
import { createIntegerSchema } from "../values/schemas.js";

const MAX_SHELF_LIFE_DAYS = 3650;

export const PRODUCT_BAG_FIELDS = {
  ean: eanSchema,
  // Whole-bean bags to keep on the shelf.
  minBagCount: createIntegerSchema("Bags to keep", {
    min: 0,
    max: MAX_LINE_QUANTITY,
  }).nullable(),
  // From the roast date. A pack without one has its coffee's.
  shelfLifeDays: createIntegerSchema("Shelf life", {
    min: 1,
    max: MAX_SHELF_LIFE_DAYS,
  }).nullable(),
};
