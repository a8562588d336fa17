import { isInvoicingSetUp } from "@drumside/domain/invoicing/billingFields.js";
import { listReadyOrders } from "@drumside/domain/invoicing/readyOrders.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import MenuCard from "../../components/MenuCard.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import InvoiceRow from "./InvoiceRow.js";

/** An order's invoice, or the way to one once it is ready. */
export default function OrderInvoiceCard({ order }) {
  const roastery = useRoastery();
  const { id: orderId, invoiceId, customerId } = order;
  const invoice = useRecord("invoices", invoiceId);
  const customer = useRecord("customers", customerId);
  if (!isInvoicingSetUp(roastery)) return null;
  if (invoice) {
    return (
      <Card>
        <DividedList>
          <InvoiceRow invoice={invoice} />
        </DividedList>
      </Card>
    );
  }
  const icon = "document-text-outline";
  if (invoiceId) {
    const link = {
      icon,
      title: "Its invoice",
      routeName: "InvoiceDetail",
      params: { invoiceId },
    };
    return <MenuCard links={[link]} />;
  }
  if (listReadyOrders([order], roastery).length === 0) return null;
  const link = {
    icon,
    title: "Invoice this order",
    subtitle:
      customer?.billingCycle === "month" &&
      "This customer is usually billed by month",
    routeName: "InvoiceOrder",
    params: { orderId },
  };
  return <MenuCard links={[link]} />;
}
