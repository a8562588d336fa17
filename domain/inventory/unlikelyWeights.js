import { Big, isDecimal } from "../values/decimal.js";

// A jute bag holds up to 70 kg, and a shipping container about 21,000 kg.
const MAX_USUAL_KG = { bagWeightKg: 100, onHandKg: 25_000, openingKg: 25_000 };

/** The first field of `fields` that differs from `previous` and is probably a typo. */
export function findUnlikelyWeightField(fields, previous) {
  return Object.keys(MAX_USUAL_KG).find(
    (name) =>
      fields[name] !== previous[name] &&
      isDecimal(fields[name]) &&
      Big(fields[name]).gt(MAX_USUAL_KG[name]),
  );
}
