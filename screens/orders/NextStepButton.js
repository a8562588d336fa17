import { getNextStep } from "@drumside/domain/orders/orderState.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../components/Button.js";
import { statuses } from "../../theme/index.js";
import { useOrderActions } from "./useOrderActions.js";

const DOUBLE_TAP_WINDOW_MS = 350;

/** Confirms a draft, or advances a confirmed order. */
export default function NextStepButton({ order, style, ...buttonProps }) {
  const { advanceFulfillment, confirmDraft } = useOrderActions(order);
  const [isDebouncing, setIsDebouncing] = useState(false);
  const isDraft = order.status === "draft";
  const nextStep = getNextStep(order.fulfillment);

  // The button offers the next step at once, which a double tap would also take.
  function runNextStep() {
    setIsDebouncing(true);
    setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_WINDOW_MS);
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
      style={[style, isDebouncing && styles.debouncing]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  // `disabled` would also drop the keyboard focus.
  debouncing: { pointerEvents: "none" },
});
