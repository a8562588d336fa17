import { normalizeCode } from "../codes/normalizeCode.js";
import {
  compareIds,
  createNewestFirstComparator,
} from "../records/comparators.js";
import { END_OF_TIME } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";

/** Sorts the batches of a coffee from the oldest. */
export const getAgeKey = ({ roastDate, stockedAt, id }) =>
  `${roastDate} ${stockedAt} ${id}`;

/** Sorts movements by time. At one instant, a batch enters before it is used. */
export const getTimeKey = ({ at, type, originalId }) =>
  `${at} ${type === "entry" ? 0 : 1} ${originalId}`;

const upgradeBatch = (batch) => ({
  stockedAt: batch.roastedAt ?? batch.history[0].at,
  roastedAfter: null,
  roastedBefore: null,
  firstStatedAt: null,
  emptiedAt: null,
  differenceKg: "0.000",
  isHeld: false,
  isRejected: false,
  bags: [],
  parts: [],
  blends: [],
  ...batch,
  history: batch.history.map((entry) => ({
    bag: null,
    movementId: null,
    originalKg: null,
    isRemoved: false,
    ...entry,
  })),
});

export const SHELF_KINDS = {
  roastedStock: {
    noun: "batch",
    audience: "user",
    compare: createNewestFirstComparator("roastDate"),
    computedKeys: {
      numberKey: ({ number }) => number && normalizeCode(number),
      availableKey: (batch) =>
        isPositive(batch.onHandKg) && !batch.isHeld
          ? `${batch.productId} ${getAgeKey(batch)}`
          : null,
      baggedKey: ({ bags, productId }) => (bags.length > 0 ? productId : null),
      retentionKey: ({ onHandKg, differenceKg, roastDate }) =>
        [onHandKg, differenceKg].some(isPositive) ? END_OF_TIME : roastDate,
    },
    childTables: {
      inputs: ["batch_inputs", "batch_id"],
      parts: ["batch_parts", "blend_id"],
      draws: ["batch_draws", "batch_id"],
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
      timeKey: (movement) =>
        movement.isSuperseded ? null : getTimeKey(movement),
    },
  },
};
