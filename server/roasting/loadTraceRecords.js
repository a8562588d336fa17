import {
  listContainingBlends,
  readBlendProducts,
} from "@drumside/domain/products/blendRecipe.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { listBatchIds } from "@drumside/domain/shelf/batch.js";
import {
  readShelves,
  listSharingProductIds,
} from "@drumside/domain/shelf/shelves.js";
import {
  getShelfPeriod,
  listPossibleDeliveries,
} from "@drumside/domain/trace/recipients.js";
import { toKg } from "@drumside/domain/values/decimal.js";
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
        selectWhere: (kind, condition) =>
          selectRecords(transaction, tables[kind], roasteryId, condition),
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
  return Object.fromEntries(rows.map(({ reason, kg }) => [reason, toKg(kg)]));
}

/** The batches that `loadLevel(batches)` leads to from `batches`, at any depth. */
async function loadLinkedBatches(batches, loadLevel) {
  const batchesById = new Map();
  let level = batches;
  while (level.length > 0) {
    for (const batch of level) batchesById.set(batch.id, batch);
    level = (await loadLevel(level)).filter(({ id }) => !batchesById.has(id));
  }
  return [...batchesById.values()].slice(batches.length);
}

const loadParts = (source, batches) =>
  loadLinkedBatches(batches, (level) =>
    source.load(
      "roastedStock",
      listBatchIds(level.flatMap(({ parts }) => parts)),
    ),
  );

const loadBlends = (source, batches) =>
  loadLinkedBatches(batches, (level) =>
    source.loadBy("roastedStock", "partId", listValues(level, "id")),
  );

/** The coffees of `batches` and the blends whose recipes hold them, with their packs. */
async function loadTracedProducts(source, batches) {
  const [coffeeIds] = await Promise.all([
    readShelves(source, listValues(batches, "productId")),
    readBlendProducts(source),
  ]);
  const blends = listContainingBlends(source, coffeeIds);
  const blendIds = await readShelves(source, listValues(blends, "id"));
  const ids = [...coffeeIds, ...blendIds].flatMap((id) =>
    listSharingProductIds(source, id),
  );
  return source.load("products", [...new Set(ids)]);
}

/** The orders of `productIds` that were packed while any of `batches` was on the shelf. */
function selectCandidateOrders({ selectWhere }, batches, productIds) {
  const periods = batches.map(getShelfPeriod).filter(Boolean);
  if (periods.length === 0) return [];
  const times = periods.flatMap(({ from, to }) => [from, to]).sort();
  return selectWhere(
    "orders",
    sql`packed_at between ${times[0]} and ${times.at(-1)} and (exists (
      select from order_lines line
      where line.roastery_id = record.roastery_id and line.order_id = record.id
        and line.product_id = any(${productIds}::uuid[])
    ) or sent_lines <> '[]')`,
  );
}

/** Resolves to `{records, possible}`: whom `batches` and their blends reached, and whom they may have. */
async function loadRecipients(snapshot, roasteryId, batches) {
  const { source, selectByIds } = snapshot;
  const selectCustomers = (orders) =>
    selectByIds("customers", listValues(orders, "customerId"));
  const blends = await loadBlends(source, batches);
  const roastedStock = [...batches, ...blends];
  const products = await loadTracedProducts(source, roastedStock);
  const batchIds = listValues(roastedStock, "id");
  const orders = [
    ...new Set(await source.loadBy("orders", "batchId", batchIds)),
  ];
  const candidates = await selectCandidateOrders(
    snapshot,
    roastedStock,
    listValues(products, "id"),
  );
  const possibleOrders = listPossibleDeliveries(
    roastedStock,
    candidates,
    products,
  ).map(({ order }) => order);
  return {
    records: {
      roastedStock,
      orders,
      customers: await selectCustomers(orders),
      products,
      roasteries: await selectByIds("roasteries", [roasteryId]),
    },
    possible: {
      orders: possibleOrders,
      customers: await selectCustomers(possibleOrders),
    },
  };
}

/** Resolves to `{records, possible, adjustedKgByReason}` for a lot's whole history. */
export function loadLotRecords(database, roasteryId, lotId) {
  return readSnapshot(database, roasteryId, async (snapshot) => {
    const { db, source, selectWhere } = snapshot;
    await source.load("lots", [lotId]);
    const lots = [requireRecord(source, "lots", lotId)];
    const batches = await selectWhere(
      "roastedStock",
      sql`record.id in (
        select batch_id from batch_inputs where roastery_id = ${roasteryId} and lot_id = ${lotId}
      )`,
    );
    const { records, possible } = await loadRecipients(
      snapshot,
      roasteryId,
      batches,
    );
    return {
      records: { lots, ...records },
      possible,
      adjustedKgByReason: await sumAdjustmentsByReason(db, roasteryId, lotId),
    };
  });
}

/** Resolves to `{records, possible, parts}`. `parts` are the batches that it was mixed from, at any depth. */
export function loadBatchRecords(database, roasteryId, batchId) {
  return readSnapshot(database, roasteryId, async (snapshot) => {
    await snapshot.source.load("roastedStock", [batchId]);
    const batch = requireRecord(snapshot.source, "roastedStock", batchId);
    return {
      ...(await loadRecipients(snapshot, roasteryId, [batch])),
      parts: await loadParts(snapshot.source, [batch]),
    };
  });
}

/** Resolves to `{records}`: orders with their customers, products, batches and lots. */
export function loadOrderRecords(database, roasteryId, orderIds) {
  return readSnapshot(database, roasteryId, async (snapshot) => {
    const { source, selectByIds } = snapshot;
    await source.load("orders", orderIds);
    const orders = orderIds.map((id) => requireRecord(source, "orders", id));
    const lines = orders.flatMap((order) => [
      ...order.lines,
      ...order.sentLines,
    ]);
    const allocations = orders.flatMap((order) => order.allocations);
    const batches = await selectByIds(
      "roastedStock",
      listValues(allocations, "batchId").filter(Boolean),
    );
    const parts = await loadParts(source, batches);
    const roastedStock = [...batches, ...parts];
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
