import { isDecimal } from "@drumside/domain/values/decimal.js";
import {
  convertFromKg,
  convertRangeMessage,
  convertTypedWeight,
} from "@drumside/domain/values/weight.js";
import { get, useFormContext } from "react-hook-form";
import { useRoastery } from "../../hooks/useWorkspace.js";
import NumberField from "./NumberField.js";

/**
 * Typed in the roastery's unit; the form's value is always in kg. Typing the
 * amount that `stockKg` is shown as gives exactly `stockKg`. Without `stockKg`,
 * the same holds for the field's initial value.
 */
export default function WeightField({ name, stockKg, ...numberFieldProps }) {
  const { weightUnit } = useRoastery();
  const { formState } = useFormContext();
  const initialKg = get(formState.defaultValues, name);
  const knownKg = stockKg ?? (isDecimal(initialKg) ? initialKg : 0);
  return (
    <NumberField
      name={name}
      suffix={weightUnit}
      toStored={(amount) => convertTypedWeight(amount, weightUnit, knownKg)}
      fromStored={(kg) => convertFromKg(kg, weightUnit)}
      convertMessage={(message) => convertRangeMessage(message, weightUnit)}
      {...numberFieldProps}
    />
  );
}
