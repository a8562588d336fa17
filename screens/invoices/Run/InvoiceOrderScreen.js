import { findBillingObstacle } from "@drumside/domain/invoicing/readyOrders.js";
import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import FormScreen from "../../../components/form/FormScreen.js";
import MenuCard from "../../../components/MenuCard.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useRecord } from "../../../hooks/useRecords.js";
import ConnectionNotice from "../../transfer/ConnectionNotice.js";
import { getPreviewLink } from "../Settings/billingLinks.js";
import InvoiceDateCard from "./InvoiceDateCard.js";
import InvoicePreview from "./InvoicePreview.js";
import PreviewNotices from "./PreviewNotices.js";
import { useIssueForm } from "./useIssueForm.js";

function OrderPreview({ order, navigation }) {
  const { form, previewInvoice } = useIssueForm({
    getOrderLists: () => [[order]],
    onIssued: ([invoiceId]) =>
      navigation.replace("InvoiceDetail", { invoiceId }),
  });
  // While it is being issued, the order already shows as invoiced.
  const obstacle = !form.formState.isSubmitting && findBillingObstacle(order);
  const preview = obstacle
    ? { problem: obstacle.message }
    : previewInvoice([order]);
  return (
    <FormScreen
      form={form}
      title={`Invoice ${getOrderTitle(order)}`}
      submitLabel="Issue invoice"
      buttons={
        preview.problem ? <Button label="Issue invoice" disabled /> : undefined
      }
    >
      <ConnectionNotice activity="Issuing" />
      <PreviewNotices preview={preview} />
      {preview.draft && (
        <Card title="Preview">
          <InvoicePreview draft={preview.draft} />
        </Card>
      )}
      <InvoiceDateCard />
      <MenuCard links={[getPreviewLink(preview, order.customerId)]} />
    </FormScreen>
  );
}

export default function InvoiceOrderScreen({ navigation, route }) {
  const order = useRecord("orders", route.params.orderId);
  if (!order) return <MissingRecordScreen noun="order" />;
  return <OrderPreview order={order} navigation={navigation} />;
}
