import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { resolveCustomer } from "../customers/resolveCustomer.js";
import { pickCurrentFields, readEditTimes } from "../records/editTimes.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { createIdSchema, idSchema, versionSchema } from "../values/schemas.js";
import { buildDraftOrder, confirmDraft, readNewOrder } from "./buildOrder.js";
import { addDeliveryCharge } from "./deliveryCharge.js";
import { DELIVERY_FIELDS, editDeliveryFields } from "./deliveryFields.js";
import { readFollowUps } from "./followUp.js";
import { pickEditableFields, pickOrderChanges } from "./orderEdits.js";
import { describeOrder } from "./orderIdentity.js";
import { buildLines, linesSchema } from "./orderLines.js";
import {
  assertBaseVersion,
  assertNotCancelled,
  getOrderChangeTime,
  reviseOrder,
} from "./orderRevision.js";
import { canUpdateOrder, isReplaced } from "./orderState.js";
import {
  findCurrentVersion,
  readCurrentVersion,
  readVersionNumber,
  takeVersionNumber,
} from "./orderVersions.js";
import { assertNotDraft } from "./replacement.js";

const customerIdSchema = createIdSchema("Choose a customer");

async function readDraft(source, input, options) {
  const [original] = await Promise.all([
    readCurrentVersion(source, input.replacesOrderId),
    readNewOrder(source, input, input.hasFinalLines ? {} : options),
  ]);
  if (original) await readVersionNumber(source, original);
}

// A conflict with the original is checked on confirming, so the draft is kept.
function buildReplacementDraft(fields, context) {
  const { records } = context;
  const original = requireRecord(records, "orders", fields.replacesOrderId);
  assertNotDraft(original);
  const current = findCurrentVersion(records, original);
  const numbering = takeVersionNumber(records, current);
  return buildDraftOrder({ ...fields, ...numbering }, context);
}

function buildNewOrder({ isConfirmed, hasFinalLines, ...fields }, context) {
  if (fields.replacesOrderId) return buildReplacementDraft(fields, context);
  const lines =
    hasFinalLines || fields.isPaid
      ? fields.lines
      : addDeliveryCharge(context.records, context.roastery, fields);
  const draft = buildDraftOrder({ ...fields, lines }, context);
  return isConfirmed ? confirmDraft(draft, context) : draft;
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
    hasFinalLines: z
      .boolean()
      .optional()
      .describe(
        "Without it, an unpaid order under the roastery's minimum gets its delivery charge",
      ),
    ...DELIVERY_FIELDS,
  }),
  read: readDraft,
  apply(context) {
    const { records, input } = context;
    assertUnusedId(records, "orders", input.id);
    return { records: { orders: [buildNewOrder(input, context)] } };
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

function editDraft(draft, { lines, ...fields }, context) {
  const { records, clientId } = context;
  const version = draft.version + 1;
  const changes = {
    ...fields,
    ...(lines && buildLines(records, clientId, lines)),
    editedVersion: version,
    linesVersion: lines || fields.customerId ? version : draft.linesVersion,
  };
  const orders = [reviseOrder(draft, "edited", changes, context)];
  if (!draft.replacesOrderId) return { orders };
  // Confirming compares these times with those of the order that it replaces.
  const { editTimes } = pickCurrentFields(context, draft.id, fields);
  return { orders, editTimes: [editTimes] };
}

/** An edit that a change to the lines overtook applies to the current version. */
function forwardEdit(order, changes, context) {
  const current = findCurrentVersion(context.records, order);
  const asSeen = { ...order, status: current.status, replacedByOrderId: null };
  assertEditable(asSeen, changes, context.input.baseVersion);
  const edited = editDeliveryFields(current, changes, context);
  return { ...edited, orders: [...edited.orders, order] };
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
  async read(source, input) {
    const [current] = await Promise.all([
      readCurrentVersion(source, input.id),
      readNewOrder(source, input),
      readEditTimes(source, input.id),
    ]);
    await Promise.all([
      readEditTimes(source, current?.id),
      readFollowUps(source, current),
    ]);
  },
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
    if (isReplaced(order)) {
      return { records: forwardEdit(order, changes, context) };
    }
    assertEditable(order, changes, baseVersion);
    // An edit that follows a step has that step's version, however stale it is.
    const edit = order.status === "draft" ? editDraft : editDeliveryFields;
    return { records: edit(order, changes, context) };
  },
  describe: ({ input, records }) => `Edit ${describeOrder(records, input.id)}`,
};
