import { isSoldInBags } from "@drumside/domain/bagging/productFields.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useHasFeature } from "../../hooks/useFeatures.js";
import { useRecord } from "../../hooks/useRecords.js";
import Button from "../Button.js";
import CodeTextField from "../form/CodeTextField.js";
import NumberField from "../form/NumberField.js";

function getRequestLabel({ isCoffee, unit }) {
  if (!isCoffee) return "Add its barcode";
  return isSoldInBags({ isCoffee, unit })
    ? "Add a barcode, bags to keep or shelf life"
    : "Add its shelf life";
}

export function ShelfLifeField({ coffee, ...inputProps }) {
  return (
    <NumberField
      name="shelfLifeDays"
      label="Shelf life"
      suffix="days"
      inputMode="numeric"
      hint={
        coffee?.shelfLifeDays
          ? `If empty, the coffee's ${coffee.shelfLifeDays} days.`
          : "From the roast date to the best before on a bag's label."
      }
      {...inputProps}
    />
  );
}

/** A product's barcode, minimum and shelf life, on request. */
export default function ProductBagFields({ record, unit, isCoffee }) {
  const values = useWatch({ name: ["ean", "minBagCount", "shelfLifeDays"] });
  const coffee = useRecord("products", record?.coffeeId);
  const [isRequested, setIsRequested] = useState(values.some(Boolean));
  const isBag = isSoldInBags({ isCoffee, unit });
  const hasBags = useHasFeature("bags");
  if (!isRequested) {
    if (!hasBags) return null;
    return (
      <Button
        isCompact
        variant="text"
        icon={isBag || !isCoffee ? "barcode-outline" : "calendar-outline"}
        label={getRequestLabel({ isCoffee, unit })}
        onPress={() => setIsRequested(true)}
      />
    );
  }
  return (
    <>
      {(isBag || !isCoffee || Boolean(record?.ean)) && (
        <CodeTextField
          name="ean"
          label="Barcode"
          inputMode="numeric"
          hint="Its EAN or UPC, if it has one."
        />
      )}
      {isBag && (
        <NumberField
          name="minBagCount"
          label="Bags to keep"
          suffix="bags"
          inputMode="numeric"
          hint="Whole-bean bags that should always be on the shelf. Roast day plans for them."
        />
      )}
      {isCoffee && <ShelfLifeField coffee={coffee} />}
    </>
  );
}
