import { isPositive } from "@drumside/domain/values/decimal.js";

/** What a margin leaves out because its cost is unknown, or null. */
export function describeUncosted(figures, { formatMoney, formatWeight }) {
  const { uncostedSales, salesBeforePackaging, untracedKg, uncostedKg } =
    figures;
  const parts = [
    isPositive(uncostedSales) && `${formatMoney(uncostedSales)} of sales`,
    isPositive(untracedKg) && `${formatWeight(untracedKg)} untraced`,
    isPositive(uncostedKg) && `${formatWeight(uncostedKg)} without a cost`,
    isPositive(salesBeforePackaging) &&
      `the packaging of ${formatMoney(salesBeforePackaging)} of sales, whose cost is missing`,
  ].filter(Boolean);
  return parts.length > 0 ? `Not in the margin: ${parts.join(", ")}.` : null;
}
