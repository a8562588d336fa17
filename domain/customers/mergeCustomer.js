import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { CUSTOMER_ACCOUNT_KINDS } from "../invoicing/kinds.js";
import { MAX_BATCH_SIZE } from "../limits.js";
import { pickCurrentFields, readEditTimes } from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { findLatestTime } from "../values/dates.js";
import {
  createIdSchema,
  createListSchema,
  idSchema,
} from "../values/schemas.js";
import { inheritContacts } from "./customer.js";
import { findCustomerPrice, readCustomerPrices } from "./customerPrices.js";
import { derivePriceId, getPriceEditTime } from "./priceCommands.js";
import { loadCustomer, resolveCustomer } from "./resolveCustomer.js";

// Only their `customerId` changes. An invoice keeps the buyer that it shows.
const MOVED_KINDS = [
  "standingOrders",
  "interactions",
  ...CUSTOMER_ACCOUNT_KINDS,
];

async function readPrices(source, customerId, keptId) {
  const prices = await source.loadBy("customerPrices", "customerId", [
    customerId,
  ]);
  const keptPairs = prices.map((price) => ({ ...price, customerId: keptId }));
  await Promise.all([
    readCustomerPrices(source, keptId, prices),
    ...[...prices, ...keptPairs].map((pair) =>
      readEditTimes(source, derivePriceId(pair)),
    ),
  ]);
}

async function readMerge(source, input) {
  const { id, keptCustomerId, archivedStandingOrderIds } = input;
  const [kept] = await Promise.all([
    loadCustomer(source, keptCustomerId),
    loadCustomer(source, id),
    source.loadBy("customers", "mergedIntoId", [id]),
    source.loadBy("orders", "customerId", [id]),
    source.load("standingOrders", archivedStandingOrderIds),
    source.load("editTimes", archivedStandingOrderIds),
    ...MOVED_KINDS.map((kind) => source.loadBy(kind, "customerId", [id])),
  ]);
  if (kept) await readPrices(source, id, kept.id);
}

/** Where both customers have a price for a product, the kept one's stays. */
function movePrices(records, prices, keptId) {
  const customerPrices = [];
  const editTimes = [];
  for (const price of prices) {
    const moved = { ...price, customerId: keptId };
    const id = derivePriceId(moved);
    if (!findCustomerPrice(records, moved)) {
      customerPrices.push({ ...moved, id });
    }
    // An older edit of either price may still be on its way.
    const time = findLatestTime(
      [price, moved].map((pair) => getPriceEditTime(records, pair)),
    );
    if (time) editTimes.push({ id, times: { unitPrice: time } });
  }
  return { customerPrices, editTimes };
}

function mergeProfiles({ records, at }, duplicate, kept) {
  const earlierDuplicates = records.findBy(
    "customers",
    "mergedIntoId",
    duplicate.id,
  );
  return [
    {
      ...inheritContacts(kept, duplicate),
      isArchived: kept.isArchived && duplicate.isArchived,
    },
    ...[duplicate, ...earlierDuplicates].map((customer) => ({
      ...customer,
      mergedIntoId: kept.id,
      isArchived: true,
    })),
  ].map((customer) => ({
    ...customer,
    updatedAt: findLatestTime([customer.updatedAt, at]),
  }));
}

function archiveStandingOrders(overlay, context) {
  for (const id of context.input.archivedStandingOrderIds) {
    const standingOrder = requireRecord(overlay, "standingOrders", id);
    const edit = pickCurrentFields(context, id, { isArchived: true });
    overlay.put("standingOrders", { ...standingOrder, ...edit.fields });
    overlay.put("editTimes", edit.editTimes);
  }
}

function applyMerge(context) {
  const { records, input } = context;
  const duplicate = requireRecord(records, "customers", input.id);
  const current = resolveCustomer(records, input.id);
  const kept = resolveCustomer(records, input.keptCustomerId);
  // Whichever way round they were merged, they are one customer already.
  if (current.id === kept.id) return { records: { customers: [kept] } };
  if (duplicate.mergedIntoId) {
    throw new Refusal(
      "already_merged",
      `${duplicate.name} has been merged into ${current.name}. If ${kept.name} is the same customer too, merge those two.`,
    );
  }

  const listOwned = (kind) => records.findBy(kind, "customerId", duplicate.id);
  const customerId = kept.id;
  const prices = listOwned("customerPrices");
  const overlay = new RecordSet(records);
  overlay.applyDelta({
    records: {
      customers: mergeProfiles(context, duplicate, kept),
      // `updatedAt` stays, or old orders would return to every device for 90 days.
      orders: listOwned("orders").map((order) => ({
        ...order,
        customerId,
        version: order.version + 1,
      })),
      ...Object.fromEntries(
        MOVED_KINDS.map((kind) => [
          kind,
          listOwned(kind).map((record) => ({ ...record, customerId })),
        ]),
      ),
      ...movePrices(records, prices, customerId),
    },
    removed: { customerPrices: prices.map(({ id }) => id) },
  });
  archiveStandingOrders(overlay, context);
  return overlay.toDelta();
}

/** Moves the orders, standing orders, interactions, invoices and prices of the customer `id` to another. */
export const mergeCustomer = {
  name: "mergeCustomer",
  method: "POST",
  path: "/customers/:id/merge",
  entity: "customers",
  op: "action",
  input: z.object({
    id: idSchema,
    keptCustomerId: createIdSchema("Choose the customer to keep"),
    archivedStandingOrderIds: createListSchema(idSchema, MAX_BATCH_SIZE)
      .default([])
      .describe("Standing orders that would double the customer's deliveries"),
  }),
  read: readMerge,
  apply: applyMerge,
  describe({ input, records }) {
    const getName = (id) =>
      records.get("customers", id)?.name ?? "a new customer";
    return `Merge ${getName(input.id)} into ${getName(input.keptCustomerId)}`;
  },
};
