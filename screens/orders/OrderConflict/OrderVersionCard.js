import isDeepEqual from "fast-deep-equal";
import { StyleSheet, View } from "react-native";
import DetailList from "../../../components/DetailList.js";
import Pill from "../../../components/Pill.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { spacing, statuses } from "../../../theme/index.js";
import LinesCard from "../LinesCard.js";

/** One version of an order. It marks the lines that `otherOrder`, if given, lacks. */
export default function OrderVersionCard({ title, order, otherOrder }) {
  const { formatDate } = useFormat();
  const customer = useRecord("customers", order.customerId);

  function renderMark(line) {
    if (otherOrder.lines.some((other) => isDeepEqual(line, other))) return null;
    return (
      <Row style={styles.mark}>
        <Pill {...statuses.record.differs} />
      </Row>
    );
  }

  return (
    <View role="group" aria-label={title} style={styles.version}>
      <LinesCard
        title={title}
        lines={order.lines}
        renderMark={otherOrder && renderMark}
      >
        <DetailList
          details={{
            Customer: customer?.name,
            "Due date": order.dueDate && formatDate(order.dueDate),
            "PO number": order.poNumber,
            Recipient: order.shipToName,
            Address: order.shipToAddress,
            Note: order.note,
          }}
        />
      </LinesCard>
    </View>
  );
}

const styles = StyleSheet.create({
  version: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  mark: { marginTop: spacing.tiny },
});
