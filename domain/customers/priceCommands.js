import { z } from "zod";
import { getProductLabel } from "../products/product.js";
import {
  getLatestEditTime,
  pickCurrentFields,
  readEditTimes,
} from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { deriveId } from "../values/ids.js";
import {
  createIdSchema,
  createPriceSchema,
  idSchema,
} from "../values/schemas.js";
import {
  findCustomerPrice,
  getPairKey,
  readCustomerPrices,
} from "./customerPrices.js";
import { loadCustomer, resolveCustomer } from "./resolveCustomer.js";

// Both commands address a price by customer and product, not by id, so changes
// that two devices make offline meet in one record. The later one wins.
const pairSchema = z.object({
  customerId: idSchema,
  productId: createIdSchema("Choose a product"),
});

export const derivePriceId = (pair) => deriveId(getPairKey(pair), "price");

export const getPriceEditTime = (records, pair) =>
  getLatestEditTime(records, derivePriceId(pair));

const resolvePair = (records, { customerId, productId }) => ({
  customerId: resolveCustomer(records, customerId).id,
  productId,
});

async function readPair(source, { customerId, productId }) {
  const customer = await loadCustomer(source, customerId);
  const pair = { customerId: customer?.id, productId };
  await Promise.all([
    readEditTimes(source, derivePriceId(pair)),
    source.load("products", [productId]),
    readCustomerPrices(source, pair.customerId, [pair]),
  ]);
}

const getLatestTime = (records, input) =>
  getPriceEditTime(records, resolvePair(records, input));

/** An input without `unitPrice` removes the price. Its edit time outlives it. */
function applyPrice(context) {
  const { records, input } = context;
  const { unitPrice = null } = input;
  const pair = resolvePair(records, input);
  requireRecord(records, "products", pair.productId);
  const stored = findCustomerPrice(records, pair);
  const id = derivePriceId(pair);
  const { fields, editTimes } = pickCurrentFields(context, id, { unitPrice });
  if (fields.unitPrice === undefined) {
    return { records: { customerPrices: stored ? [stored] : [] } };
  }
  if (unitPrice === null) {
    return {
      records: { editTimes: [editTimes] },
      removed: stored && { customerPrices: [stored.id] },
    };
  }
  const price = { id: stored?.id ?? id, ...pair, unitPrice };
  return { records: { customerPrices: [price], editTimes: [editTimes] } };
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
  getLatestTime,
  apply: applyPrice,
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
  getLatestTime,
  apply: applyPrice,
  describe: (context) => `Remove ${describePair(context)}`,
};
