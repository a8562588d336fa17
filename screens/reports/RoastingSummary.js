import Card from "../../components/Card.js";
import FigureStrip from "../../components/FigureStrip.js";
import { useFormat } from "../../hooks/useFormat.js";
import ReportChart from "./ReportChart.js";

export default function RoastingSummary({ totals, series }) {
  const { formatNumber, formatWeight } = useFormat();
  return (
    <Card>
      <FigureStrip
        figures={{
          Roasted: formatWeight(totals.roastedKg),
          "Roast loss": `${formatNumber(totals.lossPct)}%`,
          Batches: formatNumber(totals.batchCount),
        }}
      />
      <ReportChart
        title="Roasted weight"
        series={series}
        field="roastedKg"
        formatValue={formatWeight}
      />
    </Card>
  );
}
