import {
  isInvoiceOpen,
  isOverdue,
} from "@drumside/domain/invoicing/balances.js";
import { hasFailedMail } from "@drumside/domain/invoicing/documentMail.js";
import { getDocumentTitle } from "@drumside/domain/invoicing/kinds.js";
import { useCallback, useMemo } from "react";
import ChipRow from "../../components/ChipRow.js";
import EmptyState from "../../components/EmptyState.js";
import NoResults from "../../components/NoResults.js";
import StackScreen from "../../components/screen/StackScreen.js";
import SearchBar from "../../components/SearchBar.js";
import {
  defineColumn,
  defineNumberColumn,
} from "../../components/table/columns.js";
import Table from "../../components/table/Table.js";
import { useIsTableWidth } from "../../components/table/useIsTableWidth.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecords } from "../../hooks/useRecords.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { joinDetails } from "../../utils/joinDetails.js";
import RecordCards from "../backOffice/lists/RecordCards.js";
import { useFilteredRows } from "../backOffice/lists/useFilteredRows.js";
import EarlierInvoicesButton from "./EarlierInvoicesButton.js";
import InvoicePills from "./InvoicePills.js";

const listOrderNumbers = ({ orders }) =>
  orders
    .map(({ number, poNumber }) =>
      poNumber ? `${number} (${poNumber})` : number,
    )
    .join(", ");

function createLayout({ formatMoney, formatCalendarDate, today }, customers) {
  const getName = ({ customerId }) =>
    customers.byId.get(customerId)?.name ?? "";
  const dateOptions = { formatValue: formatCalendarDate, flex: 0.8 };
  return {
    columns: [
      defineColumn("Number", getDocumentTitle),
      defineColumn("Customer", getName, { flex: 1.8 }),
      defineColumn("Orders", listOrderNumbers, { flex: 1.4 }),
      defineColumn("Date", ({ date }) => date, dateOptions),
      defineColumn("Due", ({ dueDate }) => dueDate, dateOptions),
      defineNumberColumn("Total", ({ grossTotal }) => grossTotal, formatMoney),
      defineNumberColumn("Owed", ({ balance }) => balance, formatMoney),
    ],
    describeCard: (invoice) => ({
      title: getDocumentTitle(invoice),
      value: formatMoney(invoice.grossTotal),
      subtitle: joinDetails(getName(invoice), formatCalendarDate(invoice.date)),
    }),
    filters: {
      All: () => true,
      Open: isInvoiceOpen,
      Overdue: (invoice) => isOverdue(invoice, today),
      "E-mail failed": hasFailedMail,
    },
  };
}

export default function InvoiceListScreen({ navigation }) {
  const isWide = useIsTableWidth();
  const format = useFormat();
  const invoices = useRecords("invoices");
  const customers = useWorkspace(({ tables }) => tables.customers);
  const layout = useMemo(
    () => createLayout(format, customers),
    [format, customers],
  );
  const { rows, setQuery, chipProps } = useFilteredRows(
    invoices,
    layout.columns,
    layout.filters,
  );
  const openInvoice = useCallback(
    ({ id }) => navigation.navigate("InvoiceDetail", { invoiceId: id }),
    [navigation],
  );
  const List = isWide ? Table : RecordCards;
  return (
    <StackScreen
      title="All invoices"
      hasOwnScroll
      isWide={isWide}
      toolbar={
        <>
          <SearchBar
            placeholder="Number, customer or order"
            onSearch={setQuery}
          />
          <ChipRow label="Filter" {...chipProps} />
          <EarlierInvoicesButton />
        </>
      }
    >
      <List
        {...layout}
        rows={rows}
        Pills={InvoicePills}
        onRowPress={openInvoice}
        empty={
          invoices.length > 0 ? (
            <NoResults noun="invoices" />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title="No recent invoices"
              message="Ship an order, and it is ready to invoice."
            />
          )
        }
      />
    </StackScreen>
  );
}
