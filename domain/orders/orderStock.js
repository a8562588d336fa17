import { readOrderStock, returnLines } from "../shelf/ledger/orderMovements.js";
import { getShelfChangeTime } from "../shelf/shelves.js";
import { findLatestTime } from "../values/dates.js";
import { cancelFollowUp, readFollowUps } from "./followUp.js";
import { describeOrder } from "./orderIdentity.js";
import { calculateNetTotal } from "./orderLines.js";
import { listSubstitutes } from "./shortPacking.js";

const canMoveStock = (order) =>
  ["picking", "packed"].includes(order?.fulfillment);

/** Loads the order `input.id`, and what packing it or returning its stock reads. */
export async function readOrderWithStock(source, input) {
  const [order] = await source.load("orders", [input.id]);
  await readFollowUps(source, order);
  if (canMoveStock(order)) {
    const lines = [...order.lines, ...listSubstitutes(input)];
    await readOrderStock(source, { ...order, lines }, input.batches);
  }
  return order;
}

/** When the order `input.id`, or the shelf of any of its coffees, last changed. */
export function getPackingChangeTime(records, input) {
  const order = records.get("orders", input.id);
  if (!order) return undefined;
  const lines = [...order.lines, ...order.sentLines, ...listSubstitutes(input)];
  const productIds = lines.map(({ productId }) => productId);
  const shelfTime = getShelfChangeTime(records, productIds);
  return findLatestTime([order.updatedAt, order.packedAt, shelfTime]);
}

/** Like `getPackingChangeTime`, for a change that moves stock only at some steps. */
export function getStepChangeTime(records, input) {
  const order = records.get("orders", input.id);
  return canMoveStock(order)
    ? getPackingChangeTime(records, input)
    : order?.updatedAt;
}

/** The records that return a packed order's stock, and forget what went short. */
export function revertPacking(order, context, note) {
  const netTotal = calculateNetTotal(order.lines);
  const unpacked = {
    ...order,
    packedAt: null,
    acceptedUntracedKg: "0.000",
    shortLines: [],
    sentLines: [],
    netTotal,
  };
  return {
    ...returnLines(order, order.allocations, context, note),
    orders: [unpacked, ...cancelFollowUp(order, context)],
  };
}

/** The records of a newly cancelled order, with the stock that it had packed. */
export function releaseStock(cancelled, context) {
  if (cancelled.fulfillment !== "packed") {
    return { orders: [cancelled, ...cancelFollowUp(cancelled, context)] };
  }
  const verb = cancelled.replacedByOrderId ? "Changed" : "Cancelled";
  const note = `${verb} ${describeOrder(context.records, cancelled.id)}`;
  return revertPacking(cancelled, context, note);
}
