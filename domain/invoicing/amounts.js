import { groupBy, memoize } from "../values/collections.js";
import { Big, sumDecimals, toMoney } from "../values/decimal.js";

export const ZERO_AMOUNT = "0.00";

/** 0 for a currency without minor units, and otherwise the 2 that amounts have. */
export const getDecimalPlaces = memoize((currency) => {
  const format = new Intl.NumberFormat("en", { style: "currency", currency });
  return Math.min(format.resolvedOptions().maximumFractionDigits, 2);
});

export const roundAmount = (value, decimalPlaces) =>
  toMoney(Big(value).round(decimalPlaces));

export const addAmounts = (left, right) => toMoney(Big(left).plus(right));

export const subtractAmounts = (left, right) => toMoney(Big(left).minus(right));

export const negateAmount = (amount) => subtractAmounts(0, amount);

export const isZero = (amount) => Number(amount) === 0;

export const sumAmounts = (items, field) =>
  toMoney(sumDecimals(items.map((item) => item[field])));

export const calculateTax = (netAmount, ratePct, decimalPlaces) =>
  roundAmount(Big(netAmount).times(ratePct).div(100), decimalPlaces);

/** The `{ratePct, netAmount}` of each rate in `lines`, from the lowest. */
export function sumByRate(lines) {
  const taxedLines = lines.filter(({ taxRatePct }) => taxRatePct !== null);
  return [...groupBy(taxedLines, ({ taxRatePct }) => taxRatePct)]
    .map(([ratePct, group]) => ({
      ratePct,
      netAmount: sumAmounts(group, "netAmount"),
    }))
    .sort((left, right) => Big(left.ratePct).cmp(right.ratePct));
}

/** Rounds once for each rate (EN 16931, BR-CO-17). */
export const calculateTaxes = (lines, decimalPlaces) =>
  sumByRate(lines).map((tax) => ({
    ...tax,
    taxAmount: calculateTax(tax.netAmount, tax.ratePct, decimalPlaces),
  }));

export function calculateTotals({ lines, taxes }) {
  const netTotal = sumAmounts(lines, "netAmount");
  const taxTotal = sumAmounts(taxes, "taxAmount");
  return { netTotal, taxTotal, grossTotal: addAmounts(netTotal, taxTotal) };
}
