import { normalizeCode } from "../codes/normalizeCode.js";
import { createNewestFirstComparator } from "../records/comparators.js";
import { END_OF_TIME } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";

export const PRODUCTION_KINDS = {
  productionOrders: {
    noun: "production order",
    audience: "user",
    compare: createNewestFirstComparator("roastDate"),
    computedKeys: {
      activeKey: ({ state, productId }) =>
        state === "done" ? null : productId,
      retentionKey: ({ state, roastDate }) =>
        state === "done" ? roastDate : END_OF_TIME,
    },
    childTables: { inputs: ["production_inputs", "production_order_id"] },
  },
  roastedStock: {
    noun: "batch",
    audience: "user",
    compare: createNewestFirstComparator("roastDate"),
    computedKeys: {
      numberKey: ({ number }) => number && normalizeCode(number),
      stockKey: ({ onHandKg, productId }) =>
        isPositive(onHandKg) ? productId : null,
      retentionKey: ({ onHandKg, roastDate }) =>
        isPositive(onHandKg) ? END_OF_TIME : roastDate,
    },
    childTables: {
      inputs: ["batch_inputs", "batch_id"],
      draws: ["batch_draws", "batch_id"],
      history: ["batch_events", "batch_id"],
    },
  },
};
