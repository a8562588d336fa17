import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors, spacing, statuses } from "../../theme/index.js";
import LotLinkRow from "../roasting/LotLinkRow.js";
import { useCoffeeLabel } from "../roasting/useCoffeeLabel.js";
import { useLoadPosition } from "../roasting/useLoadPosition.js";

function ActiveOrderCard({ item: order }) {
  const { today, formatWeight } = useFormat();
  const title = useCoffeeLabel(order.productId);
  const position = useLoadPosition(order);
  return (
    <ValueCard title={title} value={formatWeight(order.targetKg)}>
      <RecordPills record={order}>
        <Pill {...statuses.production[order.state]} />
        {position && <Pill {...position} />}
        {order.roastDate < today && <Pill {...statuses.due.late} />}
      </RecordPills>
      {order.inputs.length > 0 && (
        <View style={styles.inputs}>
          {order.inputs.map((input) => (
            <LotLinkRow key={input.lotId} {...input} detail="Green coffee" />
          ))}
        </View>
      )}
    </ValueCard>
  );
}

export default memo(ActiveOrderCard);

const styles = StyleSheet.create({
  inputs: {
    marginTop: spacing.small,
    marginBottom: -spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceBorder,
  },
});
