import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import AppText from "../../components/AppText.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { colors, presets } from "../../theme/index.js";
import { describeOrderDay } from "./describeOrderDay.js";
import OrderPills from "./OrderPills.js";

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
        <AppText variant="secondary">{describeOrderDay(order, format)}</AppText>
      </Row>
      <OrderPills order={order} style={pillsStyle} />
    </ValueCard>
  );
}
