import { Big, isPositive } from "@drumside/domain/values/decimal.js";
import { memo } from "react";
import AppText from "../../components/AppText.js";
import Pill from "../../components/Pill.js";
import ProgressBar from "../../components/ProgressBar.js";
import Row from "../../components/Row.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { describeUncosted } from "./describeUncosted.js";
import ReportRowCard from "./ReportRowCard.js";

// In percentage points under the margin of all sales.
const NOTABLE_SHORTFALL_PCT = 10;

const COUNT_LINE_TYPES = ["shelfCounts", "greenCounts"];

const formatMargin = ({ margin }, { formatMoney }) =>
  margin === null ? "No cost" : formatMoney(margin);

function MarginPills({ row }) {
  const format = useFormat();
  const uncosted = describeUncosted(row, format);
  const isLow =
    row.type === "sales" &&
    row.marginPct !== null &&
    row.totals.marginPct !== null &&
    row.totals.marginPct - row.marginPct >= NOTABLE_SHORTFALL_PCT;
  if (!uncosted && !isLow) return null;
  return (
    <>
      {isLow && (
        <Row>
          <Pill
            label={`Below your ${format.formatNumber(row.totals.marginPct)}%`}
            tone="amber"
            icon="trending-down-outline"
          />
        </Row>
      )}
      {uncosted && <AppText variant="secondary">{uncosted}</AppText>}
    </>
  );
}

function describeWeight({ type, kg }, { formatWeight }) {
  if (!COUNT_LINE_TYPES.includes(type)) return formatWeight(kg);
  const weight = formatWeight(Big(kg).abs().toFixed());
  return `${weight} ${Big(kg).lt(0) ? "more" : "less"} than the books had`;
}

/** Samples, rejects, write-offs and count differences, which open no record. */
function OwnLineCard({ row, title }) {
  const format = useFormat();
  return (
    <ValueCard title={title} value={formatMargin(row, format)}>
      <AppText variant="secondary">
        {joinDetails(
          describeWeight(row, format),
          isPositive(row.sales) && `${format.formatMoney(row.sales)} sales`,
        )}
      </AppText>
      <MarginPills row={row} />
    </ValueCard>
  );
}

function MarginCard({ row, ...cardProps }) {
  const format = useFormat();
  if (row.type !== "sales") {
    return <OwnLineCard row={row} title={cardProps.title} />;
  }
  const { sales, cost, marginPct } = row;
  return (
    <ReportRowCard
      value={formatMargin(row, format)}
      details={joinDetails(
        marginPct && `${format.formatNumber(marginPct)}%\u00a0margin`,
        `${format.formatMoney(sales)}\u00a0sales`,
        cost && `${format.formatMoney(cost)}\u00a0cost`,
      )}
      {...cardProps}
    >
      {marginPct && (
        <ProgressBar label="Margin" fraction={Math.max(0, marginPct / 100)} />
      )}
      <MarginPills row={row} />
    </ReportRowCard>
  );
}

export const CustomerMarginCard = memo(function CustomerMarginCard({ item }) {
  return (
    <MarginCard
      row={item}
      title={item.customerName}
      routeName="CustomerDetail"
      routeParams={{ customerId: item.customerId }}
    />
  );
});

export const ProductMarginCard = memo(function ProductMarginCard({ item }) {
  return (
    <MarginCard
      row={item}
      title={item.productName}
      routeName="ProductEditor"
      routeParams={{ productId: item.productId }}
    />
  );
});
