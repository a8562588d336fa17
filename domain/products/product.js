import { z } from "zod";
import { MAX_CODE_LENGTH } from "../limits.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { createPriceSchema, createTextSchema } from "../values/schemas.js";
import { createSearch } from "../values/search.js";
import {
  COFFEE_DEFAULTS,
  COFFEE_FIELDS,
  readCoffeeReferences,
  validateCoffeeFields,
} from "./coffee.js";
import { getUnitLabel, unitSchema } from "./units.js";

export const { create: createProduct, update: updateProduct } =
  defineRecordCommands({
    name: "Product",
    kind: "products",
    path: "/products",
    fields: {
      name: createTextSchema("Name"),
      sku: createTextSchema("SKU", MAX_CODE_LENGTH),
      unitPrice: createPriceSchema("Unit price"),
      unit: unitSchema,
      isArchived: z.boolean(),
      ...COFFEE_FIELDS,
    },
    defaults: { isArchived: false, ...COFFEE_DEFAULTS },
    codeField: "sku",
    readReferences: readCoffeeReferences,
    finalize: validateCoffeeFields,
    getLabel: (product) => product.name,
  });

/** The name with its pack size, such as "Guji Natural, 250 g". */
export function getProductLabel({ name, unit, isCoffee = true }) {
  return unit === "kg" || !isCoffee ? name : `${name}, ${getUnitLabel(unit)}`;
}

export const searchProducts = createSearch((product) => [
  getProductLabel(product),
  product.sku,
]);
