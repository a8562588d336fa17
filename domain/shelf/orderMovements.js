import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { getCoffeeKg, getStockProductId } from "../products/coffee.js";
import { requireRecord } from "../records/guards.js";
import { compareStrings, groupBy } from "../values/collections.js";
import {
  findLatestTime,
  getEarlierTime,
  getTimeAfter,
  getZonedDate,
  shiftDate,
} from "../values/dates.js";
import { Big, toKg } from "../values/decimal.js";
import { sumKgBy } from "../values/kg.js";
import {
  createKgSchema,
  createListSchema,
  idSchema,
} from "../values/schemas.js";
import { createBag } from "./bags.js";
import { addBatchEvent } from "./batch.js";
import { getSentLines } from "./getSentLines.js";
import {
  createMovement,
  listMovements,
  supersedeMovement,
} from "./movements.js";
import { getStockProduct, listShelfIds, readShelves } from "./shelves.js";

const MAX_STATEMENTS = 200;

/**
 * The batches that a packer chose. One without `kg` fills the rest of its coffee,
 * and one with a `lineId` fills only that line.
 */
export const statementsSchema = createListSchema(
  z.object({
    batchId: idSchema,
    lineId: idSchema.optional(),
    kg: createKgSchema("Weight", {
      min: 0.001,
      max: MAX_ADJUSTMENT_KG,
    }).optional(),
  }),
  MAX_STATEMENTS,
);

/** Loads what this module reads for `order`, which needs only `id` and `lines`. */
export async function readOrderStock(source, order, statements = []) {
  const { id, lines, sentLines = [], allocations = [] } = order;
  const batchIds = [...allocations, ...statements].map(
    ({ batchId }) => batchId,
  );
  const [batches] = await Promise.all([
    source.load("roastedStock", batchIds),
    source.loadBy("movements", "orderId", [id]),
  ]);
  const items = [...lines, ...sentLines, ...allocations, ...batches];
  await readShelves(
    source,
    items.map(({ productId }) => productId),
  );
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
export function getNextMovementTime(order, { records, at }) {
  const movements = listMovements(records, "orderId", order.id);
  const times = movements.map((movement) => movement.at);
  return getTimeAfter(findLatestTime([...times, order.packedAt]), at);
}

function getPackFields(order, productId, items, { records, roastery }) {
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

/** The stated batches, each with the earliest packing that names it. */
function markStatedBatches(records, statements, { packedAt }, coffeeIds) {
  return statements.map(({ batchId }) => {
    const batch = requireRecord(records, "roastedStock", batchId);
    if (!coffeeIds.includes(getStockProduct(records, batch.productId).id)) {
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
  const itemsByCoffee = groupBy(
    listRequirements(records, order),
    ({ productId }) => productId,
  );
  const coffeeIds = [...itemsByCoffee.keys()];
  const batches = markStatedBatches(records, statements, order, coffeeIds);
  const movements = [...itemsByCoffee].map(([productId, items]) => {
    const fields = getPackFields(order, productId, items, context);
    fields.statements = statements.filter((_, index) =>
      fields.shelfIds.includes(batches[index].productId),
    );
    return createMovement(fields, context);
  });
  return { orders: [order], roastedStock: batches, movements };
}

/** The records that return what a packed `order` holds. `note` logs it on the batches. */
export function unpackOrder(order, context, note) {
  const { records } = context;
  const { id: orderId, allocations, packedAt } = order;
  const at = getNextMovementTime(order, context);
  const movements = sumKgBy(allocations, "productId").map(({ productId }) => {
    const shelfIds = listShelfIds(records, productId);
    const fields = { type: "return", orderId, productId, shelfIds, at };
    return createMovement(fields, context);
  });
  const roastedStock = sumKgBy(allocations, "batchId").flatMap(
    ({ batchId, kg }) => {
      const batch = note && records.get("roastedStock", batchId);
      const entry = { event: "returned", kg, note, packedAt };
      return batch ? addBatchEvent(batch, entry, context) : [];
    },
  );
  const unpacked = { ...order, packedAt: null, acceptedUntracedKg: "0.000" };
  return { orders: [unpacked], roastedStock, movements };
}

/** The movement that packed `order` last. One that is older than the ledger has none. */
export const findPack = (records, order, productId) =>
  listMovements(records, "orderId", order.id)
    .filter(({ type }) => type === "pack")
    .filter((movement) => movement.productId === productId)
    .sort((left, right) => compareStrings(left.at, right.at))
    .at(-1);

/** The records that draw a packed order's weight of a coffee again, by `statements`. */
export function restateOrder(order, productId, statements, context) {
  const { records } = context;
  const items = order.allocations.filter(
    (item) => item.productId === productId,
  );
  const previous = findPack(records, order, productId);
  const fields = previous ?? getPackFields(order, productId, items, context);
  const coffeeIds = [getStockProduct(records, productId).id];
  // The coffee may have gained a pack's shelf since.
  const shelfIds = [
    ...new Set([...fields.shelfIds, ...listShelfIds(records, productId)]),
  ];
  return {
    roastedStock: markStatedBatches(records, statements, order, coffeeIds),
    movements: supersedeMovement(
      previous,
      { ...fields, shelfIds, statements },
      context,
    ),
  };
}
