import {
  createSupplier,
  updateSupplier,
} from "@drumside/domain/buying/supplier.js";
import EmailField from "../form/EmailField.js";
import NumberField from "../form/NumberField.js";
import TextField from "../form/TextField.js";

function SupplierFields() {
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <NumberField
        name="leadTimeDays"
        label="Lead time"
        suffix="days"
        inputMode="numeric"
        placeholder="Optional"
        hint="From your call-off to the delivery. It tells you when to call off."
      />
      <EmailField name="email" label="E-mail" placeholder="Optional" />
      <TextField
        name="phone"
        label="Phone"
        inputMode="tel"
        placeholder="Optional"
      />
    </>
  );
}

export const SUPPLIER_FORM = {
  create: createSupplier,
  update: updateSupplier,
  emptyFields: { name: "", leadTimeDays: null, email: "", phone: "" },
  toValues: (fields) => ({
    ...fields,
    leadTimeDays: fields.leadTimeDays?.toString() ?? null,
  }),
  toFields: (values, openedFields) => ({
    ...values,
    leadTimeDays:
      values.leadTimeDays === String(openedFields.leadTimeDays)
        ? openedFields.leadTimeDays
        : values.leadTimeDays,
  }),
  Fields: SupplierFields,
};
