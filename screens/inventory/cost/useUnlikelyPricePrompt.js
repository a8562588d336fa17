import {
  isValidPrice,
  parseTypedPrice,
} from "@drumside/domain/costing/typedPrice.js";
import { findConflictingCost } from "@drumside/domain/costing/unlikelyCost.js";
import {
  isDecimal,
  isEqualDecimal,
  isPositive,
} from "@drumside/domain/values/decimal.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { buildWeightPrompt } from "../../roasting/withSubmitCheck.js";

const SOURCE_TEXTS = {
  lot: "this lot has cost",
  supplier: "the nearest price from this supplier is",
};

const canParsePrice = ({ price, priceBasis, bagWeightKg }) =>
  isValidPrice(price) &&
  (priceBasis !== "bag" || (isDecimal(bagWeightKg) && isPositive(bagWeightKg)));

/**
 * Returns `confirmPrice(values, savedRecord)`, which asks about a price that looks
 * mistyped. `values` are those of PriceFields, with a `lotId` or a `supplierId`.
 */
export function useUnlikelyPricePrompt() {
  const askConfirmation = useConfirm();
  const { formatPricePerWeight } = useFormat();
  const records = useRecordSet();

  return function confirmPrice(values, savedRecord) {
    // Saving refuses an invalid price, with a message beside the field.
    if (!canParsePrice(values)) return true;
    const costPerKg = parseTypedPrice(values);
    if (isEqualDecimal(costPerKg, savedRecord?.costPerKg)) return true;
    const known = findConflictingCost(records, { ...values, costPerKg });
    if (!known) return true;
    const message = `That is ${formatPricePerWeight(costPerKg)}, and ${SOURCE_TEXTS[known.source]} ${formatPricePerWeight(known.costPerKg)}.`;
    return askConfirmation({
      ...buildWeightPrompt(message),
      icon: "pricetag-outline",
      cancelLabel: "Check the price",
    });
  };
}
