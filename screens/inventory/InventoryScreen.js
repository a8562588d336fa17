import { listLotsBySupply } from "@drumside/domain/buying/forecast.js";
import { isLowStock, searchLots } from "@drumside/domain/inventory/lot.js";
import { useMemo, useState } from "react";
import ChipRow from "../../components/ChipRow.js";
import IconButton from "../../components/IconButton.js";
import RecordList from "../../components/RecordList.js";
import TabScreen from "../../components/screen/TabScreen.js";
import SearchBar from "../../components/SearchBar.js";
import { useCalendar } from "../../hooks/useCalendar.js";
import { useHasFeature } from "../../hooks/useFeatures.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRouteChoice } from "../../hooks/useRouteChoice.js";
import { useRoastery, useWorkspace } from "../../hooks/useWorkspace.js";
import { listRecordsWhere } from "../../store/tables.js";
import InventoryHeader from "./InventoryHeader.js";
import LotCard from "./LotCard.js";
import NoLots from "./NoLots.js";

function useSortedLots(isSortedBySupply) {
  const calendar = useCalendar();
  return useWorkspace(({ tables, derive }) =>
    isSortedBySupply
      ? derive(listLotsBySupply, calendar)
      : listRecordsWhere(tables.lots, "isArchived", false),
  );
}

export default function InventoryScreen({ navigation }) {
  const roastery = useRoastery();
  const hasBuying = useHasFeature("buying");
  const { today } = useFormat();
  const [sort, setSort] = useRouteChoice("sort", ["code", "supply"]);
  const isSortedBySupply = sort === "supply";
  const lots = useSortedLots(isSortedBySupply);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useRouteChoice("only", ["all", "low"]);

  const lotsByFilter = useMemo(() => {
    const all = searchLots(lots, query);
    return { all, low: all.filter((lot) => isLowStock(lot, roastery, today)) };
  }, [lots, query, roastery, today]);

  const filterOptions = [
    { value: "all", label: "All", count: lotsByFilter.all.length },
    { value: "low", label: "Low stock", count: lotsByFilter.low.length },
  ];
  const shownLots = lotsByFilter[filter];
  const header = (
    <InventoryHeader
      lots={shownLots}
      isSortedBySupply={isSortedBySupply}
      onToggleSort={() => setSort(isSortedBySupply ? "code" : "supply")}
    />
  );

  return (
    <TabScreen
      title="Inventory"
      addAction={{
        label: "New lot",
        onPress: () => navigation.navigate("LotEditor", { opensLot: true }),
      }}
      toolbar={
        <>
          <SearchBar placeholder="Code or origin" onSearch={setQuery}>
            <IconButton
              icon="clipboard-outline"
              label="Stock count"
              onPress={() => navigation.navigate("StockCount")}
            />
            {hasBuying && (
              <IconButton
                icon="boat-outline"
                label="Green buying"
                onPress={() => navigation.navigate("Buying")}
              />
            )}
          </SearchBar>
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
        items={shownLots}
        ItemComponent={LotCard}
        filterKey={[filter, query].join()}
        header={shownLots.length > 0 ? header : null}
        empty={<NoLots hasLots={lots.length > 0} isSearching={query !== ""} />}
      />
    </TabScreen>
  );
}
