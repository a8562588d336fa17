import { listAccountEntries } from "@drumside/domain/invoicing/accountEntries.js";
import { negateAmount } from "@drumside/domain/invoicing/amounts.js";
import { isFullyCredited } from "@drumside/domain/invoicing/balances.js";
import { getDocumentTitle } from "@drumside/domain/invoicing/kinds.js";
import {
  payInvoice,
  refundInvoice,
} from "@drumside/domain/invoicing/payments.js";
import { Big, isPositive } from "@drumside/domain/values/decimal.js";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DetailList from "../../../components/DetailList.js";
import FigureStrip from "../../../components/FigureStrip.js";
import QueryResult from "../../../components/QueryResult.js";
import Row from "../../../components/Row.js";
import RowsCard from "../../../components/RowsCard.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords, useRecordsWhere } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { presets } from "../../../theme/index.js";
import FailedChanges from "../../sync/FailedChanges.js";
import AccountEntryRow from "../AccountEntryRow.js";
import DocumentLines from "../DocumentLines.js";
import InvoicePills from "../InvoicePills.js";
import PaymentSheet from "../PaymentSheet.js";
import { useLinkedInvoice } from "../useInvoiceQueries.js";
import DocumentLinksCard from "./DocumentLinksCard.js";
import SendCard from "./SendCard.js";

function InvoiceButtons({ invoice }) {
  const navigation = useNavigation();
  const openSheet = useSheet();
  const { id: invoiceId, balance } = invoice;
  const isCredit = Big(balance).lt(0);

  function recordPayment() {
    const { name: commandName } = isCredit ? refundInvoice : payInvoice;
    openSheet(PaymentSheet, { invoiceId, commandName });
  }

  return (
    <Row gap={10} isWrapping>
      {!isFullyCredited(invoice) && (
        <Button
          label="Credit"
          aria-label="Credit this invoice"
          variant="secondary"
          onPress={() => navigation.navigate("CreditNoteEditor", { invoiceId })}
          style={presets.grow}
        />
      )}
      {(isCredit || isPositive(balance)) && (
        <Button
          label={isCredit ? "Record refund" : "Record payment"}
          onPress={recordPayment}
          style={presets.grow}
        />
      )}
    </Row>
  );
}

/** Its credit notes, and its share of each payment. */
function useInvoiceEntries(invoiceId) {
  const creditNotes = useRecordsWhere("creditNotes", "invoiceId", invoiceId);
  const payments = useRecords("payments").flatMap((payment) => {
    const share = payment.allocations.find(
      (allocation) => allocation.invoiceId === invoiceId,
    );
    return share ? { ...payment, share } : [];
  });
  return listAccountEntries({ creditNotes, payments }).map((entry) =>
    entry.record.share
      ? { ...entry, amount: negateAmount(entry.record.share.amount) }
      : entry,
  );
}

export default function InvoiceDetailScreen({ route }) {
  const { invoiceId } = route.params;
  const { formatMoney, formatCalendarDate } = useFormat();
  const { invoice, query } = useLinkedInvoice(invoiceId);
  const entries = useInvoiceEntries(invoiceId);
  if (!invoice) {
    return (
      <StackScreen title="Invoice">
        <QueryResult query={query}>{() => null}</QueryResult>
      </StackScreen>
    );
  }
  const isCredit = Big(invoice.balance).lt(0);
  return (
    <StackScreen
      title={getDocumentTitle(invoice)}
      footer={<InvoiceButtons invoice={invoice} />}
    >
      <FailedChanges recordId={invoiceId} />
      <Card title={invoice.buyer.legalName}>
        <FigureStrip
          figures={{
            [isCredit ? "In credit" : "Owed"]: formatMoney(
              Big(invoice.balance).abs(),
            ),
            Total: formatMoney(invoice.grossTotal),
          }}
        />
        <DetailList
          details={{
            Date: formatCalendarDate(invoice.date),
            Due: formatCalendarDate(invoice.dueDate),
          }}
        />
        <InvoicePills record={invoice} />
      </Card>
      <SendCard kind="invoices" document={invoice} />
      <Card title="Lines">
        <DocumentLines document={invoice} />
      </Card>
      <RowsCard
        title="Payments and credits"
        items={entries}
        renderRow={(entry) => <AccountEntryRow key={entry.id} entry={entry} />}
      />
      <DocumentLinksCard document={invoice} />
    </StackScreen>
  );
}
