import { useState } from "react";
import { useWatch } from "react-hook-form";
import Button from "../../../components/Button.js";
import PriceFields from "../../../components/records/PriceFields.js";
import CostPreview from "./CostPreview.js";
import FreightField from "./FreightField.js";

/** A lot without a cost shows them only on request. */
export default function ReceiptPriceFields({ lot, predictedLot }) {
  const hasPrice = useWatch({ name: "price" }) !== null;
  const [isShown, setIsShown] = useState(hasPrice || Boolean(lot?.costPerKg));
  if (!isShown) {
    return (
      <Button
        isCompact
        variant="text"
        icon="pricetag-outline"
        label="Add its price"
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <>
      <PriceFields hint="Without a price, the lot's cost stays as it is." />
      <FreightField />
      {hasPrice && <CostPreview lot={lot} predictedLot={predictedLot} />}
    </>
  );
}
