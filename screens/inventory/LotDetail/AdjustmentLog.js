import { useState } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import RecordPills from "../../../components/RecordPills.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordsWhere, useUserName } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";

const PAGE_SIZE = 20;

function AdjustmentRow({ adjustment }) {
  const { formatTimestamp, formatWeightDelta } = useFormat();
  const userName = useUserName(adjustment.userId);
  const { label, tone, icon } = statuses.adjustment[adjustment.reason];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      subtitle={`${userName}, ${formatTimestamp(adjustment.createdAt)}`}
      value={formatWeightDelta(adjustment.deltaKg)}
    >
      {adjustment.note && <AppText>{adjustment.note}</AppText>}
      <RecordPills record={adjustment} />
    </ListRow>
  );
}

export default function AdjustmentLog({ lot }) {
  const adjustments = useRecordsWhere("adjustments", "lotId", lot.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card title="Adjustments">
      {adjustments.length === 0 && (
        <AppText variant="secondary">No adjustments yet.</AppText>
      )}
      <DividedList>
        {adjustments.slice(0, visibleCount).map((adjustment) => (
          <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
        ))}
      </DividedList>
      {adjustments.length > visibleCount && (
        <Button
          label="Show older"
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
