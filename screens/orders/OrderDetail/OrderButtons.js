import {
  canCancelOrders,
  getNextStep,
} from "@drumside/domain/orders/orderState.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useCurrentUser } from "../../../hooks/useWorkspace.js";
import { presets, statuses } from "../../../theme/index.js";
import { useOrderActions } from "../useOrderActions.js";

const DOUBLE_TAP_WINDOW_MS = 350;

export default function OrderButtons({ order }) {
  const navigation = useNavigation();
  const canCancel = canCancelOrders(useCurrentUser());
  const { advanceFulfillment, confirmDraft, requestCancellation } =
    useOrderActions(order);
  const [isDebouncing, setIsDebouncing] = useState(false);
  const isDraft = order.status === "draft";
  const nextStep = getNextStep(order.fulfillment);

  // The button offers the next step at once, which a double tap would also take.
  function runMainAction() {
    setIsDebouncing(true);
    setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_WINDOW_MS);
    return isDraft ? confirmDraft() : advanceFulfillment();
  }

  return (
    <>
      {nextStep && (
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
