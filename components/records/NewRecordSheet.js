import { useRecordForm } from "../../hooks/useRecordForm.js";
import FormSheet from "../form/FormSheet.js";

/** Closes with the new record's id. useRecordForm describes `definition`. */
export default function NewRecordSheet({
  definition,
  noun,
  initialFields,
  onClose,
}) {
  const form = useRecordForm(definition, { initialFields, onSaved: onClose });
  return (
    <FormSheet
      form={form}
      title={`New ${noun}`}
      submitLabel={`Save ${noun}`}
      onClose={onClose}
    >
      <definition.Fields />
    </FormSheet>
  );
}
