import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { getNextStep } from "@drumside/domain/orders/orderState.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";

function buildCancelPrompt({ number }) {
  return {
    icon: "close-circle-outline",
    title: `Cancel ${number ?? "this order"}?`,
    message: "A cancelled order is final. It cannot be edited or reopened.",
    confirmLabel: "Yes, cancel it",
    cancelLabel: "Keep the order",
  };
}

function buildReplacePrompt({ number }) {
  const prompt = buildCancelPrompt({ number: number ?? "the original order" });
  return {
    ...prompt,
    message: `Confirming this replacement cancels it. ${prompt.message}`,
  };
}

/** What the list and the detail can do to an order. Each rejects with a Refusal. */
export function useOrderActions(order) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const { id, fulfillment } = order;
  const original = useRecord("orders", order.replacesOrderId);
  const orderName = order.number ?? "The order";

  async function undoStep(clientId) {
    const isWithdrawn = await engine.withdrawChange(clientId);
    if (!isWithdrawn) {
      await engine.submitChange(undoAdvance, { id, undoOf: clientId });
    }
  }

  return {
    async advanceFulfillment() {
      const { clientId } = await engine.submitChange(advanceOrder, {
        id,
        from: fulfillment,
      });
      showToast(`${orderName} is ${getNextStep(fulfillment)}`, {
        label: "Undo",
        onPress: () => undoStep(clientId),
      });
    },

    async confirmDraft() {
      const cancelsOriginal = original?.status === "confirmed";
      if (
        cancelsOriginal &&
        !(await askConfirmation(buildReplacePrompt(original)))
      ) {
        return;
      }
      await engine.submitChange(confirmOrder, { id }, { base: order });
    },

    async requestCancellation() {
      if (!(await askConfirmation(buildCancelPrompt(order)))) return;
      await engine.submitChange(cancelOrder, { id, from: fulfillment });
      showToast(`${orderName} is cancelled`);
    },
  };
}
