import { Big } from "./decimal.js";

const NUMBER_PATTERNS = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

// Arabic, Persian and full-width digits; the last hex digit is the value.
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const DIRECTION_MARK = /[\u061c\u200e\u200f]/g;

/** NFKC of the whole text would read "5²" as 52. */
function convertToAscii(text, decimalSeparator) {
  return text
    .replace(NON_ASCII_DIGIT, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[．，－＋]/g, (symbol) => symbol.normalize("NFKC"))
    .replace(DIRECTION_MARK, "")
    .replace(/[\s\u066c]/g, " ")
    .replace("\u066b", decimalSeparator);
}

/** Parses `text` with exactly this decimal separator; null if it does not fit. */
export function parseWithSeparator(text, decimalSeparator) {
  const normalized = convertToAscii(text, decimalSeparator).trim();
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
