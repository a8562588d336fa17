import { findCostEvent } from "@drumside/domain/costing/lotCost.js";
import {
  findTypedCost,
  getTypedPrice,
  parseTypedPrice,
} from "@drumside/domain/costing/typedPrice.js";
import { correctCost } from "@drumside/domain/inventory/correctCost.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import FormSheet from "../../../components/form/FormSheet.js";
import WeightField from "../../../components/form/WeightField.js";
import PriceFields from "../../../components/records/PriceFields.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useUnlikelyCostPrompt } from "../../../hooks/useUnlikelyCostPrompt.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { pickChangedFields } from "../../../utils/pickChangedFields.js";
import { withSubmitCheck } from "../../../utils/withSubmitCheck.js";
import CorrectionPreview from "./CorrectionPreview.js";
import FreightField from "./FreightField.js";
import { usePredictedLot } from "./usePredictedLot.js";

/** The stored `{costPerKg}`, with `kg` and `freight` if it is of a receipt. */
function getStoredFields(records, lot, eventId) {
  if (!eventId) return { costPerKg: lot?.openingCostPerKg ?? null };
  const event = lot && findCostEvent(lot, eventId);
  if (event?.type === "revaluation") return { costPerKg: event.costPerKg };
  return {
    costPerKg: event?.costPerKg ?? null,
    freight: event?.freight ?? null,
    kg: event?.kg ?? records.get("adjustments", eventId)?.deltaKg ?? null,
  };
}

function getTitle(eventId, { costPerKg, kg }) {
  if (kg !== undefined) return "Correct this receipt";
  if (eventId) return "Correct this cost";
  return costPerKg ? "Correct the opening cost" : "Add the opening cost";
}

/** Without an `eventId`, it is about the lot's opening cost. */
export default function CorrectCostSheet({
  lotId,
  failedChange,
  eventId = failedChange?.payload.eventId ?? null,
  onClose,
}) {
  const records = useRecordSet();
  const { weightUnit } = useRoastery();
  const confirmCost = useUnlikelyCostPrompt();
  const lot = records.get("lots", lotId);
  const [stored] = useState(() => getStoredFields(records, lot, eventId));
  const { costPerKg, kg, freight } = { ...stored, ...failedChange?.payload };
  const isReceipt = "kg" in stored;
  const defaultValues = {
    ...(isReceipt && { kg, freight }),
    price: getTypedPrice({ costPerKg, priceBasis: weightUnit }),
    priceBasis: weightUnit,
    bagWeightKg: lot?.bagWeightKg ?? null,
  };

  function toFields(values) {
    // A price that was typed for another weight has more decimals than are shown.
    const isPriceKept =
      values.price === defaultValues.price && values.priceBasis === weightUnit;
    const fields = {
      ...(isReceipt && { kg: values.kg, freight: values.freight }),
      costPerKg: isPriceKept ? costPerKg : parseTypedPrice(values),
    };
    return { lotId, eventId, ...pickChangedFields(stored, fields) };
  }

  const form = useCommandForm({
    command: correctCost,
    defaultValues,
    toFields,
    failedChange,
    onSaved: onClose,
  });
  const values = useWatch({ control: form.control });
  const predictedLot = usePredictedLot(correctCost, () => toFields(values));
  const confirmValues = (typed) =>
    confirmCost(
      { ...typed, costPerKg: findTypedCost(typed), correctedLotId: lotId },
      stored,
    );

  return (
    <FormSheet
      form={withSubmitCheck(form, confirmValues)}
      title={getTitle(eventId, stored)}
      submitLabel="Save correction"
      onClose={onClose}
    >
      {isReceipt && <WeightField name="kg" label="Weight received" />}
      <PriceFields />
      {values.priceBasis === "bag" && (
        <WeightField name="bagWeightKg" label="Bag weight" />
      )}
      {isReceipt && <FreightField />}
      {lot && <CorrectionPreview lot={lot} predictedLot={predictedLot} />}
    </FormSheet>
  );
}
