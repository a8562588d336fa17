import { normalizeCode } from "../codes/normalizeCode.js";
import {
  createNewestFirstComparator,
  createTextComparator,
} from "../records/comparators.js";

export const BUYING_KINDS = {
  suppliers: {
    noun: "supplier",
    audience: "user",
    compare: createTextComparator("name"),
    computedKeys: { nameKey: ({ name }) => normalizeCode(name) },
  },
  contracts: {
    noun: "contract",
    audience: "user",
    compare: createTextComparator("code"),
    computedKeys: { codeKey: ({ code }) => normalizeCode(code) },
  },
  callOffs: {
    noun: "call-off",
    audience: "user",
    compare: createNewestFirstComparator("createdAt"),
  },
};
