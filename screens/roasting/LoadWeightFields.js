import {
  calculateGreenKg,
  calculateRoastedKg,
  getRoastProfile,
} from "@drumside/domain/planning/loadWeights.js";
import { targetKgSchema } from "@drumside/domain/planning/productionOrder.js";
import { getStockProduct } from "@drumside/domain/shelf/shelves.js";
import { Big, isDecimal } from "@drumside/domain/values/decimal.js";
import { useEffect, useMemo } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import WeightField from "../../components/form/WeightField.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { presets, spacing } from "../../theme/index.js";

function ChargeNotice({ profile, targetKg }) {
  const { formatWeight } = useFormat();
  const greenKg = calculateGreenKg(targetKg, profile);
  const message = `${formatWeight(greenKg)} of green for ${formatWeight(targetKg)} roasted`;
  if (profile.drumLoadKg && Big(greenKg).gt(profile.drumLoadKg)) {
    return (
      <Notice
        tone="amber"
        message={`${message}, but the drum holds ${formatWeight(profile.drumLoadKg)}`}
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
  const roastery = useRoastery();
  const profile = useMemo(
    () => product && getRoastProfile(records, product, roastery),
    [records, product, roastery],
  );

  useEffect(() => {
    if (!profile || greenKg === null) return;
    setValue(
      "targetKg",
      isDecimal(greenKg) ? calculateRoastedKg(greenKg, profile) : null,
    );
    clearErrors("targetKg");
  }, [profile, greenKg, setValue, clearErrors]);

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
        <ChargeNotice profile={profile} targetKg={targetKg} />
      )}
    </>
  );
}
