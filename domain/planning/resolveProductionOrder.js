import { requireRecord } from "../records/guards.js";
import { coffeeIdSchema } from "../shelf/batchSchemas.js";
import { Big } from "../values/decimal.js";
import { idSchema } from "../values/schemas.js";
import { listActiveLoads, readActiveLoads } from "./activeLoads.js";
import { planInputs, targetKgSchema } from "./productionOrder.js";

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
  await readActiveLoads(source, [productId, productionOrder?.productId]);
  return productionOrder;
}

/** The planned load that stands for the one in the author's own copy of the plan. */
export function findEquivalentLoad(
  records,
  { productId, targetKg },
  roastDate,
) {
  if (!targetKg) return undefined;
  const getDistance = (load) => Big(load.targetKg).minus(targetKg).abs();
  return listActiveLoads(records, productId)
    .filter(({ state }) => state === "planned")
    .filter((load) => load.roastDate <= roastDate || load.targetKg === targetKg)
    .sort((left, right) => getDistance(left).cmp(getDistance(right)))[0];
}

/**
 * The stored production order, or else a new one dated `roastDate`, which
 * replaces the equivalent planned load in `overlay`.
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
  const equivalent = findEquivalentLoad(overlay, input, roastDate);
  if (equivalent) overlay.remove("productionOrders", equivalent.id);
  return {
    id,
    productId,
    targetKg,
    roastDate,
    state: "planned",
    startedAt: null,
    batchId: null,
    ...planInputs(
      overlay,
      { productId, targetKg: targetKg ?? 0, roastDate },
      roastery,
    ),
  };
}

export function describeRoast({ input, records }) {
  const { productId } = records.get("productionOrders", input.id) ?? input;
  const product = records.get("products", productId);
  return product ? `a roast of ${product.name}` : "a roast";
}
