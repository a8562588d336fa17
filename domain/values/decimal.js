import Big from "big.js";

// Records hold decimals as strings. Big rounds half up by default.

export { Big };

/** The exact weight, with at least 3 decimals. */
export function toKg(value) {
  const [whole, fraction = ""] = Big(value).toFixed().split(".");
  return `${whole}.${fraction.padEnd(3, "0")}`;
}

/** To whole grams, for a quotient or an estimate. */
export const roundKg = (value) => toKg(Big(value).round(3));

export const toMoney = (value) => Big(value).round(2).toFixed(2);

/** Unit prices have 2 to 4 decimals. */
export const toUnitPrice = (value) =>
  Big(value)
    .toFixed(4)
    .replace(/0{1,2}$/, "");

// The sign survives the conversion, which costs far less than parsing a Big.
export const isPositive = (value) => Number(value) > 0;

export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), Big(0));
}

/** `amount` as a percentage of `total`, to one decimal. */
export const calculatePct = (amount, total) =>
  Big(amount).times(100).div(total).round(1).toFixed();

/** Whether `value` is a number or a string in plain decimal notation. */
export const isDecimal = (value) => /^-?\d{1,30}(\.\d{1,30})?$/.test(value);

/** False if either value is not a decimal, such as unfinished form input. */
export const isEqualDecimal = (left, right) =>
  isDecimal(left) && isDecimal(right) && Big(left).eq(right);
