import { formatCount } from "@drumside/domain/values/formatCount.js";
import Card from "../../components/Card.js";
import FigureStrip from "../../components/FigureStrip.js";
import Notice from "../../components/Notice.js";
import { useFormat } from "../../hooks/useFormat.js";
import ReportChart from "./ReportChart.js";
import StockBalance from "./StockBalance.js";
import StockValues from "./StockValues.js";

export default function StockSummary({ totals, series }) {
  const { formatMoney, formatWeight } = useFormat();
  const { closingKg, closingValue, unvaluedLotCount } = totals;
  return (
    <Card>
      <FigureStrip
        figures={{
          "Green stock": formatWeight(closingKg),
          "Closing value": closingValue && formatMoney(closingValue),
        }}
      />
      <ReportChart
        title="Green stock"
        series={series}
        field="closingKg"
        formatValue={formatWeight}
      />
      <StockBalance balance={totals} />
      <StockValues totals={totals} />
      {unvaluedLotCount > 0 && (
        <Notice
          message={`No value is counted for ${formatCount(unvaluedLotCount, "lot")} without a cost.`}
        />
      )}
    </Card>
  );
}
