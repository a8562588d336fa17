import { MAX_INVOICE_LINES, MAX_INVOICE_ORDERS } from "../limits.js";
import { getOrderTitle } from "../orders/orderIdentity.js";
import { hasReachedStep } from "../orders/orderState.js";
import { listSentLines } from "../orders/sentLines.js";
import { compareIds } from "../records/comparators.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { createZonedDateGetter } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";

/** The history entry in which `order` first left the roastery, if it has. */
export const findShipment = ({ history }) =>
  history.find((entry) => hasReachedStep(entry, "shipped"));

/** An import writes history that names no user. */
const wasShippedInApp = (order) => Boolean(findShipment(order)?.userId);

/** Why `order` cannot be invoiced, as a `{code, message}`, or null. */
export function findBillingObstacle(order) {
  const obstacles = [
    [order.invoiceId, "already_invoiced", "has already been invoiced"],
    [order.status === "cancelled", "order_cancelled", "is cancelled"],
    [!hasReachedStep(order, "shipped"), "not_shipped", "has not shipped yet"],
    [order.isPaid, "already_paid", "was paid when it was ordered"],
    [!wasShippedInApp(order), "imported_history", "is imported history"],
  ];
  const [, code, reason] = obstacles.find(([isPresent]) => isPresent) ?? [];
  return code ? { code, message: `${getOrderTitle(order)} ${reason}` } : null;
}

export const compareShipTimes = (left, right) =>
  compareStrings(left.shippedAt, right.shippedAt) || compareIds(left, right);

/** Those of `orders` that are offered for invoicing, from the first to ship. */
export function listReadyOrders(orders, roastery) {
  if (!roastery.invoicingFrom) return [];
  const getDate = createZonedDateGetter(roastery);
  return orders
    .filter(
      (order) =>
        order.shippedAt &&
        !findBillingObstacle(order) &&
        isPositive(order.netTotal) &&
        getDate(order.shippedAt) >= roastery.invoicingFrom,
    )
    .sort(compareShipTimes);
}

function splitAtLimits(orders) {
  const parts = [];
  let lineCount = Infinity;
  for (const order of orders) {
    const addedCount = listSentLines(order).length;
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
