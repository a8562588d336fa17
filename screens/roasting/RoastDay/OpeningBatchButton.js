import Button from "../../../components/Button.js";
import { useSheet } from "../../../hooks/useSheet.js";
import OpeningBatchSheet from "../OpeningBatchSheet.js";

export default function OpeningBatchButton() {
  const openSheet = useSheet();
  return (
    <Button
      label="Add roasted coffee"
      icon="add"
      variant="secondary"
      isCompact
      onPress={() => openSheet(OpeningBatchSheet)}
    />
  );
}
