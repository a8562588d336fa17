import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { formatDayOfWeek } from "@drumside/domain/standing/schedule.js";
import AppText from "../../components/AppText.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { colors, presets } from "../../theme/index.js";
import OrderPills from "./OrderPills.js";

/** The delivery day, or without one the day on which the order was taken. */
function describeDay({ dueDate, createdAt }, format) {
  if (!dueDate) return format.formatTimestampDate(createdAt);
  return `For ${dueDate === format.today ? "today" : formatDayOfWeek(dueDate, format)}`;
}

export default function OrderCard({ order, pillsStyle, ...cardProps }) {
  const format = useFormat();
  const customer = useRecord("customers", order.customerId);
  return (
    <ValueCard
      title={getOrderTitle(order)}
      value={format.formatMoney(order.netTotal)}
      {...cardProps}
    >
      <Row>
        <Icon name="person-outline" size={15} color={colors.textSecondary} />
        <AppText variant="secondary" numberOfLines={1} style={presets.fill}>
          {customer?.name}
        </AppText>
        <AppText variant="secondary">{describeDay(order, format)}</AppText>
      </Row>
      <OrderPills order={order} style={pillsStyle} />
    </ValueCard>
  );
}
