import { summarizeActiveOrders } from "@drumside/domain/planning/overview.js";
import { sumKgToRoast } from "@drumside/domain/planning/plan.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { usePlan } from "../roasting/RoastDay/usePlan.js";
import { useActiveLoads } from "../roasting/useActiveLoads.js";
import ActiveOrderCard from "./ActiveOrderCard.js";
import GroupedList from "./GroupedList.js";

export default function ActiveOrderList() {
  const { today, formatDate, formatNumber, formatWeight } = useFormat();
  const productionOrders = useActiveLoads();
  const { groups, roastingCount, plannedCount } = useMemo(
    () => summarizeActiveOrders(productionOrders),
    [productionOrders],
  );
  const { totalKg, unplannedKg } = sumKgToRoast(
    usePlan(today),
    productionOrders,
  );
  const note = isPositive(unplannedKg)
    ? `${formatWeight(unplannedKg)} for due orders is not planned yet.`
    : null;
  return (
    <GroupedList
      groups={groups.map((day) => ({ ...day, title: formatDate(day.key) }))}
      figures={{
        "To roast": formatWeight(totalKg),
        Roasting: formatNumber(roastingCount),
        Planned: formatNumber(plannedCount),
      }}
      note={note}
      ItemComponent={ActiveOrderCard}
      section={groups.length > 0 ? "roasts" : "plan"}
      emptyStateProps={{
        icon: "flame-outline",
        title: "No active loads",
        message: note ?? "Loads appear here once they are planned.",
      }}
    />
  );
}
