import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import ListRow from "../../components/ListRow.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useOpenRecord } from "./useOpenRecord.js";

export default function OrderLinkRow({ order, ...rowProps }) {
  const customer = useRecord("customers", order.customerId);
  const openOrder = useOpenRecord("orders", order);
  return (
    <ListRow
      title={getOrderTitle(order)}
      subtitle={customer?.name}
      onPress={openOrder}
      {...rowProps}
    />
  );
}
