import {
  canCancelOrders,
  getNextStep,
} from "@drumside/domain/orders/orderState.js";
import { findReplacementConflict } from "@drumside/domain/orders/replacement.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import { useCurrentUser, useWorkspace } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";
import { useOrderActions } from "../useOrderActions.js";

const DOUBLE_TAP_WINDOW_MS = 350;

/** Why a replacement draft cannot be confirmed by this user, or null. */
function findConfirmBlocker(records, { status, replacesOrderId }, canCancel) {
  const original = records.get("orders", replacesOrderId);
  if (status !== "draft" || !original) return null;
  if (original.status === "confirmed" && !canCancel) {
    return "Only admin or sales can confirm this, because it cancels the original.";
  }
  return findReplacementConflict(records, original);
}

/** Confirms a draft, or advances a confirmed order. */
export default function NextStepButton({ order }) {
  const canCancel = canCancelOrders(useCurrentUser());
  const { advanceFulfillment, confirmDraft } = useOrderActions(order);
  const [isDebouncing, setIsDebouncing] = useState(false);
  const isDraft = order.status === "draft";
  const nextStep = getNextStep(order.fulfillment);
  const blocker = useWorkspace(({ records }) =>
    findConfirmBlocker(records, order, canCancel),
  );
  if (blocker) return <Notice tone="amber" message={blocker} />;

  // The button offers the next step at once, which a double tap would also take.
  function runNextStep() {
    setIsDebouncing(true);
    setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_WINDOW_MS);
    return isDraft ? confirmDraft() : advanceFulfillment();
  }

  const { icon } = isDraft
    ? statuses.order.confirmed
    : statuses.fulfillment[nextStep];
  return (
    <Button
      label={isDraft ? "Confirm" : `Mark as ${nextStep}`}
      icon={icon}
      onPress={runNextStep}
      style={isDebouncing && styles.debouncing}
    />
  );
}

const styles = StyleSheet.create({
  // `disabled` would also drop the keyboard focus.
  debouncing: { pointerEvents: "none" },
});
