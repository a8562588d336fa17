const CANCEL_CHANGE_PROMPT = {
  icon: "close-circle-outline",
  title: "Cancel this change?",
  message: "The order itself stays as it is.",
  confirmLabel: "Yes, cancel it",
  cancelLabel: "Keep the change",
};

export function buildCancelPrompt(order, { followUp, hasChange }) {
  const { number, status, replacesOrderId } = order;
  if (status === "draft" && replacesOrderId) return CANCEL_CHANGE_PROMPT;
  const followUpText = followUp
    ? ` Its follow-up, ${followUp.number ?? "which has no number yet"}, is cancelled with it.`
    : "";
  const changeText = hasChange
    ? " The change that is waiting for it is cancelled too."
    : "";
  const creditText = order.invoiceId
    ? " It has been invoiced, so a credit note is issued for it."
    : "";
  return {
    icon: "close-circle-outline",
    title: `Cancel ${number ?? "this order"}?`,
    message: `A cancelled order is final. It cannot be edited or reopened.${followUpText}${changeText}${creditText}`,
    confirmLabel: "Yes, cancel it",
    cancelLabel: "Keep the order",
  };
}

export const buildRepackPrompt = ({ number }) => ({
  icon: "cube-outline",
  title: `${number ?? "The order"} is already packed`,
  message: "With this change it goes back to picking, to be packed again.",
  confirmLabel: "Confirm the change",
  cancelLabel: "Not now",
  isDestructive: false,
});

export const buildShipPrompt = ({ number }) => ({
  icon: "swap-horizontal",
  title: `A change to ${number ?? "this order"} is waiting`,
  message:
    "Admin or sales has not confirmed it yet. If the order ships as it is, the change can no longer be made.",
  confirmLabel: "Ship it as it is",
  cancelLabel: "Wait",
});
