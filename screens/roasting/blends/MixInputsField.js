import { getLooseKg } from "@drumside/domain/shelf/bags.js";
import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import { useFieldArray } from "react-hook-form";
import Button from "../../../components/Button.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import BatchWeightRow from "../BatchWeightRow.js";
import { useCoffeeLabel } from "../useCoffeeLabel.js";
import { usePartPicker } from "./usePartPicker.js";

function InputRow({ name, batchId, onRemove }) {
  const { formatDate, formatWeight } = useFormat();
  const batch = useRecord("roastedStock", batchId);
  const coffeeName = useCoffeeLabel(batch?.productId);
  const label = batch
    ? `${getBatchTitle(batch)}, ${coffeeName}`
    : "An older batch";
  return (
    <BatchWeightRow
      name={`${name}.kg`}
      batchLabel={label}
      hint={
        batch &&
        joinDetails(
          `Roasted ${formatDate(batch.roastDate)}`,
          `${formatWeight(getLooseKg(batch))} loose`,
        )
      }
      stockKg={batch && getLooseKg(batch)}
      onRemove={onRemove}
    />
  );
}

/** The form's `inputs`. `blendBatch` is the batch that is being corrected, if any. */
export default function MixInputsField({ blendBatch }) {
  const { fields, append, remove } = useFieldArray({ name: "inputs" });
  const pickBatch = usePartPicker(blendBatch);

  async function addBatch() {
    const batch = await pickBatch();
    if (batch) append({ batchId: batch.id, kg: null });
  }

  return (
    <>
      {fields.map(({ id, batchId }, index) => (
        <InputRow
          key={id}
          name={`inputs.${index}`}
          batchId={batchId}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        label="Add a batch"
        icon="add"
        variant="secondary"
        isCompact
        onPress={addBatch}
      />
    </>
  );
}
