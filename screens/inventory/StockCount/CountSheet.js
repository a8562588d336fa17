import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { COUNT_SCHEMAS } from "@drumside/domain/inventory/countedWeight.js";
import { getStockAt } from "@drumside/domain/inventory/stockHistory.js";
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
import { useCountDraft } from "./useCountDraft.js";

const METHODS = [
  { value: "weight", label: "Weight", icon: "scale-outline" },
  { value: "bags", label: "Bags", icon: "layers-outline" },
];

function getEmptyValues({ bagWeightKg }, { weightUnit }) {
  return {
    method: "weight",
    countedKg: null,
    bagCount: null,
    bagWeightKg,
    looseKg: null,
    weightUnit,
  };
}

function BagFields() {
  return (
    <>
      <Row gap={spacing.gap} align="flex-start">
        <NumberField
          name="bagCount"
          label="Bags"
          style={presets.fill}
          autoFocus
        />
        <WeightField
          name="bagWeightKg"
          label="Bag weight"
          style={presets.fill}
        />
      </Row>
      <WeightField name="looseKg" label="Open bag" placeholder="Optional" />
    </>
  );
}

function CountPreview({ expectedKg, values }) {
  const { formatWeight } = useFormat();
  const { data } = COUNT_SCHEMAS[values.method].safeParse(values);
  return (
    <Notice
      message={joinDetails(
        `Expected ${formatWeight(expectedKg)}`,
        data && `Counted ${formatWeight(data.countedKg)}`,
      )}
    />
  );
}

/** Counts `lot` now, or corrects `entry`, which keeps the time of its count. */
export default function CountSheet({ lot: openedLot, entry, onClose }) {
  const engine = useEngine();
  const roastery = useRoastery();
  const { createId } = useServices();
  const { formatTimestamp } = useFormat();
  const records = useRecordSet();
  const lot = records.get("lots", openedLot.id) ?? openedLot;
  const expectedKg = entry ? getStockAt(records, lot, entry.at) : lot.onHandKg;
  const { saveEntry, removeEntries } = useCountDraft();
  const form = useAppForm({
    defaultValues: entry?.formValues ?? getEmptyValues(lot, roastery),
    save: (formValues) =>
      saveEntry({
        ...parseInput(COUNT_SCHEMAS[formValues.method], formValues),
        lotId: lot.id,
        at: entry?.at ?? engine.getServerTime(),
        clientId: createId(),
        formValues,
      }),
    onSaved: onClose,
  });
  const values = useWatch({ control: form.control });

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
        <BagFields />
      ) : (
        <WeightField
          name="countedKg"
          label="Weight"
          stockKg={expectedKg}
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
      <CountPreview expectedKg={expectedKg} values={values} />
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
