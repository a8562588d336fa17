import { createOrderSearch } from "@drumside/domain/orders/createOrderSearch.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { useMemo, useState } from "react";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useRouteChoice } from "../../../hooks/useRouteChoice.js";
import { useWorkspace } from "../../../hooks/useWorkspace.js";
import { listRecordsWhere } from "../../../store/tables.js";
import { statuses } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";
import { ORDER_FILTERS } from "./orderFilters.js";

const STATUS_VALUES = ["all", ...Object.keys(statuses.order)];
const FILTER_NAMES = [undefined, ...ORDER_FILTERS.map(({ name }) => name)];

export function useOrderFilters(orders) {
  const table = useWorkspace(({ tables }) => tables.orders);
  const customers = useRecords("customers");
  const searchOrders = useMemo(() => createOrderSearch(customers), [customers]);
  const [query, setQuery] = useState("");
  const [status, setStatus] = useRouteChoice("status", STATUS_VALUES);
  const [filterName, setFilterName] = useRouteChoice("only", FILTER_NAMES);
  const filter = ORDER_FILTERS.find(({ name }) => name === filterName);
  const { today } = useFormat();

  const matchesByStatus = useMemo(() => {
    // The table keeps its own groups, so an unfiltered list needs no scan.
    if (!query && !filter) return null;
    const results = searchOrders(orders, query);
    const matches = filter
      ? results.filter((order) => filter.isMatch(order, today))
      : results;
    return groupBy(matches, (order) => order.status).set("all", matches);
  }, [orders, searchOrders, query, filter, today]);

  function listOrders(value) {
    if (matchesByStatus) return matchesByStatus.get(value) ?? [];
    return value === "all" ? orders : listRecordsWhere(table, "status", value);
  }

  const options = [
    { value: "all", label: "All" },
    ...listOptions(statuses.order),
  ].map((option) => ({ ...option, count: listOrders(option.value).length }));

  return {
    visibleOrders: listOrders(status),
    statusFilter: { options, value: status, onChange: setStatus },
    setQuery,
    filter,
    setFilter: (nextFilter) => setFilterName(nextFilter?.name),
    filterKey: [status, filterName, query].join(),
  };
}
