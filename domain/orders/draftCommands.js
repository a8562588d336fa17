import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { resolveCustomer } from "../customers/resolveCustomer.js";
import {
  MAX_ADDRESS_LENGTH,
  MAX_CODE_LENGTH,
  MAX_NOTE_LENGTH,
} from "../limits.js";
import { pickCurrentFields, readEditTimes } from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import {
  createDateSchema,
  createIdSchema,
  createNullableTextSchema,
  idSchema,
  versionSchema,
} from "../values/schemas.js";
import { buildDraftOrder, confirmDraft, readNewOrder } from "./buildOrder.js";
import { pickEditableFields, pickOrderChanges } from "./orderEdits.js";
import { describeOrder } from "./orderIdentity.js";
import { buildLines, linesSchema } from "./orderLines.js";
import {
  assertBaseVersion,
  assertNotCancelled,
  getOrderChangeTime,
  reviseOrder,
} from "./orderRevision.js";
import { canUpdateOrder } from "./orderState.js";

// The importer builds its orders on these.
export { ORDER_DEFAULTS } from "./buildOrder.js";

const customerIdSchema = createIdSchema("Choose a customer");

/** The fields that can still change after confirming. */
const DELIVERY_FIELDS = {
  dueDate: createDateSchema("Due date").nullable().optional(),
  note: createNullableTextSchema("Note", MAX_NOTE_LENGTH).optional(),
  poNumber: createNullableTextSchema("PO number", MAX_CODE_LENGTH).optional(),
  // Null is the customer's own name or address.
  shipToName: createNullableTextSchema("Recipient").optional(),
  shipToAddress: createNullableTextSchema(
    "Address",
    MAX_ADDRESS_LENGTH,
  ).optional(),
};

function readDraft(source, input) {
  return Promise.all([
    readNewOrder(source, input),
    source.load("orders", [input.replacesOrderId]),
  ]);
}

// A conflict with the original is checked on confirming, so the draft is kept.
function assertNotDraft(original) {
  if (original.status === "draft") {
    throw new Refusal(
      "order_not_confirmed",
      "A draft needs no replacement. Edit it instead",
    );
  }
}

export const createOrder = {
  name: "createOrder",
  method: "POST",
  path: "/orders",
  entity: "orders",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    customerId: customerIdSchema,
    lines: linesSchema.default([]),
    replacesOrderId: idSchema.optional(),
    isPaid: z.boolean().optional(),
    isConfirmed: z.boolean().optional(),
    ...DELIVERY_FIELDS,
  }),
  read: readDraft,
  apply(context) {
    const { records, input } = context;
    const { isConfirmed, ...fields } = input;
    const draft = buildDraftOrder(fields, context);
    if (input.replacesOrderId) {
      assertNotDraft(requireRecord(records, "orders", input.replacesOrderId));
    }
    const order =
      isConfirmed && !input.replacesOrderId
        ? confirmDraft(draft, context)
        : draft;
    return { records: { orders: [order] } };
  },
  describe({ input, records }) {
    const customer = records.get("customers", input.customerId);
    return `New order for ${customer?.name ?? "a new customer"}`;
  },
};

/** The last version that can have edited any of `fields`. */
function getFieldsVersion(order, { customerId, lines, ...deliveryFields }) {
  if (Object.keys(deliveryFields).length > 0) return order.editedVersion;
  return customerId || lines ? order.linesVersion : 0;
}

/** Refuses `changes` that are stale, or that the order's status forbids. */
function assertEditable(order, changes, baseVersion) {
  const isAllowed = canUpdateOrder(order, changes);
  // A fulfillment step edits nothing, so only a stale edit of the lines minds it.
  const requiredVersion = isAllowed ? order.editedVersion : order.version;
  assertBaseVersion(order, baseVersion, requiredVersion);
  assertNotCancelled(order);
  if (!isAllowed) {
    throw new Refusal(
      "order_confirmed",
      "The customer and lines of a confirmed order cannot be changed",
    );
  }
}

function editOrder(order, { lines, ...fields }, context) {
  const { records, clientId } = context;
  const version = order.version + 1;
  const changes = {
    ...fields,
    ...(lines && buildLines(records, clientId, lines)),
    editedVersion: version,
    linesVersion: lines || fields.customerId ? version : order.linesVersion,
  };
  return reviseOrder(order, "edited", changes, context);
}

export const updateOrder = {
  name: "updateOrder",
  method: "PATCH",
  path: "/orders/:id",
  entity: "orders",
  op: "update",
  input: z.object({
    id: idSchema,
    // Optional here because a receipt named in `after` can supply it.
    baseVersion: versionSchema.optional(),
    customerId: customerIdSchema.optional(),
    lines: linesSchema.optional(),
    ...DELIVERY_FIELDS,
  }),
  read: (source, input) =>
    Promise.all([readDraft(source, input), readEditTimes(source, input.id)]),
  getLatestTime: getOrderChangeTime,
  pickBase: pickEditableFields,
  apply(context) {
    const { id, baseVersion, ...editedFields } = context.input;
    const order = requireRecord(context.records, "orders", id);
    if (baseVersion === undefined) {
      throw new Refusal("invalid_input", "baseVersion is missing");
    }
    editedFields.customerId &&= resolveCustomer(
      context.records,
      editedFields.customerId,
    ).id;
    const changes = pickOrderChanges(order, editedFields);
    if (Object.keys(changes).length === 0 && order.status !== "cancelled") {
      assertBaseVersion(
        order,
        baseVersion,
        getFieldsVersion(order, editedFields),
      );
      return { records: { orders: [order] } };
    }
    assertEditable(order, changes, baseVersion);
    if (order.status === "draft") {
      return { records: { orders: [editOrder(order, changes, context)] } };
    }
    // An edit that follows a step has that step's version, however stale it is.
    const { fields, editTimes } = pickCurrentFields(context, id, changes);
    const edited = editOrder(order, fields, context);
    return { records: { orders: [edited], editTimes: [editTimes] } };
  },
  describe: ({ input, records }) => `Edit ${describeOrder(records, input.id)}`,
};
