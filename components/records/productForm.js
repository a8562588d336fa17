import { PRODUCT_BAG_DEFAULTS } from "@drumside/domain/bagging/productFields.js";
import { PRODUCT_BILLING_DEFAULTS } from "@drumside/domain/invoicing/billingFields.js";
import {
  createProduct,
  updateProduct,
} from "@drumside/domain/products/product.js";
import {
  getUnitLabel,
  isLooseUnit,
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
import DuplicateNotice from "./DuplicateNotice.js";
import ProductBagFields from "./ProductBagFields.js";
import ProductCostFields from "./ProductCostFields.js";
import ProductTaxFields from "./ProductTaxFields.js";

export const USUAL_PACK_UNITS = { kg: "bag250g", lb: "bag12oz" };

const CUSTOM_UNIT = "custom";
const NOT_COFFEE = { value: "notCoffee", label: "Not coffee" };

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
  const [unit, pack, initialUnit] = useWatch({
    name: ["unit", "pack", "initialUnit"],
  });
  // One name in several pack sizes is usual.
  const hasSameUnit = (product) =>
    product.unit === getUnit({ unit, pack, initialUnit });
  const isLoose = isLooseUnit(unit);
  useSuggestedCode("products", "sku");
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <DuplicateNotice
        kind="products"
        record={record}
        isCandidate={hasSameUnit}
      />
      <CodeTextField name="sku" label="SKU" />
      <SelectField
        name="unit"
        label="Pack size"
        options={
          record?.isCoffee ? UNIT_OPTIONS : [...UNIT_OPTIONS, NOT_COFFEE]
        }
      />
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
            suffix={pack.measure}
          />
        </>
      )}
      <NumberField
        name="unitPrice"
        label={isLoose ? `Price per ${unit}` : "List price"}
        suffix={currency}
      />
      <ProductCostFields
        record={record}
        unit={getUnit({ unit, pack, initialUnit })}
        isCoffee={unit !== NOT_COFFEE.value}
      />
      <ProductTaxFields />
      <ProductBagFields
        record={record}
        unit={getUnit({ unit, pack, initialUnit })}
        isCoffee={unit !== NOT_COFFEE.value}
      />
    </>
  );
}

function getSelectedOption({ unit, isCoffee }) {
  if (!isCoffee) return NOT_COFFEE.value;
  return UNIT_OPTIONS.some(({ value }) => value === unit) ? unit : CUSTOM_UNIT;
}

function getUnit({ unit, pack, initialUnit }) {
  if (unit === NOT_COFFEE.value) return initialUnit;
  return unit === CUSTOM_UNIT ? `bag${pack.amount}${pack.measure}` : unit;
}

export const PRODUCT_FORM = {
  create: createProduct,
  update: updateProduct,
  emptyFields: {
    name: "",
    sku: "",
    unit: USUAL_PACK_UNITS.kg,
    unitPrice: null,
    isCoffee: true,
    packagingCost: null,
    purchaseCost: null,
    correctsCost: false,
    ...PRODUCT_BILLING_DEFAULTS,
    ...PRODUCT_BAG_DEFAULTS,
  },
  toValues: (fields) => ({
    ...fields,
    unit: getSelectedOption(fields),
    initialUnit: fields.unit,
    pack: parseUnit(fields.unit),
  }),
  toFields: (values) => ({
    ...values,
    unit: getUnit(values),
    isCoffee: values.unit !== NOT_COFFEE.value,
  }),
  Fields: ProductFields,
};
