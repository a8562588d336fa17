import { formatCount } from "@drumside/domain/values/formatCount.js";
import { memo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";
import ReportRowCard from "./ReportRowCard.js";
import ShareBar from "./ShareBar.js";

function CoffeeRoastingCard({ item: row }) {
  const { formatNumber, formatWeight } = useFormat();
  return (
    <ReportRowCard
      title={row.productName}
      value={formatWeight(row.roastedKg)}
      details={joinDetails(
        formatCount(row.batchCount, "batch", "batches"),
        `${formatWeight(row.greenKg)} green`,
        `${formatNumber(row.lossPct)}%\u00a0loss`,
      )}
      routeName="CoffeeEditor"
      routeParams={{ productId: row.productId }}
    >
      <ShareBar value={row.roastedKg} total={row.totals.roastedKg} />
    </ReportRowCard>
  );
}

export default memo(CoffeeRoastingCard);
