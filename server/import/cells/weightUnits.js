import { KG_PER_PACK_MEASURE } from "@drumside/domain/products/units.js";

export const KG_PER_UNIT = { ...KG_PER_PACK_MEASURE, t: "1000" };

const UNIT_PATTERNS = Object.entries({
  kg: /^(kg|kilo|kilogram(me?)?)s?$/,
  lb: /^((lb|pound)s?|#)$/,
  g: /^(g|gr|gram(me?)?s?)$/,
  oz: /^(oz|ounces?)$/,
  t: /^(t|mt|tonnes?)$/,
});

/** The key of KG_PER_UNIT that a lower-case word spells, if any. */
export function findWeightUnit(word) {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

export const isWeightHeader = ({ words }) =>
  words.includes("weight") || Boolean(findHeaderUnit(words));

/** The last unit among a header's `words`, which may be joined as in "ONHANDKG". */
export function findHeaderUnit(words) {
  return (
    words.map(findWeightUnit).findLast(Boolean) ??
    words.at(-1)?.match(/(kg|lb)s?$/)?.[1]
  );
}
