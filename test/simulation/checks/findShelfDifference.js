import { inspect, isDeepStrictEqual } from "node:util";
import { calculateShelf, readShelf } from "../../support/calculateShelf.js";

// At one instant, batches enter, are held and are released before anything else.
const RANKS = { entry: 0, hold: 1, release: 2 };

const getSortKey = ({ at, type, originalId }) =>
  `${at} ${RANKS[type] ?? 3} ${originalId}`;

function describeDifference(actual, expected) {
  for (const part of ["batches", "allocations"]) {
    const key = Object.keys({ ...actual[part], ...expected[part] }).find(
      (name) => !isDeepStrictEqual(actual[part][name], expected[part][name]),
    );
    if (key) {
      return `the shelf has ${inspect(actual[part][key])} for ${key}, and a plain pass over its movements ${inspect(expected[part][key])}`;
    }
  }
  return false;
}

/** Holds the server's batches and allocations against a plain pass over its movements. */
export function findShelfDifference(records) {
  const actual = readShelf(
    records.list("roastedStock"),
    records.list("orders"),
  );
  const batches = records
    .list("roastedStock")
    .filter(({ id }) => id in actual.batches)
    .map((batch) => ({
      ...batch,
      coffeeId: batch.productId,
      partIds: batch.parts.map(({ batchId }) => batchId),
      // A hold that was recorded with the roast has no movement.
      hasOwnHold: batch.history.some(
        ({ event, movementId }) => event === "held" && !movementId,
      ),
    }));
  const events = records
    .list("movements")
    .filter(({ isSuperseded, kg }) => !isSuperseded && kg !== null)
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))
    .map((movement) => ({
      ...movement,
      coffeeId: movement.productId,
      coffeeIds: movement.shelfIds,
    }));
  return describeDifference(actual, calculateShelf(batches, events));
}
