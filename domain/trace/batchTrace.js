import { createRecordSet } from "../records/createRecordSet.js";
import { addBlends, listDrawingOrders } from "../shelf/batch.js";
import { listBlendOrigins, listPartBatches } from "./lineage.js";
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
    origins: listBlendOrigins(records, batch),
    customers: groupByCustomer(deliveries, response),
  };
}

/**
 * The `{records, possible}` of a trace response, as far as `records` reach: whom
 * `batches` and their blends reached, and whom they may have.
 */
export function collectRecipients(records, batches) {
  const roastedStock = addBlends(records, batches);
  const orders = roastedStock.flatMap(({ id }) =>
    listDrawingOrders(records, id),
  );
  const customers = records.list("customers");
  const products = records.list("products");
  const packedOrders = records
    .list("orders")
    .filter(({ packedAt }) => packedAt);
  const possible = listPossibleDeliveries(roastedStock, packedOrders, products);
  return {
    records: {
      roastedStock,
      orders: [...new Set(orders)],
      customers,
      products,
      roasteries: records.list("roasteries"),
    },
    possible: { orders: possible.map(({ order }) => order), customers },
  };
}

/** The trace of `batch` as far as a device's `records` reach. */
export function buildCachedBatchTrace(records, batch) {
  return buildBatchTrace({
    ...collectRecipients(records, [batch]),
    parts: listPartBatches(records, batch),
  });
}
