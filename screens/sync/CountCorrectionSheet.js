import { countStock } from "@drumside/domain/inventory/countStock.js";
import FormSheet from "../../components/form/FormSheet.js";
import WeightField from "../../components/form/WeightField.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";

/** Corrects the weight of a failed stock count, which keeps the time of the count. */
export default function CountCorrectionSheet({ lotId, failedChange, onClose }) {
  const { formatTimestamp } = useFormat();
  const lot = useRecord("lots", lotId);
  const form = useCommandForm({
    command: countStock,
    defaultValues: { countedKg: failedChange.payload.countedKg },
    failedChange,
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
        hint={`As it was when you counted (${formatTimestamp(failedChange.queuedAt)}). To weigh it now, discard this change and count again.`}
        autoFocus
      />
    </FormSheet>
  );
}
