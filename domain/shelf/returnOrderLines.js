import { isPositive } from "../values/decimal.js";
import { getMinKg, subtractKg, sumKgBy } from "../values/kg.js";
import { addBatchEvent } from "./batch.js";
import { createMovement } from "./movements.js";
import { getNextMovementTime } from "./orderMovements.js";
import { listShelfIds } from "./shelves.js";

/** Each of `allocations` with the `returnedKg` of `items`, from each line's last batch. */
function markReturnedWeights(allocations, items) {
  const missingByLineId = new Map(items.map(({ lineId, kg }) => [lineId, kg]));
  return [...allocations].reverse().map((allocation) => {
    const missingKg = missingByLineId.get(allocation.lineId) ?? 0;
    const returnedKg = getMinKg(missingKg, allocation.kg);
    missingByLineId.set(allocation.lineId, subtractKg(missingKg, returnedKg));
    return { ...allocation, returnedKg };
  });
}

function createReturn(order, productId, allocations, context) {
  const keptItems = allocations
    .filter((allocation) => allocation.productId === productId)
    .map(({ lineId, kg, returnedKg }) => ({
      lineId,
      kg: subtractKg(kg, returnedKg),
    }));
  const fields = {
    type: "return",
    orderId: order.id,
    productId,
    shelfIds: listShelfIds(context.records, productId),
    at: getNextMovementTime(order, context),
    lines: sumKgBy(keptItems, "lineId"),
  };
  return createMovement(fields, context);
}

/**
 * The records that put part of shipped orders back. Each of `returns` is `{order,
 * items}`, with the `{lineId, kg}` that came back. `note` logs it on the batches.
 */
export function returnOrderLines(returns, context, note) {
  const movements = [];
  const batchesById = new Map();
  for (const { order, items } of returns) {
    const allocations = markReturnedWeights(order.allocations, items);
    const returned = allocations
      .map((allocation) => ({ ...allocation, kg: allocation.returnedKg }))
      .filter(({ kg }) => isPositive(kg));
    for (const { productId } of sumKgBy(returned, "productId")) {
      movements.push(createReturn(order, productId, allocations, context));
    }
    for (const { batchId, kg } of sumKgBy(returned, "batchId")) {
      const batch =
        batchesById.get(batchId) ??
        context.records.get("roastedStock", batchId);
      const entry = { event: "returned", kg, note, packedAt: order.packedAt };
      if (batch) batchesById.set(batchId, addBatchEvent(batch, entry, context));
    }
  }
  if (movements.length === 0) return {};
  return { roastedStock: [...batchesById.values()], movements };
}
