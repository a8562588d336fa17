import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

/** Asks nothing first, because the same button undoes it. */
export default function ArchiveButton({
  command,
  noun,
  record: { id, isArchived },
}) {
  const engine = useEngine();
  return (
    <>
      <Button
        label={`${isArchived ? "Restore" : "Archive"} ${noun}`}
        icon={isArchived ? "arrow-undo-outline" : "archive-outline"}
        variant={isArchived ? "secondary" : "danger"}
        onPress={() =>
          engine.submitChange(command, { id, isArchived: !isArchived })
        }
      />
      <AppText variant="secondary" align="center">
        {isArchived
          ? `This ${noun} is archived, and hidden from everyday lists.`
          : "Archiving hides it from everyday lists. Nothing is deleted."}
      </AppText>
    </>
  );
}
