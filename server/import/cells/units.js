import { KG_PER_PACK_MEASURE } from "@drumside/domain/products/units.js";
import _ from "lodash";

export const KG_PER_UNIT = { ...KG_PER_PACK_MEASURE, t: "1000" };

export const BAG_WORD = /^(bag|sack)s?$/i;
export const PERCENT_WORD = /^(%|pct|percent)$/;

const WEIGHT_WORDS = {
  kg: /^(kg|kilo|kilogram(me?)?)s?$/,
  lb: /^((lb|pound)s?|#)$/,
  g: /^(g|gr|gram(me?)?s?)$/,
  oz: /^(oz|ounces?)$/,
  t: /^(t|mt|tonnes?)$/,
};

// These codes are also English words that occur in headers.
const CURRENCY_CODES = new Set(
  _.without(Intl.supportedValuesOf("currency"), "ALL", "CUP", "TOP", "TRY"),
);

/** The key of KG_PER_UNIT that a lower-case word spells, if any. */
export const findWeightUnit = (word) =>
  _.findKey(WEIGHT_WORDS, (pattern) => pattern.test(word));

/** The last unit among a header's `words`, which may be joined as in "ONHANDKG". */
export const findHeaderUnit = (words) =>
  words.map(findWeightUnit).findLast(Boolean) ??
  words.at(-1)?.match(/(kg|lb)s?$/)?.[1];

/** Whether a word is a currency's sign or ISO 4217 code. */
export const isCurrency = (word) =>
  /^\p{Sc}$/u.test(word) || CURRENCY_CODES.has(word.toUpperCase());

/** Whether a header's word rules out a field with this `wrongUnit`. */
export const UNIT_TESTS = {
  weight: findWeightUnit,
  value: (word) => isCurrency(word) || PERCENT_WORD.test(word),
};

export const isUnitWord = (word) =>
  /^(in|per|l|ml)$/.test(word) || _.some(UNIT_TESTS, (test) => test(word));

function formatCurrency(currency, currencyDisplay) {
  const options = { style: "currency", currency, currencyDisplay };
  const parts = new Intl.NumberFormat("en", options).formatToParts(2);
  return _.find(parts, { type: "currency" }).value;
}

/** The lower-case signs, codes and names that can stand for the currency `code`. */
export const listCurrencySpellings = _.memoize((code) => {
  const sign = formatCurrency(code, "narrowSymbol");
  const plural = formatCurrency(code, "name").split(" ").at(-1);
  const signs = [sign, code + sign, sign + code, code.slice(0, 2) + sign];
  const names = [code, plural, plural.replace(/s$/, "")];
  return [...signs, ...names, formatCurrency(code, "symbol")].map(_.toLower);
});
