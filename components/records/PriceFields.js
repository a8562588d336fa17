import { PRICE_BASES } from "@drumside/domain/costing/typedPrice.js";
import { useWatch } from "react-hook-form";
import { useRoastery } from "../../hooks/useWorkspace.js";
import NumberField from "../form/NumberField.js";
import SegmentField from "../form/SegmentField.js";

const BASIS_OPTIONS = PRICE_BASES.map((basis) => ({
  value: basis,
  label: `Per ${basis}`,
}));

/** The form's `price` of green and its `priceBasis`. `parseTypedPrice` reads them. */
export default function PriceFields({ hint, autoFocus }) {
  const { currency } = useRoastery();
  const priceBasis = useWatch({ name: "priceBasis" });
  return (
    <>
      <SegmentField name="priceBasis" label="Priced" options={BASIS_OPTIONS} />
      <NumberField
        name="price"
        label={`Price per ${priceBasis}`}
        suffix={currency}
        placeholder="Optional"
        hint={hint}
        autoFocus={autoFocus}
      />
    </>
  );
}
