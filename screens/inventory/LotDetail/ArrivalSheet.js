import { updateLot } from "@drumside/domain/inventory/lot.js";
import { useWatch } from "react-hook-form";
import DateField from "../../../components/form/DateField.js";
import FormSheet from "../../../components/form/FormSheet.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";

export default function ArrivalSheet({ lotId, onClose }) {
  const { code, arrivedAt } = useRecord("lots", lotId);
  const { today } = useFormat();
  const form = useCommandForm({
    command: updateLot,
    defaultValues: { id: lotId, arrivedAt },
    onSaved: onClose,
  });
  const isLate = useWatch({ control: form.control, name: "arrivedAt" }) > today;
  return (
    <FormSheet
      form={form}
      title={`Has ${code} arrived?`}
      submitLabel={isLate ? "Save the new date" : "Yes, it has arrived"}
      onClose={onClose}
    >
      <DateField
        name="arrivedAt"
        label="Arrival date"
        hint="If it is late, choose the day you expect it. It is not on hand until then."
      />
    </FormSheet>
  );
}
