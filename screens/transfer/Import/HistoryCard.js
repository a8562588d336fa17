import Button from "../../../components/Button.js";
import ListRow from "../../../components/ListRow.js";
import Pill from "../../../components/Pill.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import { useUndoImport } from "./useUndoImport.js";

export default function HistoryCard({ imports, subjects }) {
  const { formatTimestamp, formatNumber } = useFormat();
  const undoImport = useUndoImport();

  function renderRow({
    id,
    kind,
    fileName,
    addedCount,
    changedCount,
    createdAt,
    isUndone,
  }) {
    const { title } = subjects.find((subject) => subject.kind === kind);
    return (
      <ListRow
        key={id}
        title={fileName ?? title}
        subtitle={joinDetails(
          title,
          addedCount > 0 && `${formatNumber(addedCount)} added`,
          changedCount > 0 && `${formatNumber(changedCount)} changed`,
          formatTimestamp(createdAt),
        )}
        accessory={
          isUndone ? (
            <Pill label="Undone" tone="slate" icon="arrow-undo-outline" />
          ) : (
            <Button
              label="Undo"
              aria-label={`Undo ${fileName ?? title}`}
              variant="secondary"
              isCompact
              onPress={() => undoImport(id)}
            />
          )
        }
      />
    );
  }

  return (
    <RowsCard title="Recent imports" items={imports} renderRow={renderRow} />
  );
}
