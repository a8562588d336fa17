import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import IconButton from "../../../components/IconButton.js";
import IconTile from "../../../components/IconTile.js";
import RecordPills from "../../../components/RecordPills.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useUserName } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { colors, presets, spacing, statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import ComplaintBatchRow from "../../roasting/complaints/ComplaintBatchRow.js";
import InteractionSheet from "../InteractionSheet.js";

export default function TimelineEntry({ interaction, isLast }) {
  const { formatTimestampDate } = useFormat();
  const openSheet = useSheet();
  const userName = useUserName(interaction.userId);
  const { batchId } = interaction;
  const type = statuses.interaction[interaction.type];
  const { label, tone, icon } = batchId ? statuses.record.complaint : type;
  const date = formatTimestampDate(interaction.occurredAt);

  function openEditor() {
    openSheet(InteractionSheet, { interactionId: interaction.id });
  }

  return (
    <Row role="listitem" gap={spacing.gap} align="stretch">
      <View>
        <IconTile icon={icon} tone={tone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[presets.fill, !isLast && styles.spaced]}>
        <Row>
          <View style={presets.fill}>
            <AppText variant="strong">{label}</AppText>
            <AppText variant="secondary">
              {joinDetails(batchId && type.label, date, userName)}
            </AppText>
          </View>
          <IconButton
            isFlat
            icon="create-outline"
            label={`Correct ${label.toLowerCase()}, ${date}`}
            color={colors.textSecondary}
            onPress={openEditor}
          />
        </Row>
        <AppText selectable>{interaction.note}</AppText>
        {batchId && <ComplaintBatchRow batchId={batchId} />}
        <RecordPills record={interaction} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: {
    flex: 1,
    alignSelf: "center",
    width: 2,
    backgroundColor: colors.surfaceBorder,
  },
  spaced: { paddingBottom: spacing.card },
});
