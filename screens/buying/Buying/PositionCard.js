import { sumContractBalances } from "@drumside/domain/buying/contractBalance.js";
import { getOnHandKg } from "@drumside/domain/inventory/lot.js";
import { sumDecimals } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet, useRecordsWhere } from "../../../hooks/useRecords.js";

export default function PositionCard({ contracts }) {
  const { formatMoney, formatWeight, today } = useFormat();
  const lots = useRecordsWhere("lots", "isArchived", false);
  const { expectedKg, undrawnKg, committed, unpricedCount } =
    sumContractBalances(useRecordSet(), contracts);
  const onHandKg = sumDecimals(lots.map((lot) => getOnHandKg(lot, today)));
  return (
    <Card>
      <FigureStrip
        figures={{
          "On hand": formatWeight(onHandKg),
          "On its way": formatWeight(expectedKg),
          "At the supplier": formatWeight(undrawnKg),
          Committed: formatMoney(committed),
        }}
      />
      {unpricedCount > 0 && (
        <Notice
          tone="amber"
          message={`Committed leaves out ${formatCount(unpricedCount, "contract")} without a price.`}
        />
      )}
    </Card>
  );
}
