import { summarizeCount } from "@drumside/domain/inventory/compareCounts.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords } from "../../../hooks/useRecords.js";

export default function CountSummaryCard({ comparisons }) {
  const { formatNumber, formatWeight, formatWeightDelta } = useFormat();
  const { differingCount, netKg, uncountedCount } = summarizeCount(
    comparisons,
    useRecords("lots"),
  );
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
      {uncountedCount > 0 && (
        <AppText variant="secondary">
          The {formatCount(uncountedCount, "lot")} that you have not counted
          will not change.
        </AppText>
      )}
    </Card>
  );
}
