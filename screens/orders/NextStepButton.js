import { getNextStep } from "@drumside/domain/orders/orderState.js";
import Button from "../../components/Button.js";
import { statuses } from "../../theme/index.js";
import { useOrderActions } from "./useOrderActions.js";

/** Confirms a draft, or advances a confirmed order. */
export default function NextStepButton({ order, ...buttonProps }) {
  const { advanceFulfillment, confirmDraft } = useOrderActions(order);
  const isDraft = order.status === "draft";
  const nextStep = getNextStep(order.fulfillment);
  const { icon } = isDraft
    ? statuses.order.confirmed
    : statuses.fulfillment[nextStep];
  return (
    <Button
      label={isDraft ? "Confirm" : `Mark as ${nextStep}`}
      icon={icon}
      onPress={isDraft ? confirmDraft : advanceFulfillment}
      {...buttonProps}
    />
  );
}
