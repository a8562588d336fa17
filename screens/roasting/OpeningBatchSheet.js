import {
  correctOpeningBatch,
  createOpeningBatch,
} from "@drumside/domain/shelf/openingBatch.js";
import { useState } from "react";
import DateField from "../../components/form/DateField.js";
import FormSheet from "../../components/form/FormSheet.js";
import TextField from "../../components/form/TextField.js";
import WeightField from "../../components/form/WeightField.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { pickChangedFields } from "../../utils/pickChangedFields.js";
import CoffeeField from "./CoffeeField.js";

export default function OpeningBatchSheet({ batchId, failedChange, onClose }) {
  const { today } = useFormat();
  const {
    productId = null,
    roastedKg = null,
    roastDate = today,
  } = useRecord("roastedStock", batchId) ?? {};
  const [openedFields] = useState({ roastedKg, roastDate });
  const form = useCommandForm({
    command: batchId ? correctOpeningBatch : createOpeningBatch,
    defaultValues: {
      id: batchId,
      productId,
      roastedKg,
      roastDate,
      note: null,
      ...failedChange?.payload,
    },
    toFields: (values) =>
      batchId && !failedChange
        ? pickChangedFields(openedFields, values)
        : values,
    isEdit: Boolean(batchId),
    failedChange,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={batchId ? "Correct the batch" : "Add roasted coffee"}
      submitLabel="Save batch"
      onClose={onClose}
    >
      {!batchId && <CoffeeField hint="An opening batch uses no green stock." />}
      <WeightField name="roastedKg" label="Roasted weight" />
      <DateField name="roastDate" label="Roast date" maxDate={today} />
      <TextField name="note" label="Note" placeholder="Optional" />
    </FormSheet>
  );
}
