import { isInvoicingSetUp } from "@drumside/domain/invoicing/billingFields.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import CodeTextField from "../form/CodeTextField.js";
import NumberField from "../form/NumberField.js";

export default function ProductTaxFields() {
  if (!isInvoicingSetUp(useRoastery())) return null;
  return (
    <>
      <NumberField
        name="taxRatePct"
        label="Tax rate"
        hint="Added to the price on invoices."
        suffix="%"
      />
      <CodeTextField
        name="accountCode"
        label="Account code"
        hint="Only if it is not your usual sales account."
      />
    </>
  );
}
