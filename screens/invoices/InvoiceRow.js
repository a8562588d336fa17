import { isInvoiceOpen } from "@drumside/domain/invoicing/balances.js";
import { getDocumentTitle } from "@drumside/domain/invoicing/kinds.js";
import MenuRow from "../../components/MenuRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";
import InvoicePills from "./InvoicePills.js";

/** Shows the balance of an open invoice, and the total of any other. */
export default function InvoiceRow({ invoice, detail }) {
  const { formatMoney, formatCalendarDate } = useFormat();
  const { id, balance, grossTotal, dueDate } = invoice;
  return (
    <MenuRow
      title={getDocumentTitle(invoice)}
      subtitle={joinDetails(detail, `Due ${formatCalendarDate(dueDate)}`)}
      value={formatMoney(isInvoiceOpen(invoice) ? balance : grossTotal)}
      routeName="InvoiceDetail"
      params={{ invoiceId: id }}
    >
      <InvoicePills record={invoice} />
    </MenuRow>
  );
}
