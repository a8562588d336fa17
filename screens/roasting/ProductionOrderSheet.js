import {
  createProductionOrder,
  planInputs,
  targetKgSchema,
  updateProductionOrder,
} from "@drumside/domain/production/productionOrder.js";
import { dropProductionOrder } from "@drumside/domain/production/stateCommands.js";
import { sumKg } from "@drumside/domain/production/weights.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import Button from "../../components/Button.js";
import DateField from "../../components/form/DateField.js";
import FormSheet from "../../components/form/FormSheet.js";
import WeightField from "../../components/form/WeightField.js";
import Notice from "../../components/Notice.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { pickChangedFields } from "../../utils/pickChangedFields.js";
import CoffeeField from "./CoffeeField.js";

function GreenPreview() {
  const { formatWeight } = useFormat();
  const records = useRecordSet();
  const { productId, targetKg } = useWatch();
  const product = records.get("products", productId);
  if (!product?.recipe.length || !targetKgSchema.safeParse(targetKg).success) {
    return null;
  }
  const greenKg = sumKg(planInputs(records, { productId, targetKg }).inputs);
  const message = `Takes ${formatWeight(greenKg)} of green`;
  if (product.drumLoadKg && Big(greenKg).gt(product.drumLoadKg)) {
    return (
      <Notice
        tone="amber"
        message={`${message}, and the drum holds ${formatWeight(product.drumLoadKg)}`}
      />
    );
  }
  return <Notice message={message} />;
}

export default function ProductionOrderSheet({
  productionOrderId,
  failedChange,
  onClose,
}) {
  const engine = useEngine();
  const { today } = useFormat();
  const [base] = useState(useRecord("productionOrders", productionOrderId));
  const { productId = null, targetKg = null, roastDate = today } = base ?? {};
  const form = useCommandForm({
    command: base ? updateProductionOrder : createProductionOrder,
    defaultValues: { productId, targetKg, roastDate, ...failedChange?.payload },
    toFields: (values) =>
      base && !failedChange
        ? { id: base.id, ...pickChangedFields(base, values) }
        : values,
    failedChange,
    onSaved: onClose,
  });

  async function dropLoad() {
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
      <WeightField name="targetKg" label="Roasted weight" />
      <GreenPreview />
      <DateField name="roastDate" label="Roast date" />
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
