import DateField from "../../../components/form/DateField.js";
import TextField from "../../../components/form/TextField.js";

export default function DeliveryFields() {
  return (
    <>
      <DateField name="dueDate" label="Due date" isClearable />
      <TextField
        name="note"
        label="Note"
        placeholder="Printed on the packing slip"
        multiline
      />
    </>
  );
}
