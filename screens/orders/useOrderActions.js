import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { isUntraced } from "@drumside/domain/orders/orderState.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useFormat } from "../../hooks/useFormat.js";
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
    confirmLabel: "Cancel and replace it",
  };
}

function describeNewStep(
  { number, fulfillment, allocations },
  { formatWeight },
) {
  const step = fulfillment === "picking" ? "being picked" : fulfillment;
  const message = `${number ?? "The order"} is ${step}`;
  const untraced = allocations.filter(isUntraced);
  return fulfillment === "packed" && untraced.length > 0
    ? `${message}. The shelf was ${formatWeight(sumKg(untraced))} short`
    : message;
}

/** What the list and the detail can do to an order. Each rejects with a Refusal. */
export function useOrderActions(order) {
  const engine = useEngine();
  const format = useFormat();
  const askConfirmation = useConfirm();
  const { id, fulfillment } = order;
  const original = useRecord("orders", order.replacesOrderId);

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
      const advanced = engine.getRecords().get("orders", id);
      showToast(describeNewStep(advanced, format), {
        kind: "undo",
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
      showToast(`${order.number ?? "The order"} is cancelled`);
    },
  };
}
