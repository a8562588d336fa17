import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { useNavigation } from "@react-navigation/native";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";

/** Returns `closeEditor(change)`, which leads to what the saved change needs next. */
export function useCloseEditor(isDraft) {
  const navigation = useNavigation();
  const engine = useEngine();

  function offerConfirmation({ id, customerId }) {
    const records = engine.getRecords();
    // Read now, so that a teammate's edit before the press is a conflict.
    const base = records.get("orders", id);

    async function confirmDraft() {
      const { state } = await engine.submitChange(
        confirmOrder,
        { id },
        { base },
      );
      if (state !== "failed") showToast("Order confirmed");
    }

    // It names the customer, because it can still show over another order.
    showToast(`Draft saved for ${records.get("customers", customerId).name}`, {
      label: "Confirm order",
      onPress: confirmDraft,
    });
  }

  return function closeEditor({ state, op, clientId, payload }) {
    if (state === "failed") {
      navigation.replace("OrderConflict", { changeId: clientId });
      return;
    }
    // The original stays in force until its replacement is confirmed.
    if (payload.replacesOrderId) {
      navigation.replace("OrderDetail", { orderId: payload.id });
      return;
    }
    navigation.goBack();
    if (payload.isConfirmed) showToast("Order confirmed");
    else if (op === "create" && payload.lines.length > 0) {
      offerConfirmation(payload);
    } else showToast(isDraft ? "Draft saved" : "Order saved");
  };
}
