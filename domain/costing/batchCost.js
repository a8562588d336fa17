import { Big, sumDecimals } from "../values/decimal.js";

// A cost is `{costPerKg, gaps}`. Without a `costPerKg`, `gaps` name the reason:
// each `{type: "lot" | "batch", id}` that has no cost.

const createGap = (type, id) => ({ costPerKg: null, gaps: [{ type, id }] });

/** The cost of `totalKg` that were made from `items`, each a cost with its `kg`. */
export function combineCosts(items, totalKg) {
  const gaps = items.flatMap((item) => item.gaps);
  if (gaps.length > 0) return { costPerKg: null, gaps };
  const values = items.map(({ kg, costPerKg }) => Big(kg).times(costPerKg));
  return { costPerKg: sumDecimals(values).div(totalKg), gaps };
}

export const toLotCost = (lotId, costPerKg) =>
  costPerKg === null ? createGap("lot", lotId) : { costPerKg, gaps: [] };

/**
 * Returns `getBatchCost(batchId)`: a batch's green at the cost when it was
 * roasted, or the parts of a mixed one, over its roasted weight.
 */
export function createBatchCoster({ getBatch, getLotCost }) {
  const costsById = new Map();

  function calculateCost(batchId) {
    const { inputs = [], parts = [], ...batch } = getBatch(batchId) ?? {};
    const items = [
      ...inputs.map(({ lotId, kg }) => ({
        kg,
        ...toLotCost(lotId, getLotCost(lotId, batch.roastedAt)),
      })),
      ...parts.map(({ batchId: partId, kg }) => ({
        kg,
        ...getBatchCost(partId),
      })),
    ];
    // An opening batch was made before the books began.
    if (items.length === 0) return createGap("batch", batchId);
    return combineCosts(items, batch.roastedKg);
  }

  function getBatchCost(batchId) {
    if (!costsById.has(batchId)) costsById.set(batchId, calculateCost(batchId));
    return costsById.get(batchId);
  }

  return getBatchCost;
}
