import ChipRow from "../../../components/ChipRow.js";
import EmptyState from "../../../components/EmptyState.js";
import NoResults from "../../../components/NoResults.js";
import RecordList from "../../../components/RecordList.js";
import TabScreen from "../../../components/screen/TabScreen.js";
import SearchBar from "../../../components/SearchBar.js";
import { useRecords } from "../../../hooks/useRecords.js";
import OrderRow from "./OrderRow.js";
import { useOrderFilters } from "./useOrderFilters.js";

export default function OrderListScreen({ navigation }) {
  const orders = useRecords("orders");
  const { visibleOrders, statusFilter, setQuery } = useOrderFilters(orders);
  const openEditor = () => navigation.navigate("OrderEditor");

  const empty =
    orders.length > 0 ? (
      <NoResults noun="orders" />
    ) : (
      <EmptyState
        icon="receipt-outline"
        title="No orders yet"
        message="Orders that you or your team take appear here."
        action={{ label: "Create", icon: "add", onPress: openEditor }}
      />
    );

  return (
    <TabScreen
      title="Orders"
      addAction={{ label: "New order", onPress: openEditor }}
      toolbar={
        <>
          <SearchBar placeholder="Number or customer" onSearch={setQuery} />
          <ChipRow label="Status" {...statusFilter} />
        </>
      }
    >
      <RecordList
        items={visibleOrders}
        ItemComponent={OrderRow}
        empty={empty}
      />
    </TabScreen>
  );
}
