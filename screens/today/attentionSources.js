import { BUYING_ALERTS } from "../buying/buyingAlertSource.js";
import { OVERDUE_INVOICES } from "../invoices/overdueSource.js";
import {
  DIFFERING_QUANTITIES,
  LATE_ORDERS,
  MISSED_DELIVERIES,
  REPEATED_ORDERS,
  RETURNED_ORDERS,
} from "./orderSources.js";
import {
  LOW_GREEN,
  QUIET_CUSTOMERS,
  REPEATED_RECEIPTS,
  ROASTED_STOCK,
  UNCONFIRMED_ARRIVALS,
} from "./stockAndCustomerSources.js";

/**
 * What "Needs a look" lists, in this order. Each source has:
 *
 * - `title`, `icon`, `tone`
 * - `listItems(records, {today, roastery})`: pure; runs again when a record that it read changes.
 *   Or else `selectItems(workspaceState, {today, roastery})`, which caches for itself
 * - `describeItem(item, {records, format})`: the props of its MenuRow
 * - optionally a `name` for links, and an `Action` component that takes the `items`
 */
export const ATTENTION_SOURCES = [
  DIFFERING_QUANTITIES,
  REPEATED_ORDERS,
  REPEATED_RECEIPTS,
  RETURNED_ORDERS,
  MISSED_DELIVERIES,
  LATE_ORDERS,
  ROASTED_STOCK,
  OVERDUE_INVOICES,
  BUYING_ALERTS,
  UNCONFIRMED_ARRIVALS,
  LOW_GREEN,
  QUIET_CUSTOMERS,
];

export const listSourceItems = ({ listItems, selectItems }, state, calendar) =>
  selectItems
    ? selectItems(state, calendar)
    : state.derive(listItems, calendar);
