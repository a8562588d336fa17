import { summarizeActiveOrders } from "@drumside/domain/planning/overview.js";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecords } from "../../hooks/useRecords.js";
import ActiveOrderCard from "./ActiveOrderCard.js";
import GroupedList from "./GroupedList.js";

export default function ActiveOrderList() {
  const { formatDate, formatNumber, formatWeight } = useFormat();
  const productionOrders = useRecords("productionOrders");
  const { groups, totalKg, roastingCount, plannedCount } = useMemo(
    () => summarizeActiveOrders(productionOrders),
    [productionOrders],
  );
  return (
    <GroupedList
      groups={groups.map((day) => ({ ...day, title: formatDate(day.key) }))}
      figures={{
        "To roast": formatWeight(totalKg),
        Roasting: formatNumber(roastingCount),
        Planned: formatNumber(plannedCount),
      }}
      ItemComponent={ActiveOrderCard}
      section={groups.length > 0 ? "roasts" : "plan"}
      emptyStateProps={{
        icon: "flame-outline",
        title: "No active production orders",
        message: "Roasts appear here once they are planned.",
      }}
    />
  );
}
