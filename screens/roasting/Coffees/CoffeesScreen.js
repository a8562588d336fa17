import {
  getProductRole,
  listProductsInUse,
} from "@drumside/domain/products/coffee.js";
import { searchProducts } from "@drumside/domain/products/product.js";
import { useState } from "react";
import ChipRow from "../../../components/ChipRow.js";
import EmptyState from "../../../components/EmptyState.js";
import NoResults from "../../../components/NoResults.js";
import RecordList from "../../../components/RecordList.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import SearchBar from "../../../components/SearchBar.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useRouteChoice } from "../../../hooks/useRouteChoice.js";
import { statuses } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";
import CoffeeCard from "./CoffeeCard.js";
import LinkPacksOffer from "./LinkPacksOffer.js";

export default function CoffeesScreen({ navigation }) {
  const [query, setQuery] = useState("");
  const [role, setRole] = useRouteChoice(
    "role",
    Object.keys(statuses.productRole),
  );
  const matches = searchProducts(
    listProductsInUse(useRecords("products")),
    query,
  );
  const listByRole = (value) =>
    matches.filter((product) => getProductRole(product) === value);
  const options = listOptions(statuses.productRole).map((option) => ({
    ...option,
    count: listByRole(option.value).length,
  }));
  const addAction = {
    label: "New coffee",
    onPress: () => navigation.navigate("CoffeeEditor"),
  };

  const empty =
    query || role !== "coffee" ? (
      <NoResults noun="products" />
    ) : (
      <EmptyState
        icon="cafe-outline"
        title="No coffees yet"
        message="A coffee has a recipe, and is sold loose or in bags. Its pack sizes share its roasted stock."
        action={{ ...addAction, label: "Add a coffee", icon: "add" }}
      />
    );

  return (
    <StackScreen
      title="Coffees"
      hasOwnScroll
      addAction={addAction}
      toolbar={
        <>
          <SearchBar placeholder="Name or SKU" onSearch={setQuery} />
          <ChipRow
            label="Kind of product"
            options={options}
            value={role}
            onChange={setRole}
          />
        </>
      }
    >
      <RecordList
        items={listByRole(role)}
        ItemComponent={CoffeeCard}
        filterKey={[role, query].join()}
        header={role === "coffee" && !query ? <LinkPacksOffer /> : undefined}
        empty={empty}
      />
    </StackScreen>
  );
}
