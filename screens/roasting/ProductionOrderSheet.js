import {
  createProductionOrder,
  updateProductionOrder,
} from "@drumside/domain/planning/productionOrder.js";
import {
  dropProductionOrder,
  undoRoastStart,
} from "@drumside/domain/planning/stateCommands.js";
import { useState } from "react";
import Button from "../../components/Button.js";
import DateField from "../../components/form/DateField.js";
import FormSheet from "../../components/form/FormSheet.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { pickChangedFields } from "../../utils/pickChangedFields.js";
import CoffeeField from "./CoffeeField.js";
import LoadWeightFields from "./LoadWeightFields.js";

const DROP_PROMPT = {
  icon: "flame-outline",
  title: "Drop a running load?",
  message:
    "Dropping it uses no green. If it went into the drum, record it instead, as Reject if it is spoilt.",
  confirmLabel: "Yes, drop it",
  cancelLabel: "Keep the load",
};

export default function ProductionOrderSheet({
  productionOrderId,
  failedChange,
  onClose,
}) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const { today } = useFormat();
  const load = useRecord("productionOrders", productionOrderId);
  const isRunning = load?.state === "roasting";
  const [base] = useState(load);
  const { productId = null, targetKg = null, roastDate = today } = base ?? {};
  const form = useCommandForm({
    command: base ? updateProductionOrder : createProductionOrder,
    defaultValues: {
      productId,
      greenKg: null,
      targetKg,
      roastDate,
      ...failedChange?.payload,
    },
    toFields: (values) =>
      base && !failedChange
        ? { id: base.id, ...pickChangedFields(base, values) }
        : values,
    failedChange,
    onSaved: onClose,
  });

  async function undoStart() {
    await engine.submitChange(undoRoastStart, { id: base.id });
    onClose();
    showToast("The load is planned again");
  }

  async function dropLoad() {
    if (isRunning && !(await askConfirmation(DROP_PROMPT))) return;
    await engine.submitChange(dropProductionOrder, { id: base.id });
    onClose();
    showToast("The load is dropped");
  }

  return (
    <FormSheet
      form={form}
      title={base ? "Change the load" : "Add a load"}
      submitLabel="Save load"
      onClose={onClose}
    >
      <CoffeeField />
      <LoadWeightFields />
      <DateField name="roastDate" label="Roast date" />
      {isRunning && (
        <Button
          label="Not started yet"
          icon="arrow-undo-outline"
          variant="secondary"
          isCompact
          onPress={undoStart}
        />
      )}
      {base && (
        <Button
          label="Drop this load"
          variant="danger"
          isCompact
          onPress={dropLoad}
        />
      )}
    </FormSheet>
  );
}
