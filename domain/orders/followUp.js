import { Refusal } from "../changes/Refusal.js";
import { deriveId } from "../values/ids.js";
import { buildDraftOrder, confirmDraft } from "./buildOrder.js";
import { describeOrder } from "./orderIdentity.js";
import { reviseOrder } from "./orderRevision.js";
import { isAwaitingPacking } from "./orderState.js";
import { findCurrentVersion, readCurrentVersion } from "./orderVersions.js";

// `followUpOrderId` stays when packing is undone, so that the next id differs.

/** The same on every device that packs `order` short. */
export const deriveFollowUpId = ({ id, followUpOrderId }) =>
  deriveId(id, `follow-up:${followUpOrderId}`);

/** A change names itself only in the history of the order that it is about. */
const omitClientId = (context) => ({ ...context, clientId: null });

/** The confirmed order for the input `lines` that `order` still owes. */
export function buildFollowUp(order, lines, context) {
  const { customerId, note, poNumber, shipToName, shipToAddress } = order;
  const fields = { customerId, note, poNumber, shipToName, shipToAddress };
  const draft = buildDraftOrder(
    {
      ...fields,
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

/** Loads what `listFollowUps` reads. */
export async function readFollowUps(source, order) {
  const followUp = await readCurrentVersion(source, order?.followUpOrderId);
  if (followUp) await readFollowUps(source, followUp);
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

/** The follow-ups that are cancelled along with `order` or its packing. */
export function cancelFollowUp(order, context) {
  const followUp = findUntouchedFollowUp(context.records, order);
  if (!followUp) return [];
  const changes = { status: "cancelled" };
  return [reviseOrder(followUp, "cancelled", changes, omitClientId(context))];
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
