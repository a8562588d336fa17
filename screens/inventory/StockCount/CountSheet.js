import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  compareCount,
  createCountEntry,
} from "@drumside/domain/inventory/compareCounts.js";
import { COUNT_SCHEMAS } from "@drumside/domain/inventory/countedWeight.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { isExpectedLot } from "@drumside/domain/inventory/lot.js";
import { useWatch } from "react-hook-form";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import FormSheet from "../../../components/form/FormSheet.js";
import NumberField from "../../../components/form/NumberField.js";
import SegmentField from "../../../components/form/SegmentField.js";
import WeightField from "../../../components/form/WeightField.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import { useAppForm } from "../../../hooks/useAppForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useServices } from "../../../hooks/useServices.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { presets, spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import CountPreview from "./CountPreview.js";
import { useCountDraft } from "./useCountDraft.js";

const METHODS = [
  { value: "weight", label: "Weight", icon: "scale-outline" },
  { value: "bags", label: "Bags", icon: "layers-outline" },
];

/** `typedTimes` holds when the reading of each method was last typed. */
function getInitialValues({ bagWeightKg }, entry) {
  return {
    method: "weight",
    countedKg: null,
    bagCount: null,
    bagWeightKg,
    looseKg: null,
    typedTimes: { weight: entry?.at ?? null, bags: entry?.at ?? null },
    ...entry?.formValues,
  };
}

function BagCountFields({ onTyped }) {
  return (
    <>
      <Row gap={spacing.gap} align="flex-start">
        <NumberField
          name="bagCount"
          label="Bags"
          style={presets.fill}
          onChangeText={onTyped}
          autoFocus
        />
        <WeightField
          name="bagWeightKg"
          label="Bag weight"
          style={presets.fill}
        />
      </Row>
      <WeightField
        name="looseKg"
        label="Open bag"
        placeholder="Optional"
        onChangeText={onTyped}
      />
    </>
  );
}

/** Counts `lot`, or edits its `entry`. A weight is true at the time it is typed. */
export default function CountSheet({ lot: openedLot, entry, onClose }) {
  const engine = useEngine();
  const { weightUnit } = useRoastery();
  const { createId } = useServices();
  const { formatCalendarDate, formatTimestamp, today } = useFormat();
  const records = useRecordSet();
  const lot = records.get("lots", openedLot.id) ?? openedLot;
  const { saveEntry, removeEntries } = useCountDraft();

  function buildEntry({ method, typedTimes }, { countedKg }) {
    const at = typedTimes[method];
    return createCountEntry(records, lot, { countedKg, at, weightUnit });
  }

  function saveReading(formValues) {
    const schema = COUNT_SCHEMAS[formValues.method];
    const reading = parseInput(schema, { ...formValues, weightUnit });
    return saveEntry({
      ...buildEntry(formValues, reading),
      clientId: createId(),
      formValues,
    });
  }

  const form = useAppForm({
    defaultValues: getInitialValues(lot, entry),
    save: saveReading,
    onSaved: onClose,
  });
  const values = useWatch({ control: form.control });
  const { data: reading } = COUNT_SCHEMAS[values.method].safeParse({
    ...values,
    weightUnit,
  });
  const comparison =
    reading && compareCount(records, lot, buildEntry(values, reading));

  function recordTypingTime() {
    form.setValue("typedTimes", {
      ...values.typedTimes,
      [values.method]: engine.getChangeTime(countStock, { lotId: lot.id }),
    });
  }

  async function removeEntry() {
    await removeEntries([lot.id]);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={`Count ${lot.code}`}
      submitLabel={entry ? "Done" : "Next"}
      onClose={onClose}
    >
      <AppText variant="secondary">
        {joinDetails(
          lot.origin,
          lot.producer,
          entry && `Counted ${formatTimestamp(entry.at)}`,
        )}
      </AppText>
      <SegmentField name="method" label="Count by" options={METHODS} />
      {values.method === "bags" ? (
        <BagCountFields onTyped={recordTypingTime} />
      ) : (
        <WeightField
          name="countedKg"
          label="Weight"
          hint={entry && "To change it, type what the lot weighs now."}
          onChangeText={recordTypingTime}
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
      <CountPreview lot={lot} comparison={comparison} />
      {isExpectedLot(lot, today) && (
        <Notice
          tone="amber"
          message={`This lot is not due until ${formatCalendarDate(lot.arrivedAt)}. Counting it puts it on hand.`}
        />
      )}
      {entry && (
        <Button
          isCompact
          variant="danger"
          label="Remove from this count"
          onPress={removeEntry}
        />
      )}
    </FormSheet>
  );
}
