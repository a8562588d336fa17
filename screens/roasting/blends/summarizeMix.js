import { compareWithRecipe } from "@drumside/domain/planning/mixing.js";
import {
  compareBatches,
  getStockProduct,
} from "@drumside/domain/shelf/shelves.js";
import { isDecimal, isPositive } from "@drumside/domain/values/decimal.js";
import { sumKg } from "@drumside/domain/values/kg.js";

/**
 * `{totalKg, shares, oldestBatch}` of a mix form's values, or null without a valid
 * weight. The last two need every batch, and a device may have pruned one.
 */
export function summarizeMix(records, { productId, inputs }) {
  const blend = records.get("products", productId);
  const items = inputs
    .filter(({ kg }) => isDecimal(kg) && isPositive(kg))
    .map(({ batchId, kg }) => ({
      kg,
      batch: records.get("roastedStock", batchId),
    }));
  if (!blend || items.length === 0) return null;
  const totalKg = sumKg(items);
  if (!items.every(({ batch }) => batch)) return { totalKg, shares: [] };
  const weights = items.map(({ batch, kg }) => ({
    coffeeId: getStockProduct(records, batch.productId).id,
    kg,
  }));
  return {
    totalKg,
    shares: compareWithRecipe(blend, weights).map((share) => ({
      ...share,
      name: records.get("products", share.coffeeId).name,
    })),
    oldestBatch: items.map(({ batch }) => batch).sort(compareBatches)[0],
  };
}
