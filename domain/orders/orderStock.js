import { readOrderStock, unpackOrder } from "../shelf/orderMovements.js";
import { getShelfChangeTime } from "../shelf/shelves.js";
import { findLatestTime } from "../values/dates.js";
import { describeOrder } from "./orderIdentity.js";

const canMoveStock = (order) =>
  ["picking", "packed"].includes(order?.fulfillment);

/** Loads the order `id`, and what packing it or returning its stock reads. */
export async function readOrderWithStock(source, { id, batches }) {
  const [order] = await source.load("orders", [id]);
  if (canMoveStock(order)) await readOrderStock(source, order, batches);
  return order;
}

/** When the order `id`, or the shelf of any of its coffees, last changed. */
export function getPackingChangeTime(records, { id }) {
  const { lines = [], updatedAt, packedAt } = records.get("orders", id) ?? {};
  const productIds = lines.map(({ productId }) => productId);
  const shelfTime = getShelfChangeTime(records, productIds);
  return findLatestTime([updatedAt, packedAt, shelfTime]);
}

/** Like `getPackingChangeTime`, for a change that moves stock only at some steps. */
export function getStepChangeTime(records, { id }) {
  const order = records.get("orders", id);
  return canMoveStock(order)
    ? getPackingChangeTime(records, { id })
    : order?.updatedAt;
}

/** The records of a newly cancelled order, with the stock that it had packed. */
export function releaseStock(cancelled, context) {
  if (cancelled.fulfillment !== "packed") return { orders: [cancelled] };
  const note = `Cancelled ${describeOrder(context.records, cancelled.id)}`;
  return unpackOrder(cancelled, context, note);
}
