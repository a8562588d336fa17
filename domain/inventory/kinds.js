import { normalizeCode } from "../codes/normalizeCode.js";
import {
  createNewestFirstComparator,
  createTextComparator,
} from "../records/comparators.js";
import { getLotMonthKey } from "./getLotMonthKey.js";

export const INVENTORY_KINDS = {
  lots: {
    noun: "lot",
    audience: "user",
    compare: createTextComparator("code"),
    computedKeys: { codeKey: ({ code }) => normalizeCode(code) },
    upgradeRecord: (lot) => ({
      stockChangedAt: lot.countTimes.at(-1) ?? null,
      isArrivalAssumed: false,
      openingCorrections: [],
      openingCostPerKg: lot.costPerKg,
      costEvents: [],
      costCorrections: [],
      ...lot,
    }),
  },
  adjustments: {
    noun: "adjustment",
    audience: "user",
    compare: createNewestFirstComparator("createdAt"),
    computedKeys: {
      retentionKey: ({ createdAt }) => createdAt,
      lotMonthKey: ({ lotId, createdAt }) => getLotMonthKey(lotId, createdAt),
    },
    upgradeRecord: (adjustment) => ({
      costPerKg: null,
      freight: null,
      correctsId: null,
      ...adjustment,
    }),
  },
};
