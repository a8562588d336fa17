import { z } from "zod";

/** The parts of the app that stay hidden until a roastery turns them on or uses them. */
export const FEATURE_NAMES = [
  "standingOrders",
  "rounds",
  "invoices",
  "buying",
  "bags",
  "blends",
];

export const featuresSchema = z
  .array(z.enum(FEATURE_NAMES, "This feature does not exist"))
  .max(FEATURE_NAMES.length);

/** Each feature is switched by itself. See mergeEdit.js. */
export const FEATURE_LISTS = {
  features: {
    splitList: (names) =>
      Object.fromEntries(
        FEATURE_NAMES.map((name) => [name, names.includes(name)]),
      ),
    joinParts: (parts) => FEATURE_NAMES.filter((name) => parts[name]),
  },
};
