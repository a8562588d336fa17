import { getNextStep } from "@drumside/domain/orders/orderState.js";
import { StyleSheet } from "react-native";
import { create } from "zustand";
import Button from "../../components/Button.js";
import { statuses } from "../../theme/index.js";
import { useOrderActions } from "./useOrderActions.js";

const DOUBLE_TAP_WINDOW_MS = 350;

// Shared by all buttons: a double tap would also take this order's next step,
// or that of the order which moves up in a filtered list.
const useIsDebouncing = create(() => false);

/** Confirms a draft, or advances a confirmed order. */
export default function NextStepButton({ order, ...buttonProps }) {
  const { advanceFulfillment, confirmDraft } = useOrderActions(order);
  const isDebouncing = useIsDebouncing();
  const isDraft = order.status === "draft";
  const nextStep = getNextStep(order.fulfillment);

  function runNextStep() {
    useIsDebouncing.setState(true);
    setTimeout(() => useIsDebouncing.setState(false), DOUBLE_TAP_WINDOW_MS);
    return isDraft ? confirmDraft() : advanceFulfillment();
  }

  const { icon } = isDraft
    ? statuses.order.confirmed
    : statuses.fulfillment[nextStep];
  return (
    <Button
      label={isDraft ? "Confirm" : `Mark as ${nextStep}`}
      icon={icon}
      onPress={runNextStep}
      style={isDebouncing && styles.debouncing}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  // `disabled` would also drop the keyboard focus.
  debouncing: { pointerEvents: "none" },
});
