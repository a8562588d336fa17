import { getProductLabel } from "@drumside/domain/products/product.js";
import { compareTexts } from "@drumside/domain/records/comparators.js";
import { listUnconfirmedWeights } from "@drumside/domain/standing/demand.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { useMemo } from "react";
import Card from "../../components/Card.js";
import DetailList from "../../components/DetailList.js";
import MenuRow from "../../components/MenuRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";

/** The weight that standing orders would add to a roast plan for `dueBy`. */
export default function UnconfirmedWeightCard({ dueBy }) {
  const records = useRecordSet();
  const { today, formatWeight } = useFormat();
  const weights = useMemo(
    () => listUnconfirmedWeights(records, { from: today, to: dueBy }),
    [records, today, dueBy],
  );
  if (weights.length === 0) return null;
  const entries = weights
    .map(({ productId, kg }) => [
      getProductLabel(records.get("products", productId)),
      formatWeight(kg),
    ])
    .sort(([left], [right]) => compareTexts(left, right));
  return (
    <Card>
      <MenuRow
        icon="repeat"
        tone="amber"
        title={`${formatWeight(sumKg(weights))} not confirmed yet`}
        subtitle="Standing orders join the plan once they are confirmed."
        routeName="ThisWeek"
      />
      <DetailList details={Object.fromEntries(entries)} />
    </Card>
  );
}
