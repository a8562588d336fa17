import { findLastConfirmedOrder } from "@drumside/domain/orders/repeatOrder.js";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import Button from "../../../components/Button.js";
import DateField from "../../../components/form/DateField.js";
import TextField from "../../../components/form/TextField.js";
import { useWorkspace } from "../../../hooks/useWorkspace.js";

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

/** Shown at once to a customer whose last order had one. */
function PoNumberField() {
  const [customerId, poNumber] = useWatch({ name: ["customerId", "poNumber"] });
  const isExpected = useWorkspace(({ records }) =>
    Boolean(
      customerId && findLastConfirmedOrder(records, customerId)?.poNumber,
    ),
  );
  const [isShown, setIsShown] = useState(Boolean(poNumber));
  if (!isShown && !isExpected && !poNumber) {
    return (
      <Button
        isCompact
        label="Add a PO number"
        variant="text"
        onPress={() => setIsShown(true)}
      />
    );
  }
  return <TextField name="poNumber" label="PO number" autoCorrect={false} />;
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
      <PoNumberField />
      <ShipToFields />
    </>
  );
}
