import { createTextComparator } from "../records/comparators.js";

export const TEAM_KINDS = {
  roasteries: {
    noun: "roastery",
    audience: "user",
    compare: createTextComparator("name"),
    upgradeRecord: (roastery) => ({
      pastTimeZones: [],
      deliveryCharge: null,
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
