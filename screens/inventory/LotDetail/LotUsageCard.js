import { listActiveProductionOrders } from "@drumside/domain/production/sharedStock.js";
import { sumKg } from "@drumside/domain/production/weights.js";
import { calculateSharePct } from "@drumside/domain/products/coffee.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { useNavigation } from "@react-navigation/native";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet, useRecordsWhere } from "../../../hooks/useRecords.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import RowsCard from "../../roasting/RowsCard.js";

/** The coffees whose recipe has the lot, and what their planned roasts will take. */
export default function LotUsageCard({ lotId }) {
  const navigation = useNavigation();
  const { formatNumber, formatWeight } = useFormat();
  const records = useRecordSet();
  const isOfLot = (item) => item.lotId === lotId;
  const coffees = useRecordsWhere("products", "isArchived", false).filter(
    ({ recipe }) => recipe.some(isOfLot),
  );

  function renderCoffee({ id, name, recipe }) {
    const plannedKg = sumKg(
      listActiveProductionOrders(records, id).flatMap(({ inputs }) =>
        inputs.filter(isOfLot),
      ),
    );
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={joinDetails(
          `${formatNumber(calculateSharePct(recipe, lotId))}% of the recipe`,
          isPositive(plannedKg) && `${formatWeight(plannedKg)} planned`,
        )}
        onPress={() => navigation.navigate("CoffeeEditor", { productId: id })}
      />
    );
  }

  return <RowsCard title="Used in" items={coffees} renderRow={renderCoffee} />;
}
