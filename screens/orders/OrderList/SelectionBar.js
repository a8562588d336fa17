import {
  FULFILLMENT_STEPS,
  getNextStep,
  isOrderOpen,
} from "@drumside/domain/orders/orderState.js";
import { use } from "react";
import { ScrollView, StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import { presets, sizes, spacing } from "../../../theme/index.js";
import { useBulkSteps } from "./useBulkSteps.js";
import { OrderSelectionContext } from "./useOrderSelection.js";

/** One action for each step that some of `orders` can take. */
function listActions(orders, { advanceOrders, confirmOrders }) {
  const drafts = orders.filter(({ status }) => status === "draft");
  const confirmation = {
    orders: drafts,
    label: `Confirm ${drafts.length}`,
    moveOrders: confirmOrders,
  };
  const advances = FULFILLMENT_STEPS.filter(getNextStep).map((step) => {
    const group = orders.filter(
      ({ status, fulfillment }) =>
        status === "confirmed" && fulfillment === step,
    );
    return {
      orders: group,
      label: `Mark ${group.length} as ${getNextStep(step)}`,
      moveOrders: advanceOrders,
    };
  });
  return [confirmation, ...advances].filter((item) => item.orders.length > 0);
}

/** Acts only on the selected ones of `visibleOrders`. They stay selected for the next step. */
export default function SelectionBar({ visibleOrders }) {
  const { selectedIds, selectIds, endSelection } = use(OrderSelectionContext);
  const openOrders = visibleOrders.filter(isOrderOpen);
  const selectedOrders = openOrders.filter(({ id }) => selectedIds.has(id));
  const isAllSelected = selectedOrders.length === openOrders.length;
  const actions = listActions(selectedOrders, useBulkSteps());
  return (
    <Card gap={0} style={styles.bar}>
      <Row>
        <AppText variant="strong" style={presets.fill}>
          {selectedOrders.length.toLocaleString()} selected
        </AppText>
        {openOrders.length > 0 && (
          <Button
            label={isAllSelected ? "None" : "All"}
            aria-label={
              isAllSelected ? "Select none" : "Select all open orders"
            }
            variant="text"
            isCompact
            onPress={() =>
              selectIds(isAllSelected ? [] : openOrders.map(({ id }) => id))
            }
          />
        )}
        <IconButton
          isFlat
          icon="close"
          label="Stop selecting"
          onPress={endSelection}
        />
      </Row>
      {/* Its height is constant, so that no row moves under a finger. */}
      <ScrollView
        horizontal
        style={styles.scroller}
        contentContainerStyle={styles.actions}
      >
        {actions.map(({ orders, label, moveOrders }) => (
          <Button
            key={orders[0].id}
            label={label}
            isCompact
            onPress={() => moveOrders(orders)}
          />
        ))}
        {actions.length === 0 && (
          <AppText variant="secondary">Tap the orders to move on.</AppText>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.tiny },
  scroller: { marginHorizontal: -spacing.card },
  actions: {
    paddingHorizontal: spacing.card,

    alignItems: "center",
    gap: spacing.small,
    minHeight: sizes.control,
  },
});
