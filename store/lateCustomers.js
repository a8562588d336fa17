import {
  createRhythmGetter,
  listLateCustomers,
} from "@drumside/domain/customers/orderingRhythm.js";
import { listQuietCustomers } from "@drumside/domain/today/attention.js";
import { listRecordsWhere } from "./tables.js";

// It reads no record, so screens share it for as long as `calendar` stays.
const deriveRhythmGetter = (records, calendar) => createRhythmGetter(calendar);

/**
 * Calculates only the rhythms of customers whose orders have changed. `olderOrderTimes`
 * holds, by customer id, the timestamps of orders that `ordersTable` may lack.
 */
export function findLateCustomers(
  { customers, ordersTable, olderOrderTimes },
  calendar,
  derive,
) {
  const getRhythm = derive(deriveRhythmGetter, calendar);
  return listLateCustomers(customers, (id) =>
    getRhythm(
      listRecordsWhere(ordersTable, "customerId", id),
      olderOrderTimes?.[id],
    ),
  );
}

export function selectQuietCustomers({ tables, records, derive }, calendar) {
  const customers = listRecordsWhere(tables.customers, "isArchived", false);
  const lateCustomers = findLateCustomers(
    { customers, ordersTable: tables.orders },
    calendar,
    derive,
  );
  return listQuietCustomers(records, lateCustomers, calendar.today);
}
