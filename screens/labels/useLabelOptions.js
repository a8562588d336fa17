import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { createSearch } from "@drumside/domain/values/search.js";
import { useMemo } from "react";
import { useRecords } from "../../hooks/useRecords.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { joinDetails } from "../../utils/joinDetails.js";

const DESCRIBERS = {
  lots: (lot) => ({
    title: lot.code,
    subtitle: joinDetails(lot.origin, lot.producer),
  }),
  orders: (order, customers) => ({
    title: getOrderTitle(order),
    subtitle: customers.byId.get(order.customerId)?.name,
  }),
  customers: ({ name, code }) => ({ title: name, subtitle: code }),
};

const isActive = ({ isArchived, status }) =>
  !isArchived && status !== "cancelled";

export const searchLabelOptions = createSearch(({ title, subtitle }) => [
  title,
  subtitle,
]);

/** An `{id, title, subtitle}` for each active record of `kind`. */
export function useLabelOptions(kind) {
  const records = useRecords(kind);
  const customers = useWorkspace(({ tables }) => tables.customers);
  return useMemo(
    () =>
      records.filter(isActive).map((record) => ({
        id: record.id,
        ...DESCRIBERS[kind](record, customers),
      })),
    [records, customers, kind],
  );
}
