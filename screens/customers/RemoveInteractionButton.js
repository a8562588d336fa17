import { removeInteraction } from "@drumside/domain/customers/correctInteraction.js";
import Button from "../../components/Button.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useEngine } from "../../hooks/useWorkspace.js";

const REMOVE_PROMPT = {
  icon: "trash-outline",
  title: "Remove this interaction?",
  message: "It leaves the timeline for the whole team. This cannot be undone.",
  confirmLabel: "Remove",
};

export default function RemoveInteractionButton({ interactionId, onRemoved }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();

  async function requestRemoval() {
    if (!(await askConfirmation(REMOVE_PROMPT))) return;
    await engine.submitChange(removeInteraction, { id: interactionId });
    onRemoved();
  }

  return (
    <Button
      label="Remove interaction"
      icon="trash-outline"
      variant="danger"
      isCompact
      onPress={requestRemoval}
    />
  );
}
