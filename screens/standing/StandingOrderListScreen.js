import { searchCustomers } from "@drumside/domain/customers/customer.js";
import { memo, useMemo, useState } from "react";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import NoResults from "../../components/NoResults.js";
import RecordList from "../../components/RecordList.js";
import StackScreen from "../../components/screen/StackScreen.js";
import SearchBar from "../../components/SearchBar.js";
import { useRecord, useRecords } from "../../hooks/useRecords.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { listRecordsWhere } from "../../store/tables.js";
import NoStandingOrders from "./NoStandingOrders.js";
import StandingOrderRow from "./StandingOrderRow.js";

const StandingOrderCard = memo(function StandingOrderCard({ item }) {
  const customer = useRecord("customers", item.customerId);
  return (
    <Card>
      <DividedList>
        <StandingOrderRow standingOrder={item} customerName={customer?.name} />
      </DividedList>
    </Card>
  );
});

export default function StandingOrderListScreen({ navigation }) {
  const table = useWorkspace(({ tables }) => tables.standingOrders);
  const customers = useRecords("customers");
  const [query, setQuery] = useState("");
  const matches = useMemo(
    () =>
      searchCustomers(customers, query)
        .flatMap(({ id }) => listRecordsWhere(table, "customerId", id))
        .sort((left, right) => left.isArchived - right.isArchived),
    [customers, query, table],
  );
  return (
    <StackScreen
      title="Standing orders"
      hasOwnScroll
      toolbar={<SearchBar placeholder="Customer" onSearch={setQuery} />}
      addAction={{
        label: "New standing order",
        onPress: () => navigation.navigate("StandingOrderEditor"),
      }}
    >
      <RecordList
        items={matches}
        ItemComponent={StandingOrderCard}
        filterKey={query}
        empty={
          table.list.length > 0 ? (
            <NoResults noun="standing orders" />
          ) : (
            <NoStandingOrders />
          )
        }
      />
    </StackScreen>
  );
}
