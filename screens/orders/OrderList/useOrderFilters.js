import { createOrderSearch } from "@drumside/domain/orders/createOrderSearch.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { useCallback, useMemo, useState } from "react";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRouteChoice } from "../../../hooks/useRouteChoice.js";
import { useWorkspace } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";
import { applyFilter, ORDER_FILTERS } from "./orderFilters.js";
import { useOrderSection } from "./useOrderSection.js";

const STATUS_VALUES = ["all", ...Object.keys(statuses.order)];
const FILTER_NAMES = [undefined, ...ORDER_FILTERS.map(({ name }) => name)];

/** By status, the orders of `section` that match `query` and `filter`. */
function useSectionMatches(section, query, filter) {
  const orders = useOrderSection(section);
  const { today } = useFormat();
  // The table spares the start from sorting the customers.
  const customers = useWorkspace(({ tables }) => tables.customers);
  const searchOrders = useMemo(
    () => createOrderSearch([...customers.byId.values()]),
    [customers],
  );
  return useMemo(() => {
    const results = searchOrders(orders, query);
    const matches = filter
      ? applyFilter(filter, { [section]: results }, today)
      : results;
    const groups = groupBy(matches, ({ status }) => status).set("all", matches);
    return Object.fromEntries(
      STATUS_VALUES.map((value) => [value, groups.get(value) ?? []]),
    );
  }, [section, orders, searchOrders, query, filter, today]);
}

export function useOrderFilters() {
  const [query, setQuery] = useState("");
  const [status, setStatus] = useRouteChoice("status", STATUS_VALUES);
  const [filterName, setFilterName] = useRouteChoice("only", FILTER_NAMES);
  const filter = ORDER_FILTERS.find(({ name }) => name === filterName);
  const setFilter = useCallback(
    (nextFilter) => setFilterName(nextFilter?.name),
    [setFilterName],
  );

  // Most changes are to the few open orders, and leave the other section's result as it is.
  const open = useSectionMatches("open", query, filter);
  const finished = useSectionMatches("finished", query, filter);
  const visibleOrders = useMemo(
    () => open[status].concat(finished[status]),
    [open, finished, status],
  );
  const options = [
    { value: "all", label: "All" },
    ...listOptions(statuses.order),
  ].map((option) => ({
    ...option,
    count: open[option.value].length + finished[option.value].length,
  }));

  return {
    visibleOrders,
    statusFilter: { options, value: status, onChange: setStatus },
    query,
    setQuery,
    filter,
    setFilter,
    filterKey: [status, filterName, query].join(),
  };
}
