import { isCorrectableReceipt } from "@drumside/domain/inventory/correctCost.js";
import { useNavigation } from "@react-navigation/native";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import OlderRecordsFooter from "../../../components/OlderRecordsFooter.js";
import RecordPills from "../../../components/RecordPills.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useOlderRecords } from "../../../hooks/useOlderRecords.js";
import { useUserName } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { statuses } from "../../../theme/index.js";
import CorrectCostSheet from "../cost/CorrectCostSheet.js";
import { useBatchIds } from "./useBatchIds.js";

function getRemark({ countedKg, offsetOfId, note }, { formatWeight }) {
  if (countedKg) return `Counted ${formatWeight(countedKg)}`;
  if (offsetOfId) {
    return "The count already included a change that was saved later";
  }
  return note;
}

function AdjustmentRow({ adjustment, batchId }) {
  const navigation = useNavigation();
  const format = useFormat();
  const userName = useUserName(adjustment.userId);
  const { label, tone, icon } = statuses.adjustment[adjustment.reason];
  const remark = getRemark(adjustment, format);
  const openSheet = useSheet();

  function openDetails() {
    const { id: eventId, lotId } = adjustment;
    if (batchId) navigation.navigate("BatchDetail", { batchId });
    else openSheet(CorrectCostSheet, { lotId, eventId });
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      subtitle={`${userName}, ${format.formatTimestamp(adjustment.createdAt)}`}
      value={format.formatWeightDelta(adjustment.deltaKg)}
      onPress={
        batchId || isCorrectableReceipt(adjustment) ? openDetails : undefined
      }
    >
      {remark && <AppText>{remark}</AppText>}
      <RecordPills record={adjustment} />
    </ListRow>
  );
}

export default function AdjustmentLog({ lotId }) {
  const batchIds = useBatchIds(lotId);
  const history = useOlderRecords("adjustments", lotId);
  return (
    <Card title="Adjustments">
      {history.isEmpty && (
        <AppText variant="secondary">No adjustments yet.</AppText>
      )}
      <DividedList>
        {history.records.map((adjustment) => (
          <AdjustmentRow
            key={adjustment.id}
            adjustment={adjustment}
            batchId={batchIds.get(adjustment.id)}
          />
        ))}
      </DividedList>
      <OlderRecordsFooter history={history} noun="adjustments" />
    </Card>
  );
}
