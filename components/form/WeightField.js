import { convertFromKg, convertToKg } from "@drumside/domain/values/weight.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import NumberField from "./NumberField.js";

/** Typed in the roastery's unit; the form's value is always in kg. */
export default function WeightField(numberFieldProps) {
  const { weightUnit } = useRoastery();
  return (
    <NumberField
      suffix={weightUnit}
      toStored={(amount) => convertToKg(amount, weightUnit)}
      fromStored={(kg) => convertFromKg(kg, weightUnit)}
      {...numberFieldProps}
    />
  );
}
