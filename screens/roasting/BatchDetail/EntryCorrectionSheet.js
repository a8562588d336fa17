import { correctShelfChange } from "@drumside/domain/shelf/shelfCommands.js";
import Button from "../../../components/Button.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormSheet from "../../../components/form/FormSheet.js";
import WeightField from "../../../components/form/WeightField.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { withSubmitCheck } from "../withSubmitCheck.js";
import { useWeighingPrompt } from "./useWeighingPrompt.js";

/** Corrects or removes the weighing or write-off `movementId` of a batch. */
export default function EntryCorrectionSheet({
  batchId,
  failedChange,
  movementId = failedChange?.payload.movementId,
  onClose,
}) {
  const engine = useEngine();
  const batch = useRecord("roastedStock", batchId);
  const entry = batch?.history.find((item) => item.movementId === movementId);
  const isWriteOff = entry?.event === "writtenOff";
  const noun = isWriteOff ? "write-off" : "weighing";
  const reference = { id: batchId, movementId };
  const form = useCommandForm({
    command: correctShelfChange,
    defaultValues: { kg: failedChange?.payload.kg ?? entry?.kg ?? null },
    // The command reads a null weight as a removal, but refuses an empty one.
    toFields: ({ kg }) => ({ ...reference, kg: kg ?? "" }),
    isEdit: true,
    failedChange,
    onSaved: onClose,
  });
  const confirmWeight = useWeighingPrompt(batch, { isCurrent: false });

  async function removeEntry() {
    await engine.submitChange(correctShelfChange, { ...reference, kg: null });
    onClose();
  }

  return (
    <FormSheet
      form={withSubmitCheck(form, confirmWeight)}
      title={`Correct the ${noun}`}
      submitLabel="Save correction"
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      <WeightField
        name="kg"
        label={isWriteOff ? "Weight written off" : "Weight at that time"}
        hint="Whatever was packed since is worked out again."
        autoFocus
      />
      {entry && !entry.isRemoved && !failedChange && (
        <Button
          label={`Remove this ${noun}`}
          variant="danger"
          isCompact
          onPress={removeEntry}
        />
      )}
    </FormSheet>
  );
}
