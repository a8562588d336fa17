import { useState } from "react";
import { useFormContext } from "react-hook-form";
import Button from "../../../components/Button.js";
import DateField from "../../../components/form/DateField.js";
import TextField from "../../../components/form/TextField.js";

function ShipToFields() {
  const { getValues } = useFormContext();
  const [isShown, setIsShown] = useState(() =>
    getValues(["shipToName", "shipToAddress"]).some(Boolean),
  );
  if (!isShown) {
    return (
      <Button
        isCompact
        label="Send it to another address"
        variant="text"
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <>
      <TextField name="shipToName" label="Recipient" />
      <TextField name="shipToAddress" label="Address" multiline />
    </>
  );
}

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
      <ShipToFields />
    </>
  );
}
