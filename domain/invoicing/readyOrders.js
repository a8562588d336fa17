import { MAX_INVOICE_LINES, MAX_INVOICE_ORDERS } from "../limits.js";
import { getOrderTitle } from "../orders/orderIdentity.js";
import { hasReachedStep } from "../orders/orderState.js";
import { compareIds } from "../records/comparators.js";
import { getSentLines } from "../shelf/getSentLines.js";
import { compareStrings, groupBy } from "../values/collections.js";
import {
  createZonedDateGetter,
  createZonedDayNumberGetter,
  toDayNumber,
} from "../values/dates.js";
import { isPositive } from "../values/decimal.js";

/** The history entry in which `order` first left the roastery, if it has. */
export const findShipment = ({ history }) =>
  history.find((entry) => hasReachedStep(entry, "shipped"));

/** An import writes history that names no user. */
const wasShippedInApp = (order) => Boolean(findShipment(order)?.userId);

const BILLING_OBSTACLES = [
  {
    code: "already_invoiced",
    reason: "has already been invoiced",
    isPresent: (order) => order.invoiceId,
  },
  {
    code: "order_cancelled",
    reason: "is cancelled",
    isPresent: (order) => order.status === "cancelled",
  },
  {
    code: "not_shipped",
    reason: "has not shipped yet",
    isPresent: (order) => !hasReachedStep(order, "shipped"),
  },
  {
    code: "already_paid",
    reason: "was paid when it was ordered",
    isPresent: (order) => order.isPaid,
  },
  {
    code: "imported_history",
    reason: "is imported history",
    isPresent: (order) => !wasShippedInApp(order),
  },
];

/** Why `order` cannot be invoiced, as a `{code, message}`, or null. */
export function findBillingObstacle(order) {
  const { code, reason } =
    BILLING_OBSTACLES.find(({ isPresent }) => isPresent(order)) ?? {};
  return code ? { code, message: `${getOrderTitle(order)} ${reason}` } : null;
}

/** Whether `order` awaits an invoice, whatever the date on which invoicing starts. */
export const isBillable = (order) =>
  !BILLING_OBSTACLES.some(({ isPresent }) => isPresent(order)) &&
  Boolean(order.shippedAt) &&
  isPositive(order.netTotal);

export const compareShipTimes = (left, right) =>
  compareStrings(left.shippedAt, right.shippedAt) || compareIds(left, right);

/** Those of `orders` that are offered for invoicing, from the first to ship. */
export function listReadyOrders(orders, roastery) {
  if (!roastery.invoicingFrom) return [];
  const getDayNumber = createZonedDayNumberGetter(roastery);
  const firstDay = toDayNumber(roastery.invoicingFrom);
  return orders
    .filter(isBillable)
    .filter(({ shippedAt }) => getDayNumber(shippedAt) >= firstDay)
    .sort(compareShipTimes);
}

function splitAtLimits(orders) {
  const parts = [];
  let lineCount = Infinity;
  for (const order of orders) {
    const addedCount = getSentLines(order).length;
    const isFull =
      lineCount + addedCount > MAX_INVOICE_LINES ||
      parts.at(-1).length === MAX_INVOICE_ORDERS;
    if (isFull) parts.push([]);
    lineCount = (isFull ? 0 : lineCount) + addedCount;
    parts.at(-1).push(order);
  }
  return parts;
}

/**
 * The `{customer, orders, month}` of each invoice that ready `orders` make.
 * `month` is "YYYY-MM" for a customer who is billed by month, and otherwise null.
 */
export function groupReadyOrders({ records, roastery }, orders) {
  const getDate = createZonedDateGetter(roastery);
  const getCustomer = (order) => records.get("customers", order.customerId);
  const getMonth = (order) =>
    getCustomer(order).billingCycle === "month"
      ? getDate(order.shippedAt).slice(0, 7)
      : null;
  const groups = groupBy(
    orders,
    (order) => `${order.customerId} ${getMonth(order) ?? order.id}`,
  );
  return [...groups.values()].flatMap(splitAtLimits).map((part) => ({
    customer: getCustomer(part[0]),
    orders: part,
    month: getMonth(part[0]),
  }));
}
