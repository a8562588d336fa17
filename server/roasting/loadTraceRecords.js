import { listBatchIds } from "@drumside/domain/production/allocations.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { sql } from "kysely";
import { createRecordSource } from "../records/createRecordSource.js";
import { selectRecords, selectRecordsByKey } from "../records/selectRecords.js";

const listValues = (items, field) => [
  ...new Set(items.map((item) => item[field])),
];

/** Runs `read` on one snapshot, so a concurrent roast cannot unbalance a trace. */
function readSnapshot({ db, tables }, roasteryId, read) {
  return db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute((transaction) =>
      read({
        db: transaction,
        source: createRecordSource({ db: transaction, tables }, roasteryId),
        selectByIds: (kind, ids) =>
          selectRecordsByKey(transaction, tables[kind], roasteryId, "id", ids),
      }),
    );
}

async function sumAdjustmentsByReason(db, roasteryId, lotId) {
  const rows = await db
    .selectFrom("adjustments")
    .select(({ fn }) => ["reason", fn.sum("deltaKg").as("kg")])
    .where("roasteryId", "=", roasteryId)
    .where("lotId", "=", lotId)
    .groupBy("reason")
    .execute();
  return Object.fromEntries(rows.map(({ reason, kg }) => [reason, kg]));
}

/** Resolves to `{records, adjustedKgByReason}` for a lot's whole history. */
export function loadLotRecords(database, roasteryId, lotId) {
  return readSnapshot(
    database,
    roasteryId,
    async ({ db, source, selectByIds }) => {
      await source.load("lots", [lotId]);
      const lots = [requireRecord(source, "lots", lotId)];
      const usesLot = sql`record.id in (
      select batch_id from batch_inputs where roastery_id = ${roasteryId} and lot_id = ${lotId}
    )`;
      const roastedStock = await selectRecords(
        db,
        database.tables.roastedStock,
        roasteryId,
        usesLot,
      );
      const draws = roastedStock.flatMap((batch) => batch.draws);
      const orders = await selectByIds("orders", listValues(draws, "orderId"));
      const customers = await selectByIds(
        "customers",
        listValues(orders, "customerId"),
      );
      const products = await selectByIds(
        "products",
        listValues(roastedStock, "productId"),
      );
      const roasteries = await selectByIds("roasteries", [roasteryId]);
      return {
        records: {
          lots,
          roastedStock,
          orders,
          customers,
          products,
          roasteries,
        },
        adjustedKgByReason: await sumAdjustmentsByReason(db, roasteryId, lotId),
      };
    },
  );
}

/** Resolves to `{records}`: orders with their customers, products, batches and lots. */
export function loadOrderRecords(database, roasteryId, orderIds) {
  return readSnapshot(database, roasteryId, async ({ source, selectByIds }) => {
    await source.load("orders", orderIds);
    const orders = orderIds.map((id) => requireRecord(source, "orders", id));
    const lines = orders.flatMap((order) => order.lines);
    const allocations = orders.flatMap((order) => order.allocations);
    const roastedStock = await selectByIds(
      "roastedStock",
      listBatchIds(allocations),
    );
    const inputs = roastedStock.flatMap((batch) => batch.inputs);
    return {
      records: {
        orders,
        roastedStock,
        lots: await selectByIds("lots", listValues(inputs, "lotId")),
        customers: await selectByIds(
          "customers",
          listValues(orders, "customerId"),
        ),
        products: await selectByIds("products", listValues(lines, "productId")),
        roasteries: await selectByIds("roasteries", [roasteryId]),
      },
    };
  });
}
