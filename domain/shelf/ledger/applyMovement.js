import { subtractKg, sumKg, sumKgBy } from "../../values/kg.js";
import { getBagCount, getLooseKg, toStock, weighBags } from "../bags.js";
import { listDrawingOrders } from "../batch.js";
import { listReturns, setAllocations } from "./allocations.js";
import { addStock, findBatch, negateStock, setBalance } from "./balances.js";
import { drawLines } from "./drawLines.js";

// A `step` is `{shelf, movement, undo}`. `shelf` is an overlay of the records,
// and `undo` collects the values that the movement replaces there.

/** What the books have where a count looks: in one kind of bag, or else loose. */
function getBookedKg({ shelf, movement: { bag, at } }, batch) {
  if (bag) return weighBags(bag, getBagCount(batch.bags, bag));
  // No replay has reverted what 1.0.0 moved since.
  const migrated = shelf
    .findBy("movements", "ownerId", batch.id)
    .filter((item) => item.type === "migrated" && item.at > at);
  const signedLooseKg = subtractKg(getLooseKg(batch), batch.differenceKg);
  return subtractKg(signedLooseKg, sumKg(migrated));
}

function applyCount(step) {
  const { batchId, kg, bag, at } = step.movement;
  const batch = findBatch(step.shelf, batchId);
  if (!batch || (!bag && at < batch.stockedAt)) return;
  const foundKg = subtractKg(kg, getBookedKg(step, batch));
  addStock(step, toStock({ batchId, kg: foundKg, bag }));
}

function replaceAllocations(shelf, { orderId, productId }, allocations) {
  const order = shelf.get("orders", orderId);
  const kept = order.allocations.filter((item) => item.productId !== productId);
  shelf.put("orders", setAllocations(order, [...kept, ...allocations]));
}

function logReturn(step, { batchId, kg }) {
  const { note, userId, at } = step.movement;
  const batch = findBatch(step.shelf, batchId);
  if (!batch || !note) return;
  const entry = { kg, note, userId, at };
  setBalance(step, batch, { returns: [...batch.returns, entry] });
}

/** A pack first returns all that its order has of the coffee, which is usually nothing. */
function changeOrder(step) {
  const { shelf, movement, undo } = step;
  const { type, orderId, productId, lines } = movement;
  const { allocations } = shelf.get("orders", orderId);
  const own = allocations.filter((item) => item.productId === productId);
  const returns = type === "pack" ? own : listReturns(own, lines);
  for (const stock of returns) addStock(step, stock);
  for (const stock of sumKgBy(returns, "batchId")) logReturn(step, stock);
  const result =
    type === "pack" ? drawLines(step) : [...own, ...returns.map(negateStock)];
  replaceAllocations(shelf, movement, result);
  undo.allocations = own;
}

/** An order that still holds a voided batch has no pack to replay, as in 1.0.0. */
function untraceOrders({ shelf, movement: { batchId } }) {
  const untraced = { batchId: null, isStated: false, bags: null };
  for (const order of listDrawingOrders(shelf, batchId)) {
    const allocations = order.allocations.map((item) =>
      item.batchId === batchId ? { ...item, ...untraced } : item,
    );
    shelf.put("orders", setAllocations(order, allocations));
  }
}

/** Bagging changes a batch's bags, and not its weight. */
const toBags = (movement) => ({ ...toStock(movement), kg: 0 });

/** By type. A "revision", "hold" or "release" has no rule, and only starts a replay. */
const RULES = {
  entry: (step) => addStock(step, toStock(step.movement)),
  writeOff: (step) => addStock(step, negateStock(toStock(step.movement))),
  bag: (step) => addStock(step, toBags(step.movement)),
  unbag: (step) => addStock(step, negateStock(toBags(step.movement))),
  count: applyCount,
  pack: changeOrder,
  return: changeOrder,
  void: untraceOrders,
};

export function applyMovement(shelf, movement) {
  const undo = { balances: {}, allocations: [] };
  if (movement.kg !== null) RULES[movement.type]?.({ shelf, movement, undo });
  shelf.put("movements", { ...movement, undo });
}

export function revertMovement(shelf, movement) {
  const { balances, allocations } = movement.undo;
  for (const [batchId, balance] of Object.entries(balances)) {
    const batch = findBatch(shelf, batchId);
    if (batch) shelf.put("roastedStock", { ...batch, ...balance });
  }
  if (movement.orderId) replaceAllocations(shelf, movement, allocations);
}
