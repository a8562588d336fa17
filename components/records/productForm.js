import { PRODUCT_BAG_DEFAULTS } from "@drumside/domain/bagging/productFields.js";
import { PRODUCT_BILLING_DEFAULTS } from "@drumside/domain/invoicing/billingFields.js";
import {
  createProduct,
  updateProduct,
} from "@drumside/domain/products/product.js";
import { useWatch } from "react-hook-form";
import { useSuggestedCode } from "../../hooks/useSuggestedCode.js";
import CodeTextField from "../form/CodeTextField.js";
import TextField from "../form/TextField.js";
import DuplicateNotice from "./DuplicateNotice.js";
import PackSizeFields, {
  parseUnitValues,
  toUnitValues,
} from "./PackSizeFields.js";
import ProductBagFields from "./ProductBagFields.js";
import ProductCostFields from "./ProductCostFields.js";
import ProductTaxFields from "./ProductTaxFields.js";

export const USUAL_PACK_UNITS = { kg: "bag250g", lb: "bag12oz" };

const NOT_COFFEE = { value: "notCoffee", label: "Not coffee" };

function ProductFields({ record }) {
  const [unit, pack, initialUnit] = useWatch({
    name: ["unit", "pack", "initialUnit"],
  });
  // One name in several pack sizes is usual.
  const hasSameUnit = (product) =>
    product.unit === getUnit({ unit, pack, initialUnit });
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
      <PackSizeFields extraOptions={record?.isCoffee ? [] : [NOT_COFFEE]} />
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

const getUnit = (values) =>
  values.unit === NOT_COFFEE.value
    ? values.initialUnit
    : parseUnitValues(values);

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
    ...toUnitValues(fields.unit),
    ...(!fields.isCoffee && { unit: NOT_COFFEE.value }),
    initialUnit: fields.unit,
  }),
  toFields: (values) => ({
    ...values,
    unit: getUnit(values),
    isCoffee: values.unit !== NOT_COFFEE.value,
  }),
  Fields: ProductFields,
};
