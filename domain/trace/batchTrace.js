import { createRecordSet } from "../records/createRecordSet.js";
import { addBlends, listDrawingOrders } from "../shelf/batch.js";
import { listOrigins, listPartBatches } from "./lineage.js";
import {
  groupByCustomer,
  listDeliveries,
  listPossibleDeliveries,
  listUnprovenDeliveries,
} from "./recipients.js";

/**
 * Follows a batch forward, and a blend also back to its `origins`. `response` is what
 * `GET /batches/:id/trace` answers: the batch comes first, and its blends follow.
 */
export function buildBatchTrace(response) {
  const { roastedStock } = response.records;
  const [batch, ...blends] = roastedStock;
  const records = createRecordSet(response.records);
  records.applyDelta({ records: { roastedStock: response.parts } });
  const deliveries = [
    ...roastedStock.flatMap((item) => listDeliveries(records, item)),
    ...listUnprovenDeliveries(response),
  ];
  return {
    batch,
    blends,
    origins:
      batch.parts.length > 0
        ? listOrigins(records, batch, batch.roastedKg)
        : [],
    customers: groupByCustomer(deliveries, response),
  };
}

/** The trace of `batch` as far as a device's `records` reach. */
export function buildCachedBatchTrace(records, batch) {
  const roastedStock = addBlends(records, [batch]);
  const products = records.list("products");
  const packedOrders = records
    .list("orders")
    .filter(({ packedAt }) => packedAt);
  const possible = listPossibleDeliveries(roastedStock, packedOrders, products);
  return buildBatchTrace({
    records: {
      roastedStock,
      products,
      orders: roastedStock.flatMap(({ id }) => listDrawingOrders(records, id)),
      customers: records.list("customers"),
    },
    parts: listPartBatches(records, batch),
    possible: { orders: possible.map(({ order }) => order), customers: [] },
  });
}
