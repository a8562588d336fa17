import Card from "../../components/Card.js";
import FigureStrip from "../../components/FigureStrip.js";
import { useFormat } from "../../hooks/useFormat.js";
import ReportChart from "./ReportChart.js";

export default function SalesSummary({ totals, series }) {
  const { formatMoney, formatNumber } = useFormat();
  return (
    <Card>
      <FigureStrip
        figures={{
          "Shipped sales": formatMoney(totals.total),
          Orders: formatNumber(totals.orderCount),
          Average: formatMoney(totals.averageTotal),
        }}
      />
      <ReportChart
        title="Sales"
        series={series}
        field="total"
        formatValue={formatMoney}
      />
    </Card>
  );
}
