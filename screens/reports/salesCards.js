import { formatCount } from "@drumside/domain/values/formatCount.js";
import { memo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";
import ReportRowCard from "./ReportRowCard.js";
import ShareBar from "./ShareBar.js";

function describeQuantity({ qty, kg }, { formatNumber, formatWeight }) {
  return joinDetails(`${formatNumber(qty)}\u00a0sold`, kg && formatWeight(kg));
}

function SalesCard({ row, ...cardProps }) {
  const { formatMoney } = useFormat();
  return (
    <ReportRowCard value={formatMoney(row.total)} {...cardProps}>
      <ShareBar value={row.total} total={row.totals.total} />
    </ReportRowCard>
  );
}

function CustomerCard({ row, details }) {
  return (
    <SalesCard
      row={row}
      title={row.customerName}
      details={details}
      routeName="CustomerDetail"
      routeParams={{ customerId: row.customerId }}
    />
  );
}

export const CustomerSalesCard = memo(function CustomerSalesCard({ item }) {
  return (
    <CustomerCard row={item} details={formatCount(item.orderCount, "order")} />
  );
});

export const CustomerProductSalesCard = memo(function CustomerProductSalesCard({
  item,
}) {
  const quantity = describeQuantity(item, useFormat());
  return (
    <CustomerCard
      row={item}
      details={joinDetails(item.productName, quantity)}
    />
  );
});

export const ProductSalesCard = memo(function ProductSalesCard({ item }) {
  return (
    <SalesCard
      row={item}
      title={item.productName}
      details={describeQuantity(item, useFormat())}
      routeName="ProductEditor"
      routeParams={{ productId: item.productId }}
    />
  );
});
