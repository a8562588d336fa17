import { isDeepStrictEqual } from "node:util";
import { calculateShelf, readShelf } from "../../support/calculateShelf.js";

const getSortKey = ({ at, type, originalId }) =>
  `${at} ${type !== "entry"} ${originalId}`;

/** Holds the server's batches and allocations against a plain pass over its movements. */
export function findShelfDifference(records) {
  const actual = readShelf(
    records.list("roastedStock"),
    records.list("orders"),
  );
  const batches = records
    .list("roastedStock")
    .filter(({ id }) => id in actual.batches)
    .map((batch) => ({ ...batch, coffeeId: batch.productId }));
  const events = records
    .list("movements")
    .filter(
      ({ isSuperseded, orderId, kg }) =>
        !isSuperseded && (orderId || kg !== null),
    )
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))
    .map((movement) => ({
      ...movement,
      coffeeId: movement.productId,
      coffeeIds: movement.shelfIds,
    }));
  const isEqual = isDeepStrictEqual(actual, calculateShelf(batches, events));
  return !isEqual && "the shelf differs from a plain pass over its movements";
}
