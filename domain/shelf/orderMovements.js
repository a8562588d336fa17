import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { getCoffeeKg, getStockProductId } from "../products/coffee.js";
import { requireRecord } from "../records/guards.js";
import { groupBy } from "../values/collections.js";
import {
  findLatestTime,
  getEarlierTime,
  getTimeAfter,
  getZonedDate,
  shiftDate,
} from "../values/dates.js";
import { Big, isPositive, toKg } from "../values/decimal.js";
import { subtractKgBy, sumKgBy } from "../values/kg.js";
import { createListSchema, idSchema } from "../values/schemas.js";
import { keepAllocations } from "./allocations.js";
import { createBag } from "./bags.js";
import { addBatchEvent, listBatchIds } from "./batch.js";
import { batchWeightSchema } from "./batchSchemas.js";
import { getSentLines } from "./getSentLines.js";
import {
  createMovement,
  listMovements,
  supersedeMovement,
} from "./movements.js";
import { listShelfIds, readShelves } from "./shelves.js";

const MAX_STATEMENTS = 200;

const hasWeight = ({ kg }) => isPositive(kg);

/**
 * The batches that a packer chose. One without `kg` fills the rest of its coffee,
 * and one with a `lineId` fills only that line.
 */
export const statementsSchema = createListSchema(
  z.object({
    batchId: idSchema,
    lineId: idSchema.optional(),
    kg: batchWeightSchema.optional(),
  }),
  MAX_STATEMENTS,
);

/** Loads what this module reads for `order`, which needs only `id` and `lines`. */
export async function readOrderStock(source, order, statements = []) {
  const { id, lines, sentLines = [], allocations = [] } = order;
  const readShelvesOf = (items) =>
    readShelves(
      source,
      items.map(({ productId }) => productId),
    );
  const batchIds = listBatchIds([...allocations, ...statements]);
  await Promise.all([
    readShelvesOf([...lines, ...sentLines, ...allocations]),
    source.load("roastedStock", batchIds).then(readShelvesOf),
    source.loadBy("movements", "ownerId", [id]),
  ]);
}

/** The `{lineId, productId, kg, bag}` of each coffee line; `productId` owns the stock. */
export function listRequirements(records, order) {
  return getSentLines(order).flatMap(({ id, productId, qty, grind }) => {
    const product = requireRecord(records, "products", productId);
    if (!product.isCoffee) return [];
    const kg = toKg(Big(getCoffeeKg(product)).times(qty));
    const bag = createBag(product, grind);
    return { lineId: id, productId: getStockProductId(product), kg, bag };
  });
}

/** One order's movements keep their sequence, whichever phones made them. */
function getNextMovementTime({ id, packedAt }, { records, at }) {
  const latestAt = listMovements(records, id).at(-1)?.at;
  return getTimeAfter(findLatestTime([latestAt, packedAt]), at);
}

/** The fields of the movement that packs `items`, which are requirements or allocations. */
function getPackFields(order, items, { records, roastery }) {
  const [{ productId }] = items;
  const packingDate = getZonedDate(order.packedAt, roastery);
  return {
    type: "pack",
    orderId: order.id,
    productId,
    shelfIds: listShelfIds(records, productId),
    at: order.packedAt,
    lines: sumKgBy(items, "lineId").map((line) => ({
      ...line,
      bag: items.find(({ lineId }) => lineId === line.lineId).bag ?? null,
    })),
    freshFrom: shiftDate(packingDate, -roastery.freshnessDays),
  };
}

/** The stated batches, each with the earliest packing that names it, for `voidBatch`. */
function markStatedBatches(records, statements, { packedAt }, shelfIds) {
  return statements.map(({ batchId }) => {
    const batch = requireRecord(records, "roastedStock", batchId);
    if (!shelfIds.includes(batch.productId)) {
      const message = `${batch.number ?? "This batch"} is another coffee`;
      throw new Refusal("wrong_coffee", message);
    }
    const firstStatedAt = getEarlierTime(
      batch.firstStatedAt ?? packedAt,
      packedAt,
    );
    return { ...batch, firstStatedAt };
  });
}

/** The records that pack `unpacked` from the batches of `statements`, or else the oldest. */
export function packOrder(unpacked, statements, context) {
  const { records } = context;
  const lines = unpacked.lines.map((line) => {
    const unitKg = getCoffeeKg(records.get("products", line.productId));
    return unitKg === line.unitKg ? line : { ...line, unitKg };
  });
  const packedAt = getNextMovementTime(unpacked, context);
  const order = { ...unpacked, lines, packedAt };
  const packs = [
    ...groupBy(
      listRequirements(records, order),
      (item) => item.productId,
    ).values(),
  ].map((items) => getPackFields(order, items, context));
  const shelfIds = packs.flatMap((pack) => pack.shelfIds);
  const batches = markStatedBatches(records, statements, order, shelfIds);
  const movements = packs.map((pack) => {
    const isOwn = (_, index) =>
      pack.shelfIds.includes(batches[index].productId);
    return createMovement(
      { ...pack, statements: statements.filter(isOwn) },
      context,
    );
  });
  return { orders: [order], roastedStock: batches, movements };
}

/** The records that draw a packed order's weight of a coffee again, by `statements`. */
export function restateOrder(order, productId, statements, context) {
  const { records } = context;
  const isOwn = (item) => item.productId === productId;
  const movements = listMovements(records, order.id).filter(isOwn);
  const previous = movements.findLast(({ type }) => type === "pack");
  // Without its pack, the order took what it held before any return.
  const items =
    movements[0]?.undo.allocations ?? order.allocations.filter(isOwn);
  const pack = previous ?? getPackFields(order, items, context);
  // The coffee may have gained a pack's shelf since.
  const shelfIds = [
    ...new Set([...pack.shelfIds, ...listShelfIds(records, productId)]),
  ];
  return {
    roastedStock: markStatedBatches(records, statements, order, shelfIds),
    movements: supersedeMovement(
      previous,
      { ...pack, shelfIds, statements },
      context,
    ),
  };
}

/** The records that put `items`, `{lineId, kg}` of `order`, back. `note` logs it on the batches. */
export function returnLines(order, items, context, note) {
  const { records } = context;
  const { id: orderId, allocations, packedAt } = order;
  const lines = subtractKgBy(allocations, items, "lineId").filter(hasWeight);
  const kept = keepAllocations(allocations, lines);
  const sumReturned = (field) =>
    subtractKgBy(allocations, kept, field).filter(hasWeight);
  const at = getNextMovementTime(order, context);
  const movements = sumReturned("productId").map(({ productId }) => {
    const shelfIds = listShelfIds(records, productId);
    const fields = { type: "return", orderId, productId, shelfIds, at, lines };
    return createMovement(fields, context);
  });
  const roastedStock = sumReturned("batchId").flatMap(({ batchId, kg }) => {
    const batch = note && records.get("roastedStock", batchId);
    const entry = { event: "returned", kg, note, packedAt };
    return batch ? addBatchEvent(batch, entry, context) : [];
  });
  return { roastedStock, movements };
}
