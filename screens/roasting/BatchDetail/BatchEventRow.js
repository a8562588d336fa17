import { canCorrectEvent } from "@drumside/domain/shelf/shelfCommands.js";
import AppText from "../../../components/AppText.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useUserName } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { statuses } from "../../../theme/index.js";
import EntryCorrectionSheet from "./EntryCorrectionSheet.js";

const WEIGHTLESS_EVENTS = ["held", "released"];

function describeDetail({ greenKg, originalKg, kg, isRemoved }, format) {
  if (isRemoved) return `Removed. It was ${format.formatWeight(kg)}`;
  if (originalKg && originalKg !== kg) {
    return `Corrected from ${format.formatWeight(originalKg)}`;
  }
  return greenKg && `From ${format.formatWeight(greenKg)} green`;
}

export default function BatchEventRow({ batchId, entry, isEditable }) {
  const format = useFormat();
  const openSheet = useSheet();
  const userName = useUserName(entry.userId);
  const { event, movementId, isRemoved } = entry;
  const { label, icon, tone } = statuses.batchEvent[event];
  const hasWeight = !isRemoved && !WEIGHTLESS_EVENTS.includes(event);
  const detail = describeDetail(entry, format);
  const openCorrection = () =>
    openSheet(EntryCorrectionSheet, { batchId, movementId });
  return (
    <ListRow
      icon={icon}
      tone={isRemoved ? "slate" : tone}
      title={label}
      subtitle={`${userName}, ${format.formatTimestamp(entry.at)}`}
      value={hasWeight ? format.formatWeight(entry.kg) : undefined}
      onPress={
        isEditable && canCorrectEvent(entry) ? openCorrection : undefined
      }
    >
      {detail && <AppText variant="secondary">{detail}</AppText>}
      {entry.note !== null && <AppText>{entry.note}</AppText>}
    </ListRow>
  );
}
