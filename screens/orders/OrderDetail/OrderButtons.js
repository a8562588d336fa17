import {
  canCancelOrders,
  isOrderOpen,
} from "@drumside/domain/orders/orderState.js";
import { canReplaceOrder } from "@drumside/domain/orders/replacement.js";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useCurrentUser } from "../../../hooks/useWorkspace.js";
import { presets } from "../../../theme/index.js";
import { useOrderActions } from "../useOrderActions.js";
import NextStep from "./NextStep.js";

/** The button that opens the editor on `order`, with its route `params`, or null. */
function getEditorLink(order, customer) {
  const { id, status } = order;
  if (status === "draft") return { label: "Edit", params: { orderId: id } };
  if (canReplaceOrder(order)) {
    return {
      label: "Change",
      ariaLabel: "Change order",
      params: { replacesOrderId: id },
    };
  }
  if (customer?.isArchived) return null;
  return {
    label: "Repeat",
    ariaLabel: "Repeat order",
    params: { repeatsOrderId: id },
  };
}

export default function OrderButtons({ order }) {
  const navigation = useNavigation();
  const canCancel =
    canCancelOrders(useCurrentUser()) && order.status !== "cancelled";
  const { requestCancellation } = useOrderActions(order);
  const isWaitingChange = order.status === "draft" && order.replacesOrderId;
  const link = getEditorLink(order, useRecord("customers", order.customerId));
  return (
    <>
      {isOrderOpen(order) && <NextStep order={order} />}
      <Row gap={10} isWrapping>
        {link && (
          <Button
            label={link.label}
            aria-label={link.ariaLabel}
            variant="secondary"
            onPress={() => navigation.navigate("OrderEditor", link.params)}
            style={presets.grow}
          />
        )}
        {canCancel && (
          <Button
            label={isWaitingChange ? "Cancel change" : "Cancel order"}
            variant="danger"
            onPress={requestCancellation}
            style={presets.grow}
          />
        )}
      </Row>
    </>
  );
}
