import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { confirmSeparateOrder } from "@drumside/domain/today/confirmSeparateEntry.js";
import { useNavigation } from "@react-navigation/native";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { statuses } from "../../theme/index.js";
import RepeatedEntrySheet from "./RepeatedEntrySheet.js";

export default function RepeatedOrderSheet({ onClose, ...orders }) {
  const navigation = useNavigation();
  const describeOrder = (order) => ({
    title: getOrderTitle(order),
    userId: order.createdBy,
    children: (
      <RecordPills record={order}>
        <Pill {...statuses.fulfillment[order.fulfillment]} />
      </RecordPills>
    ),
    onPress() {
      onClose();
      navigation.navigate("OrderDetail", { orderId: order.id });
    },
  });
  return (
    <RepeatedEntrySheet
      {...orders}
      title="Ordered twice?"
      message="Two people entered the same order. If the customer ordered once, open one and cancel it."
      command={confirmSeparateOrder}
      describeEntry={describeOrder}
      onClose={onClose}
    />
  );
}
