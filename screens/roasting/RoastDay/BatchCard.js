import { getBatchTitle } from "@drumside/domain/production/batch.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import RecordPills from "../../../components/RecordPills.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { colors, spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import { useOpenRecord } from "../useOpenRecord.js";
import { useProductLabel } from "../useProductLabel.js";

/** `children` are the batch's pills. */
export default function BatchCard({ batch, kg, children }) {
  const { formatDate, formatWeight } = useFormat();
  const title = useProductLabel(batch.productId);
  const openBatch = useOpenRecord("roastedStock", batch);
  return (
    <Card
      title={title}
      accessory={
        <AppText variant="cardTitle" color={colors.primary}>
          {formatWeight(kg)}
        </AppText>
      }
      gap={spacing.tiny}
      onPress={openBatch}
    >
      <AppText variant="secondary">
        {joinDetails(getBatchTitle(batch), formatDate(batch.roastDate))}
      </AppText>
      <RecordPills record={batch}>{children}</RecordPills>
    </Card>
  );
}
