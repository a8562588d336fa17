import { Refusal } from "../changes/Refusal.js";
import { assertNotInvoiced } from "../invoicing/invoicedOrders.js";
import { getEditTimes, readEditTimes } from "../records/editTimes.js";
import { Big } from "../values/decimal.js";
import { assertHasLines, readNewOrder } from "./buildOrder.js";
import { DELIVERY_FIELD_NAMES } from "./deliveryFields.js";
import { assertFollowUpCancellable } from "./followUp.js";
import { mergeOrder } from "./mergeOrder.js";
import { pickEditableFields } from "./orderEdits.js";
import { describeOrder } from "./orderIdentity.js";
import { buildLines, calculateNetTotal, pickLineFields } from "./orderLines.js";
import { reviseOrder } from "./orderRevision.js";
import { isAwaitingShipment } from "./orderState.js";
import { readOrderWithStock, releaseStock } from "./orderStock.js";
import {
  findCurrentVersion,
  readCurrentVersion,
  readVersionNumber,
  takeVersionNumber,
} from "./orderVersions.js";

export const canReplaceOrder = (order) =>
  order.status === "confirmed" && isAwaitingShipment(order);

/** The `createOrder` fields of a draft that copies `order` at its agreed prices. */
export function buildReplacementFields(order) {
  const fields = pickEditableFields(order);
  return { ...fields, replacesOrderId: order.id, isPaid: order.isPaid };
}

/** Loads what replacing the current version of the order `id` reads, and resolves to it. */
export async function readReplacedOrder(source, id) {
  const current = await readCurrentVersion(source, id);
  if (!current) return undefined;
  await Promise.all([
    readNewOrder(source, current),
    readOrderWithStock(source, { id: current.id }),
    readVersionNumber(source, current),
    readEditTimes(source, current.id),
  ]);
  return current;
}

/** The message that refuses a change to the current version of `original`, or null. */
export function findReplacementConflict(records, original) {
  const current = findCurrentVersion(records, original);
  if (canReplaceOrder(current)) return null;
  const reason =
    current.status === "cancelled" ? "it was cancelled" : "it has shipped";
  return `It is too late to change ${describeOrder(records, current.id)}: ${reason}.`;
}

export function assertNotDraft(original) {
  if (original.status === "draft") {
    throw new Refusal(
      "order_not_confirmed",
      "A draft needs no replacement. Edit it instead",
    );
  }
}

export function assertReplaceable(records, original) {
  const conflict = findReplacementConflict(records, original);
  if (conflict) throw new Refusal("order_not_replaceable", conflict);
  assertNotInvoiced(findCurrentVersion(records, original));
}

const pickContents = ({ customerId, lines }) => ({
  customerId,
  lines: lines.map(pickLineFields),
});

/** `mergeOrder` for the contents of `changed`, which was made from the version `original`. */
export const mergeContents = (records, original, changed, choices) =>
  mergeOrder(
    {
      base: pickContents(original),
      mine: pickContents(changed),
      theirs: pickContents(findCurrentVersion(records, original)),
    },
    choices,
  );

/** The message that refuses to confirm `draft` in place of `original`, or null. */
export function findConfirmationConflict(records, original, draft) {
  const conflict = findReplacementConflict(records, original);
  if (conflict) return `${conflict} Cancel this draft.`;
  if (mergeContents(records, original, draft).clashes.length === 0) return null;
  const { id } = findCurrentVersion(records, original);
  return `The same lines have been changed in ${describeOrder(records, id)} since. Cancel this draft, and change that order if needed.`;
}

/** A paid order is never invoiced, so nothing would bill an increase. */
function assertStillPaid(current, replacement) {
  const paidTotal = calculateNetTotal(current.lines);
  if (current.isPaid && Big(replacement.netTotal).gt(paidTotal)) {
    throw new Refusal(
      "order_paid",
      "This order is paid, so it cannot come to more. Put the extra on a new order.",
    );
  }
}

/**
 * The records that put a confirmed version in place of `current`. `next` has its
 * identity, history, input `lines` and changed fields; the rest carries over.
 */
export function replaceOrder(current, next, event, context) {
  const { records } = context;
  assertHasLines(next);
  assertFollowUpCancellable(records, current);
  const changes = { status: "cancelled", replacedByOrderId: next.id };
  const replaced = reviseOrder(current, "replaced", changes, context);
  const released = releaseStock(replaced, context);
  const [unpacked] = released.orders;
  const wasPacked = current.fulfillment === "packed";
  const replacement = reviseOrder(
    { ...unpacked, ...next, ...buildLines(records, next.id, next.lines) },
    event,
    {
      status: "confirmed",
      fulfillment: wasPacked ? "picking" : current.fulfillment,
      replacesOrderId: current.id,
      replacedByOrderId: null,
      followUpOrderId: null,
      allocations: [],
    },
    context,
  );
  assertStillPaid(current, replacement);
  return { ...released, orders: [replacement, ...released.orders] };
}

/** The `{fields, times}` of the later edit of each delivery field. */
function mergeDeliveryFields(records, current, draft) {
  const times = { ...getEditTimes(records, current.id) };
  const draftTimes = getEditTimes(records, draft.id);
  const fields = {};
  for (const field of DELIVERY_FIELD_NAMES) {
    // A draft from `createOrder` does not say which fields its author changed.
    const draftTime = draftTimes[field] ?? draft.createdAt;
    if (draftTime <= (times[field] ?? "")) continue;
    fields[field] = draft[field];
    times[field] = draftTime;
  }
  return { fields, times };
}

/** The records that confirm `draft`, a waiting change to the version `original`. */
export function confirmReplacement(draft, original, context) {
  const { records } = context;
  const current = findCurrentVersion(records, original);
  const { fields, times } = mergeDeliveryFields(records, current, draft);
  const { id, code, number, revision, version, history } = draft;
  // A draft of release 1.0.0 has a number of its own.
  const keepsNumber = revision > current.revision || revision === 1;
  const next = {
    ...fields,
    ...mergeContents(records, original, draft).merged,
    ...{ id, code, version, history },
    ...(keepsNumber
      ? { number, revision }
      : takeVersionNumber(records, current)),
    editedVersion: draft.editedVersion,
    linesVersion: draft.linesVersion,
  };
  const changed = replaceOrder(current, next, "confirmed", context);
  return { ...changed, editTimes: [{ id, times }] };
}
