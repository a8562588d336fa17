import { isInvoiceOpen } from "@drumside/domain/invoicing/balances.js";
import { isInvoicingSetUp } from "@drumside/domain/invoicing/billingFields.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import MenuCard from "../../../components/MenuCard.js";
import RowsCard from "../../../components/RowsCard.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecordSet, useRecordsWhere } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { useHasAdminAccess } from "../../backOffice/useHasAdminAccess.js";
import BalanceCard from "../BalanceCard.js";
import InvoiceRow from "../InvoiceRow.js";
import { SETTINGS_LINK } from "../Settings/billingLinks.js";
import { useReadyOrders } from "../useInvoiceQueries.js";
import EarlierOrdersNotice from "./EarlierOrdersNotice.js";
import RestoreNotice from "./RestoreNotice.js";
import UnsentInvoicesCard from "./UnsentInvoicesCard.js";

const LINKS = [
  {
    title: "All invoices",
    icon: "documents-outline",
    routeName: "InvoiceList",
  },
  {
    title: "Who owes what",
    icon: "hourglass-outline",
    routeName: "Reports",
    params: { section: "owed" },
  },
  {
    title: "For the accountant",
    icon: "calculator-outline",
    routeName: "AccountingExport",
  },
];

function Overview({ navigation }) {
  const hasAdminAccess = useHasAdminAccess();
  const records = useRecordSet();
  const readyCount = useReadyOrders().length;
  const newestFirst = useRecordsWhere("invoices", isInvoiceOpen, true);
  const openInvoices = [...newestFirst].reverse();
  return (
    <StackScreen
      title="Invoices"
      footer={
        <Button
          label={
            readyCount > 0
              ? `Invoice ${formatCount(readyCount, "shipped order")}`
              : "No orders to invoice"
          }
          disabled={readyCount === 0}
          onPress={() => navigation.navigate("InvoiceRun")}
        />
      }
    >
      <RestoreNotice />
      <BalanceCard label="Owed to you" invoices={openInvoices} />
      <EarlierOrdersNotice readyCount={readyCount} />
      <UnsentInvoicesCard invoices={openInvoices} />
      <MenuCard links={hasAdminAccess ? [...LINKS, SETTINGS_LINK] : LINKS} />
      <RowsCard
        title="Open invoices"
        items={openInvoices}
        renderRow={(invoice) => (
          <InvoiceRow
            key={invoice.id}
            invoice={invoice}
            detail={records.get("customers", invoice.customerId)?.name}
          />
        )}
      />
    </StackScreen>
  );
}

export default function InvoicesScreen({ navigation }) {
  const hasAdminAccess = useHasAdminAccess();
  if (isInvoicingSetUp(useRoastery())) {
    return <Overview navigation={navigation} />;
  }
  const setupAction = {
    label: "Set up invoicing",
    onPress: () => navigation.navigate("InvoiceSettings"),
  };
  const nextStep = hasAdminAccess
    ? "Start with your legal name and address."
    : "Ask an admin to set it up.";
  return (
    <StackScreen title="Invoices">
      <EmptyState
        icon="document-text-outline"
        title="Invoice what you ship"
        message={`Drumside writes the invoice from what was packed, and keeps track of who has paid. ${nextStep}`}
        action={hasAdminAccess && setupAction}
      />
    </StackScreen>
  );
}
