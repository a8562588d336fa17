import { summarizeRoastedStock } from "@drumside/domain/planning/overview.js";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecords } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { useStockedBatches } from "../roasting/useStockedBatches.js";
import GroupedList from "./GroupedList.js";
import RoastedBatchCard from "./RoastedBatchCard.js";

export default function RoastedStockList() {
  const { today, formatNumber, formatWeight } = useFormat();
  const roastery = useRoastery();
  const batches = useStockedBatches();
  const products = useRecords("products");
  const { groups, totalKg, staleKg, batchCount } = useMemo(
    () => summarizeRoastedStock({ batches, products, roastery, today }),
    [batches, products, roastery, today],
  );
  return (
    <GroupedList
      groups={groups}
      figures={{
        "On the shelf": formatWeight(totalKg),
        Stale: formatWeight(staleKg),
        Batches: formatNumber(batchCount),
      }}
      ItemComponent={RoastedBatchCard}
      section="shelf"
      emptyStateProps={{
        icon: "cube-outline",
        title: "No roasted stock",
        message: "Batches appear here once a roast is recorded.",
      }}
    />
  );
}
