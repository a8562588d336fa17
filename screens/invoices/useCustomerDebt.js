import { negateAmount } from "@drumside/domain/invoicing/amounts.js";
import { summarizeBalances } from "@drumside/domain/invoicing/balances.js";
import { Big, isPositive } from "@drumside/domain/values/decimal.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordsWhere } from "../../hooks/useRecords.js";

/** What a customer owes, in words. `summary` is null if it is nothing. */
export function useCustomerDebt(customerId) {
  const { formatMoney, today } = useFormat();
  const invoices = useRecordsWhere("invoices", "customerId", customerId);
  const { owed, overdue } = summarizeBalances(invoices, today);
  const summariesBySign = {
    [-1]: `${formatMoney(negateAmount(owed))} in credit`,
    0: null,
    1: `Owes ${formatMoney(owed)}`,
  };
  return {
    summary: summariesBySign[Big(owed).cmp(0)],
    overdueText: isPositive(overdue) ? `${formatMoney(overdue)} overdue` : null,
  };
}
