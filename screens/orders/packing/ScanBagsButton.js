import { hasPacks } from "@drumside/domain/bagging/packs.js";
import Button from "../../../components/Button.js";
import { useHasFeature } from "../../../hooks/useFeatures.js";
import { useRecordSet } from "../../../hooks/useRecords.js";

export default function ScanBagsButton({ order, onPress }) {
  const records = useRecordSet();
  const hasBags = useHasFeature("bags");
  if (!hasBags || !order || !hasPacks(records, order)) return null;
  return (
    <Button
      label="Scan bags"
      icon="scan-outline"
      variant="secondary"
      isCompact
      onPress={onPress}
    />
  );
}
