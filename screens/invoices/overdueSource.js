import { sumAmounts } from "@drumside/domain/invoicing/amounts.js";
import {
  compareOldestFirst,
  isOverdue,
} from "@drumside/domain/invoicing/balances.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { statuses } from "../../theme/index.js";

/** Each customer's overdue invoices, oldest first. */
function listOverdueAccounts(records, { today }) {
  const invoices = records
    .list("invoices")
    .filter((invoice) => isOverdue(invoice, today))
    .sort(compareOldestFirst);
  return [...groupBy(invoices, ({ customerId }) => customerId).values()];
}

/** A source of "Needs a look", as screens/today/attentionSources.js describes. */
export const OVERDUE_INVOICES = {
  ...statuses.invoice.overdue,
  title: "Overdue invoices",
  listItems: listOverdueAccounts,
  describeItem(invoices, { records, format }) {
    const [{ customerId, dueDate }] = invoices;
    return {
      title: records.get("customers", customerId)?.name,
      subtitle: `${formatCount(invoices.length, "invoice")}, since ${format.formatCalendarDate(dueDate)}`,
      value: format.formatMoney(sumAmounts(invoices, "balance")),
      routeName: "CustomerAccount",
      params: { customerId },
    };
  },
};
