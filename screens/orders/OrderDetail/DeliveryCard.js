import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import DuePill from "../DuePill.js";

export default function DeliveryCard({ order }) {
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormat();
  const { id: orderId, customerId, dueDate, note, status } = order;
  const customer = useRecord("customers", customerId);
  const shipTo = joinDetails(order.shipToName, order.shipToAddress);
  const openEditor = () => navigation.navigate("OrderEditor", { orderId });
  return (
    <Card>
      <DividedList>
        <ListRow
          icon="storefront-outline"
          title="Customer"
          subtitle={customer?.address ?? "Contacts and order history"}
          onPress={() => navigation.navigate("CustomerDetail", { customerId })}
        />
        {Boolean(shipTo) && (
          <ListRow icon="navigate-outline" title="Ships to" subtitle={shipTo} />
        )}
        <ListRow
          icon="calendar-outline"
          title={dueDate ? `Due ${formatCalendarDate(dueDate)}` : "No due date"}
          subtitle={note}
          accessory={<DuePill order={order} />}
          onPress={status === "cancelled" ? undefined : openEditor}
        />
      </DividedList>
    </Card>
  );
}
