import ConfirmSheet from "../../components/sheet/ConfirmSheet.js";
import { useAction } from "../../hooks/useAction.js";
import { useEngine } from "../../hooks/useWorkspace.js";

/** Corrects a confirmation that a teammate's skip or pause made fail. */
export default function ForceConfirmationSheet({ failedChange, onClose }) {
  const engine = useEngine();
  const { runAction: forceConfirmation } = useAction(async () => {
    await engine.resendChange(failedChange.clientId, { isForced: true });
    onClose();
  });
  return (
    <ConfirmSheet
      icon="repeat"
      title="Make the order anyway?"
      message={`${failedChange.error}. If the coffee has gone out or should still go, make the order, and your later steps follow it. Otherwise discard this change.`}
      confirmLabel="Make the order"
      isDestructive={false}
      onClose={(isConfirmed) => (isConfirmed ? forceConfirmation() : onClose())}
    />
  );
}
