import { getDeliveryTime, OPEN_DEMAND_KEY } from "../orders/orderState.js";
import { getComparator } from "../records/kinds.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { createZonedDateGetter, shiftDate } from "../values/dates.js";
import { findOpenFailure } from "./attempts.js";
import { getRecipient } from "./getRecipient.js";
import { compareStops, getRoundKey } from "./rounds.js";

export const listOrdersAtStep = (records, step) =>
  records
    .findBy("orders", "fulfillment", step)
    .filter(({ status }) => status === "confirmed");

/** The orders of a customer who is on no round are posted or collected. */
function isOnRound(records, { customerId }) {
  const customer = records.get("customers", customerId);
  return !customer.isArchived && getRoundKey(customer) !== "";
}

export const listOrdersOnVan = (records) =>
  listOrdersAtStep(records, "shipped").filter((order) =>
    isOnRound(records, order),
  );

function listDeliveredOrders(records, date, getDate) {
  // No time zone is a whole day from UTC.
  return [shiftDate(date, -1), date, shiftDate(date, 1)]
    .flatMap((utcDate) => records.findBy("orders", "deliveredUtcDate", utcDate))
    .filter((order) => getDate(getDeliveryTime(order)) === date);
}

/** Today also has what is late, on the van, or packed without a due date. */
function listDayOrders(records, { date, today, getDate }) {
  const unpacked = records.findBy("orders", "demandKey", OPEN_DEMAND_KEY);
  const packed = listOrdersAtStep(records, "packed");
  const shipped = listOrdersAtStep(records, "shipped");
  if (date > today) {
    return [...unpacked, ...packed, ...shipped].filter(
      ({ dueDate }) => dueDate === date,
    );
  }
  const delivered = listDeliveredOrders(records, date, getDate);
  if (date < today) return delivered;
  return [
    ...unpacked.filter(({ dueDate }) => dueDate !== null && dueDate <= today),
    ...packed.filter(
      (order) => (order.dueDate ?? today) <= today || findOpenFailure(order),
    ),
    ...shipped,
    ...delivered,
  ];
}

/** What there is to do at a stop comes first. */
function getStopState(orders, hasFailedToday) {
  const hasStep = (step) =>
    orders.some(({ fulfillment }) => fulfillment === step);
  if (hasStep("shipped")) return "onVan";
  if (hasFailedToday) return "failed";
  if (hasStep("packed")) return "packed";
  return hasStep("delivered") ? "delivered" : "unpacked";
}

function buildStop(records, [id, group], { today, getDate }) {
  const orders = group.sort((left, right) =>
    compareStrings(left.createdAt, right.createdAt),
  );
  const customer = records.get("customers", orders[0].customerId);
  const failure = orders.map(findOpenFailure).find(Boolean);
  return {
    id,
    customer,
    roundKey: getRoundKey(customer),
    ...getRecipient(records, orders[0]),
    orders,
    failure,
    state: getStopState(orders, failure && getDate(failure.at) === today),
  };
}

/**
 * The stops of every round on `date`, in driving order. `state` is "unpacked",
 * "packed", "onVan", "failed" or "delivered".
 */
export function listStops(records, { date, today, roastery }) {
  const options = { date, today, getDate: createZonedDateGetter(roastery) };
  const ordersByDoor = groupBy(
    listDayOrders(records, options).filter((order) =>
      isOnRound(records, order),
    ),
    ({ customerId, shipToName, shipToAddress }) =>
      JSON.stringify([customerId, shipToName, shipToAddress]),
  );
  return [...ordersByDoor]
    .map((entry) => buildStop(records, entry, options))
    .sort(
      (left, right) =>
        compareStops(left.customer, right.customer) ||
        compareStrings(left.id, right.id),
    );
}

/**
 * The customers on no round whose own orders still have to leave by `date`. Orders
 * with another recipient, such as a web shop's, are parcels.
 */
export function listCustomersOffRound(records, { date, today, roastery }) {
  const options = { date, today, getDate: createZonedDateGetter(roastery) };
  const customerIds = listDayOrders(records, options)
    .filter(
      ({ fulfillment }) => !["shipped", "delivered"].includes(fulfillment),
    )
    .filter((order) => !order.shipToName && !isOnRound(records, order))
    .map(({ customerId }) => customerId);
  return [...new Set(customerIds)]
    .map((id) => records.get("customers", id))
    .filter(({ isArchived }) => !isArchived)
    .sort(getComparator("customers"));
}

export const pickOrdersAtStep = ({ orders }, step) =>
  orders.filter(({ fulfillment }) => fulfillment === step);

/** What loading the van ships. An order that came back today waits for another day. */
export const listOrdersToLoad = (stops) =>
  stops
    .filter(({ state }) => state !== "failed")
    .flatMap((stop) => pickOrdersAtStep(stop, "packed"));
