import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import QrCodeButton from "../../../components/QrCodeButton.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import ProofCard from "../../delivery/ProofCard.js";
import OrderDisagreementCard from "../../standing/OrderDisagreementCard.js";
import StandingOrderLink from "../../standing/StandingOrderLink.js";
import FailedChanges from "../../sync/FailedChanges.js";
import LinesCard from "../LinesCard.js";
import PrintSlipsButton from "../packing/PrintSlipsButton.js";
import BatchesCard from "./BatchesCard.js";
import DeliveryCard from "./DeliveryCard.js";
import HistoryCard from "./HistoryCard.js";
import OrderButtons from "./OrderButtons.js";
import ReplacementCard from "./ReplacementCard.js";
import SummaryCard from "./SummaryCard.js";
import UncachedOrderScreen from "./UncachedOrderScreen.js";
import { useLinkedOrder } from "./useLinkedOrder.js";

export default function OrderDetailScreen({ route }) {
  const { order, query } = useLinkedOrder(route.params.orderId);
  if (!order) return <UncachedOrderScreen query={query} />;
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
      <ReplacementCard order={order} />
      <OrderDisagreementCard order={order} />
      <SummaryCard order={order} />
      <ProofCard order={order} />
      <LinesCard
        title="Lines"
        lines={order.lines}
        draftId={order.status === "draft" ? order.id : null}
      />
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
      <StandingOrderLink order={order} />
      <HistoryCard history={order.history} />
    </StackScreen>
  );
}
