import {
  correctOpeningStock,
  predictCorrectedStockKg,
} from "@drumside/domain/inventory/correctOpeningStock.js";
import { isDecimal } from "@drumside/domain/values/decimal.js";
import { useWatch } from "react-hook-form";
import AppText from "../../components/AppText.js";
import FormSheet from "../../components/form/FormSheet.js";
import WeightField from "../../components/form/WeightField.js";
import UnlikelyWeightNotice, {
  assertLikelyWeights,
} from "../../components/records/UnlikelyWeightNotice.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import StockPreview from "./StockPreview.js";

export default function OpeningStockSheet({ lotId, failedChange, onClose }) {
  const { formatWeight } = useFormat();
  const lot = useRecord("lots", lotId);
  const defaultValues = { openingKg: failedChange?.payload.openingKg ?? null };

  function toFields(values) {
    assertLikelyWeights(values, defaultValues);
    return { lotId, openingKg: values.openingKg };
  }

  const form = useCommandForm({
    command: correctOpeningStock,
    defaultValues,
    toFields,
    failedChange,
    onSaved: onClose,
  });
  const openingKg = useWatch({ control: form.control, name: "openingKg" });

  return (
    <FormSheet
      form={form}
      title="Correct opening stock"
      submitLabel="Save correction"
      onClose={onClose}
    >
      {lot && (
        <AppText variant="secondary">
          {lot.code} opened with {formatWeight(lot.openingKg)}.{" "}
          {lot.countTimes.length > 0
            ? "It was counted since, so its stock stays as it is."
            : "Everything logged since then stays."}
        </AppText>
      )}
      <WeightField name="openingKg" label="Opening stock" autoFocus />
      <UnlikelyWeightNotice />
      {lot && (
        <StockPreview
          lot={lot}
          resultKg={
            isDecimal(openingKg) && predictCorrectedStockKg(lot, openingKg)
          }
        />
      )}
    </FormSheet>
  );
}
