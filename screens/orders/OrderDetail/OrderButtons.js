import {
  canCancelOrders,
  getNextStep,
} from "@drumside/domain/orders/orderState.js";
import {
  canReplaceOrder,
  findReplacementConflict,
} from "@drumside/domain/orders/replacement.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import { useCurrentUser, useWorkspace } from "../../../hooks/useWorkspace.js";
import { presets, statuses } from "../../../theme/index.js";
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

export default function OrderButtons({ order }) {
  const navigation = useNavigation();
  const canCancel = canCancelOrders(useCurrentUser());
  const { advanceFulfillment, confirmDraft, requestCancellation } =
    useOrderActions(order);
  const [isDebouncing, setIsDebouncing] = useState(false);
  const isDraft = order.status === "draft";
  const nextStep = getNextStep(order.fulfillment);
  const blocker = useWorkspace(({ records }) =>
    findConfirmBlocker(records, order, canCancel),
  );

  // The button offers the next step at once, which a double tap would also take.
  function runMainAction() {
    setIsDebouncing(true);
    setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_WINDOW_MS);
    return isDraft ? confirmDraft() : advanceFulfillment();
  }

  return (
    <>
      {blocker && <Notice tone="amber" message={blocker} />}
      {nextStep && !blocker && (
        <Button
          label={isDraft ? "Confirm" : `Mark as ${nextStep}`}
          icon={
            (isDraft
              ? statuses.order.confirmed
              : statuses.fulfillment[nextStep]
            ).icon
          }
          disabled={isDebouncing}
          onPress={runMainAction}
        />
      )}
      <Row gap={10}>
        {isDraft && (
          <Button
            label="Edit"
            variant="secondary"
            onPress={() =>
              navigation.navigate("OrderEditor", { orderId: order.id })
            }
            style={presets.grow}
          />
        )}
        {canReplaceOrder(order) && (
          <Button
            label="Replace"
            aria-label="Replace order"
            variant="secondary"
            onPress={() =>
              navigation.navigate("OrderEditor", { replacesOrderId: order.id })
            }
            style={presets.grow}
          />
        )}
        {canCancel && (
          <Button
            label="Cancel order"
            variant="danger"
            onPress={requestCancellation}
            style={presets.grow}
          />
        )}
      </Row>
    </>
  );
}
