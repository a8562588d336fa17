import { getCoffeeKg, getStockProductId } from "../products/coffee.js";
import { Big, toKg } from "../values/decimal.js";
import { sumKgBy } from "../values/kg.js";
import { isDue, listDeliveries } from "./deliveries.js";

function sumWeights(records, deliveries) {
  const quantitiesByProductId = new Map();
  for (const { productId, qty } of deliveries.flatMap(
    ({ orderedLines }) => orderedLines,
  )) {
    const sum = quantitiesByProductId.get(productId) ?? 0;
    quantitiesByProductId.set(productId, sum + qty);
  }
  const weights = [...quantitiesByProductId].flatMap(([productId, qty]) => {
    const product = records.get("products", productId);
    if (!product.isCoffee) return [];
    const kg = toKg(Big(getCoffeeKg(product)).times(qty));
    return { productId: getStockProductId(product), kg };
  });
  return sumKgBy(weights, "productId");
}

// Both return `{productId, kg}` of roasted coffee for the dates `{from, to}`,
// inclusive. `productId` owns the stock, so a pack counts towards its coffee.

/** What standing orders ask for and no order holds yet. */
export const listUnconfirmedWeights = (records, range) =>
  sumWeights(records, listDeliveries(records, range).filter(isDue));

/** What standing orders ask for, whether confirmed or not. */
export const listStandingWeights = (records, range) =>
  sumWeights(
    records,
    listDeliveries(records, range).filter(({ state }) => state !== "skipped"),
  );
