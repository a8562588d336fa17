import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import { StyleSheet } from "react-native";
import WeightField from "../../../components/form/WeightField.js";
import IconButton from "../../../components/IconButton.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { colors, presets } from "../../../theme/index.js";

/** The weight that the packer took from one batch. */
export default function StatementField({ name, batchId, onRemove }) {
  const { formatCalendarDate, formatWeight } = useFormat();
  const batch = useRecord("roastedStock", batchId);
  const title = batch ? getBatchTitle(batch) : "an older batch";
  return (
    <>
      <Row gap={0} align="flex-start">
        <WeightField
          name={name}
          label={`From ${title}`}
          hint={
            batch &&
            `Roasted ${formatCalendarDate(batch.roastDate)}, ${formatWeight(batch.onHandKg)} on the shelf`
          }
          style={presets.fill}
        />
        <IconButton
          isFlat
          icon="trash-outline"
          label={`Remove ${title}`}
          color={colors.danger}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      {batch?.isHeld && (
        <Notice tone="amber" message={`${title} is on hold.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Centers the button on the input, below the field's label.
  remove: { marginTop: 28 },
});
