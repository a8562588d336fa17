import { canCancelOrders } from "@drumside/domain/orders/orderState.js";
import { findConfirmationConflict } from "@drumside/domain/orders/replacement.js";
import Notice from "../../../components/Notice.js";
import { useCurrentUser, useWorkspace } from "../../../hooks/useWorkspace.js";
import NextStepButton from "../NextStepButton.js";

/** Why a replacement draft cannot be confirmed by this user, or null. */
function findConfirmBlocker(records, order, canCancel) {
  const original = records.get("orders", order.replacesOrderId);
  if (order.status !== "draft" || !original) return null;
  return (
    findConfirmationConflict(records, original, order) ??
    (canCancel ? null : "This change waits for admin or sales to confirm it.")
  );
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
