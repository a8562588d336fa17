import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { MAX_NOTE_LENGTH } from "../limits.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import {
  createDateSchema,
  createIdSchema,
  createNullableTextSchema,
  idSchema,
  versionSchema,
} from "../values/schemas.js";
import {
  deriveOrderCode,
  describeOrder,
  takeOrderNumber,
} from "./orderIdentity.js";
import { buildLines, linesSchema } from "./orderLines.js";
import {
  assertBaseVersion,
  assertNotCancelled,
  reviseOrder,
} from "./orderRevision.js";
import { canUpdateOrder } from "./orderState.js";

const customerIdSchema = createIdSchema("Choose a customer");

/** The fields that can still change after confirming. */
const DELIVERY_FIELDS = {
  dueDate: createDateSchema("Due date").nullable().optional(),
  note: createNullableTextSchema("Note", MAX_NOTE_LENGTH).optional(),
};

/** With no `allocations`, an order holds no stock and has no untraced weight. */
export const ORDER_DEFAULTS = {
  dueDate: null,
  note: null,
  packedAt: null,
  shippedAt: null,
  replacesOrderId: null,
  replacedByOrderId: null,
  allocations: [],
};

function readDraft(source, { id, customerId, replacesOrderId, lines = [] }) {
  const productIds = lines.map((line) => line.productId);
  return Promise.all([
    source.load("orders", [id, replacesOrderId]),
    source.load("customers", [customerId]),
    source.load("products", productIds),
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
    ...DELIVERY_FIELDS,
  }),
  read: readDraft,
  apply(context) {
    const { records, input, actor, at, takeNumber } = context;
    assertUnusedId(records, "orders", input.id);
    requireRecord(records, "customers", input.customerId);
    if (input.replacesOrderId) {
      assertNotDraft(requireRecord(records, "orders", input.replacesOrderId));
    }
    const draft = {
      ...ORDER_DEFAULTS,
      ...input,
      ...buildLines(records, input.id, input.lines),
      number: takeOrderNumber(takeNumber),
      code: deriveOrderCode(input.id),
      status: "draft",
      fulfillment: "unfulfilled",
      createdBy: actor.id,
      createdAt: at,
      updatedAt: at,
      version: 0,
      history: [],
    };
    const created = reviseOrder(draft, "created", {}, context);
    return { records: { orders: [created] } };
  },
  describe({ input, records }) {
    const customer = records.get("customers", input.customerId);
    return `New order for ${customer?.name ?? "a new customer"}`;
  },
};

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
  read: readDraft,
  apply(context) {
    const { records, input } = context;
    const { id, baseVersion, lines, ...fields } = input;
    const order = requireRecord(records, "orders", id);
    if (baseVersion === undefined) {
      throw new Refusal("invalid_input", "baseVersion is missing");
    }
    assertBaseVersion(order, baseVersion);
    assertNotCancelled(order);
    if (!canUpdateOrder(order, input)) {
      throw new Refusal(
        "order_confirmed",
        "The customer and lines of a confirmed order cannot be changed",
      );
    }
    if (fields.customerId) {
      requireRecord(records, "customers", fields.customerId);
    }
    const changes = {
      ...fields,
      ...(lines && buildLines(records, context.clientId, lines)),
    };
    const edited = reviseOrder(order, "edited", changes, context);
    return { records: { orders: [edited] } };
  },
  describe: ({ input, records }) => `Edit ${describeOrder(records, input.id)}`,
};
