import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import {
  cancelOrder,
  confirmOrder,
  getCancelFields,
} from "@drumside/domain/orders/statusCommands.js";
import { isStaleOrShort } from "@drumside/domain/packing/draws.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import { useEngine, useRoastery } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import PackingSheet from "./packing/PackingSheet.js";
import { predictDraws } from "./packing/predictDraws.js";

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

function describeNewStep({ number, fulfillment }) {
  const step = fulfillment === "picking" ? "being picked" : fulfillment;
  return `${number ?? "The order"} is ${step}`;
}

/** What the list and the detail can do to an order. Each rejects with a Refusal. */
export function useOrderActions(order) {
  const engine = useEngine();
  const roastery = useRoastery();
  const openSheet = useSheet();
  const askConfirmation = useConfirm();
  const { id, fulfillment } = order;
  const original = useRecord("orders", order.replacesOrderId);

  async function undoStep(clientId) {
    const isWithdrawn = await engine.withdrawChange(clientId);
    if (!isWithdrawn) {
      await engine.submitChange(undoAdvance, { id, undoOf: clientId });
    }
  }

  function offerUndo({ clientId }) {
    showToast(describeNewStep(engine.getRecords().get("orders", id)), {
      kind: "undo",
      label: "Undo",
      onPress: () => undoStep(clientId),
    });
  }

  async function packInSheet() {
    const change = await openSheet(PackingSheet, { orderId: id });
    if (change) offerUndo(change);
  }

  return {
    packInSheet,

    async advanceFulfillment() {
      const fields = { id, from: fulfillment };
      const needsPacker =
        fulfillment === "picking" &&
        predictDraws({ engine, roastery }, advanceOrder, fields).some(
          isStaleOrShort,
        );
      if (needsPacker) await packInSheet();
      else offerUndo(await engine.submitChange(advanceOrder, fields));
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
      await engine.submitChange(cancelOrder, getCancelFields(order));
      showToast(`${order.number ?? "The order"} is cancelled`);
    },
  };
}
