import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import Pill from "../../../components/Pill.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { spacing, statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import { describeRoastQuestion } from "../describeRoastQuestion.js";
import { useOpenRecord } from "../useOpenRecord.js";
import { useProductLabel } from "../useProductLabel.js";

function ItemCard({ type, subtitle, message, ...cardProps }) {
  return (
    <Card
      accessory={<Pill {...statuses.review[type]} />}
      gap={spacing.tiny}
      {...cardProps}
    >
      <AppText variant="secondary">{subtitle}</AppText>
      <AppText>{message}</AppText>
    </Card>
  );
}

function OrderItem({ item: { type, order, kg, at } }) {
  const { formatTimestampDate, formatWeight } = useFormat();
  const customer = useRecord("customers", order.customerId);
  return (
    <ItemCard
      type={type}
      title={getOrderTitle(order)}
      subtitle={joinDetails(customer?.name, formatTimestampDate(at))}
      message={`${formatWeight(kg)} has no batch. Choose one, or accept it.`}
      onPress={useOpenRecord("orders", order)}
    />
  );
}

function BatchItem({ item: { type, batch, kg, events } }) {
  const format = useFormat();
  const productLabel = useProductLabel(batch.productId);
  return (
    <ItemCard
      type={type}
      title={getBatchTitle(batch)}
      subtitle={joinDetails(productLabel, format.formatDate(batch.roastDate))}
      message={
        type === "roastTime"
          ? describeRoastQuestion(events, format).label
          : `It gave ${format.formatWeight(kg)} more than the books had. Weigh what is left.`
      }
      onPress={useOpenRecord("roastedStock", batch, { mode: "edit" })}
    />
  );
}

export default function ReviewCard({ item }) {
  return item.order ? <OrderItem item={item} /> : <BatchItem item={item} />;
}
