import { requireRecord } from "../records/guards.js";
import { idSchema } from "../values/schemas.js";
import {
  coffeeIdSchema,
  planInputs,
  targetKgSchema,
} from "./productionOrder.js";
import { listActiveProductionOrders, readSharedStock } from "./sharedStock.js";

/**
 * Names a production order. A device also sends its `productId` and `targetKg`,
 * because by the time the change arrives a teammate may have dropped the order,
 * or accepted the same plan first under other ids.
 */
export const PRODUCTION_ORDER_REFERENCE = {
  id: idSchema,
  productId: coffeeIdSchema.optional(),
  targetKg: targetKgSchema.optional(),
};

/** Resolves to the stored production order, if there is one. */
export async function readProductionOrder(source, { id, productId }) {
  const [productionOrder] = await source.load("productionOrders", [id]);
  await readSharedStock(source, [productId, productionOrder?.productId]);
  return productionOrder;
}

/**
 * The stored production order, or else a new one dated `roastDate`, which
 * replaces an equal planned load in `overlay`.
 */
export function resolveProductionOrder(
  overlay,
  { input, roastery },
  roastDate,
) {
  const { id, productId, targetKg } = input;
  if (overlay.get("productionOrders", id) || !productId) {
    return requireRecord(overlay, "productionOrders", id);
  }
  const equalLoad = listActiveProductionOrders(overlay, productId).find(
    (other) => other.state === "planned" && other.targetKg === targetKg,
  );
  if (equalLoad) overlay.remove("productionOrders", equalLoad.id);
  return {
    id,
    productId,
    targetKg,
    roastDate,
    state: "planned",
    startedAt: null,
    batchId: null,
    ...planInputs(overlay, { productId, targetKg: targetKg ?? 0 }, roastery),
  };
}

export function describeRoast({ input, records }) {
  const { productId } = records.get("productionOrders", input.id) ?? input;
  const product = records.get("products", productId);
  return product ? `a roast of ${product.name}` : "a roast";
}
