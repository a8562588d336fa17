import AppText from "../../../components/AppText.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useUserName } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";

export default function BatchEventRow({ entry }) {
  const { formatTimestamp, formatWeight } = useFormat();
  const userName = useUserName(entry.userId);
  const { label, icon, tone } = statuses.batchEvent[entry.event];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      subtitle={`${userName}, ${formatTimestamp(entry.at)}`}
      value={formatWeight(entry.kg)}
    >
      {entry.greenKg !== null && (
        <AppText variant="secondary">
          From {formatWeight(entry.greenKg)} green
        </AppText>
      )}
      {entry.note !== null && <AppText>{entry.note}</AppText>}
    </ListRow>
  );
}
