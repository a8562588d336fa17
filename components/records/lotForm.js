import { createLot, updateLot } from "@drumside/domain/inventory/lot.js";
import CodeTextField from "../form/CodeTextField.js";
import DateField from "../form/DateField.js";
import PricePerWeightField from "../form/PricePerWeightField.js";
import TextField from "../form/TextField.js";
import WeightField from "../form/WeightField.js";

function LotFields({ record }) {
  return (
    <>
      <CodeTextField
        name="code"
        label="Code"
        hint={record && "Printed labels stop working if you change this."}
      />
      <TextField name="origin" label="Origin" autoCapitalize="words" />
      <DateField name="arrivedAt" label="Arrival date" />
      {!record && (
        <WeightField
          name="onHandKg"
          label="Opening stock"
          hint="Later changes are logged as adjustments."
        />
      )}
      <WeightField
        name="bagWeightKg"
        label="Bag weight"
        placeholder="Optional"
      />
      <PricePerWeightField
        name="costPerKg"
        label="Cost"
        placeholder="Optional"
      />
      <TextField name="producer" label="Producer" placeholder="Optional" />
      <TextField name="process" label="Process" placeholder="Optional" />
      <TextField name="variety" label="Variety" placeholder="Optional" />
      <CodeTextField name="icoMark" label="ICO mark" placeholder="Optional" />
    </>
  );
}

export const LOT_FORM = {
  create: createLot,
  update: updateLot,
  emptyFields: {
    code: "",
    origin: "",
    arrivedAt: null,
    onHandKg: "0.000",
    bagWeightKg: null,
    costPerKg: null,
    producer: "",
    process: "",
    variety: "",
    icoMark: "",
  },
  Fields: LotFields,
};
