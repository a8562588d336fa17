import { wasBagged } from "@drumside/domain/bagging/packs.js";
import { weighBags } from "@drumside/domain/shelf/bags.js";
import { correctShelfChange } from "@drumside/domain/shelf/correctShelfChange.js";
import { Big } from "@drumside/domain/values/decimal.js";
import Button from "../../../components/Button.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormSheet from "../../../components/form/FormSheet.js";
import NumberField from "../../../components/form/NumberField.js";
import WeightField from "../../../components/form/WeightField.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { withSubmitCheck } from "../../../utils/withSubmitCheck.js";
import { useWeighingPrompt } from "./useWeighingPrompt.js";

const NOUNS_BY_EVENT = {
  counted: "weighing",
  writtenOff: "write-off",
  bagged: "bagging",
  bagsOpened: "opening",
  bagsCounted: "count",
  bagsWrittenOff: "write-off",
};

const REPLAY_HINT = "Whatever was packed since is worked out again.";

/** Takes a number of `bag`, and stores their weight. */
function BagCountField({ bag }) {
  return (
    <NumberField
      name="kg"
      label="Number of bags"
      hint={REPLAY_HINT}
      inputMode="numeric"
      toStored={(qty) => weighBags(bag, qty)}
      fromStored={(kg) => Big(kg).div(bag.unitKg).toFixed()}
      convertMessage={() => "Enter a whole number of bags"}
      autoFocus
    />
  );
}

/** Corrects or removes the weighing, write-off or entry about bags `movementId` of a batch. */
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
  const noun = NOUNS_BY_EVENT[entry?.event] ?? "entry";
  const weighingLabel =
    batch && wasBagged(batch)
      ? "Loose weight at that time"
      : "Weight at that time";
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
      form={entry?.bag ? form : withSubmitCheck(form, confirmWeight)}
      title={`Correct the ${noun}`}
      submitLabel="Save correction"
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      {entry?.bag ? (
        <BagCountField bag={entry.bag} />
      ) : (
        <WeightField
          name="kg"
          label={isWriteOff ? "Weight written off" : weighingLabel}
          hint={REPLAY_HINT}
          autoFocus
        />
      )}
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
