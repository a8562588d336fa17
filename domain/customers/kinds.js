import { normalizeCode } from "../codes/normalizeCode.js";
import { CUSTOMER_BILLING_DEFAULTS } from "../invoicing/billingFields.js";
import {
  compareIds,
  createNewestFirstComparator,
  createTextComparator,
} from "../records/comparators.js";
import { END_OF_TIME, findLatestTime } from "../values/dates.js";
import { getPairKey } from "./customerPrices.js";

export const CUSTOMER_KINDS = {
  customers: {
    noun: "customer",
    audience: "user",
    compare: createTextComparator("name"),
    computedKeys: { codeKey: ({ code }) => normalizeCode(code) },
    hasRoasteryId: true,
    upgradeRecord: (customer) => ({
      mergedIntoId: null,
      ...CUSTOMER_BILLING_DEFAULTS,
      round: null,
      stopNumber: null,
      doorNote: null,
      ...customer,
    }),
  },
  interactions: {
    noun: "interaction",
    audience: "user",
    compare: createNewestFirstComparator("occurredAt"),
    // A trace lists the complaints about a batch, whatever their age.
    getRetentionKey: ({ batchId, occurredAt, createdAt }) =>
      batchId ? END_OF_TIME : findLatestTime([occurredAt, createdAt]),
    upgradeRecord: (interaction) => ({ batchId: null, ...interaction }),
  },
  customerPrices: {
    noun: "customer price",
    audience: "user",
    compare: compareIds,
    computedKeys: { pairKey: getPairKey },
  },
};
