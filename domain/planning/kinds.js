import { createNewestFirstComparator } from "../records/comparators.js";
import { END_OF_TIME } from "../values/dates.js";

export const PLANNING_KINDS = {
  productionOrders: {
    noun: "load",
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
};
