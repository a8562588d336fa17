import { ROASTERY_BILLING_DEFAULTS } from "../invoicing/billingFields.js";
import { createTextComparator } from "../records/comparators.js";

export const TEAM_KINDS = {
  roasteries: {
    noun: "roastery",
    audience: "user",
    compare: createTextComparator("name"),
    upgradeRecord: (roastery) => ({
      pastTimeZones: [],
      deliveryCharge: null,
      features: [],
      separateEntryIds: [],
      ...ROASTERY_BILLING_DEFAULTS,
      ...roastery,
    }),
  },
  users: {
    noun: "team member",
    audience: "user",
    compare: createTextComparator("name"),
    hasRoasteryId: true,
  },
};
