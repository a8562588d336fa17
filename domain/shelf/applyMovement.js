import { addKg, subtractKg, sumKg } from "../values/kg.js";
import { keepAllocations, setAllocations } from "./allocations.js";
import { countWholeBags, getBagCount, weighBags } from "./bags.js";
import {
  addStock,
  findBatch,
  getSignedLooseKg,
  moveAllocation,
} from "./balances.js";
import { listDrawingOrders } from "./batch.js";
import { drawLines } from "./drawLines.js";

/** What 1.0.0 moved after the time `at`, which no replay repeats. */
const sumMigratedKg = (shelf, batchId, at) =>
  sumKg(
    shelf
      .findBy("movements", "ownerId", batchId)
      .filter((movement) => movement.type === "migrated" && movement.at > at),
  );

/** By type, `(movement, batch, shelf) =>` what it adds to the batch. `qty` is `kg` in bags. */
const STOCK_CHANGES = {
  entry: ({ kg }) => ({ kg }),
  writeOff: ({ kg, qty }) => ({ kg: subtractKg(0, kg), qty: -qty }),
  // What goes on the scale is the loose coffee.
  count: ({ kg, at }, batch, shelf) =>
    at >= batch.stockedAt && {
      kg: subtractKg(
        addKg(kg, sumMigratedKg(shelf, batch.id, at)),
        getSignedLooseKg(batch),
      ),
      isCount: true,
    },
  bag: ({ qty }) => ({ qty }),
  bagOpening: ({ qty }) => ({ qty: -qty }),
  bagCount({ bag, qty }, batch) {
    const addedQty = qty - getBagCount(batch.bags, bag);
    return { kg: weighBags(bag, addedQty), qty: addedQty, isCount: true };
  },
};

function changeStock(step) {
  const { type, batchId, kg, bag, at } = step.movement;
  const batch = findBatch(step.shelf, batchId);
  if (!batch || kg === null) return;
  const qty = bag ? countWholeBags(bag, kg) : 0;
  const change = STOCK_CHANGES[type]?.({ kg, bag, qty, at }, batch, step.shelf);
  if (change) addStock(step, batchId, { ...change, bag });
}

function replaceAllocations(shelf, { orderId, productId }, allocations) {
  const order = shelf.get("orders", orderId);
  const others = order.allocations.filter(
    (item) => item.productId !== productId,
  );
  shelf.put("orders", setAllocations(order, [...others, ...allocations]));
}

/** Returns what the order holds of the coffee, and then takes the movement's lines. */
function changeOrder(step) {
  const { shelf, movement, undo } = step;
  undo.allocations = shelf
    .get("orders", movement.orderId)
    .allocations.filter(({ productId }) => productId === movement.productId);
  for (const item of undo.allocations) moveAllocation(step, item, 1);
  if (movement.type === "pack") {
    replaceAllocations(shelf, movement, drawLines(step));
  } else {
    const kept = keepAllocations(undo.allocations, movement.lines);
    for (const item of kept) moveAllocation(step, item, -1);
    replaceAllocations(shelf, movement, kept);
  }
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

/** Applies one movement to `shelf`, and returns what `revertMovement` needs. */
export function applyMovement(shelf, movement) {
  const step = { shelf, movement, undo: { balances: {}, allocations: [] } };
  if (movement.orderId) changeOrder(step);
  else if (movement.type === "void") untraceOrders(step);
  else changeStock(step);
  return step.undo;
}

export function revertMovement(shelf, movement) {
  const { balances, allocations } = movement.undo;
  for (const [batchId, balance] of Object.entries(balances)) {
    const batch = findBatch(shelf, batchId);
    if (batch) shelf.put("roastedStock", { ...batch, ...balance });
  }
  if (movement.orderId) replaceAllocations(shelf, movement, allocations);
}
