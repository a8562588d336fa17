import { getCommand } from "@drumside/domain/changes/commands.js";
import FormSheet from "../../../components/form/FormSheet.js";
import TextField from "../../../components/form/TextField.js";
import WeightField from "../../../components/form/WeightField.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";

const TEXTS_BY_COMMAND = {
  countBatch: {
    title: "Weigh the batch",
    weightLabel: "Weight left",
    submitLabel: "Save weight",
  },
  writeOffBatch: {
    title: "Write off",
    weightLabel: "Weight to write off",
    submitLabel: "Save write-off",
  },
};

export default function ShelfChangeSheet({
  commandName,
  batchId,
  failedChange,
  onClose,
}) {
  const { formatWeight } = useFormat();
  const onHandKg = useRecord("roastedStock", batchId)?.onHandKg ?? "0";
  const { weightLabel, ...texts } = TEXTS_BY_COMMAND[commandName];
  const form = useCommandForm({
    command: getCommand(commandName),
    defaultValues: {
      id: batchId,
      kg: onHandKg,
      note: null,
      ...failedChange?.payload,
    },
    failedChange,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} {...texts}>
      <WeightField
        name="kg"
        label={weightLabel}
        stockKg={onHandKg}
        autoFocus
        hint={`The books show ${formatWeight(onHandKg)}.`}
      />
      <TextField name="note" label="Note" placeholder="Optional" />
    </FormSheet>
  );
}
