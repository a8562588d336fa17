import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { isReplaced } from "@drumside/domain/orders/orderState.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import MenuRow from "../../../components/MenuRow.js";
import OlderRecordsFooter from "../../../components/OlderRecordsFooter.js";
import Pill from "../../../components/Pill.js";
import RecordPills from "../../../components/RecordPills.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useOlderRecords } from "../../../hooks/useOlderRecords.js";
import { statuses } from "../../../theme/index.js";

function OrderHistoryRow({ order }) {
  const { formatMoney, formatTimestampDate } = useFormat();
  const status =
    order.status === "confirmed"
      ? statuses.fulfillment[order.fulfillment]
      : statuses.order[order.status];
  return (
    <MenuRow
      title={getOrderTitle(order)}
      subtitle={formatTimestampDate(order.createdAt)}
      value={formatMoney(order.netTotal)}
      routeName="OrderDetail"
      params={{ orderId: order.id }}
    >
      <RecordPills record={order}>
        <Pill {...status} />
      </RecordPills>
    </MenuRow>
  );
}

export default function OrderHistory({ customerId }) {
  const history = useOlderRecords("orders", customerId);
  return (
    <Card title="Order history">
      {history.isEmpty && (
        <AppText variant="secondary">
          This customer has not ordered yet.
        </AppText>
      )}
      <DividedList>
        {history.records
          .filter((order) => !isReplaced(order))
          .map((order) => (
            <OrderHistoryRow key={order.id} order={order} />
          ))}
      </DividedList>
      <OlderRecordsFooter history={history} noun="orders" />
    </Card>
  );
}
