import { formatPoNumber } from "@drumside/domain/orders/orderIdentity.js";
import Card from "../../../components/Card.js";
import MenuRow from "../../../components/MenuRow.js";
import PagedList from "../../../components/PagedList.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { joinDetails } from "../../../utils/joinDetails.js";

/** The customer, the orders and, for a credit note, the invoice. */
export default function DocumentLinksCard({ document }) {
  const { formatCalendarDate } = useFormat();
  const { customerId, invoiceId, invoiceNumber, orders } = document;
  const customer = useRecord("customers", customerId);
  const links = [
    invoiceId && {
      icon: "document-text-outline",
      title: `Invoice ${invoiceNumber}`,
      routeName: "InvoiceDetail",
      params: { invoiceId },
    },
    {
      icon: "wallet-outline",
      title: customer.name,
      subtitle: "Invoices and payments",
      routeName: "CustomerAccount",
      params: { customerId },
    },
    ...orders.map(({ id, number, poNumber, shipDate }) => ({
      icon: "receipt-outline",
      title: number,
      subtitle: joinDetails(
        `Shipped ${formatCalendarDate(shipDate)}`,
        poNumber && formatPoNumber(poNumber),
      ),
      routeName: "OrderDetail",
      params: { orderId: id },
    })),
  ].filter(Boolean);
  return (
    <Card>
      <PagedList
        items={links}
        renderRow={(link) => <MenuRow key={link.title} {...link} />}
      />
    </Card>
  );
}
