import { getCommand } from "@drumside/domain/changes/commands.js";
import { getLooseKg } from "@drumside/domain/shelf/bags.js";
import FormSheet from "../../../components/form/FormSheet.js";
import TextField from "../../../components/form/TextField.js";
import WeightField from "../../../components/form/WeightField.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { withSubmitCheck } from "../../../utils/withSubmitCheck.js";
import { useWeighingPrompt } from "./useWeighingPrompt.js";

const TEXTS_BY_COMMAND = {
  countBatch: {
    title: "Weigh the batch",
    weightLabel: "Weight left",
    looseWeightLabel: "Loose weight left",
    submitLabel: "Save weight",
  },
  writeOffBatch: {
    title: "Write off",
    weightLabel: "Weight to write off",
    looseWeightLabel: "Loose weight to write off",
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
  const batch = useRecord("roastedStock", batchId);
  const looseKg = batch ? getLooseKg(batch) : "0";
  const hasBags = batch?.bags.length > 0;
  const isWeighing = commandName === "countBatch";
  const { weightLabel, looseWeightLabel, ...texts } =
    TEXTS_BY_COMMAND[commandName];
  const form = useCommandForm({
    command: getCommand(commandName),
    defaultValues: {
      id: batchId,
      kg: isWeighing ? null : looseKg,
      note: null,
      ...failedChange?.payload,
    },
    failedChange,
    onSaved: onClose,
  });
  const confirmWeight = useWeighingPrompt(batch, { isCurrent: true });
  return (
    <FormSheet
      form={isWeighing ? withSubmitCheck(form, confirmWeight) : form}
      onClose={onClose}
      {...texts}
    >
      <WeightField
        name="kg"
        label={hasBags ? looseWeightLabel : weightLabel}
        stockKg={looseKg}
        autoFocus
        hint={
          hasBags
            ? `Leave out its bags. The books show ${formatWeight(looseKg)} loose.`
            : `The books show ${formatWeight(looseKg)}.`
        }
      />
      <TextField name="note" label="Note" placeholder="Optional" />
    </FormSheet>
  );
}
