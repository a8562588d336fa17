import {
  exceedsBatch,
  isFarFromBooks,
} from "@drumside/domain/roasting/unlikelyWeights.js";
import { getLooseKg, sumBaggedKg } from "@drumside/domain/shelf/bags.js";
import { countBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { addKg } from "@drumside/domain/values/kg.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { buildWeightPrompt } from "../../../utils/withSubmitCheck.js";

/**
 * Returns `confirmWeight({kg})`, which asks about a weight of `batch` that looks
 * mistyped. `isCurrent` compares it with the books too.
 */
export function useWeighingPrompt(batch, { isCurrent }) {
  const askConfirmation = useConfirm();
  const { formatWeight } = useFormat();

  function describeDoubt(kg) {
    if (exceedsBatch(kg, batch)) {
      return `${formatWeight(kg)} is more than the ${formatWeight(batch.roastedKg)} that this batch began with.`;
    }
    if (!isCurrent) return null;
    const baggedKg = sumBaggedKg(batch.bags);
    if (exceedsBatch(addKg(kg, baggedKg), batch)) {
      return `With the ${formatWeight(baggedKg)} in its bags, that is more than this batch began with. Weigh only the loose coffee.`;
    }
    if (!isFarFromBooks(kg, batch)) return null;
    const suffix = batch.bags.length > 0 ? " loose" : "";
    return `You typed ${formatWeight(kg)}, and the books show ${formatWeight(getLooseKg(batch))}${suffix}.`;
  }

  return function confirmWeight(values) {
    const { data: kg } = countBatch.input.shape.kg.safeParse(values.kg);
    const doubt = batch && kg && describeDoubt(kg);
    return !doubt || askConfirmation(buildWeightPrompt(doubt));
  };
}
