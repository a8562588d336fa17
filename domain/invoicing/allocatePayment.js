import { Big, isPositive, toMoney } from "../values/decimal.js";
import { addAmounts, isZero, sumAmounts } from "./amounts.js";
import { compareOldestFirst } from "./balances.js";

/**
 * Divides `amount` and any credit on `invoices` among those that are owed, from
 * the oldest. The newest invoice takes what is left over.
 */
export function allocatePayment(invoices, amount) {
  const sorted = [...invoices].sort(compareOldestFirst);
  const credits = sorted.filter(({ balance }) => Big(balance).lt(0));
  let remainder = Big(amount).minus(sumAmounts(credits, "balance"));
  const allocations = sorted.map(({ id, balance }) => {
    if (!isPositive(balance)) return { invoiceId: id, amount: balance };
    const share = toMoney(remainder.lt(balance) ? remainder : balance);
    remainder = remainder.minus(share);
    return { invoiceId: id, amount: share };
  });
  const last = allocations.at(-1);
  last.amount = addAmounts(last.amount, remainder);
  return allocations.filter((allocation) => !isZero(allocation.amount));
}
