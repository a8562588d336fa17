import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { eanSchema } from "../codes/ean.js";
import { normalizeCode } from "../codes/normalizeCode.js";
import { MAX_LINE_QUANTITY } from "../limits.js";
import { isLooseUnit } from "../products/units.js";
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

export const PRODUCT_BAG_DEFAULTS = {
  ean: null,
  minBagCount: null,
  shelfLifeDays: null,
};

export const isSoldInBags = ({ isCoffee, unit }) =>
  isCoffee && !isLooseUnit(unit);

/** The `minimumKey` of every product whose minimum applies. */
export const MINIMUM_KEY = "minimum";

export const hasMinimum = (product) =>
  product.minBagCount > 0 && isSoldInBags(product) && !product.isArchived;

const getEanKey = ({ ean }) => (ean ? normalizeCode(ean) : null);

export const PRODUCT_BAG_KEYS = {
  eanKey: getEanKey,
  minimumKey: (product) => (hasMinimum(product) ? MINIMUM_KEY : null),
};

export const getShelfLifeDays = (records, { shelfLifeDays, coffeeId }) =>
  shelfLifeDays ?? records.get("products", coffeeId)?.shelfLifeDays ?? null;

export const readProductsWithEan = (source, product) =>
  source.loadBy("products", "eanKey", [getEanKey(product)]);

export function assertUniqueEan(records, product) {
  if (!product.ean) return;
  const owner = records
    .findBy("products", "eanKey", getEanKey(product))
    .find(({ id }) => id !== product.id);
  if (owner) {
    const message = `${owner.name} (${owner.sku}) already has this barcode`;
    throw createFieldRefusal("duplicate_barcode", "ean", message);
  }
}
