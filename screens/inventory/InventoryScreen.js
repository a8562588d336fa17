import { isLowStock, searchLots } from "@drumside/domain/inventory/lot.js";
import { useMemo, useState } from "react";
import ChipRow from "../../components/ChipRow.js";
import EmptyState from "../../components/EmptyState.js";
import NoResults from "../../components/NoResults.js";
import RecordList from "../../components/RecordList.js";
import TabScreen from "../../components/screen/TabScreen.js";
import SearchBar from "../../components/SearchBar.js";
import { useRecordsWhere } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import LotCard from "./LotCard.js";

export default function InventoryScreen() {
  const roastery = useRoastery();
  const lots = useRecordsWhere("lots", "isArchived", false);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState("all");

  const lotsByFilter = useMemo(() => {
    const all = searchLots(lots, query);
    return { all, low: all.filter((lot) => isLowStock(lot, roastery)) };
  }, [lots, query, roastery]);

  const filterOptions = [
    { value: "all", label: "All", count: lotsByFilter.all.length },
    { value: "low", label: "Low stock", count: lotsByFilter.low.length },
  ];
  const empty =
    lots.length > 0 ? (
      <NoResults noun="lots" />
    ) : (
      <EmptyState
        icon="leaf-outline"
        title="No green lots yet"
        message="Add or import them under More, in the back office."
      />
    );

  return (
    <TabScreen
      title="Inventory"
      toolbar={
        <>
          <SearchBar placeholder="Code or origin" onSearch={setQuery} />
          <ChipRow
            label="Stock level"
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <RecordList
        items={lotsByFilter[filter]}
        ItemComponent={LotCard}
        empty={empty}
      />
    </TabScreen>
  );
}
