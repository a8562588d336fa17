import { createUnconfirmedRefusal } from "@drumside/domain/orders/fulfillmentCommands.js";
import {
  canCancelOrders,
  getNextStep,
  isOrderOpen,
} from "@drumside/domain/orders/orderState.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useAction } from "../../../hooks/useAction.js";
import { useIsWide } from "../../../hooks/useIsWide.js";
import { useCurrentUser } from "../../../hooks/useWorkspace.js";
import {
  colors,
  sizes,
  spacing,
  statuses,
  tones,
} from "../../../theme/index.js";
import NextStepButton from "../NextStepButton.js";
import OrderCard from "../OrderCard.js";
import { useOrderActions } from "../useOrderActions.js";
import SwipeAction from "./SwipeAction.js";
import { useSwipe } from "./useSwipe.js";

const BUTTON_WIDTH = 196;

const ADVANCE_ACTION = { name: "advance", label: "Advance fulfillment" };
const CANCEL_ACTION = { name: "cancel", label: "Cancel order" };

function describeAdvance({ status, fulfillment }) {
  const nextStep = getNextStep(fulfillment);
  if (status !== "confirmed") {
    return { ...statuses.order[status], color: tones.slate.text };
  }
  if (!nextStep) {
    return { ...statuses.fulfillment[fulfillment], color: tones.slate.text };
  }
  return { ...statuses.fulfillment[nextStep], color: colors.primary };
}

function OrderRow({ item: order }) {
  const navigation = useNavigation();
  const canCancel =
    canCancelOrders(useCurrentUser()) && order.status !== "cancelled";
  const { advanceFulfillment, requestCancellation } = useOrderActions(order);
  const hasButton = useIsWide() && isOrderOpen(order);

  const { runAction: advanceOrShake } = useAction(() =>
    advanceFulfillment().catch((error) => {
      swipe.shakeRow();
      throw order.status === "confirmed" ? error : createUnconfirmedRefusal();
    }),
  );
  const { runAction: cancelFromRow } = useAction(() => {
    swipe.closeRow();
    return requestCancellation();
  });
  const swipe = useSwipe({
    canOpen: canCancel,
    onSwipeRight: advanceOrShake,
    onPress: () => navigation.navigate("OrderDetail", { orderId: order.id }),
  });

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName === ADVANCE_ACTION.name) advanceOrShake();
    if (nativeEvent.actionName === CANCEL_ACTION.name) cancelFromRow();
  }

  return (
    <View>
      {swipe.phase === "moving" && (
        <SwipeAction edge="leading" {...describeAdvance(order)} />
      )}
      {swipe.phase !== "closed" && canCancel && (
        <SwipeAction
          edge="trailing"
          icon="close-circle-outline"
          label="Cancel"
          color={colors.danger}
          onPress={cancelFromRow}
        />
      )}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={swipe.animatedStyle}>
          <OrderCard
            order={order}
            accessibilityActions={
              canCancel ? [ADVANCE_ACTION, CANCEL_ACTION] : [ADVANCE_ACTION]
            }
            onAccessibilityAction={handleAccessibilityAction}
            onPress={swipe.handlePress}
            pillsStyle={hasButton && styles.besideButton}
          />
          {hasButton && (
            <View style={styles.button}>
              <NextStepButton order={order} variant="secondary" isCompact />
            </View>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

export default memo(OrderRow);

const styles = StyleSheet.create({
  // It overlays the card, because a button cannot contain another.
  button: {
    position: "absolute",
    right: spacing.card,
    bottom: spacing.card,
    width: BUTTON_WIDTH,
  },
  besideButton: {
    alignContent: "center",
    minHeight: sizes.touchTarget,
    paddingRight: BUTTON_WIDTH + spacing.small,
  },
});
