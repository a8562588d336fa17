import {
  FULFILLMENT_STEPS,
  getStepIndex,
} from "@drumside/domain/orders/orderState.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import Pill from "../../../components/Pill.js";
import ProgressSteps from "../../../components/ProgressSteps.js";
import RecordPills from "../../../components/RecordPills.js";
import Row from "../../../components/Row.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { presets, statuses } from "../../../theme/index.js";

const STEPS = FULFILLMENT_STEPS.map((step) => statuses.fulfillment[step]);

export default function SummaryCard({ order }) {
  const customer = useRecord("customers", order.customerId);
  const currentIndex = getStepIndex(order.fulfillment);
  return (
    <Card>
      <Row isWrapping>
        <AppText variant="cardTitle" role="heading" style={presets.grow}>
          {customer?.name}
        </AppText>
        {order.isPaid && <Pill {...statuses.record.paid} />}
        <Pill {...statuses.order[order.status]} />
      </Row>
      <ProgressSteps
        label={`Fulfillment: ${STEPS[currentIndex].label}`}
        steps={STEPS}
        currentIndex={currentIndex}
      />
      <RecordPills record={order} />
    </Card>
  );
}
