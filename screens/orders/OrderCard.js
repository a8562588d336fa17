import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import AppText from "../../components/AppText.js";
import Icon from "../../components/Icon.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import Row from "../../components/Row.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { colors, presets, statuses } from "../../theme/index.js";
import DuePill from "./DuePill.js";

export default function OrderCard({ order, pillsStyle, ...cardProps }) {
  const { formatMoney, formatTimestampDate } = useFormat();
  const customer = useRecord("customers", order.customerId);
  return (
    <ValueCard
      title={getOrderTitle(order)}
      value={formatMoney(order.total)}
      {...cardProps}
    >
      <Row>
        <Icon name="person-outline" size={15} color={colors.textSecondary} />
        <AppText variant="secondary" numberOfLines={1} style={presets.fill}>
          {customer?.name}
        </AppText>
        <AppText variant="secondary">
          {formatTimestampDate(order.createdAt)}
        </AppText>
      </Row>
      <RecordPills record={order} style={pillsStyle}>
        <Pill {...statuses.order[order.status]} />
        <Pill {...statuses.fulfillment[order.fulfillment]} />
        {order.replacedByOrderId && <Pill {...statuses.record.replaced} />}
        <DuePill order={order} />
      </RecordPills>
    </ValueCard>
  );
}
