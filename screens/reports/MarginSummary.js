import { isPositive } from "@drumside/domain/values/decimal.js";
import Card from "../../components/Card.js";
import FigureStrip from "../../components/FigureStrip.js";
import MenuRow from "../../components/MenuRow.js";
import Notice from "../../components/Notice.js";
import PagedList from "../../components/PagedList.js";
import { useFormat } from "../../hooks/useFormat.js";
import { getDetailRoute } from "../../utils/detailRoutes.js";
import { describeUncosted } from "./describeUncosted.js";
import ReportChart from "./ReportChart.js";

const MISSING_COSTS = {
  lot: { kind: "lots", subtitle: "This lot has no cost" },
  batch: {
    kind: "roastedStock",
    subtitle: "Its green is not on the books, so it has no cost",
  },
  product: { kind: "products", subtitle: "Add its purchase cost, even if 0" },
  packaging: {
    kind: "products",
    subtitle: "Its margin is before packaging. Add that cost",
  },
};

function renderMissingCost({ type, id, name }) {
  const { kind, subtitle } = MISSING_COSTS[type];
  const { name: routeName, params } = getDetailRoute(kind, id);
  return (
    <MenuRow
      key={id}
      title={name}
      subtitle={subtitle}
      routeName={routeName}
      params={params}
    />
  );
}

export default function MarginSummary({ totals, series, missingCosts }) {
  const format = useFormat();
  const { formatMoney, formatNumber } = format;
  const { sales, cost, margin, marginPct } = totals;
  const marginLabel = isPositive(totals.salesBeforePackaging)
    ? "Margin before packaging"
    : "Margin";
  const uncosted = describeUncosted(totals, format);
  return (
    <>
      <Card>
        <FigureStrip
          figures={{
            [marginPct
              ? `${marginLabel}, ${formatNumber(marginPct)}%`
              : marginLabel]: margin ? formatMoney(margin) : "No cost",
            "Net sales": formatMoney(sales),
            Cost: cost && formatMoney(cost),
          }}
        />
        {margin && (
          <ReportChart
            title="Margin"
            series={series.filter((bucket) => bucket.margin !== null)}
            field="margin"
            formatValue={formatMoney}
          />
        )}
        {uncosted && <Notice tone="amber" message={uncosted} />}
      </Card>
      {missingCosts.length > 0 && (
        <Card title="Missing costs">
          <PagedList
            items={missingCosts}
            renderRow={renderMissingCost}
            initialRowCount={2}
          />
        </Card>
      )}
    </>
  );
}
