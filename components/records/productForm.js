import {
  createProduct,
  isSoldLoose,
  updateProduct,
} from "@drumside/domain/products/product.js";
import {
  getUnitLabel,
  KG_PER_PACK_MEASURE,
  parseUnit,
} from "@drumside/domain/products/units.js";
import { useWatch } from "react-hook-form";
import { useSuggestedCode } from "../../hooks/useSuggestedCode.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import CodeTextField from "../form/CodeTextField.js";
import NumberField from "../form/NumberField.js";
import SegmentField from "../form/SegmentField.js";
import SelectField from "../form/SelectField.js";
import TextField from "../form/TextField.js";

const CUSTOM_UNIT = "custom";

const UNIT_OPTIONS = [
  ...["bag250g", "bag1kg", "bag12oz", "bag1lb", "bag5lb"].map((unit) => ({
    value: unit,
    label: `${getUnitLabel(unit)} bag`,
  })),
  { value: "kg", label: "Loose, per kg" },
  { value: "lb", label: "Loose, per lb" },
  { value: CUSTOM_UNIT, label: "Another size" },
];

const MEASURE_OPTIONS = Object.keys(KG_PER_PACK_MEASURE).map((measure) => ({
  value: measure,
  label: measure,
}));

function ProductFields({ record }) {
  const { currency } = useRoastery();
  const [unit, measure] = useWatch({ name: ["unit", "pack.measure"] });
  const isLoose = isSoldLoose({ isCoffee: record?.isCoffee ?? true, unit });
  useSuggestedCode("products", "sku");
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <CodeTextField name="sku" label="SKU" />
      <SelectField name="unit" label="Pack size" options={UNIT_OPTIONS} />
      {unit === CUSTOM_UNIT && (
        <>
          <SegmentField
            name="pack.measure"
            label="Measured in"
            options={MEASURE_OPTIONS}
          />
          <NumberField
            name="pack.amount"
            label="Pack weight"
            suffix={measure}
          />
        </>
      )}
      <NumberField
        name="unitPrice"
        label={isLoose ? `Price per ${unit}` : "List price"}
        suffix={currency}
      />
    </>
  );
}

export const PRODUCT_FORM = {
  create: createProduct,
  update: updateProduct,
  emptyFields: { name: "", sku: "", unit: "bag250g", unitPrice: null },
  toValues: ({ unit, ...fields }) => ({
    ...fields,
    unit: UNIT_OPTIONS.some(({ value }) => value === unit) ? unit : CUSTOM_UNIT,
    pack: parseUnit(unit),
  }),
  toFields: ({ unit, pack, ...values }) => ({
    ...values,
    unit: unit === CUSTOM_UNIT ? `bag${pack.amount}${pack.measure}` : unit,
  }),
  Fields: ProductFields,
};
