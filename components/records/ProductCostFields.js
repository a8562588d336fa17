import { listReplacedCosts } from "@drumside/domain/costing/productCosts.js";
import { isValidPrice } from "@drumside/domain/costing/typedPrice.js";
import { COFFEE_DEFAULTS } from "@drumside/domain/products/coffee.js";
import { unitSchema } from "@drumside/domain/products/units.js";
import { toUnitPrice } from "@drumside/domain/values/decimal.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useRoastery } from "../../hooks/useWorkspace.js";
import Button from "../Button.js";
import NumberField from "../form/NumberField.js";
import SegmentField from "../form/SegmentField.js";
import MarginNotice from "./MarginNotice.js";

const SCOPE_OPTIONS = [
  { value: false, label: "From now on" },
  { value: true, label: "It was mistyped" },
];

const toAmount = (text) => (isValidPrice(text) ? toUnitPrice(text) : null);

/** A product's own cost, on request, and the margin that the form's price gives. */
export default function ProductCostFields({ record, unit, isCoffee }) {
  const { currency } = useRoastery();
  const [unitPrice, packagingCost, purchaseCost, correctsCost] = useWatch({
    name: ["unitPrice", "packagingCost", "purchaseCost", "correctsCost"],
  });
  const [isRequested, setIsRequested] = useState(
    Boolean(packagingCost ?? purchaseCost),
  );
  const product = {
    ...COFFEE_DEFAULTS,
    ...record,
    unit,
    isCoffee,
    packagingCost: toAmount(packagingCost),
    purchaseCost: toAmount(purchaseCost),
  };
  const [name, label] = isCoffee
    ? ["packagingCost", "Packaging cost"]
    : ["purchaseCost", "Purchase cost"];
  return (
    <>
      {unitSchema.safeParse(unit).success && (
        <MarginNotice product={product} price={unitPrice} />
      )}
      {isRequested ? (
        <NumberField
          name={name}
          label={label}
          suffix={currency}
          hint={
            isCoffee ? "Bag, label and box, for one." : "What one costs you."
          }
        />
      ) : (
        <Button
          isCompact
          variant="text"
          icon="pricetag-outline"
          label={`Add its ${label.toLowerCase()}`}
          onPress={() => setIsRequested(true)}
        />
      )}
      {listReplacedCosts(product, record).length > 0 && (
        <SegmentField
          name="correctsCost"
          label="The new cost"
          options={SCOPE_OPTIONS}
          hint={
            correctsCost
              ? "It changes the margin of every sale since the last one was set."
              : "Past sales keep the cost that they had."
          }
        />
      )}
    </>
  );
}
