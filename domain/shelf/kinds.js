import { normalizeCode } from "../codes/normalizeCode.js";
import {
  compareIds,
  createNewestFirstComparator,
} from "../records/comparators.js";
import { END_OF_TIME, findLatestTime } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";

/** Sorts the batches of a coffee from the oldest. */
export const getAgeKey = ({ roastDate, stockedAt, id }) =>
  `${roastDate} ${stockedAt} ${id}`;

/** Sorts movements by time. At one instant, a batch enters or is voided before it is used. */
export const getTimeKey = ({ at, type, originalId }) =>
  `${at} ${["entry", "void"].includes(type) ? 0 : 1} ${originalId}`;

/** Each shelf has a list of movements. This one has those that touch several shelves. */
export const SHARED_LIST = "shared";

const upgradeBatch = ({ draws = [], ...batch }) => ({
  stockedAt: batch.roastedAt ?? batch.history[0].at,
  roastedAfter: null,
  roastedBefore: null,
  firstStatedAt: null,
  countedAt:
    batch.history.findLast(({ event }) => event === "counted")?.at ?? null,
  emptiedAt: findLatestTime(draws.map(({ packedAt }) => packedAt)),
  differenceKg: "0.000",
  isHeld: false,
  isRejected: false,
  bags: [],
  returns: [],
  holds: [],
  parts: [],
  ...batch,
});

export const SHELF_KINDS = {
  roastedStock: {
    noun: "batch",
    audience: "user",
    compare: createNewestFirstComparator("roastDate"),
    computedKeys: {
      numberKey: ({ number }) => number && normalizeCode(number),
      stockKey: (batch) =>
        isPositive(batch.onHandKg)
          ? `${batch.productId} ${getAgeKey(batch)}`
          : null,
      baggedKey: ({ bags, productId }) => (bags.length > 0 ? productId : null),
      // An empty batch that is held can still be holding its blends.
      retentionKey({ onHandKg, differenceKg, isHeld, isRejected, roastDate }) {
        const isOpen =
          [onHandKg, differenceKg].some(isPositive) || (isHeld && !isRejected);
        return isOpen ? END_OF_TIME : roastDate;
      },
    },
    multiEntryKeys: {
      partId: ({ parts }) => parts.map(({ batchId }) => batchId),
    },
    childTables: {
      inputs: ["batch_inputs", "batch_id"],
      parts: ["batch_parts", "blend_id"],
      history: ["batch_events", "batch_id"],
    },
    upgradeRecord: upgradeBatch,
  },
  shelves: { noun: "shelf", audience: "device", compare: compareIds },
  movements: {
    noun: "movement",
    audience: "server",
    compare: compareIds,
    computedKeys: {
      listKey(movement) {
        const { shelfIds, isSuperseded } = movement;
        const listId = shelfIds.length > 1 ? SHARED_LIST : shelfIds[0];
        return isSuperseded ? null : `${listId} ${getTimeKey(movement)}`;
      },
    },
  },
};
