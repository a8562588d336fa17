import { formatCount } from "@drumside/domain/values/formatCount.js";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import ListRow from "../../../components/ListRow.js";
import PagedList from "../../../components/PagedList.js";
import Sheet from "../../../components/sheet/Sheet.js";

/** Closes with true if the undo that `preview` describes is to be done. */
export default function UndoSheet({ preview, onClose }) {
  const { removedCount, revertedCount, keptCount, kept } = preview;
  const effects = [
    removedCount > 0 && `removes ${formatCount(removedCount, "record")}`,
    revertedCount > 0 &&
      `puts back the earlier values of ${formatCount(revertedCount, "record")}`,
  ].filter(Boolean);
  const canUndo = effects.length > 0;
  return (
    <Sheet
      title={canUndo ? "Undo this import?" : "Nothing can be undone"}
      icon="arrow-undo-outline"
      tone="red"
      onDismiss={onClose}
      footer={
        <>
          {canUndo && (
            <Button
              label={keptCount > 0 ? "Undo the rest" : "Undo import"}
              variant="destructive"
              onPress={() => onClose(true)}
            />
          )}
          <Button
            label="Keep it"
            variant="secondary"
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      {canUndo && (
        <AppText>This {effects.join(" and ")}, on every device.</AppText>
      )}
      {keptCount > 0 && (
        <AppText variant="strong">
          {formatCount(keptCount, "record")} must stay:
        </AppText>
      )}
      <PagedList
        items={kept}
        renderRow={({ title, reason }, index) => (
          <ListRow key={index} title={title} subtitle={reason} />
        )}
        footer={
          keptCount > kept.length && (
            <AppText variant="secondary">
              And {keptCount - kept.length} more
            </AppText>
          )
        }
      />
    </Sheet>
  );
}
