import { Big, isPositive } from "../values/decimal.js";
import { getMinKg, subtractKg } from "../values/kg.js";
import { countWholeBags, getBagCount, weighBags } from "./bags.js";
import { addStock, findBatch, setHeld, setStock } from "./balances.js";
import { EMPTY_BALANCE, isVoided } from "./batch.js";
import { drawLines } from "./drawLines.js";
import { getSentLines } from "./getSentLines.js";

function setAllocations(shelf, { orderId, productId }, ownAllocations) {
  const order = shelf.get("orders", orderId);
  const getLineIndex = ({ lineId }) =>
    getSentLines(order).findIndex(({ id }) => id === lineId);
  const allocations = order.allocations
    .filter((allocation) => allocation.productId !== productId)
    .concat(ownAllocations)
    .sort((left, right) => getLineIndex(left) - getLineIndex(right));
  shelf.put("orders", { ...order, allocations });
}

/** Puts an allocation on the shelf with a `sign` of 1, and takes it off with -1. */
function moveAllocation(step, { batchId, kg, bags }, sign) {
  const { qty = 0, ...bag } = bags ?? {};
  const looseKg = Big(kg).minus(bags ? weighBags(bag, qty) : 0);
  addStock(step, batchId, {
    looseKg: looseKg.times(sign),
    bag: bags && bag,
    qty: qty * sign,
  });
}

/** The first `kg` of `allocation`, which starts with its bags. */
function trimAllocation(allocation, kg) {
  const { bags } = allocation;
  const qty = bags ? Math.min(bags.qty, countWholeBags(bags, kg)) : 0;
  return { ...allocation, kg, bags: qty > 0 ? { ...bags, qty } : null };
}

/** Takes back the first of `allocations`, up to the weight of each line that stays out. */
function keepAllocations(step, allocations) {
  return step.movement.lines.flatMap(({ lineId, kg: lineKg }) => {
    let missingKg = lineKg;
    return allocations
      .filter((allocation) => allocation.lineId === lineId)
      .flatMap((allocation) => {
        const kg = getMinKg(missingKg, allocation.kg);
        if (!isPositive(kg)) return [];
        missingKg = subtractKg(missingKg, kg);
        const kept = trimAllocation(allocation, kg);
        moveAllocation(step, kept, -1);
        return kept;
      });
  });
}

/** Returns what the order holds of the coffee, and then takes the movement's lines. */
function replaceAllocations(step) {
  const { shelf, movement, undo } = step;
  undo.allocations = shelf
    .get("orders", movement.orderId)
    .allocations.filter(({ productId }) => productId === movement.productId);
  for (const allocation of undo.allocations) {
    moveAllocation(step, allocation, 1);
  }
  const allocations =
    movement.type === "return"
      ? keepAllocations(step, undo.allocations)
      : drawLines(step);
  setAllocations(shelf, movement, allocations);
}

const removeLoose = (step, batch, { kg }) =>
  addStock(step, batch.id, { looseKg: Big(kg).neg() });

/** How many of a movement's bags the batch has. */
const countStockedBags = (batch, { bag, kg }) =>
  Math.min(countWholeBags(bag, kg), getBagCount(batch.bags, bag));

const BATCH_STEPS = {
  entry(step, batch, { kg, isHeld }) {
    if (isHeld) setHeld(step, batch, true);
    addStock(step, batch.id, { looseKg: kg });
  },
  // What goes on the scale is the loose coffee.
  count(step, batch, { kg, at }) {
    if (at >= batch.stockedAt) setStock(step, batch, { looseKg: kg });
  },
  writeOff: removeLoose,
  mix: removeLoose,
  hold: (step, batch) => setHeld(step, batch, true),
  release: (step, batch) => setHeld(step, batch, false),
  bag(step, batch, { bag, kg }) {
    const qty = countWholeBags(bag, kg);
    addStock(step, batch.id, { looseKg: Big(kg).neg(), bag, qty });
  },
  bagOpening(step, batch, movement) {
    const { bag } = movement;
    const qty = countStockedBags(batch, movement);
    addStock(step, batch.id, { looseKg: weighBags(bag, qty), bag, qty: -qty });
  },
  bagCount(step, batch, { bag, kg }) {
    const qty = countWholeBags(bag, kg) - getBagCount(batch.bags, bag);
    addStock(step, batch.id, { bag, qty });
  },
  // Bags that the books lack were filled from the loose coffee.
  bagWriteOff(step, batch, movement) {
    const { bag, kg } = movement;
    const qty = countStockedBags(batch, movement);
    const looseKg = subtractKg(weighBags(bag, qty), kg);
    addStock(step, batch.id, { looseKg, bag, qty: -qty });
  },
};

/** Applies one movement to `shelf`, and returns what `revertMovement` needs. */
export function applyMovement(shelf, movement) {
  const step = { shelf, movement, undo: { balances: {}, allocations: [] } };
  const batch = findBatch(shelf, movement.batchId);
  if (movement.orderId) replaceAllocations(step);
  else if (batch && movement.kg !== null) {
    BATCH_STEPS[movement.type](step, batch, movement);
  }
  return step.undo;
}

export function revertMovement(shelf, movement) {
  const { balances, allocations } = movement.undo;
  for (const [batchId, balance] of Object.entries(balances)) {
    const batch = shelf.get("roastedStock", batchId);
    const restored = isVoided(batch) ? EMPTY_BALANCE : balance;
    shelf.put("roastedStock", { ...batch, ...restored });
  }
  if (movement.orderId) setAllocations(shelf, movement, allocations);
}
