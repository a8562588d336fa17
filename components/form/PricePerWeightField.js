import {
  convertPriceToKg,
  restoreTypedPrice,
} from "@drumside/domain/values/pricePerWeight.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import NumberField from "./NumberField.js";

/** Typed per kg or lb, as the roastery weighs; the form's value is always per kg. */
export default function PricePerWeightField({ label, ...numberFieldProps }) {
  const { currency, weightUnit } = useRoastery();
  return (
    <NumberField
      label={`${label} per ${weightUnit}`}
      suffix={currency}
      toStored={(price) => convertPriceToKg(price, weightUnit)}
      fromStored={(price) => restoreTypedPrice(price, weightUnit)}
      {...numberFieldProps}
    />
  );
}
