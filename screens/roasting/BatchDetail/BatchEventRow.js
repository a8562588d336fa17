import { describeBags } from "@drumside/domain/bagging/packs.js";
import { countWholeBags } from "@drumside/domain/shelf/bags.js";
import { canCorrectEvent } from "@drumside/domain/shelf/correctShelfChange.js";
import AppText from "../../../components/AppText.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet, useUserName } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { statuses } from "../../../theme/index.js";
import EntryCorrectionSheet from "./EntryCorrectionSheet.js";

const WEIGHTLESS_EVENTS = ["held", "released"];

function describeDetail({ greenKg, originalKg, kg, isRemoved }, formatAmount) {
  if (isRemoved) return `Removed. It was ${formatAmount(kg)}`;
  if (originalKg && originalKg !== kg) {
    return `Corrected from ${formatAmount(originalKg)}`;
  }
  return greenKg && `From ${formatAmount(greenKg)} green`;
}

export default function BatchEventRow({ batchId, entry, isEditable }) {
  const format = useFormat();
  const records = useRecordSet();
  const openSheet = useSheet();
  const userName = useUserName(entry.userId);
  const { event, bag, movementId, isRemoved } = entry;
  const { label, icon, tone } = statuses.batchEvent[event];
  const hasWeight = !isRemoved && !WEIGHTLESS_EVENTS.includes(event);
  const formatAmount = (kg) =>
    bag
      ? describeBags(records, { ...bag, qty: countWholeBags(bag, kg) })
      : format.formatWeight(kg);
  const detail = describeDetail(entry, formatAmount);
  const openCorrection = () =>
    openSheet(EntryCorrectionSheet, { batchId, movementId });
  return (
    <ListRow
      icon={icon}
      tone={isRemoved ? "slate" : tone}
      title={label}
      subtitle={`${userName}, ${format.formatTimestamp(entry.at)}`}
      value={hasWeight ? formatAmount(entry.kg) : undefined}
      onPress={
        isEditable && canCorrectEvent(entry) ? openCorrection : undefined
      }
    >
      {detail && <AppText variant="secondary">{detail}</AppText>}
      {entry.note !== null && <AppText>{entry.note}</AppText>}
    </ListRow>
  );
}
