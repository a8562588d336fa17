import { listPacks } from "@drumside/domain/bagging/packs.js";
import { getCommand } from "@drumside/domain/changes/commands.js";
import { getLooseKg } from "@drumside/domain/shelf/bags.js";
import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import { useWatch } from "react-hook-form";
import AppText from "../../components/AppText.js";
import FailureNotice from "../../components/form/FailureNotice.js";
import FormSheet from "../../components/form/FormSheet.js";
import NumberField from "../../components/form/NumberField.js";
import SelectField from "../../components/form/SelectField.js";
import TextField from "../../components/form/TextField.js";
import Notice from "../../components/Notice.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import { showToast } from "../../store/toastStore.js";
import BagLabelsSheet from "./BagLabelsSheet.js";
import BagPreview from "./BagPreview.js";
import PackFields from "./PackFields.js";

const TEXTS_BY_COMMAND = {
  bagBatch: { verb: "Bag", qtyLabel: "Bags filled", submitLabel: "Save bags" },
  countBags: {
    verb: "Count bags of",
    qtyLabel: "Bags counted",
    submitLabel: "Save count",
  },
  openBags: {
    verb: "Open bags of",
    qtyLabel: "Bags opened",
    submitLabel: "Return to loose coffee",
  },
  writeOffBags: {
    verb: "Write off bags of",
    qtyLabel: "Bags to write off",
    submitLabel: "Save write-off",
  },
};

function BatchField({ batchIds }) {
  const records = useRecordSet();
  const { formatCalendarDate, formatWeight } = useFormat();
  const options = batchIds
    .flatMap((id) => records.get("roastedStock", id) ?? [])
    .map((batch) => ({
      value: batch.id,
      label: `${getBatchTitle(batch)}, ${formatCalendarDate(batch.roastDate)}, ${formatWeight(getLooseKg(batch))}`,
    }));
  return <SelectField name="id" label="From batch" options={options} />;
}

/**
 * Fills, counts, opens or writes off bags of a batch. `bag` presets its
 * `{productId, grind, qty}`, and `batchIds` are the batches to choose from.
 */
export default function BagSheet({
  commandName,
  batchId,
  batchIds = [batchId],
  bag,
  failedChange,
  onClose,
}) {
  const records = useRecordSet();
  const openSheet = useSheet();
  const { verb, qtyLabel, submitLabel } = TEXTS_BY_COMMAND[commandName];
  const coffeeId = records.get("roastedStock", batchId)?.productId;
  const presetId = failedChange?.payload.productId ?? bag?.productId;
  const packs = (coffeeId ? listPacks(records, coffeeId) : []).filter(
    ({ id, isArchived }) => !isArchived || id === presetId,
  );

  function closeSheet(change) {
    onClose();
    if (commandName !== "bagBatch" || !change) return;
    const { id, productId, grind, qty } = change.payload;
    const bags = { batchId: id, productId, grind, qty };
    showToast("Bags saved", {
      label: "Print labels",
      onPress: () => {
        openSheet(BagLabelsSheet, { bags });
      },
    });
  }

  const form = useCommandForm({
    command: getCommand(commandName),
    defaultValues: {
      id: batchId,
      productId: packs[0]?.id ?? null,
      grind: null,
      qty: null,
      note: null,
      ...bag,
      ...failedChange?.payload,
    },
    failedChange,
    onSaved: closeSheet,
  });
  const fields = useWatch({ control: form.control });
  const batch = records.get("roastedStock", fields.id);
  return (
    <FormSheet
      form={form}
      title={`${verb} ${batch?.number ?? "the batch"}`}
      submitLabel={submitLabel}
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      {coffeeId && (
        <AppText variant="secondary">
          {records.get("products", coffeeId).name}
        </AppText>
      )}
      {batchIds.length > 1 && <BatchField batchIds={batchIds} />}
      {batch?.isHeld && (
        <Notice tone="amber" message="This batch is on hold." />
      )}
      <PackFields packs={packs} />
      <NumberField name="qty" label={qtyLabel} inputMode="numeric" autoFocus />
      {batch && (
        <BagPreview commandName={commandName} batch={batch} fields={fields} />
      )}
      {commandName !== "bagBatch" && (
        <TextField name="note" label="Note" placeholder="Optional" />
      )}
    </FormSheet>
  );
}
