import { countStock } from "@drumside/domain/inventory/countStock.js";
import FormSheet from "../../components/form/FormSheet.js";
import WeightField from "../../components/form/WeightField.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";

/** Replaces a failed stock count. A weight that is typed again is a new reading. */
export default function CountCorrectionSheet({ lotId, failedChange, onClose }) {
  const engine = useEngine();
  const { formatTimestamp } = useFormat();
  const lot = useRecord("lots", lotId);
  const { clientId, payload, queuedAt } = failedChange;
  const form = useCommandForm({
    command: countStock,
    defaultValues: { countedKg: payload.countedKg, typedAt: null },
    failedChange,
    save: ({ countedKg, typedAt }) =>
      typedAt
        ? engine.replaceChange(
            clientId,
            countStock,
            { ...payload, countedKg },
            { at: typedAt },
          )
        : engine.resendChange(clientId, { countedKg }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`Count of ${lot?.code ?? "a new lot"}`}
      submitLabel="Save count"
      onClose={onClose}
    >
      <WeightField
        name="countedKg"
        label="Weight"
        hint={`Counted ${formatTimestamp(queuedAt)}. To change it, type what the lot weighs now.`}
        stockKg={lot?.onHandKg}
        onChangeText={() =>
          form.setValue("typedAt", engine.getChangeTime(countStock, { lotId }))
        }
        autoFocus
      />
    </FormSheet>
  );
}
