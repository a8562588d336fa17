import { Refusal } from "../changes/Refusal.js";
import { deriveId } from "../values/ids.js";
import { buildDraftOrder, confirmDraft } from "./buildOrder.js";
import { describeOrder } from "./orderIdentity.js";
import {
  cancelLinkedOrder,
  omitClientId,
  reviseOrder,
} from "./orderRevision.js";
import { isAwaitingPacking, isAwaitingShipment } from "./orderState.js";
import {
  cancelWaitingChanges,
  findCurrentVersion,
  readCurrentVersion,
  readWaitingChanges,
} from "./orderVersions.js";

// `followUpOrderId` stays when packing is undone, so that the next id differs.

/** The same on every device that packs `order` short. */
export const deriveFollowUpId = ({ id, followUpOrderId }) =>
  deriveId(id, `follow-up:${followUpOrderId}`);

/** The delivery fields that a follow-up shares with its order. */
const SHARED_FIELD_NAMES = ["note", "poNumber", "shipToName", "shipToAddress"];

/** The confirmed order for the input `lines` that `order` still owes. */
export function buildFollowUp(order, lines, context) {
  const draft = buildDraftOrder(
    {
      ...Object.fromEntries(
        SHARED_FIELD_NAMES.map((name) => [name, order[name]]),
      ),
      customerId: order.customerId,
      id: deriveFollowUpId(order),
      followsOrderId: order.id,
      isPaid: order.isPaid,
      lines,
    },
    omitClientId(context),
  );
  // The customer has not ordered again, so their rhythm gains no date.
  const { createdAt } = order;
  return confirmDraft({ ...draft, createdAt }, omitClientId(context));
}

/** The current version of the order that carries the rest of `order`, if there is one. */
function findFollowUp(records, { shortLines, followUpOrderId }) {
  const hasRest = shortLines.some(({ remainder }) => remainder === "follow");
  const followUp = hasRest && records.get("orders", followUpOrderId);
  return followUp ? findCurrentVersion(records, followUp) : undefined;
}

/** Loads what `listFollowUps` and `cancelFollowUp` read. */
export async function readFollowUps(source, order) {
  const followUp = await readCurrentVersion(source, order?.followUpOrderId);
  if (!followUp) return;
  await Promise.all([
    readFollowUps(source, followUp),
    readWaitingChanges(source, followUp),
  ]);
}

/** The current versions of the follow-up of `order` and of its own, cancelled or not. */
export function listFollowUps(records, { followUpOrderId }) {
  const first = records.get("orders", followUpOrderId);
  if (!first) return [];
  const followUp = findCurrentVersion(records, first);
  return [followUp, ...listFollowUps(records, followUp)];
}

/** The follow-up of `order`, unless it has been packed, changed or cancelled. */
export function findUntouchedFollowUp(records, order) {
  const followUp = findFollowUp(records, order);
  const isUntouched =
    followUp?.id === order.followUpOrderId && isAwaitingPacking(followUp);
  return isUntouched ? followUp : undefined;
}

/** The follow-up and its waiting changes, cancelled along with `order` or its packing. */
export function cancelFollowUp(order, context) {
  const followUp = findUntouchedFollowUp(context.records, order);
  if (!followUp) return [];
  return [
    cancelLinkedOrder(followUp, context),
    ...cancelWaitingChanges(followUp, context),
  ];
}

/**
 * The unshipped follow-ups of `order`, with the `edits` of its shared fields.
 * A field that was given its own value on a follow-up keeps it.
 */
export function editFollowUps(order, edits, context) {
  return listFollowUps(context.records, order)
    .filter(isAwaitingShipment)
    .flatMap((followUp) => {
      const entries = SHARED_FIELD_NAMES.filter(
        (name) => name in edits && followUp[name] === order[name],
      ).map((name) => [name, edits[name]]);
      if (entries.length === 0) return [];
      const changes = Object.fromEntries(entries);
      return reviseOrder(followUp, "edited", changes, omitClientId(context));
    });
}

/** Packing `order` again would send the lines of a follow-up that stays twice. */
export function assertFollowUpCancellable(records, order) {
  const followUp = listFollowUps(records, order).find(
    ({ status }) => status === "confirmed",
  );
  if (!followUp || findUntouchedFollowUp(records, order)) return;
  throw new Refusal(
    "follow_up_started",
    `The rest of this order, ${describeOrder(records, followUp.id)}, has been packed or changed since. Cancel that first, or change that one instead.`,
  );
}
