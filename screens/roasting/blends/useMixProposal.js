import {
  calculateMixableKg,
  proposeMix,
} from "@drumside/domain/planning/mixing.js";
import { isBlend } from "@drumside/domain/products/blendRecipe.js";
import { isDecimal, isPositive } from "@drumside/domain/values/decimal.js";
import { getMinKg } from "@drumside/domain/values/kg.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

/** Proposals from today's shelf. Each takes a form's values, which may be empty or invalid. */
export function useMixProposal() {
  const records = useRecordSet();
  const options = { date: useFormat().today, roastery: useRoastery() };

  function findBlend(productId) {
    const product = records.get("products", productId);
    return product && isBlend(product) ? product : undefined;
  }

  function getMixableKg(productId) {
    const blend = findBlend(productId);
    return blend ? calculateMixableKg(records, blend, options) : null;
  }

  function proposeInputs(productId, kg) {
    const blend = findBlend(productId);
    return blend && isDecimal(kg) && isPositive(kg)
      ? proposeMix(records, blend, kg, options)
      : { inputs: [], shortages: [] };
  }

  /** The `{totalKg, inputs}` for `neededKg`, or for less if the shelf has only that. */
  function proposeStart(productId, neededKg = null) {
    const mixableKg = getMixableKg(productId) ?? 0;
    const totalKg =
      neededKg && isPositive(mixableKg)
        ? getMinKg(neededKg, mixableKg)
        : neededKg;
    return { totalKg, inputs: proposeInputs(productId, totalKg).inputs };
  }

  return { getMixableKg, proposeInputs, proposeStart };
}
