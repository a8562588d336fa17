import {
  callOffBags,
  cancelCallOff,
  estimateArrivalDate,
  updateCallOff,
} from "@drumside/domain/buying/callOff.js";
import {
  countBags,
  getBagsKg,
} from "@drumside/domain/buying/contractBalance.js";
import { isDecimal } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import Button from "../../components/Button.js";
import DateField from "../../components/form/DateField.js";
import FormSheet from "../../components/form/FormSheet.js";
import NumberField from "../../components/form/NumberField.js";
import Notice from "../../components/Notice.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { pickChangedFields } from "../../utils/pickChangedFields.js";

const toValues = ({ bagCount, expectedDate }) => ({
  bagCount: bagCount?.toString() ?? null,
  expectedDate: expectedDate ?? null,
});

/** Calls off bags of `contractId`, or changes the call-off `callOffId`. */
export default function CallOffSheet({
  contractId,
  callOffId,
  failedChange,
  onClose,
}) {
  const engine = useEngine();
  const { formatCalendarDate, formatWeight, today } = useFormat();
  const records = useRecordSet();
  const callOff = records.get("callOffs", callOffId);
  const contract = records.get("contracts", callOff?.contractId ?? contractId);
  const supplier = records.get("suppliers", contract?.supplierId);
  const [openedValues] = useState(() =>
    toValues(
      callOff ?? {
        expectedDate:
          supplier && estimateArrivalDate(supplier, contract, today),
      },
    ),
  );
  const form = useCommandForm({
    command: callOffId ? updateCallOff : callOffBags,
    defaultValues: toValues({ ...openedValues, ...failedChange?.payload }),
    toFields: (values) =>
      callOffId
        ? { id: callOffId, ...pickChangedFields(openedValues, values) }
        : { contractId, ...values },
    failedChange,
    onSaved: onClose,
  });
  const bagCount = useWatch({ control: form.control, name: "bagCount" });

  async function cancel() {
    await engine.submitChange(cancelCallOff, { id: callOffId });
    onClose();
    showToast("The bags are back at the supplier", {
      kind: "undo",
      label: "Undo",
      onPress: () =>
        engine.submitChange(callOffBags, {
          contractId: contract.id,
          ...toValues(callOff),
        }),
    });
  }

  function describeStock() {
    const bagsLeft = formatCount(countBags(records, contract).undrawn, "bag");
    const left = `Still at the supplier: ${bagsLeft}.`;
    return isDecimal(bagCount)
      ? `${formatWeight(getBagsKg(contract, bagCount))}. ${left}`
      : left;
  }

  return (
    <FormSheet
      form={form}
      title={callOffId ? "Change the call-off" : "Call off bags"}
      submitLabel="Save call-off"
      onClose={onClose}
    >
      <NumberField
        name="bagCount"
        label="Bags"
        inputMode="numeric"
        hint={contract && describeStock()}
        autoFocus={!callOffId}
      />
      {contract?.availableFrom > today && (
        <Notice
          tone="amber"
          message={`This coffee is available from ${formatCalendarDate(contract.availableFrom)}.`}
        />
      )}
      <DateField
        name="expectedDate"
        label="Expected"
        hint={
          supplier &&
          `This tells your team. Call or write to ${supplier.name} as usual.`
        }
      />
      {callOff?.state === "expected" && !failedChange && (
        <Button
          isCompact
          variant="danger"
          icon="close-circle-outline"
          label="Cancel the call-off"
          onPress={cancel}
        />
      )}
    </FormSheet>
  );
}
