import {
  findConflictingCost,
  isUnlikelyFreight,
} from "@drumside/domain/costing/unlikelyCost.js";
import {
  Big,
  isDecimal,
  isEqualDecimal,
  toMoney,
} from "@drumside/domain/values/decimal.js";
import { buildWeightPrompt } from "../utils/withSubmitCheck.js";
import { useConfirm } from "./useConfirm.js";
import { useFormat } from "./useFormat.js";
import { useEngine } from "./useWorkspace.js";

const SOURCE_TEXTS = {
  lot: "this lot has cost",
  supplier: "the nearest price from this supplier is",
  otherLots: "the nearest cost among your lots is",
  products: "you sell roasted coffee at",
};

const isChanged = (amount, savedAmount) =>
  isDecimal(amount) && !isEqualDecimal(amount, savedAmount);

/**
 * Returns `confirmCost(purchase, saved)`, which asks about an amount that looks
 * mistyped and is not already in `saved`. `purchase` has a `costPerKg`, and may have
 * a `lotId`, a `supplierId`, and a delivery's `kg` and `freight`.
 */
export function useUnlikelyCostPrompt() {
  const askConfirmation = useConfirm();
  const { formatMoney, formatPricePerWeight } = useFormat();
  const engine = useEngine();

  const askAboutAmount = (message, cancelLabel) =>
    askConfirmation({
      ...buildWeightPrompt(message),
      icon: "pricetag-outline",
      cancelLabel,
    });

  function confirmPrice(purchase, saved) {
    if (!isChanged(purchase.costPerKg, saved?.costPerKg)) return true;
    const known = findConflictingCost(engine.getRecords(), purchase);
    if (!known) return true;
    const message = `That is ${formatPricePerWeight(purchase.costPerKg)}, and ${SOURCE_TEXTS[known.source]} ${formatPricePerWeight(known.costPerKg)}.`;
    return askAboutAmount(message, "Check the price");
  }

  function confirmFreight({ lotId, kg, freight, ...purchase }, saved) {
    if (!isChanged(freight, saved?.freight)) return true;
    const costPerKg =
      purchase.costPerKg ?? engine.getRecords().get("lots", lotId)?.costPerKg;
    if (!isUnlikelyFreight({ freight, kg, costPerKg })) return true;
    const value = toMoney(Big(kg).times(costPerKg));
    const message = `That is ${formatMoney(freight)} of freight for the whole delivery, whose coffee costs ${formatMoney(value)}.`;
    return askAboutAmount(message, "Check the freight");
  }

  return async (purchase, saved) =>
    (await confirmPrice(purchase, saved)) && confirmFreight(purchase, saved);
}
