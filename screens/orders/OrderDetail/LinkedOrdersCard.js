import {
  findCurrentVersion,
  listWaitingChanges,
} from "@drumside/domain/orders/orderVersions.js";
import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";
import { useLinkedOrder } from "./useLinkedOrder.js";

const CHANGE_ICON = statuses.record.replaced.icon;
const FOLLOW_UP_ICON = statuses.orderMark.followUp.icon;

function LinkedOrderRow({ orderId, version, relation, subtitle, ...rowProps }) {
  const navigation = useNavigation();
  const { order, query } = useLinkedOrder(orderId);
  const isUnavailable = !order && query.isError;
  const orderName = order ? (order.number ?? "a new order") : "another order";
  return (
    <ListRow
      icon={CHANGE_ICON}
      title={`${relation} ${orderName}`}
      subtitle={isUnavailable ? "Opening it needs a connection" : subtitle}
      onPress={
        order && (() => navigation.push("OrderDetail", { orderId, version }))
      }
      {...rowProps}
    />
  );
}

function getCurrentId(records, orderId) {
  const order = records.get("orders", orderId);
  return order ? findCurrentVersion(records, order).id : orderId;
}

function getEarlierVersionLink(records, order) {
  const { status, fulfillment, replacesOrderId, replacedByOrderId } = order;
  if (status === "draft") {
    return {
      orderId: getCurrentId(records, replacesOrderId),
      relation: "Changes",
      subtitle: "Once this draft is confirmed",
    };
  }
  const earlier = records.get("orders", replacesOrderId);
  const isInForce = status === "confirmed";
  const needsRepacking =
    isInForce && fulfillment === "picking" && earlier?.fulfillment === "packed";
  const wasConfirmed =
    isInForce || replacedByOrderId || earlier?.replacedByOrderId === order.id;
  return {
    orderId: replacesOrderId,
    version: "earlier",
    relation: wasConfirmed ? "Changed from" : "Made to change",
    subtitle: needsRepacking && "That was packed. Pack it again to these lines",
    tone: needsRepacking ? "amber" : undefined,
  };
}

function listLinks(records, order) {
  const { replacedByOrderId, followsOrderId, followUpOrderId } = order;
  const hasRest = order.shortLines.some(
    ({ remainder }) => remainder === "follow",
  );
  const followUpId = hasRest && getCurrentId(records, followUpOrderId);
  const isRestCancelled =
    hasRest && records.get("orders", followUpId)?.status === "cancelled";
  return [
    replacedByOrderId && {
      orderId: getCurrentId(records, replacedByOrderId),
      relation: "Replaced by",
      tone: "amber",
    },
    ...listWaitingChanges(records, order).map((draft) => ({
      orderId: draft.id,
      relation: "Change waiting:",
      subtitle: "Admin or sales has not confirmed it yet",
      tone: "amber",
    })),
    order.replacesOrderId && getEarlierVersionLink(records, order),
    hasRest && {
      orderId: followUpId,
      relation: "The rest follows as",
      subtitle: isRestCancelled && "That order was cancelled",
      icon: FOLLOW_UP_ICON,
    },
    followsOrderId && {
      orderId: followsOrderId,
      relation: "The rest of",
      icon: FOLLOW_UP_ICON,
    },
  ].filter(Boolean);
}

/** An order's other versions, its waiting changes, and the other part of a short delivery. */
export default function LinkedOrdersCard({ order }) {
  const links = listLinks(useRecordSet(), order);
  if (links.length === 0) return null;
  return (
    <Card>
      <DividedList>
        {links.map((link) => (
          <LinkedOrderRow key={link.orderId} {...link} />
        ))}
      </DividedList>
    </Card>
  );
}
