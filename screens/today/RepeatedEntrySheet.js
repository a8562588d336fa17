import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import Sheet from "../../components/sheet/Sheet.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useUserName } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { colors } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";

function EntryRow({ userId, createdAt, ...rowProps }) {
  const { formatTimestamp } = useFormat();
  const subtitle = joinDetails(useUserName(userId), formatTimestamp(createdAt));
  return <ListRow {...rowProps} subtitle={subtitle} />;
}

/**
 * Asks whether `entry` repeats `original`. `command` confirms that it does not, and
 * `describeEntry(record)` gives the `userId` and the ListRow props of each.
 */
export default function RepeatedEntrySheet({
  title,
  message,
  command,
  describeEntry,
  entry,
  original,
  onClose,
}) {
  const engine = useEngine();

  async function keepBoth() {
    await engine.submitChange(command, { id: entry.id });
    onClose();
    showToast("Both are kept");
  }

  return (
    <Sheet
      title={title}
      icon="copy-outline"
      tone="amber"
      onDismiss={onClose}
      footer={<Button label="Both are right" onPress={keepBoth} />}
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
      {[original, entry].map((record) => (
        <EntryRow
          key={record.id}
          createdAt={record.createdAt}
          {...describeEntry(record)}
        />
      ))}
    </Sheet>
  );
}
