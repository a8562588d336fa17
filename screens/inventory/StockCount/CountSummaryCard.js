import { summarizeCount } from "@drumside/domain/inventory/compareCounts.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";
import { useFormat } from "../../../hooks/useFormat.js";

export default function CountSummaryCard({ comparisons }) {
  const { formatNumber, formatWeight, formatWeightDelta } = useFormat();
  const { differingCount, netKg } = summarizeCount(comparisons);
  return (
    <Card>
      <FigureStrip
        figures={{
          Counted: formatNumber(comparisons.length),
          Different: formatNumber(differingCount),
          "Net change": netKg.eq(0)
            ? formatWeight(0)
            : formatWeightDelta(netKg),
        }}
      />
    </Card>
  );
}
