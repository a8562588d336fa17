import {
  FULFILLMENT_STEPS,
  getStepIndex,
} from "@drumside/domain/orders/orderState.js";
import Card from "../../../components/Card.js";
import Pill from "../../../components/Pill.js";
import ProgressSteps from "../../../components/ProgressSteps.js";
import RecordPills from "../../../components/RecordPills.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";

const STEPS = FULFILLMENT_STEPS.map((step) => statuses.fulfillment[step]);

export default function SummaryCard({ order }) {
  const customer = useRecord("customers", order.customerId);
  const currentIndex = getStepIndex(order.fulfillment);
  return (
    <Card
      title={customer?.name ?? ""}
      accessory={<Pill {...statuses.order[order.status]} />}
    >
      <ProgressSteps
        label={`Fulfillment: ${STEPS[currentIndex].label}`}
        steps={STEPS}
        currentIndex={currentIndex}
      />
      <RecordPills record={order} />
    </Card>
  );
}
