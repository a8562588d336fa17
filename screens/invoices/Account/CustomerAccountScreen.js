import { listAccountEntries } from "@drumside/domain/invoicing/accountEntries.js";
import { isInvoiceOpen } from "@drumside/domain/invoicing/balances.js";
import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import MenuCard from "../../../components/MenuCard.js";
import PagedList from "../../../components/PagedList.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecord, useRecordsWhere } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import FailedChanges from "../../sync/FailedChanges.js";
import AccountEntryRow from "../AccountEntryRow.js";
import BalanceCard from "../BalanceCard.js";
import PaymentSheet from "../PaymentSheet.js";
import { getBillingLink } from "../Settings/billingLinks.js";
import StatementCard from "./StatementCard.js";

export default function CustomerAccountScreen({ route }) {
  const openSheet = useSheet();
  const linked = useRecord("customers", route.params.customerId);
  const customerId = linked?.mergedIntoId ?? route.params.customerId;
  const customer = useRecord("customers", customerId);
  const invoices = useRecordsWhere("invoices", "customerId", customerId);
  const creditNotes = useRecordsWhere("creditNotes", "customerId", customerId);
  const payments = useRecordsWhere("payments", "customerId", customerId);
  if (!customer) return <MissingRecordScreen noun="customer" />;
  const entries = listAccountEntries({
    invoices,
    creditNotes,
    payments,
  }).reverse();

  function recordPayment() {
    openSheet(PaymentSheet, { customerId });
  }

  return (
    <StackScreen
      title={customer.name}
      footer={
        invoices.some(isInvoiceOpen) && (
          <Button label="Record payment" onPress={recordPayment} />
        )
      }
    >
      <FailedChanges recordId={customerId} />
      <BalanceCard label="Owes" invoices={invoices} />
      <Card title="Invoices and payments">
        {entries.length > 0 && (
          <PagedList
            items={entries}
            renderRow={(entry) => (
              <AccountEntryRow key={entry.id} entry={entry} />
            )}
          />
        )}
        <AppText variant="secondary">
          {`What is open, and the last ${RETENTION_DAYS} days, shows here. A statement goes further back.`}
        </AppText>
      </Card>
      <MenuCard links={[getBillingLink(customerId)]} />
      <StatementCard customerId={customerId} />
    </StackScreen>
  );
}
