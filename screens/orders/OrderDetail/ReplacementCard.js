import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import { useRecord, useRecordsWhere } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";
import { useLinkedOrder } from "./useLinkedOrder.js";

function LinkedOrderRow({ orderId, relation, subtitle, tone }) {
  const navigation = useNavigation();
  const { order, query } = useLinkedOrder(orderId);
  const isUnavailable = !order && query.isError;
  const orderName = order ? (order.number ?? "a new order") : "another order";
  return (
    <ListRow
      icon={statuses.record.replaced.icon}
      tone={tone}
      title={`${relation} ${orderName}`}
      subtitle={isUnavailable ? "Opening it needs a connection" : subtitle}
      onPress={order && (() => navigation.push("OrderDetail", { orderId }))}
    />
  );
}

/** Follows the chain of replacements to the order that is in force. */
function SuccessorRows({ orderId, relation }) {
  const replacedByOrderId = useRecord("orders", orderId)?.replacedByOrderId;
  return (
    <>
      <LinkedOrderRow orderId={orderId} relation={relation} tone="amber" />
      {replacedByOrderId && (
        <SuccessorRows orderId={replacedByOrderId} relation="Then by" />
      )}
    </>
  );
}

export default function ReplacementCard({ order }) {
  const { id, status, replacesOrderId, replacedByOrderId } = order;
  const drafts = useRecordsWhere("orders", "replacesOrderId", id).filter(
    (replacement) => replacement.status === "draft" && !replacedByOrderId,
  );
  if (!replacesOrderId && !replacedByOrderId && drafts.length === 0) {
    return null;
  }
  return (
    <Card>
      <DividedList>
        {replacedByOrderId && (
          <SuccessorRows orderId={replacedByOrderId} relation="Replaced by" />
        )}
        {drafts.map((draft) => (
          <LinkedOrderRow
            key={draft.id}
            orderId={draft.id}
            relation="To be replaced by"
            subtitle="That draft is not confirmed yet"
            tone="amber"
          />
        ))}
        {replacesOrderId && (
          <LinkedOrderRow
            orderId={replacesOrderId}
            relation={status === "cancelled" ? "Made to replace" : "Replaces"}
            subtitle={status === "draft" && "Once this draft is confirmed"}
          />
        )}
      </DividedList>
    </Card>
  );
}
