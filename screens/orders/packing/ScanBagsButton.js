import { hasLabelledPacks } from "@drumside/domain/bagging/packs.js";
import Button from "../../../components/Button.js";
import { useRecordSet } from "../../../hooks/useRecords.js";

export default function ScanBagsButton({ order, onPress }) {
  const records = useRecordSet();
  if (!order || !hasLabelledPacks(records, order)) return null;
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
