import {
  convertFromKg,
  convertRangeMessage,
  convertTypedWeight,
} from "@drumside/domain/values/weight.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import NumberField from "./NumberField.js";

/**
 * Typed in the roastery's unit; the form's value is always in kg. Typing the
 * amount that `stockKg` is shown as gives exactly `stockKg`.
 */
export default function WeightField({ stockKg, ...numberFieldProps }) {
  const { weightUnit } = useRoastery();
  return (
    <NumberField
      suffix={weightUnit}
      toStored={(amount) => convertTypedWeight(amount, weightUnit, stockKg)}
      fromStored={(kg) => convertFromKg(kg, weightUnit)}
      convertMessage={(message) => convertRangeMessage(message, weightUnit)}
      {...numberFieldProps}
    />
  );
}
