import { listCoffeeBatches } from "@drumside/domain/packing/draws.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { collectRecipients } from "@drumside/domain/trace/batchTrace.js";
import { listPartBatches } from "@drumside/domain/trace/lineage.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { sumKg } from "@drumside/domain/values/kg.js";

/** The distinct records of `kind` whose ids are in `idField` of `items`. */
function listReferenced(records, kind, items, idField) {
  return [
    ...new Set(items.flatMap((item) => records.get(kind, item[idField]) ?? [])),
  ];
}

export function findBatches(records, { productId, roastDate }) {
  const roastedStock = listCoffeeBatches(records, productId).filter(
    (batch) => batch.roastDate === roastDate,
  );
  return { records: { roastedStock } };
}

export function readBatchTrace(records, batchId) {
  const batch = requireRecord(records, "roastedStock", batchId);
  return {
    ...collectRecipients(records, [batch]),
    parts: listPartBatches(records, batch),
  };
}

export function readLotTrace(records, lotId) {
  const lots = [requireRecord(records, "lots", lotId)];
  const batches = records
    .list("roastedStock")
    .filter(({ inputs }) => inputs.some((input) => input.lotId === lotId));
  const recipients = collectRecipients(records, batches);
  const adjustmentsByReason = groupBy(
    records.findBy("adjustments", "lotId", lotId),
    ({ reason }) => reason,
  );
  return {
    ...recipients,
    records: { lots, ...recipients.records },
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
  const batches = listReferenced(
    records,
    "roastedStock",
    order.allocations,
    "batchId",
  );
  const roastedStock = [
    ...new Set([
      ...batches,
      ...batches.flatMap((batch) => listPartBatches(records, batch)),
    ]),
  ];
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
