import { isPositive } from "@drumside/domain/values/decimal.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useSheet } from "../../../hooks/useSheet.js";
import ShelfChangeSheet from "./ShelfChangeSheet.js";

export default function DifferenceCard({ batch, isEditable }) {
  const { formatWeight } = useFormat();
  const openSheet = useSheet();
  if (!isPositive(batch.differenceKg)) return null;
  const sheetProps = { commandName: "countBatch", batchId: batch.id };
  return (
    <Card title="Difference">
      <Notice
        tone="amber"
        message={`This batch gave ${formatWeight(batch.differenceKg)} more than the books had. Weigh what is left, or correct the entry that is wrong.`}
      />
      {isEditable && (
        <Button
          label="Weigh what is left"
          icon="scale-outline"
          variant="secondary"
          isCompact
          onPress={() => openSheet(ShelfChangeSheet, sheetProps)}
        />
      )}
    </Card>
  );
}
