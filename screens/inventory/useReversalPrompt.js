import { USUAL_DIRECTIONS } from "@drumside/domain/inventory/adjustStock.js";
import { Big, isDecimal } from "@drumside/domain/values/decimal.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useFormat } from "../../hooks/useFormat.js";

const VERBS = { add: "Add", remove: "Remove" };

const PRICED_RECEIPT_HINT =
  " If it had a price, tap it in the log and correct it there.";

/**
 * Returns `confirmDirection(values)`, which asks about an adjustment that runs
 * against its reason. Such a one is right only if it takes back an earlier one.
 */
export function useReversalPrompt() {
  const askConfirmation = useConfirm();
  const { formatWeight } = useFormat();

  return async function confirmDirection({ direction, reason, deltaKg }) {
    const usualDirection = USUAL_DIRECTIONS[reason] ?? direction;
    if (direction === usualDirection || !isDecimal(deltaKg)) return true;
    const action = `${VERBS[direction]} ${formatWeight(Big(deltaKg).abs())}`;
    return askConfirmation({
      icon: "swap-vertical",
      title: `${action} as a ${reason}?`,
      message: `A ${reason} usually ${usualDirection}s stock. Go on only to take back a ${reason} that was logged by mistake.${reason === "receipt" ? PRICED_RECEIPT_HINT : ""}`,
      confirmLabel: action,
      cancelLabel: "Go back",
    });
  };
}
