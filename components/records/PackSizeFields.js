import {
  getUnitLabel,
  isLooseUnit,
  KG_PER_PACK_MEASURE,
  parseUnit,
} from "@drumside/domain/products/units.js";
import { useWatch } from "react-hook-form";
import { useRoastery } from "../../hooks/useWorkspace.js";
import NumberField from "../form/NumberField.js";
import SegmentField from "../form/SegmentField.js";
import SelectField from "../form/SelectField.js";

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

/** The form values that show a product's `unit`. */
export const toUnitValues = (unit) => ({
  unit: UNIT_OPTIONS.some(({ value }) => value === unit) ? unit : CUSTOM_UNIT,
  pack: parseUnit(unit),
});

/** The inverse of `toUnitValues`. */
export const parseUnitValues = ({ unit, pack }) =>
  unit === CUSTOM_UNIT ? `bag${pack.amount}${pack.measure}` : unit;

/** The size in which a product is sold, and its `unitPrice`. */
export default function PackSizeFields({ extraOptions = [] }) {
  const { currency } = useRoastery();
  const [unit, pack] = useWatch({ name: ["unit", "pack"] });
  return (
    <>
      <SelectField
        name="unit"
        label="Pack size"
        options={[...UNIT_OPTIONS, ...extraOptions]}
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
        label={isLooseUnit(unit) ? `Price per ${unit}` : "List price"}
        suffix={currency}
      />
    </>
  );
}
