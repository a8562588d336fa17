import {
  createCustomer,
  updateCustomer,
} from "@drumside/domain/customers/customer.js";
import { useSuggestedCode } from "../../hooks/useSuggestedCode.js";
import CodeTextField from "../form/CodeTextField.js";
import EmailField from "../form/EmailField.js";
import TextField from "../form/TextField.js";
import DuplicateNotice from "./DuplicateNotice.js";

function CustomerFields({ record }) {
  useSuggestedCode("customers", "code");
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      {!record?.mergedIntoId && (
        <DuplicateNotice kind="customers" record={record} />
      )}
      <CodeTextField name="code" label="Code" hint="Printed on their labels." />
      <EmailField label="E-mail" placeholder="Optional" />
      <TextField
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
      />
      <TextField
        name="address"
        label="Address"
        placeholder="Optional"
        multiline
      />
    </>
  );
}

export const CUSTOMER_FORM = {
  create: createCustomer,
  update: updateCustomer,
  emptyFields: { name: "", code: "", email: "", phone: "", address: "" },
  Fields: CustomerFields,
};
