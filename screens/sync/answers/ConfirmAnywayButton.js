import Button from "../../../components/Button.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

/** Makes a standing order's order for a date that a teammate skipped or paused. */
export default function ConfirmAnywayButton({ change }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();

  async function forceConfirmation() {
    const isConfirmed = await askConfirmation({
      icon: "repeat",
      title: "Make the order anyway?",
      message: `${change.error}. If the coffee has gone out or should still go, make the order, and your later steps follow it. Otherwise discard this change.`,
      confirmLabel: "Make the order",
      isDestructive: false,
    });
    if (isConfirmed) {
      await engine.resendChange(change.clientId, { isForced: true });
    }
  }

  return (
    <Button isCompact label="Confirm anyway" onPress={forceConfirmation} />
  );
}
