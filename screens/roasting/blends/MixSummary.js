import { isFresh } from "@drumside/domain/shelf/batch.js";
import { useWatch } from "react-hook-form";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { spacing } from "../../../theme/index.js";
import WeightTable from "../WeightTable.js";
import { summarizeMix } from "./summarizeMix.js";

export default function MixSummary() {
  const { formatDate, formatNumber, today } = useFormat();
  const roastery = useRoastery();
  const summary = summarizeMix(useRecordSet(), useWatch());
  if (!summary) return null;
  const { totalKg, shares, oldestBatch } = summary;
  const rows = shares.map(({ name, pct, kg }) => ({
    label: `${formatNumber(pct)}% ${name}`,
    kg,
  }));
  return (
    <Card role="group" aria-label="The mix" gap={spacing.small}>
      <WeightTable
        rows={[...rows, { label: "Blend", kg: totalKg, isTotal: true }]}
      />
      {oldestBatch && (
        <AppText variant="secondary">
          {`Its roast date is that of the oldest batch, ${formatDate(oldestBatch.roastDate)}.`}
        </AppText>
      )}
      {oldestBatch && !isFresh(oldestBatch, today, roastery) && (
        <Notice tone="amber" message="That makes the whole blend stale." />
      )}
    </Card>
  );
}
