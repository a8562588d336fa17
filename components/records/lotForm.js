import { createFieldRefusal } from "@drumside/domain/changes/createFieldRefusal.js";
import { COUNT_SCHEMAS } from "@drumside/domain/inventory/countedWeight.js";
import { createLot, updateLot } from "@drumside/domain/inventory/lot.js";
import { useFormContext } from "react-hook-form";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { presets, spacing } from "../../theme/index.js";
import CodeTextField from "../form/CodeTextField.js";
import DateField from "../form/DateField.js";
import NumberField from "../form/NumberField.js";
import PricePerWeightField from "../form/PricePerWeightField.js";
import TextField from "../form/TextField.js";
import WeightField from "../form/WeightField.js";
import Row from "../Row.js";

/** Green arrives in bags, so their count and weight fill in the opening stock. */
function OpeningStockFields() {
  const { weightUnit } = useRoastery();
  const { getValues, setValue, clearErrors } = useFormContext();

  function fillFromBags() {
    const { data } = COUNT_SCHEMAS.bags.safeParse({
      ...getValues(),
      looseKg: null,
      weightUnit,
    });
    if (!data) return;
    setValue("onHandKg", data.countedKg);
    clearErrors("onHandKg");
  }

  const bagFieldProps = {
    onChangeText: fillFromBags,
    style: presets.fill,
  };
  return (
    <>
      <Row gap={spacing.gap} align="flex-start">
        <NumberField
          name="bagCount"
          label="Bags"
          placeholder="Optional"
          {...bagFieldProps}
        />
        <WeightField name="bagWeightKg" label="Bag weight" {...bagFieldProps} />
      </Row>
      <WeightField
        name="onHandKg"
        label="Opening stock"
        hint="Later changes are logged as adjustments."
      />
    </>
  );
}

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
      {record ? (
        <WeightField
          name="bagWeightKg"
          label="Bag weight"
          placeholder="Optional"
        />
      ) : (
        <OpeningStockFields />
      )}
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

/** The count of bags is not stored, so without a weight it would be lost. */
function requireBagWeight(values) {
  const { bagCount, bagWeightKg, onHandKg } = values;
  if (Number(bagCount) > 0 && !bagWeightKg && Number(onHandKg) === 0) {
    throw createFieldRefusal(
      "invalid_input",
      "bagWeightKg",
      "Enter the bag weight, or the opening stock",
    );
  }
  return values;
}

export const LOT_FORM = {
  create: createLot,
  update: updateLot,
  emptyFields: {
    code: "",
    origin: "",
    arrivedAt: null,
    onHandKg: "0.000",
    bagCount: null,
    bagWeightKg: null,
    costPerKg: null,
    producer: "",
    process: "",
    variety: "",
    icoMark: "",
  },
  toFields: requireBagWeight,
  Fields: LotFields,
};
