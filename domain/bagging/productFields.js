import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { normalizeCode } from "../codes/normalizeCode.js";
import { isLooseUnit } from "../products/units.js";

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
