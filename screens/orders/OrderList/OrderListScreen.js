import Button from "../../../components/Button.js";
import ChipRow from "../../../components/ChipRow.js";
import IconButton from "../../../components/IconButton.js";
import NoResults from "../../../components/NoResults.js";
import RecordList from "../../../components/RecordList.js";
import TabScreen from "../../../components/screen/TabScreen.js";
import SearchBar from "../../../components/SearchBar.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import ShipAllButton from "../ShipAllButton.js";
import NoOrders from "./NoOrders.js";
import OrderFilterSheet from "./OrderFilterSheet.js";
import OrderRow from "./OrderRow.js";
import { useOrderFilters } from "./useOrderFilters.js";

export default function OrderListScreen({ navigation }) {
  const openSheet = useSheet();
  const orders = useRecords("orders");
  const {
    visibleOrders,
    statusFilter,
    setQuery,
    filter,
    setFilter,
    filterKey,
  } = useOrderFilters(orders);
  const openEditor = () => navigation.navigate("OrderEditor");

  function chooseFilter() {
    openSheet(OrderFilterSheet, { orders }).then((chosenFilter = filter) =>
      setFilter(chosenFilter),
    );
  }

  const empty =
    orders.length > 0 ? (
      <NoResults noun="orders" />
    ) : (
      <NoOrders onCreate={openEditor} />
    );

  return (
    <TabScreen
      title="Orders"
      addAction={{ label: "New order", onPress: openEditor }}
      toolbar={
        <>
          <SearchBar placeholder="No. or customer" onSearch={setQuery}>
            <IconButton
              icon="funnel-outline"
              label="Filter"
              onPress={chooseFilter}
            />
          </SearchBar>
          {orders.length > 0 && <ChipRow label="Status" {...statusFilter} />}
          {filter && (
            <Button
              label={`Only ${filter.label.toLowerCase()}`}
              aria-label={`Remove the filter: ${filter.label}`}
              icon="close"
              variant="secondary"
              isCompact
              onPress={() => setFilter(null)}
            />
          )}
        </>
      }
    >
      <RecordList
        items={visibleOrders}
        ItemComponent={OrderRow}
        filterKey={filterKey}
        header={
          filter?.name === "packed" ? (
            <ShipAllButton packedOrders={visibleOrders} />
          ) : null
        }
        empty={empty}
      />
    </TabScreen>
  );
}
