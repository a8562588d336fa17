import { Big, sumDecimals } from "@drumside/domain/values/decimal.js";

/**
 * Divides `amount` in proportion to `weights`, into Bigs of whole cents that add up
 * to it. The cents that rounding down leaves go to the largest remainders.
 */
export function shareAmount(amount, weights) {
  const totalWeight = sumDecimals(weights);
  if (totalWeight.eq(0)) return weights.map(() => Big(0));
  const cents = Big(amount).times(100).round();
  const exactShares = weights.map((weight) =>
    cents.times(weight).div(totalWeight),
  );
  const shares = exactShares.map((share) => share.round(0, Big.roundDown));
  const leftCents = cents.minus(sumDecimals(shares));
  const getRemainder = (index) => exactShares[index].minus(shares[index]).abs();
  const indexes = [...shares.keys()]
    .sort((left, right) => getRemainder(right).cmp(getRemainder(left)))
    .slice(0, leftCents.abs().toNumber());
  return shares.map((share, index) =>
    share.plus(indexes.includes(index) ? leftCents.cmp(0) : 0).div(100),
  );
}
