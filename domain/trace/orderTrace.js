import { createRecordSet } from "../records/createRecordSet.js";
import { getSentLines } from "../shelf/getSentLines.js";
import { listOrigins, sumOriginLots } from "./lineage.js";

/** Follows an order back: one `{product, kg, isStated, batch, origins, lots}` for each allocation. */
export function buildOrderTrace(response) {
  const records = createRecordSet(response.records);
  const [order] = response.records.orders;
  const resolveLot = ({ lotId, kg }) => ({
    lot: records.get("lots", lotId),
    kg,
  });
  const rows = order.allocations.map(({ lineId, batchId, kg, isStated }) => {
    const { productId } = getSentLines(order).find(({ id }) => id === lineId);
    const batch = records.get("roastedStock", batchId);
    const origins = batch ? listOrigins(records, batch, kg) : [];
    return {
      product: records.get("products", productId),
      kg,
      isStated,
      batch,
      origins: origins.map((origin) => ({
        ...origin,
        lots: origin.lots.map(resolveLot),
      })),
      lots: sumOriginLots(origins).map(resolveLot),
    };
  });
  return { order, customer: records.get("customers", order.customerId), rows };
}
