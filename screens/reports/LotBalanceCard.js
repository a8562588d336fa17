import { convertPriceFromKg } from "@drumside/domain/values/pricePerWeight.js";
import { memo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { joinDetails } from "../../utils/joinDetails.js";
import ReportRowCard from "./ReportRowCard.js";
import StockBalance from "./StockBalance.js";

function LotBalanceCard({ item: row }) {
  const { formatMoney } = useFormat();
  const { weightUnit } = useRoastery();
  const cost = row.costPerKg && convertPriceFromKg(row.costPerKg, weightUnit);
  return (
    <ReportRowCard
      title={row.code}
      value={row.closingValue && formatMoney(row.closingValue)}
      details={joinDetails(
        row.origin,
        cost ? `${formatMoney(cost)} per ${weightUnit}` : "No cost",
      )}
      routeName="LotDetail"
      routeParams={{ lotId: row.lotId }}
    >
      <StockBalance balance={row} />
    </ReportRowCard>
  );
}

export default memo(LotBalanceCard);
