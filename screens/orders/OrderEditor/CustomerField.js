import { repriceLine } from "@drumside/domain/customers/customerPrices.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useFormContext, useWatch } from "react-hook-form";
import PickerField from "../../../components/form/PickerField.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import CustomerDebtNotice from "../../invoices/CustomerDebtNotice.js";

export default function CustomerField() {
  const engine = useEngine();
  const { getValues, setValue } = useFormContext();
  const previousCustomerId = useWatch({ name: "customerId" });

  function repriceLines({ id: customerId, name }) {
    let repricedCount = 0;
    getValues("lines").forEach((line, index) => {
      const unitPrice = repriceLine(engine.getRecords(), line, {
        previousCustomerId,
        customerId,
      });
      if (unitPrice === line.unitPrice) return;
      setValue(`lines.${index}.unitPrice`, unitPrice, { shouldDirty: true });
      repricedCount += 1;
    });
    if (repricedCount > 0) {
      showToast(`${formatCount(repricedCount, "price")} changed for ${name}`);
    }
  }

  return (
    <>
      <PickerField
        name="customerId"
        label="Customer"
        placeholder="Choose a customer"
        picker={useRecordPicker("customers")}
        onPicked={repriceLines}
      />
      <CustomerDebtNotice customerId={previousCustomerId} />
    </>
  );
}
