import { findUntouchedFollowUp } from "@drumside/domain/orders/followUp.js";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { isAtStep } from "@drumside/domain/orders/orderState.js";
import {
  findCurrentVersion,
  hasWaitingChange,
} from "@drumside/domain/orders/orderVersions.js";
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
import {
  buildCancelPrompt,
  buildRepackPrompt,
  buildShipPrompt,
} from "./orderPrompts.js";
import PackingSheet from "./packing/PackingSheet.js";
import { predictDraws } from "./packing/predictDraws.js";

function describeNewStep({ number, fulfillment, shortLines }) {
  const step = fulfillment === "picking" ? "being picked" : fulfillment;
  const message = `${number ?? "The order"} is ${step}`;
  if (fulfillment !== "packed" || shortLines.length === 0) return message;
  return shortLines.some(({ remainder }) => remainder === "follow")
    ? `${message} short. The rest follows`
    : `${message} short`;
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

  async function openPackingSheet(sheetProps) {
    const change = await openSheet(PackingSheet, {
      orderId: id,
      ...sheetProps,
    });
    if (change) offerUndo(change);
  }

  return {
    packInSheet: () => openPackingSheet(),
    scanBags: () => openPackingSheet({ startsScanning: true }),

    async advanceFulfillment() {
      const fields = { id, from: fulfillment };
      const shipsOldLines =
        fulfillment === "packed" &&
        hasWaitingChange(engine.getRecords(), order);
      if (shipsOldLines && !(await askConfirmation(buildShipPrompt(order)))) {
        return;
      }
      const needsPacker =
        fulfillment === "picking" &&
        predictDraws({ engine, roastery }, advanceOrder, fields).some(
          isStaleOrShort,
        );
      if (needsPacker) await openPackingSheet();
      else offerUndo(await engine.submitChange(advanceOrder, fields));
    },

    async confirmDraft() {
      const current =
        original && findCurrentVersion(engine.getRecords(), original);
      const unpacks = current && isAtStep(current, "packed");
      if (unpacks && !(await askConfirmation(buildRepackPrompt(current)))) {
        return;
      }
      const fields = { id, replacesOrderId: current?.id };
      await engine.submitChange(confirmOrder, fields, { base: order });
    },

    async requestCancellation() {
      const records = engine.getRecords();
      const prompt = buildCancelPrompt(order, {
        followUp: findUntouchedFollowUp(records, order),
        hasChange: hasWaitingChange(records, order),
      });
      if (!(await askConfirmation(prompt))) return;
      await engine.submitChange(cancelOrder, getCancelFields(order));
      showToast(`${order.number ?? "The order"} is cancelled`);
    },
  };
}
