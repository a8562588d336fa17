import { searchOrders } from "@drumside/domain/orders/searchOrders.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { useMemo, useState } from "react";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";

export function useOrderFilters(orders) {
  const customers = useRecords("customers");
  const [query, setQuery] = useState("");
  const [status, setStatus] = useState("all");
  const [filter, setFilter] = useState(null);
  const { today } = useFormat();

  const ordersByStatus = useMemo(() => {
    const candidates = filter
      ? orders.filter((order) => filter.isMatch(order, today))
      : orders;
    const matches = searchOrders(candidates, customers, query);
    return groupBy(matches, (order) => order.status).set("all", matches);
  }, [orders, customers, query, filter, today]);

  const options = [
    { value: "all", label: "All" },
    ...listOptions(statuses.order),
  ].map((option) => ({
    ...option,
    count: ordersByStatus.get(option.value)?.length ?? 0,
  }));

  return {
    visibleOrders: ordersByStatus.get(status) ?? [],
    statusFilter: { options, value: status, onChange: setStatus },
    setQuery,
    filter,
    setFilter,
  };
}
