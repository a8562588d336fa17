import { compareTexts } from "../records/comparators.js";
import { compareStrings } from "../values/collections.js";
import { shiftDate } from "../values/dates.js";
import { findDayOrder } from "./findDayOrder.js";
import { getWeekRange, listScheduledDates } from "./schedule.js";
import {
  getDay,
  listDayLines,
  pickOrderedLines,
  pickUnmetRequests,
} from "./standingDay.js";

// From Friday on, the next week is due, so that Monday's coffee can be roasted.
const LEAD_DAYS = 3;
const MISSED_DAY_COUNT = 14;

/** The `{from, to}` of the dates that are to be confirmed on `today`. */
export const getOpenRange = (today) => ({
  from: today,
  to: getWeekRange(shiftDate(today, LEAD_DAYS)).to,
});

function getState({ orderId, skippedBy }, orderedLines) {
  if (orderId) return "confirmed";
  if (skippedBy) return "skipped";
  return orderedLines.length > 0 ? "due" : "empty";
}

/** One date of a standing order. `state` is "due", "empty", "skipped" or "confirmed". */
function buildDelivery(records, standingOrder, date) {
  const day = getDay(standingOrder, date);
  const lines = listDayLines(standingOrder, date);
  const orderedLines = pickOrderedLines(records, lines);
  return {
    ...day,
    id: `${standingOrder.id}:${date}`,
    standingOrder,
    customer: records.get("customers", standingOrder.customerId),
    date,
    lines,
    orderedLines,
    state: getState(day, orderedLines),
  };
}

/** The scheduled dates in `range`, and those confirmed under an earlier schedule. */
function listDates(records, standingOrder, range) {
  const { isArchived } = records.get("customers", standingOrder.customerId);
  const confirmedDates = Object.keys(standingOrder.days).filter(
    (date) =>
      date >= range.from &&
      date <= range.to &&
      standingOrder.days[date].orderId,
  );
  const scheduledDates = isArchived
    ? []
    : listScheduledDates(standingOrder, range);
  return [...new Set([...scheduledDates, ...confirmedDates])];
}

/**
 * Every standing order's deliveries from `from` to `to`, inclusive, in no order.
 * `isCandidate(standingOrder, date)` leaves dates out before they are built.
 */
export function listDeliveries(records, range, isCandidate = () => true) {
  return records.list("standingOrders").flatMap((standingOrder) =>
    listDates(records, standingOrder, range)
      .filter((date) => isCandidate(standingOrder, date))
      .map((date) => buildDelivery(records, standingOrder, date)),
  );
}

export const isDue = ({ state }) => state === "due";

export const compareDeliveries = (left, right) =>
  compareStrings(left.date, right.date) ||
  compareTexts(left.customer.name, right.customer.name) ||
  compareStrings(left.id, right.id);

/** Recent deliveries that nobody confirmed or skipped. */
export function listMissedDeliveries(records, today) {
  const range = {
    from: shiftDate(today, -MISSED_DAY_COUNT),
    to: shiftDate(today, -1),
  };
  const isCandidate = (standingOrder, date) =>
    date >= standingOrder.scheduledOn && !getDay(standingOrder, date).orderId;
  return listDeliveries(records, range, isCandidate).filter(isDue);
}

/** The customer's orders of that week that no scheduled delivery accounts for. */
export function listOtherOrders(records, { customer, date }) {
  const week = getWeekRange(date);
  const scheduledOrderIds = records
    .findBy("standingOrders", "customerId", customer.id)
    .flatMap((standingOrder) =>
      listScheduledDates(standingOrder, week).map(
        (dueDate) => getDay(standingOrder, dueDate).orderId,
      ),
    )
    .map((orderId) => findDayOrder(records, orderId)?.id);
  return records.findBy("orders", "customerId", customer.id).filter(
    ({ id, status, dueDate, replacesOrderId }) =>
      // A waiting change is not an order of its own.
      (status === "confirmed" || (status === "draft" && !replacesOrderId)) &&
      dueDate >= week.from &&
      dueDate <= week.to &&
      !scheduledOrderIds.includes(id),
  );
}

/** Whether the user packed `order` while their device still showed other quantities. */
const wasPackedAsShown = ({ history }, { userId, receivedAt }) =>
  history.some(
    (entry) =>
      entry.event === "packed" &&
      entry.userId === userId &&
      entry.at < receivedAt,
  );

/**
 * Returns `{order, lines, requests}`: the quantities that someone typed or packed
 * for a date and that `lines`, its order's or its own, do not have.
 */
export function findDisagreement(records, standingOrder, date) {
  const { orderId, skippedBy, requests } = getDay(standingOrder, date);
  if (requests.length === 0 || skippedBy) return null;
  const order = findDayOrder(records, orderId);
  if (orderId && order?.status !== "confirmed") return null;
  const lines = order?.lines ?? listDayLines(standingOrder, date);
  const unmetRequests = pickUnmetRequests(requests, lines).filter(
    (request) => !request.receivedAt || wasPackedAsShown(order, request),
  );
  return unmetRequests.length > 0
    ? { standingOrder, date, order, lines, requests: unmetRequests }
    : null;
}

export function listDisagreements(records, standingOrders) {
  return standingOrders.flatMap((standingOrder) =>
    Object.keys(standingOrder.days).flatMap(
      (date) => findDisagreement(records, standingOrder, date) ?? [],
    ),
  );
}
