import { createNewestFirstComparator } from "../records/comparators.js";

const DATED_KIND = {
  audience: "user",
  compare: createNewestFirstComparator("date"),
  getActivityKey: ({ date }) => date,
};

export const QUALITY_KINDS = {
  cuppings: { ...DATED_KIND, noun: "cupping" },
  analyses: { ...DATED_KIND, noun: "analysis" },
};
