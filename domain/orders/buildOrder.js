import { Refusal } from "../changes/Refusal.js";
import { loadCustomer, resolveCustomer } from "../customers/resolveCustomer.js";
import { assertUnusedId } from "../records/guards.js";
import { addDeliveryCharge, readDeliveryCharge } from "./deliveryCharge.js";
import { deriveOrderCode, takeOrderNumber } from "./orderIdentity.js";
import { buildLines } from "./orderLines.js";
import { reviseOrder } from "./orderRevision.js";

/** With no `allocations`, an order holds no stock and has no untraced weight. */
export const ORDER_DEFAULTS = {
  dueDate: null,
  note: null,
  poNumber: null,
  shipToName: null,
  shipToAddress: null,
  isPaid: false,
  invoiceId: null,
  editedVersion: 1,
  linesVersion: 1,
  packedAt: null,
  shippedAt: null,
  revision: 1,
  replacesOrderId: null,
  replacedByOrderId: null,
  followsOrderId: null,
  followUpOrderId: null,
  shortLines: [],
  sentLines: [],
  allocations: [],
  deliveryAttempts: [],
  acceptedUntracedKg: "0.000",
};

/** Loads what `buildDraftOrder` and `buildConfirmedOrder` read for `fields`. */
export async function readNewOrder(source, fields, { roastery } = {}) {
  const { id, customerId, lines = [] } = fields;
  const productIds = lines.map(({ productId }) => productId);
  const [customer] = await Promise.all([
    loadCustomer(source, customerId),
    source.load("orders", [id]),
    source.load("products", productIds),
  ]);
  if (customer) await readDeliveryCharge(source, roastery, customer.id);
}

/** A new draft. `fields` has `id`, `customerId`, input `lines` and any other stored field. */
export function buildDraftOrder(fields, context) {
  const { records, actor, at, takeNumber } = context;
  const draft = {
    ...ORDER_DEFAULTS,
    ...fields,
    customerId: resolveCustomer(records, fields.customerId).id,
    ...buildLines(records, fields.id, fields.lines),
    number: "number" in fields ? fields.number : takeOrderNumber(takeNumber),
    code: deriveOrderCode(fields.id),
    status: "draft",
    fulfillment: "unfulfilled",
    createdBy: actor.id,
    createdAt: at,
    updatedAt: at,
    version: 0,
    history: [],
  };
  return reviseOrder(draft, "created", {}, context);
}

export function assertHasLines({ lines }) {
  if (lines.length === 0) {
    throw new Refusal("order_empty", "An order needs at least one line");
  }
}

/** Confirms a draft that the same change has built. */
export function confirmDraft(draft, context) {
  assertHasLines(draft);
  // A change names itself in one history entry.
  const history = draft.history.map((entry) => ({ ...entry, clientId: null }));
  const changes = { status: "confirmed" };
  return reviseOrder({ ...draft, history }, "confirmed", changes, context);
}

/** A new confirmed order, with the delivery charge that the roastery's rule adds. */
export function buildConfirmedOrder(fields, context) {
  const { records, roastery } = context;
  assertUnusedId(records, "orders", fields.id);
  const lines = addDeliveryCharge(records, roastery, fields);
  return confirmDraft(buildDraftOrder({ ...fields, lines }, context), context);
}
