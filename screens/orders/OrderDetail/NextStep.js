import { canCancelOrders } from "@drumside/domain/orders/orderState.js";
import { findReplacementConflict } from "@drumside/domain/orders/replacement.js";
import Notice from "../../../components/Notice.js";
import { useCurrentUser, useWorkspace } from "../../../hooks/useWorkspace.js";
import NextStepButton from "../NextStepButton.js";

/** Why a replacement draft cannot be confirmed by this user, or null. */
function findConfirmBlocker(records, { status, replacesOrderId }, canCancel) {
  const original = records.get("orders", replacesOrderId);
  if (status !== "draft" || !original) return null;
  if (original.status === "confirmed" && !canCancel) {
    return "Only admin or sales can confirm this, because it cancels the original.";
  }
  return findReplacementConflict(records, original);
}

/** The button of an open order's next step, or the reason why it has none. */
export default function NextStep({ order }) {
  const canCancel = canCancelOrders(useCurrentUser());
  const blocker = useWorkspace(({ records }) =>
    findConfirmBlocker(records, order, canCancel),
  );
  if (blocker) return <Notice tone="amber" message={blocker} />;
  return <NextStepButton order={order} />;
}
