import { Refusal } from "../../changes/Refusal.js";
import { getCoffeeKg, getStockProductId } from "../../products/coffee.js";
import { requireRecord } from "../../records/guards.js";
import { groupBy, listDistinct } from "../../values/collections.js";
import { getTimeAfter, getZonedDate, shiftDate } from "../../values/dates.js";
import { Big, toKg } from "../../values/decimal.js";
import { sumKgBy } from "../../values/kg.js";
import { createBag } from "../bags.js";
import { listBatchIds } from "../batch.js";
import { getSentLines } from "../getSentLines.js";
import { listShelfIds, readShelves } from "../shelves.js";
import { listReturns } from "./allocations.js";
import {
  createMovement,
  listMovements,
  supersedeMovement,
} from "./movements.js";

const groupByCoffee = (items) => [...groupBy(items, (item) => item.productId)];

/** Loads what this module reads for `order`, which needs only `id` and `lines`. */
export async function readOrderStock(source, order, statements = []) {
  const { id, lines, sentLines = [], allocations = [] } = order;
  const batchIds = listBatchIds([...allocations, ...statements]);
  const items = [...lines, ...sentLines, ...allocations];
  const productIds = items.map(({ productId }) => productId);
  await Promise.all([
    readShelves(source, productIds),
    source.load("roastedStock", batchIds),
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

function buildPack({ id: orderId, packedAt: at }, productId, lines, context) {
  const { records, roastery } = context;
  const shelfIds = listShelfIds(records, productId);
  const date = getZonedDate(at, roastery);
  const freshFrom = shiftDate(date, -roastery.freshnessDays);
  return { type: "pack", orderId, productId, shelfIds, at, lines, freshFrom };
}

/** The records that give each of `packs` the `statements` about its coffee. */
function statePacks(packs, statements, context, previous) {
  const isOnShelf = ({ shelfIds }, batch) => shelfIds.includes(batch.productId);
  const batches = statements.map(({ batchId }) => {
    const batch = requireRecord(context.records, "roastedStock", batchId);
    const pack = packs.find((item) => isOnShelf(item, batch));
    if (!pack) {
      const message = `${batch.number ?? "This batch"} is another coffee`;
      throw new Refusal("wrong_coffee", message);
    }
    const isFirst = !batch.firstStatedAt || pack.at < batch.firstStatedAt;
    return isFirst ? { ...batch, firstStatedAt: pack.at } : batch;
  });
  const movements = packs.flatMap((pack) => {
    const own = statements.filter((_, index) =>
      isOnShelf(pack, batches[index]),
    );
    return supersedeMovement(previous, { ...pack, statements: own }, context);
  });
  return { roastedStock: batches, movements };
}

/** The records that pack `unpacked` from the batches of `statements`, or else the oldest. */
export function packOrder(unpacked, statements, context) {
  const { records, at } = context;
  // It follows the order's last return, whichever phone made that.
  const returnedAt = listMovements(records, unpacked.id).at(-1)?.at;
  const order = { ...unpacked, packedAt: getTimeAfter(returnedAt, at) };
  const packs = groupByCoffee(listRequirements(records, order)).map(
    ([productId, lines]) => buildPack(order, productId, lines, context),
  );
  return { orders: [order], ...statePacks(packs, statements, context) };
}

/** The records that draw a packed order's weight of a coffee again, by `statements`. */
export function restateOrder(order, productId, statements, context) {
  const isOwn = (item) => item.productId === productId;
  const movements = listMovements(context.records, order.id).filter(isOwn);
  const previous = movements.findLast(({ type }) => type === "pack");
  // Without its pack, the order took what it held before any return.
  const held =
    movements[0]?.undo.allocations ?? order.allocations.filter(isOwn);
  const requirements = listRequirements(context.records, order);
  const lines = sumKgBy(held, "lineId").map((line) => ({
    ...requirements.find(({ lineId }) => lineId === line.lineId),
    ...line,
  }));
  const current = buildPack(order, productId, lines, context);
  const pack = previous ?? current;
  // The coffee may have gained a pack size's shelf since.
  const shelfIds = listDistinct([...pack.shelfIds, ...current.shelfIds]);
  return statePacks([{ ...pack, shelfIds }], statements, context, previous);
}

/** The records that put `items`, `{lineId, kg}` of `order`, back. `note` logs it on the batches. */
export function returnLines(order, items, context, note = null) {
  const at = getTimeAfter(order.packedAt, context.at);
  const fields = { type: "return", orderId: order.id, at, note };
  const returns = listReturns(order.allocations, items);
  const movements = groupByCoffee(returns).map(([productId, own]) => {
    const shelfIds = listShelfIds(context.records, productId);
    const lines = sumKgBy(own, "lineId");
    return createMovement({ ...fields, productId, shelfIds, lines }, context);
  });
  return { movements };
}
