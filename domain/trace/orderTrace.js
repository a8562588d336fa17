import { createRecordSet } from "../records/createRecordSet.js";
import { getSentLines } from "../shelf/getSentLines.js";
import { splitByLot } from "./splitByLot.js";

/** Follows an order back: one `{product, kg, isStated, batch, lots}` for each allocation. */
export function buildOrderTrace(response) {
  const records = createRecordSet(response.records);
  const [order] = response.records.orders;
  const rows = order.allocations.map(({ lineId, batchId, kg, isStated }) => {
    const { productId } = getSentLines(order).find(({ id }) => id === lineId);
    const batch = records.get("roastedStock", batchId);
    const shares = batch ? splitByLot(kg, batch) : [];
    return {
      product: records.get("products", productId),
      kg,
      isStated,
      batch,
      lots: shares.map((share) => ({
        lot: records.get("lots", share.lotId),
        kg: share.kg,
      })),
    };
  });
  return { order, customer: records.get("customers", order.customerId), rows };
}
