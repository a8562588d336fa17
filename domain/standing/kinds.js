import { createTextComparator } from "../records/comparators.js";

export const STANDING_KINDS = {
  standingOrders: {
    noun: "standing order",
    audience: "user",
    loadsAfterStart: true,
    compare: createTextComparator("startDate"),
    childTables: { lines: ["standing_order_lines", "standing_order_id"] },
  },
};
