import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import DeferredContent from "../../../components/DeferredContent.js";
import QrCodeButton from "../../../components/QrCodeButton.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecord } from "../../../hooks/useRecords.js";
import OrderBagLabelsButton from "../../bagging/OrderBagLabelsButton.js";
import ProofCard from "../../delivery/ProofCard.js";
import OrderInvoiceCard from "../../invoices/OrderInvoiceCard.js";
import OrderDisagreementCard from "../../standing/OrderDisagreementCard.js";
import StandingOrderLink from "../../standing/StandingOrderLink.js";
import FailedChanges from "../../sync/FailedChanges.js";
import PrintSlipsButton from "../packing/PrintSlipsButton.js";
import BatchesCard from "./BatchesCard.js";
import DeliveryCard from "./DeliveryCard.js";
import HistoryCard from "./HistoryCard.js";
import LinkedOrdersCard from "./LinkedOrdersCard.js";
import OrderButtons from "./OrderButtons.js";
import OrderLinesCard from "./OrderLinesCard.js";
import SummaryCard from "./SummaryCard.js";
import UncachedOrderScreen from "./UncachedOrderScreen.js";

function OrderDetail({ orderId, showsReplaced }) {
  const order = useRecord("orders", orderId);
  if (!order) return <UncachedOrderScreen orderId={orderId} />;
  if (order.replacedByOrderId && !showsReplaced) {
    return <OrderDetail orderId={order.replacedByOrderId} />;
  }
  return (
    <StackScreen
      title={getOrderTitle(order)}
      headerAction={
        <QrCodeButton
          type="order"
          record={order}
          title={getOrderTitle(order)}
        />
      }
      footer={!order.replacedByOrderId && <OrderButtons order={order} />}
    >
      <FailedChanges recordId={order.id} />
      {order.status === "confirmed" && order.replacesOrderId && (
        <FailedChanges recordId={order.replacesOrderId} />
      )}
      <LinkedOrdersCard order={order} />
      <OrderDisagreementCard order={order} />
      <SummaryCard order={order} />
      <OrderInvoiceCard order={order} />
      <ProofCard order={order} />
      <OrderLinesCard order={order} />
      <DeferredContent>
        <DeliveryCard order={order} />
        <BatchesCard order={order} />
        {order.status === "confirmed" && (
          <PrintSlipsButton
            orders={[order]}
            label="Print packing slip"
            shareLabel="Share packing slip"
            variant="secondary"
          />
        )}
        <OrderBagLabelsButton order={order} />
        <StandingOrderLink order={order} />
        <HistoryCard history={order.history} />
      </DeferredContent>
    </StackScreen>
  );
}

/** A replaced order opens its current version, unless the route's `version` is "earlier". */
export default function OrderDetailScreen({ route }) {
  const { orderId, version } = route.params;
  return (
    <OrderDetail orderId={orderId} showsReplaced={version === "earlier"} />
  );
}
