import { formatPeriod } from "@drumside/domain/reports/formatPeriod.js";
import AreaChart from "../../components/AreaChart.js";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";

/** Plots `field` of a report's `series`, up to today. */
export default function ReportChart({ title, series, field, formatValue }) {
  const { today, datePatterns } = useFormat();
  const buckets = series.filter(({ from }) => from <= today);
  if (buckets.length === 0) return null;

  const values = buckets.map((bucket) => Number(bucket[field]));

  function describeValue(value) {
    const bucket = buckets[values.indexOf(value)];
    return `${formatValue(bucket[field])}, ${formatPeriod(bucket, datePatterns)}`;
  }

  const maxValue = Math.max(...values);
  const minValue = Math.min(...values);
  const peakLabel = joinDetails(
    (maxValue > 0 || minValue === 0) && `Highest: ${describeValue(maxValue)}`,
    minValue < 0 && `Lowest: ${describeValue(minValue)}`,
  );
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
