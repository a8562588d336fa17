import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import ChipRow from "../../../components/ChipRow.js";
import Column from "../../../components/Column.js";
import NoResults from "../../../components/NoResults.js";
import RecordList from "../../../components/RecordList.js";
import TabScreen from "../../../components/screen/TabScreen.js";
import { useIsTableWidth } from "../../../components/table/useIsTableWidth.js";
import { useHasRecords, useRecords } from "../../../hooks/useRecords.js";
import { presets, spacing } from "../../../theme/index.js";
import ThisWeekLink from "../../standing/ThisWeekLink.js";
import TodayStrip from "../../today/TodayStrip.js";
import ShipAllButton from "../ShipAllButton.js";
import NoOrders from "./NoOrders.js";
import OrderRow from "./OrderRow.js";
import OrderSearchBar from "./OrderSearchBar.js";
import OrderTable from "./OrderTable.js";
import SelectableOrderRow from "./SelectableOrderRow.js";
import SelectionBar from "./SelectionBar.js";
import { useOrderFilters } from "./useOrderFilters.js";
import {
  OrderSelectionContext,
  useOrderSelection,
} from "./useOrderSelection.js";

function ListHeader({ filters, showsToday }) {
  const { visibleOrders, statusFilter, filter } = filters;
  return (
    <Column gap={10}>
      {showsToday && <TodayStrip />}
      {statusFilter.value === "draft" && <ThisWeekLink />}
      {filter?.name === "packed" && (
        <ShipAllButton packedOrders={visibleOrders} />
      )}
    </Column>
  );
}

export default function OrderListScreen({ navigation }) {
  const isTable = useIsTableWidth();
  const selection = useOrderSelection();
  const { isSelecting } = selection;
  const hasStandingOrders = useHasRecords("standingOrders");
  // Reading the list sorts the orders once, and every index of them keeps that order.
  const hasOrders = useRecords("orders").length > 0;
  const filters = useOrderFilters();
  const { visibleOrders, filter, setFilter } = filters;
  const addAction = useMemo(
    () => ({
      label: "New order",
      onPress: () => navigation.navigate("OrderEditor"),
    }),
    [navigation],
  );

  const header = (isTable || !isSelecting) && (
    <ListHeader
      filters={filters}
      showsToday={
        (hasOrders || hasStandingOrders) && (isTable || !filters.query)
      }
    />
  );
  const empty = hasOrders ? (
    <NoResults noun="orders" />
  ) : (
    <NoOrders onCreate={addAction.onPress} />
  );
  const toolbar = (
    <>
      {isTable && header}
      <OrderSearchBar
        onSearch={filters.setQuery}
        onFilter={setFilter}
        addAction={isTable ? addAction : undefined}
        canSelect={!isTable && hasOrders && !isSelecting}
      />
      {hasOrders && <ChipRow label="Status" {...filters.statusFilter} />}
      {filter && (
        <Button
          label={`Only ${filter.label.toLowerCase()}`}
          aria-label={`Only ${filter.label.toLowerCase()}: remove the filter`}
          icon="close"
          variant="secondary"
          isCompact
          onPress={() => setFilter(null)}
        />
      )}
      {!isTable && isSelecting && (
        <SelectionBar visibleOrders={visibleOrders} />
      )}
    </>
  );

  return (
    <OrderSelectionContext value={selection}>
      <TabScreen
        title="Orders"
        isWide={isTable}
        addAction={isTable || isSelecting ? undefined : addAction}
        toolbar={toolbar}
      >
        {isTable ? (
          <>
            <OrderTable orders={visibleOrders} empty={empty} />
            {isSelecting && (
              <Column
                style={[presets.column, presets.wideColumn, styles.tableFooter]}
              >
                <SelectionBar visibleOrders={visibleOrders} />
              </Column>
            )}
          </>
        ) : (
          <RecordList
            items={visibleOrders}
            ItemComponent={isSelecting ? SelectableOrderRow : OrderRow}
            filterKey={filters.filterKey}
            header={header || null}
            empty={empty}
          />
        )}
      </TabScreen>
    </OrderSelectionContext>
  );
}

const styles = StyleSheet.create({
  tableFooter: { paddingBottom: spacing.page },
});
