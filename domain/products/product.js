import { z } from "zod";
import {
  assertUniqueEan,
  PRODUCT_BAG_DEFAULTS,
  readProductsWithEan,
} from "../bagging/productFields.js";
import { PRODUCT_BAG_FIELDS } from "../bagging/productSchemas.js";
import {
  keepPastCosts,
  PRODUCT_COST_DEFAULTS,
  PRODUCT_COST_FIELDS,
} from "../costing/productCosts.js";
import {
  PRODUCT_BILLING_DEFAULTS,
  PRODUCT_BILLING_FIELDS,
} from "../invoicing/billingFields.js";
import { MAX_CODE_LENGTH } from "../limits.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { createPriceSchema, createTextSchema } from "../values/schemas.js";
import { createSearch } from "../values/search.js";
import { assertValidBlendRecipe, readBlendReferences } from "./blendRules.js";
import {
  assertValidCoffeeFields,
  COFFEE_DEFAULTS,
  COFFEE_FIELDS,
  readCoffeeReferences,
} from "./coffee.js";
import {
  assertPackSizeChangeAllowed,
  readForPackSizeChange,
} from "./packSizeChange.js";
import { RECIPE_LISTS } from "./recipeLists.js";
import { getUnitLabel, isLooseUnit, unitSchema } from "./units.js";

export const { create: createProduct, update: updateProduct } =
  defineRecordCommands({
    name: "Product",
    kind: "products",
    path: "/products",
    fields: {
      name: createTextSchema("Name"),
      sku: createTextSchema("SKU", MAX_CODE_LENGTH),
      unitPrice: createPriceSchema("Price"),
      unit: unitSchema,
      isArchived: z.boolean(),
      ...COFFEE_FIELDS,
      ...PRODUCT_BILLING_FIELDS,
      ...PRODUCT_COST_FIELDS,
      ...PRODUCT_BAG_FIELDS,
    },
    defaults: {
      isArchived: false,
      ...COFFEE_DEFAULTS,
      ...PRODUCT_BILLING_DEFAULTS,
      ...PRODUCT_COST_DEFAULTS,
      ...PRODUCT_BAG_DEFAULTS,
    },
    lists: RECIPE_LISTS,
    codeField: "sku",
    readReferences: (source, product, previous) =>
      Promise.all([
        readCoffeeReferences(source, product),
        readBlendReferences(source, product, previous),
        readForPackSizeChange(source, product, previous),
        readProductsWithEan(source, product),
      ]),
    finalizeRecord(product, { records, at }, previous) {
      assertValidCoffeeFields(records, product);
      assertValidBlendRecipe(records, product, previous);
      assertPackSizeChangeAllowed(records, product, previous);
      assertUniqueEan(records, product);
      return keepPastCosts(product, previous, at);
    },
    getLabel: (product) => product.name,
  });

function joinLabel({ name, unit, isCoffee = true }, unitSeparator) {
  return isLooseUnit(unit) || !isCoffee
    ? name
    : `${name}, ${getUnitLabel(unit).replace(" ", unitSeparator)}`;
}

/** The name with its pack size, such as "Guji Natural, 250 g". The size never wraps. */
export const getProductLabel = (product) => joinLabel(product, "\u00a0");

/** The label with ordinary spaces, for files and comparisons. */
export const getPlainProductLabel = (product) => joinLabel(product, " ");

/** Names a coffee's roasted stock, which has no size if `packs` share it. */
export const getCoffeeLabel = (coffee, packs) =>
  packs.length > 0 ? coffee.name : getProductLabel(coffee);

/** Whether an order's quantity of the product is a weight in its `unit`. */
export const isSoldLoose = ({ isCoffee, unit }) =>
  isCoffee && isLooseUnit(unit);

/** Such as "3" for a pack, or "3 kg". */
export function formatQuantity(qty, product) {
  return product && isSoldLoose(product)
    ? `${qty}\u00a0${product.unit}`
    : String(qty);
}

/** Such as "€12.50" for a pack, or "€38.00 per kg". */
export function formatProductPrice(product, { formatMoney }) {
  const price = formatMoney(product.unitPrice);
  return isSoldLoose(product) ? `${price} per\u00a0${product.unit}` : price;
}

export const searchProducts = createSearch((product) => [
  getPlainProductLabel(product),
  product.sku,
  product.ean,
]);
