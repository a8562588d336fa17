import { createNewestFirstComparator } from "../records/comparators.js";

const compare = createNewestFirstComparator("date");

export const QUALITY_KINDS = {
  cuppings: { noun: "cupping", audience: "user", compare },
  analyses: { noun: "analysis", audience: "user", compare },
};
