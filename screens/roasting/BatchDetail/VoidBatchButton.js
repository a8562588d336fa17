import { voidBatch } from "@drumside/domain/roasting/voidBatch.js";
import { getBatchOrigin } from "@drumside/domain/shelf/batch.js";
import Button from "../../../components/Button.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";

export default function VoidBatchButton({ batch }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();

  async function requestVoid() {
    const outcome =
      getBatchOrigin(batch) === "mixed"
        ? "Its parts go back to their batches"
        : "Any green goes back to its lots";
    const isConfirmed = await askConfirmation({
      icon: statuses.batchEvent.voided.icon,
      title: `Void ${batch.number ?? "this batch"}?`,
      message: `Do this if it was entered twice or under the wrong coffee. ${outcome}, and its orders draw on other batches. This cannot be undone.`,
      confirmLabel: "Yes, void it",
      cancelLabel: "Keep the batch",
    });
    if (isConfirmed) await engine.submitChange(voidBatch, { id: batch.id });
  }

  return (
    <Button label="Void this batch" variant="danger" onPress={requestVoid} />
  );
}
