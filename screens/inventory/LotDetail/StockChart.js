import { listStockSteps } from "@drumside/domain/inventory/stockHistory.js";
import {
  DAY_MS,
  getZonedDate,
  shiftDate,
} from "@drumside/domain/values/dates.js";
import AreaChart from "../../../components/AreaChart.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { useCachedPeriod } from "../useStockHistory.js";

// A past balance is negative if a use is dated before the receipt that covers it.
const createPoint = (timeMs, kg) => ({ x: timeMs, y: Math.max(0, Number(kg)) });

export default function StockChart({ lot }) {
  const { formatDate, formatWeight } = useFormat();
  const roastery = useRoastery();
  const period = useCachedPeriod();
  const steps = listStockSteps(useRecordSet(), lot, period.start);
  if (steps.length === 0) return null;

  const [firstStep] = steps;
  const startMs = Date.parse(firstStep.at) - DAY_MS;
  const points = [
    createPoint(startMs, firstStep.beforeKg),
    ...steps.flatMap(({ at, beforeKg, afterKg }) => [
      createPoint(Date.parse(at), beforeKg),
      createPoint(Date.parse(at), afterKg),
    ]),
    createPoint(Date.parse(period.end), lot.onHandKg),
  ];
  const firstDate = getZonedDate(firstStep.at, roastery);
  const startLabel = formatDate(
    firstDate > lot.arrivedAt ? shiftDate(firstDate, -1) : firstDate,
  );
  const startWeight = formatWeight(points[0].y);
  return (
    <AreaChart
      label={`Stock over time: from ${startWeight} (${startLabel}) to ${formatWeight(lot.onHandKg)} today`}
      points={points}
      startLabel={`${startLabel} · ${startWeight}`}
      endLabel="Today"
      height={76}
    />
  );
}
