import { z } from "zod";
import { getProductLabel } from "../products/product.js";
import { requireRecord } from "../records/guards.js";
import { deriveId } from "../values/ids.js";
import {
  createIdSchema,
  createPriceSchema,
  idSchema,
} from "../values/schemas.js";
import { findCustomerPrice, getPairKey } from "./customerPrices.js";

// Both commands address a price by customer and product, not by id, so changes
// that two devices make offline meet in one record. The last to arrive wins.
const pairSchema = z.object({
  customerId: idSchema,
  productId: createIdSchema("Choose a product"),
});

function readPair(source, pair) {
  return Promise.all([
    source.load("customers", [pair.customerId]),
    source.load("products", [pair.productId]),
    source.loadBy("customerPrices", "pairKey", [getPairKey(pair)]),
  ]);
}

function assertKnownPair(records, { customerId, productId }) {
  requireRecord(records, "customers", customerId);
  requireRecord(records, "products", productId);
}

function describePair({ input, records }) {
  const customer = records.get("customers", input.customerId);
  const product = records.get("products", input.productId);
  const productLabel = product ? getProductLabel(product) : "a new product";
  return `the price of ${productLabel} for ${customer?.name ?? "a new customer"}`;
}

export const setCustomerPrice = {
  name: "setCustomerPrice",
  method: "POST",
  path: "/customers/:customerId/prices",
  entity: "customerPrices",
  op: "action",
  input: pairSchema.extend({ unitPrice: createPriceSchema("Price") }),
  read: readPair,
  apply({ records, input }) {
    assertKnownPair(records, input);
    const id =
      findCustomerPrice(records, input)?.id ??
      deriveId(getPairKey(input), "price");
    return { records: { customerPrices: [{ ...input, id }] } };
  },
  describe: (context) =>
    `Set ${describePair(context)} to ${context.format.formatMoney(context.input.unitPrice)}`,
};

export const removeCustomerPrice = {
  name: "removeCustomerPrice",
  method: "POST",
  path: "/customers/:customerId/remove-price",
  entity: "customerPrices",
  op: "action",
  input: pairSchema,
  read: readPair,
  apply({ records, input }) {
    assertKnownPair(records, input);
    const price = findCustomerPrice(records, input);
    return price ? { removed: { customerPrices: [price.id] } } : {};
  },
  describe: (context) => `Remove ${describePair(context)}`,
};
