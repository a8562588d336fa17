import { isExpectedLot } from "@drumside/domain/inventory/lot.js";
import Notice from "../../components/Notice.js";
import { useFormat } from "../../hooks/useFormat.js";

/** `resultKg` is a Big, or false until the form has a weight. */
export default function StockPreview({ lot, resultKg }) {
  const { formatWeight, today } = useFormat();
  const label = isExpectedLot(lot, today) ? "Expected" : "On hand";
  const stock = `${label} ${formatWeight(lot.onHandKg)}`;
  if (!resultKg) return <Notice message={stock} />;
  return (
    <Notice
      tone={resultKg.lt(0) ? "amber" : "violet"}
      message={`${stock} → ${formatWeight(resultKg)}`}
    />
  );
}
