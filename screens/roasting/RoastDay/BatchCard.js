import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import AppText from "../../../components/AppText.js";
import ValueCard from "../../../components/ValueCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import BagSummary from "../../bagging/BagSummary.js";
import BatchPills from "../BatchPills.js";
import { useCoffeeLabel } from "../useCoffeeLabel.js";
import { useOpenRecord } from "../useOpenRecord.js";

/** `children` are more pills, after that of the batch's state. */
export default function BatchCard({
  batch,
  kg,
  showsBags,
  customerId,
  children,
}) {
  const { formatDate, formatWeight } = useFormat();
  const title = useCoffeeLabel(batch.productId);
  const openBatch = useOpenRecord("roastedStock", batch, {
    mode: "edit",
    customerId,
  });
  return (
    <ValueCard title={title} value={formatWeight(kg)} onPress={openBatch}>
      <AppText variant="secondary">
        {joinDetails(getBatchTitle(batch), formatDate(batch.roastDate))}
      </AppText>
      {showsBags && <BagSummary kg={kg} bags={batch.bags} />}
      <BatchPills batch={batch}>{children}</BatchPills>
    </ValueCard>
  );
}
