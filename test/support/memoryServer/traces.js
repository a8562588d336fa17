import { listBatchIds } from "@drumside/domain/production/allocations.js";
import { sumKg } from "@drumside/domain/production/weights.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { groupBy } from "@drumside/domain/values/collections.js";

/** The distinct records of `kind` whose ids are in `idField` of `items`. */
function listReferenced(records, kind, items, idField) {
  return [...new Set(items.map((item) => records.get(kind, item[idField])))];
}

export function readLotTrace(records, lotId) {
  const roastedStock = records
    .list("roastedStock")
    .filter(({ inputs }) => inputs.some((input) => input.lotId === lotId));
  const draws = roastedStock.flatMap((batch) => batch.draws);
  const orders = listReferenced(records, "orders", draws, "orderId");
  const adjustmentsByReason = groupBy(
    records.findBy("adjustments", "lotId", lotId),
    ({ reason }) => reason,
  );
  return {
    records: {
      lots: [requireRecord(records, "lots", lotId)],
      roastedStock,
      orders,
      customers: listReferenced(records, "customers", orders, "customerId"),
      products: listReferenced(records, "products", roastedStock, "productId"),
      roasteries: records.list("roasteries"),
    },
    adjustedKgByReason: Object.fromEntries(
      [...adjustmentsByReason].map(([reason, adjustments]) => [
        reason,
        sumKg(adjustments, "deltaKg"),
      ]),
    ),
  };
}

export function readOrderTrace(records, orderId) {
  const order = requireRecord(records, "orders", orderId);
  const roastedStock = listBatchIds(order.allocations).map((id) =>
    records.get("roastedStock", id),
  );
  const inputs = roastedStock.flatMap((batch) => batch.inputs);
  return {
    records: {
      orders: [order],
      roastedStock,
      lots: listReferenced(records, "lots", inputs, "lotId"),
      customers: [records.get("customers", order.customerId)],
      products: listReferenced(records, "products", order.lines, "productId"),
      roasteries: records.list("roasteries"),
    },
  };
}
