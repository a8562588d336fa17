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
