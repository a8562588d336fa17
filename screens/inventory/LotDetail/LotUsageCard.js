import { listActiveLoads } from "@drumside/domain/planning/activeLoads.js";
import { calculateSharePct } from "@drumside/domain/products/coffee.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import MenuRow from "../../../components/MenuRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet, useRecordsWhere } from "../../../hooks/useRecords.js";
import { joinDetails } from "../../../utils/joinDetails.js";

/** The coffees whose recipe has the lot, and what their planned roasts will take. */
export default function LotUsageCard({ lotId }) {
  const { formatNumber, formatWeight } = useFormat();
  const records = useRecordSet();
  const isOfLot = (item) => item.lotId === lotId;
  const coffees = useRecordsWhere("products", "isArchived", false).filter(
    ({ recipe }) => recipe.some(isOfLot),
  );

  function renderCoffee({ id, name, recipe }) {
    const plannedKg = sumKg(
      listActiveLoads(records, id).flatMap(({ inputs }) =>
        inputs.filter(isOfLot),
      ),
    );
    return (
      <MenuRow
        key={id}
        title={name}
        subtitle={joinDetails(
          `${formatNumber(calculateSharePct(recipe, lotId))}% of the recipe`,
          isPositive(plannedKg) && `${formatWeight(plannedKg)} planned`,
        )}
        routeName="CoffeeEditor"
        params={{ productId: id }}
      />
    );
  }

  return <RowsCard title="Used in" items={coffees} renderRow={renderCoffee} />;
}
