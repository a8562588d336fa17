import { normalizeCode } from "../codes/normalizeCode.js";
import { CUSTOMER_BILLING_DEFAULTS } from "../invoicing/billingFields.js";
import {
  compareIds,
  createNewestFirstComparator,
  createTextComparator,
} from "../records/comparators.js";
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
    upgradeRecord: (interaction) => ({ batchId: null, ...interaction }),
  },
  customerPrices: {
    noun: "customer price",
    audience: "user",
    compare: compareIds,
    computedKeys: { pairKey: getPairKey },
  },
};
