import { calculateChargedKg } from "@drumside/domain/production/charges.js";
import { targetKgSchema } from "@drumside/domain/production/productionOrder.js";
import { getStockProduct } from "@drumside/domain/production/sharedStock.js";
import { calculateRoastedKg } from "@drumside/domain/production/weights.js";
import { Big, isDecimal } from "@drumside/domain/values/decimal.js";
import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import WeightField from "../../components/form/WeightField.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { presets, spacing } from "../../theme/index.js";

function ChargeNotice({ product, targetKg }) {
  const { formatWeight } = useFormat();
  const greenKg = calculateChargedKg(targetKg, product, useRoastery());
  const message = `${formatWeight(greenKg)} of green for ${formatWeight(targetKg)} roasted`;
  if (product.drumLoadKg && Big(greenKg).gt(product.drumLoadKg)) {
    return (
      <Notice
        tone="amber"
        message={`${message}, but the drum holds ${formatWeight(product.drumLoadKg)}`}
      />
    );
  }
  return <Notice message={message} />;
}

/** A load's `targetKg`, which is typed, or else worked out from a typed `greenKg`. */
export default function LoadWeightFields() {
  const { setValue, clearErrors } = useFormContext();
  const records = useRecordSet();
  const [productId, greenKg, targetKg] = useWatch({
    name: ["productId", "greenKg", "targetKg"],
  });
  const product =
    records.get("products", productId) && getStockProduct(records, productId);

  useEffect(() => {
    if (!product || greenKg === null) return;
    setValue(
      "targetKg",
      isDecimal(greenKg) ? calculateRoastedKg(greenKg, product) : null,
    );
    clearErrors("targetKg");
  }, [product, greenKg, setValue, clearErrors]);

  return (
    <>
      <Row gap={spacing.gap} align="flex-start">
        <WeightField
          name="greenKg"
          label="Green in"
          placeholder="Optional"
          style={presets.fill}
        />
        <WeightField
          name="targetKg"
          label="Roasted weight"
          onChangeText={() => setValue("greenKg", null)}
          style={presets.fill}
        />
      </Row>
      {product && targetKgSchema.safeParse(targetKg).success && (
        <ChargeNotice product={product} targetKg={targetKg} />
      )}
    </>
  );
}
