import {
  listCoveredParts,
  listShortfallsFrom,
} from "@drumside/domain/inventory/shortfalls.js";
import { sumKg } from "@drumside/domain/production/weights.js";
import { Big, isDecimal } from "@drumside/domain/values/decimal.js";
import Notice from "../../components/Notice.js";
import { useFormat } from "../../hooks/useFormat.js";

export default function StockPreview({ lot, deltaKg, occurredAt }) {
  const { formatWeight } = useFormat();
  const onHand = `On hand ${formatWeight(lot.onHandKg)}`;
  if (!isDecimal(deltaKg)) return <Notice message={onHand} />;
  const replacedKg = occurredAt
    ? sumKg(listCoveredParts(listShortfallsFrom(lot, occurredAt), deltaKg))
    : 0;
  const resultKg = Big(lot.onHandKg).plus(deltaKg).minus(replacedKg);
  return (
    <Notice
      tone={resultKg.lt(0) ? "amber" : "violet"}
      message={`${onHand} → ${formatWeight(resultKg)}`}
    />
  );
}
