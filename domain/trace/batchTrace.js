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

const listCustomers = (records, orders) => [
  ...new Set(
    orders.flatMap(
      ({ customerId }) => records.get("customers", customerId) ?? [],
    ),
  ),
];

/**
 * The `{records, possible}` of a trace response, as far as `records` reach: whom
 * `batches` and their blends reached, and whom they may have.
 */
export function collectRecipients(records, batches) {
  const roastedStock = addBlends(records, batches);
  const orders = roastedStock.flatMap(({ id }) =>
    listDrawingOrders(records, id),
  );
  const products = records.list("products");
  const packedOrders = records
    .list("orders")
    .filter(({ packedAt }) => packedAt);
  const possibleOrders = listPossibleDeliveries(
    roastedStock,
    packedOrders,
    products,
  ).map(({ order }) => order);
  return {
    records: {
      roastedStock,
      orders: [...new Set(orders)],
      customers: listCustomers(records, orders),
      products,
      roasteries: records.list("roasteries"),
    },
    possible: {
      orders: possibleOrders,
      customers: listCustomers(records, possibleOrders),
    },
  };
}

/** The trace of `batch` as far as a device's `records` reach. */
export function buildCachedBatchTrace(records, batch) {
  return buildBatchTrace({
    ...collectRecipients(records, [batch]),
    parts: listPartBatches(records, batch),
  });
}
