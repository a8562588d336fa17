import { getBatchTitle, isFresh } from "@drumside/domain/production/batch.js";
import { countDaysBetween } from "@drumside/domain/values/dates.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import AppText from "../../components/AppText.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import WeightCard from "./WeightCard.js";

function RoastedBatchCard({ item: batch }) {
  const navigation = useNavigation();
  const roastery = useRoastery();
  const { today, formatCalendarDate } = useFormat();
  const ageDays = countDaysBetween(batch.roastDate, today);
  const age = ageDays > 0 ? `${formatCount(ageDays, "day")} old` : "Today";
  return (
    <WeightCard
      title={`Roasted ${formatCalendarDate(batch.roastDate)}`}
      kg={batch.onHandKg}
      onPress={() => navigation.navigate("BatchDetail", { batchId: batch.id })}
    >
      <AppText variant="secondary">
        {joinDetails(getBatchTitle(batch), age)}
      </AppText>
      <RecordPills record={batch}>
        {!isFresh(batch, today, roastery) && (
          <Pill {...statuses.freshness.stale} />
        )}
      </RecordPills>
    </WeightCard>
  );
}

export default memo(RoastedBatchCard);
