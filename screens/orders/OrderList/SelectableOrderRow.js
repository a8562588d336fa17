import { isOrderOpen } from "@drumside/domain/orders/orderState.js";
import { memo, use } from "react";
import { StyleSheet, View } from "react-native";
import SelectionMark from "../../../components/SelectionMark.js";
import { colors, sizes, spacing } from "../../../theme/index.js";
import OrderCard from "../OrderCard.js";
import { OrderSelectionContext } from "./useOrderSelection.js";

function SelectableOrderRow({ item: order }) {
  const { selectedIds, toggleId } = use(OrderSelectionContext);
  const isOpen = isOrderOpen(order);
  const isSelected = isOpen && selectedIds.has(order.id);
  return (
    <View>
      <OrderCard
        order={order}
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isOpen}
        onPress={() => toggleId(order.id)}
        style={isSelected && styles.selected}
        pillsStyle={styles.besideMark}
      />
      {isOpen && (
        <View style={styles.mark}>
          <SelectionMark isSelected={isSelected} />
        </View>
      )}
    </View>
  );
}

export default memo(SelectableOrderRow);

const styles = StyleSheet.create({
  selected: { borderColor: colors.primary },
  besideMark: { paddingRight: sizes.touchTarget },
  mark: {
    position: "absolute",
    right: spacing.card,
    bottom: spacing.card,
    pointerEvents: "none",
  },
});
