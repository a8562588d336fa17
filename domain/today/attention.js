import { listCurrentComponents } from "../buying/followingLots.js";
import { findOpenFailure } from "../delivery/attempts.js";
import { listOrdersAtStep } from "../delivery/stops.js";
import { isArrivalUnconfirmed, isLowStock } from "../inventory/lot.js";
import { getDueState, OPEN_DEMAND_KEY } from "../orders/orderState.js";
import { compareStrings } from "../values/collections.js";
import { shiftDate } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";

export const listReturnedOrders = (records) =>
  listOrdersAtStep(records, "packed").filter(findOpenFailure);

/** Oldest first. An order that came back is listed as that instead. */
export function listLateOrders(records, { today }) {
  return [
    ...records.findBy("orders", "status", "draft"),
    ...records.findBy("orders", "demandKey", OPEN_DEMAND_KEY),
    ...listOrdersAtStep(records, "packed"),
  ]
    .filter((order) => getDueState(order, today) === "late")
    .filter((order) => !findOpenFailure(order))
    .sort((left, right) => compareStrings(left.dueDate, right.dueDate));
}

export const listUnconfirmedArrivals = (records, { today }) =>
  records
    .findBy("lots", "isArrivalAssumed", true)
    .filter((lot) => !lot.isArchived && isArrivalUnconfirmed(lot, today));

/** A lot that is used up matters only while a recipe names it, and no lot follows. */
export function listLowLots(records, { today, roastery }) {
  const recipeLotIds = new Set(
    records
      .list("products")
      .filter(({ isArchived }) => !isArchived)
      .flatMap(({ recipe }) => listCurrentComponents(records, recipe))
      .map(({ lot }) => lot.id),
  );
  return records
    .list("lots")
    .filter((lot) => !lot.isArchived && isLowStock(lot, roastery, today))
    .filter(({ id, onHandKg }) => isPositive(onHandKg) || recipeLotIds.has(id))
    .sort((left, right) => left.onHandKg - right.onHandKg);
}

/** Whether an interaction was logged after the day on which their order was expected. */
function wasContacted(records, { id, rhythm }, today) {
  const { intervalDays, daysSinceOrder } = rhythm;
  const expectedDate = shiftDate(today, intervalDays - daysSinceOrder);
  return records
    .findBy("interactions", "customerId", id)
    .some(({ occurredAt }) => occurredAt >= expectedDate);
}

const hasStandingOrder = (records, { id }) =>
  records
    .findBy("standingOrders", "customerId", id)
    .some(({ isArchived }) => !isArchived);

/** Those of `lateCustomers` who have no standing order, and were not contacted. */
export function listQuietCustomers(records, lateCustomers, today) {
  return lateCustomers.filter(
    (customer) =>
      !hasStandingOrder(records, customer) &&
      !wasContacted(records, customer, today),
  );
}
