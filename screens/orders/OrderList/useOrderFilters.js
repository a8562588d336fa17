import { createOrderSearch } from "@drumside/domain/orders/createOrderSearch.js";
import { isOrderOpen, isReplaced } from "@drumside/domain/orders/orderState.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { useCallback, useMemo, useState } from "react";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useRouteChoice } from "../../../hooks/useRouteChoice.js";
import { useWorkspace } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";
import { ORDER_FILTERS } from "./orderFilters.js";

const STATUS_VALUES = ["all", ...Object.keys(statuses.order)];
const FILTER_NAMES = [undefined, ...ORDER_FILTERS.map(({ name }) => name)];

/** Open orders lead, and replaced versions are left out. */
function arrangeOrders(orders) {
  const openOrders = [];
  const finishedOrders = [];
  for (const order of orders) {
    if (isOrderOpen(order)) openOrders.push(order);
    else if (!isReplaced(order)) finishedOrders.push(order);
  }
  return openOrders.concat(finishedOrders);
}

export function useOrderFilters() {
  const storedOrders = useRecords("orders");
  const orders = useMemo(() => arrangeOrders(storedOrders), [storedOrders]);
  // The table spares the start from sorting the customers.
  const customers = useWorkspace(({ tables }) => tables.customers);
  const searchOrders = useMemo(
    () => createOrderSearch([...customers.byId.values()]),
    [customers],
  );
  const [query, setQuery] = useState("");
  const [status, setStatus] = useRouteChoice("status", STATUS_VALUES);
  const [filterName, setFilterName] = useRouteChoice("only", FILTER_NAMES);
  const filter = ORDER_FILTERS.find(({ name }) => name === filterName);
  const setFilter = useCallback(
    (nextFilter) => setFilterName(nextFilter?.name),
    [setFilterName],
  );
  const { today } = useFormat();

  const matchesByStatus = useMemo(() => {
    const results = searchOrders(orders, query);
    const matches = filter
      ? results.filter((order) => filter.isMatch(order, today))
      : results;
    return groupBy(matches, (order) => order.status).set("all", matches);
  }, [orders, searchOrders, query, filter, today]);

  const listOrders = (value) => matchesByStatus.get(value) ?? [];

  const options = [
    { value: "all", label: "All" },
    ...listOptions(statuses.order),
  ].map((option) => ({ ...option, count: listOrders(option.value).length }));

  return {
    orders,
    visibleOrders: listOrders(status),
    statusFilter: { options, value: status, onChange: setStatus },
    query,
    setQuery,
    filter,
    setFilter,
    filterKey: [status, filterName, query].join(),
  };
}
