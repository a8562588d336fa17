import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";

/** What a receipt with a price does to the cost of `lot`, which may be new. */
export default function CostPreview({ lot, predictedLot }) {
  const { formatPricePerWeight } = useFormat();
  if (!predictedLot) return null;
  if (predictedLot.costPerKg === null) {
    return (
      <Notice
        tone="amber"
        message="The stock that is here has no cost, so this lot has no average yet. Add that cost on the lot."
      />
    );
  }
  const costs = new Set(
    [lot?.costPerKg, predictedLot.costPerKg]
      .filter(Boolean)
      .map(formatPricePerWeight),
  );
  return <Notice message={`Cost ${[...costs].join(" → ")}`} />;
}
