import { Big } from "./decimal.js";

const NUMBER_PATTERNS = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

/** Parses `text` with exactly this decimal separator; null if it does not fit. */
export function parseWithSeparator(text, decimalSeparator) {
  // NFKC turns no-break spaces and full-width digits into ASCII.
  const normalized = text.normalize("NFKC").trim();
  const unsigned = normalized.replace(/^[-+−–] ?/, "");
  const match = unsigned.match(NUMBER_PATTERNS[decimalSeparator]);
  if (!match || !/\d/.test(unsigned)) return null;
  const [, integerPart, fractionPart] = match;
  const value = Big(`0${integerPart.replace(/\D/g, "")}.${fractionPart || 0}`);
  return (/^[-−–]/.test(normalized) ? value.neg() : value).toFixed();
}

/**
 * Parses a number as people type it into a decimal string, or null.
 * `decimalSeparator` only decides ambiguous text such as "1,250".
 */
export function parseTypedNumber(text, decimalSeparator) {
  const [preferred, other] = decimalSeparator === "," ? [",", "."] : [".", ","];
  return parseWithSeparator(text, preferred) ?? parseWithSeparator(text, other);
}

export function isAmbiguousNumber(text) {
  const withPoint = parseWithSeparator(text, ".");
  const withComma = parseWithSeparator(text, ",");
  return withPoint !== null && withComma !== null && withPoint !== withComma;
}
