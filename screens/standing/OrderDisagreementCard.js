import { listDisagreements } from "@drumside/domain/standing/deliveries.js";
import Card from "../../components/Card.js";
import { useRecordSet, useRecordsWhere } from "../../hooks/useRecords.js";
import DisagreementNotice from "./DisagreementNotice.js";

export default function OrderDisagreementCard({ order }) {
  const disagreement = listDisagreements(
    useRecordSet(),
    useRecordsWhere("standingOrders", "customerId", order.customerId),
  ).find((item) => item.order?.id === order.id);
  if (!disagreement) return null;
  return (
    <Card title="Check the quantities">
      <DisagreementNotice disagreement={disagreement} />
    </Card>
  );
}
