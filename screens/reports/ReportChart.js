import { formatPeriod } from "@drumside/domain/reports/formatPeriod.js";
import AreaChart from "../../components/AreaChart.js";
import { useFormat } from "../../hooks/useFormat.js";

/** Plots `field` of a report's `series`, up to today. */
export default function ReportChart({ title, series, field, formatValue }) {
  const { today, datePatterns } = useFormat();
  const buckets = series.filter(({ from }) => from <= today);
  if (buckets.length === 0) return null;

  const values = buckets.map((bucket) => Math.max(0, Number(bucket[field])));
  const peak = buckets[values.indexOf(Math.max(...values))];
  const peakLabel = `Highest: ${formatValue(peak[field])}, ${formatPeriod(peak, datePatterns)}`;
  return (
    <AreaChart
      label={`${title} over time. ${peakLabel}`}
      points={values.map((y, x) => ({ x, y }))}
      peakLabel={peakLabel}
      startLabel={formatPeriod(buckets[0], datePatterns)}
      endLabel={
        buckets.length > 1
          ? formatPeriod(buckets.at(-1), datePatterns)
          : undefined
      }
      height={112}
    />
  );
}
