import { searchCustomers } from "@drumside/domain/customers/customer.js";
import { useMemo, useState } from "react";
import ChipRow from "../../components/ChipRow.js";
import EmptyState from "../../components/EmptyState.js";
import NoResults from "../../components/NoResults.js";
import RecordList from "../../components/RecordList.js";
import TabScreen from "../../components/screen/TabScreen.js";
import SearchBar from "../../components/SearchBar.js";
import { useRecordsWhere } from "../../hooks/useRecords.js";
import { useRouteChoice } from "../../hooks/useRouteChoice.js";
import CustomerCard from "./CustomerCard.js";
import LateCustomerList from "./LateCustomerList.js";

const FILTER_OPTIONS = [
  { value: "all", label: "All" },
  { value: "late", label: "Late to order" },
];

export default function CustomerListScreen({ navigation }) {
  const customers = useRecordsWhere("customers", "isArchived", false);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useRouteChoice(
    "filter",
    FILTER_OPTIONS.map(({ value }) => value),
  );
  const matches = useMemo(
    () => searchCustomers(customers, query),
    [customers, query],
  );
  const openEditor = () => navigation.navigate("CustomerEditor");

  const empty =
    customers.length > 0 ? (
      <NoResults noun="customers" />
    ) : (
      <EmptyState
        icon="people-outline"
        title="No customers yet"
        message="The cafés and shops that you sell to appear here."
        action={{ label: "Add a customer", icon: "add", onPress: openEditor }}
        secondaryAction={{
          label: "Import a list",
          onPress: () => navigation.navigate("Import", { kind: "customers" }),
        }}
      />
    );

  return (
    <TabScreen
      title="Customers"
      addAction={{ label: "New customer", onPress: openEditor }}
      toolbar={
        <>
          <SearchBar placeholder="Name or code" onSearch={setQuery} />
          {customers.length > 0 && (
            <ChipRow
              label="Show"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
    >
      {filter === "late" && customers.length > 0 ? (
        <LateCustomerList customers={customers} query={query} />
      ) : (
        <RecordList
          items={matches}
          ItemComponent={CustomerCard}
          filterKey={query}
          empty={empty}
        />
      )}
    </TabScreen>
  );
}
