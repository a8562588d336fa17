import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { pickCurrentFields } from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { deriveId } from "../values/ids.js";
import { createIdSchema, idSchema } from "../values/schemas.js";
import { assertHasLines, buildDraftOrder } from "./buildOrder.js";
import {
  DELIVERY_FIELD_NAMES,
  DELIVERY_FIELDS,
  editDeliveryFields,
} from "./deliveryFields.js";
import { pickEditableFields, pickOrderChanges } from "./orderEdits.js";
import { deriveOrderCode, describeOrder } from "./orderIdentity.js";
import { buildLines } from "./orderLines.js";
import { reviseOrder } from "./orderRevision.js";
import { canCancelOrders } from "./orderState.js";
import { getStepChangeTime } from "./orderStock.js";
import { findCurrentVersion, takeVersionNumber } from "./orderVersions.js";
import {
  assertNotDraft,
  assertReplaceable,
  mergeContents,
  readReplacedOrder,
  replaceOrder,
} from "./replacement.js";
import {
  completeContents,
  readContents,
  revisedLinesSchema,
} from "./revisedLines.js";

const isEmpty = (object) => Object.keys(object).length === 0;

// An id names exact contents, so a queued step never acts on lines that its author did not see.
const deriveVersionId = (order, { customerId, lines }) =>
  deriveId(order.id, JSON.stringify([customerId, lines]));

const getNewIdentity = (id) => ({
  id,
  code: deriveOrderCode(id),
  version: 0,
  editedVersion: 1,
  linesVersion: 1,
  history: [],
});

function pickDeliveryChanges(original, input) {
  const entries = DELIVERY_FIELD_NAMES.filter(
    (field) => input[field] !== undefined,
  ).map((field) => [field, input[field]]);
  return pickOrderChanges(original, Object.fromEntries(entries));
}

/** The records of a draft that waits for admin or sales. Confirming it merges. */
function draftChange({ original, current, contents, edits }, context) {
  const id = deriveId(context.clientId, "record");
  const draft = buildDraftOrder(
    {
      ...pickEditableFields(current),
      ...edits,
      ...contents,
      ...takeVersionNumber(context.records, current),
      id,
      replacesOrderId: original.id,
      isPaid: current.isPaid,
    },
    context,
  );
  // An empty time lets the order's own value win over one that was only copied.
  const times = Object.fromEntries(
    DELIVERY_FIELD_NAMES.map((field) => [
      field,
      field in edits ? context.at : "",
    ]),
  );
  return { orders: [draft], editTimes: [{ id, times }] };
}

/** The records that give `current` the `contents` and the `edits` of its other fields. */
function applyChange({ current, contents, edits }, context) {
  if (isEmpty(pickOrderChanges(current, contents))) {
    return isEmpty(edits)
      ? { orders: [current] }
      : editDeliveryFields(current, edits, context);
  }
  const id = deriveVersionId(current, contents);
  const { fields, editTimes } = pickCurrentFields(context, current.id, edits);
  const next = {
    ...fields,
    ...contents,
    ...takeVersionNumber(context.records, current),
    ...getNewIdentity(id),
  };
  const changed = replaceOrder(current, next, "revised", context);
  return { ...changed, editTimes: [{ ...editTimes, id }] };
}

/**
 * The version that the author's device showed before a teammate's change came
 * first. It is stored as replaced, so that changes queued on it merge or ask.
 */
function buildOvertakenVersion({ original, contents, edits }, next, context) {
  const identity = getNewIdentity(deriveVersionId(original, contents));
  const version = {
    ...original,
    ...edits,
    ...identity,
    ...buildLines(context.records, identity.id, contents.lines),
    customerId: contents.customerId,
    number: original.number && `${original.number}-${identity.code}`,
    revision: original.revision + 1,
    replacesOrderId: original.id,
    replacedByOrderId: next.id,
  };
  return reviseOrder(version, "replaced", {}, context);
}

/** Like `applyChange`, for a change to a version that has been replaced since. */
function mergeChange(change, context) {
  const { records } = context;
  const { original, current, contents } = change;
  const { merged, clashes } = mergeContents(records, original, contents);
  if (clashes.length > 0) {
    throw new Refusal(
      "version_conflict",
      `The same lines were changed in ${describeOrder(records, current.id)} meanwhile. Reload and reapply your change.`,
      { status: 409, records: { orders: [current] } },
    );
  }
  const changed = applyChange({ ...change, contents: merged }, context);
  const isStored = records
    .findBy("orders", "replacesOrderId", original.id)
    .some(({ id }) => id === deriveVersionId(original, contents));
  if (isStored) return changed;
  const overtaken = buildOvertakenVersion(change, changed.orders[0], context);
  return { ...changed, orders: [...changed.orders, overtaken] };
}

function buildRecords(change, context) {
  const { original, current, contents } = change;
  if (isEmpty(pickOrderChanges(original, contents))) {
    return applyChange({ ...change, contents: {} }, context);
  }
  if (!canCancelOrders(context.actor)) return draftChange(change, context);
  return current.id === original.id
    ? applyChange(change, context)
    : mergeChange(change, context);
}

/**
 * Changes a confirmed order. New lines or another customer make its next version,
 * which for a role that cannot cancel is a draft. Other fields change in place.
 */
export const reviseConfirmedOrder = {
  name: "reviseConfirmedOrder",
  method: "POST",
  path: "/orders/:id/revise",
  entity: "orders",
  op: "action",
  input: z.object({
    id: idSchema,
    customerId: createIdSchema("Choose a customer").optional(),
    lines: revisedLinesSchema.optional(),
    ...DELIVERY_FIELDS,
  }),
  async read(source, input) {
    const [original] = await source.load("orders", [input.id]);
    if (!original) return;
    await Promise.all([
      readReplacedOrder(source, original.id),
      readContents(source, original, input),
      source.loadBy("orders", "replacesOrderId", [original.id]),
    ]);
  },
  getLatestTime(records, { id }) {
    const original = records.get("orders", id);
    const current = original && findCurrentVersion(records, original);
    return current && getStepChangeTime(records, { id: current.id });
  },
  apply(context) {
    const { records, input } = context;
    const original = requireRecord(records, "orders", input.id);
    assertNotDraft(original);
    assertReplaceable(records, original);
    const change = {
      original,
      current: findCurrentVersion(records, original),
      contents: completeContents(original, context),
      edits: pickDeliveryChanges(original, input),
    };
    assertHasLines(change.contents);
    return { records: buildRecords(change, context) };
  },
  describe: ({ input, records }) =>
    `Change ${describeOrder(records, input.id)}`,
};
