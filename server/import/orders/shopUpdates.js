import {
  listFollowUps,
  readFollowUps,
} from "@drumside/domain/orders/followUp.js";
import { calculateNetTotal } from "@drumside/domain/orders/orderLines.js";
import {
  findCurrentVersion,
  readCurrentVersion,
} from "@drumside/domain/orders/orderVersions.js";
import { listSentLines } from "@drumside/domain/orders/sentLines.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { getSentLines } from "@drumside/domain/shelf/getSentLines.js";
import { Big, sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import _ from "lodash";
import { saveOrder } from "./buildOrder.js";
import { OrderPricing } from "./OrderPricing.js";
import { shareAmount, sumNet } from "./pricedLines.js";

// A change or a short delivery carries an imported order on in other, linked records.

/** Loads what `listLinkedOrders` reads for the order `id`. */
export const readLinkedOrders = async (source, { id }) =>
  readFollowUps(source, await readCurrentVersion(source, id));

/** The current version of `order` and then its follow-ups, without cancelled ones. */
export function listLinkedOrders(records, order) {
  const current = findCurrentVersion(records, order);
  const orders = [current, ...listFollowUps(records, current)];
  return orders.filter(({ status }) => status !== "cancelled");
}

/** The changes that cancel linked `orders`, from the last: cancelling one can include its follow-up. */
export const listCancellations = ({ rowNumber }, orders) =>
  orders.toReversed().map(({ id, number }) => ({
    row: { rowNumber, title: number },
    command: cancelOrder,
    input: { id },
    previous: { id },
    describe: () => "Cancelled in the shop",
  }));

/**
 * Each order's share of what linked `orders` exceed the shop's amount by. So a refund
 * that is already applied, or that pays back a line dropped here, counts only once.
 */
function listRefunds(plan, rows, orders) {
  const hasRefund = rows.some(({ values }) => Number(values.refund));
  if (!hasRefund || orders.length === 0) return [];
  const createLine = ({ qty = 1 }) => ({ qty: Number(qty), unitPrice: "0" });
  const shopNet = sumNet(new OrderPricing(rows, plan).listLines(createLine));
  const netTotals = _.map(orders, "netTotal");
  const excess = sumDecimals(netTotals).minus(shopNet);
  return excess.gt(0) ? shareAmount(excess, netTotals) : [];
}

/** The ordered lines get their shares too, because they count again if packing is undone. */
function applyRefund(order, refund) {
  const sent = listSentLines(order);
  const shares = shareAmount(refund, _.map(sent, "netAmount"));
  const sharesById = _.zipObject(_.map(sent, "id"), shares);
  function addShare(line) {
    const discount = Big(line.discountAmount).plus(sharesById[line.id] ?? 0);
    return { ...line, discountAmount: toMoney(discount) };
  }
  order.lines = order.lines.map(addShare);
  order.sentLines = order.sentLines.map(addShare);
  order.netTotal = calculateNetTotal(getSentLines(order));
}

/** Returns what it changes in `order`, as sentences. An invoice stays as it was issued. */
function applyPayment(order, isPaid, refund, plan) {
  const details = [];
  if (isPaid && !order.isPaid) {
    order.isPaid = true;
    details.push("Paid in the shop");
    if (order.invoiceId) details.push("Record the payment on its invoice");
  }
  if (!refund?.gt(0)) return details;
  const amount = `${plan.format.formatMoney(toMoney(refund))} before tax`;
  if (order.invoiceId) {
    const message = `The shop refunded ${amount} of ${order.number}, which is invoiced. Give it a credit note, if it has none`;
    plan.addNotice(message, null);
    return details;
  }
  applyRefund(order, refund);
  return [...details, `Refunded in the shop: ${amount}`];
}

/** Brings the shop's payment and part refund to linked `orders`. */
export function planPayments(plan, item, orders, isPaid) {
  const refunds = listRefunds(plan, item.rows, orders);
  let isChanged = false;
  for (const [index, stored] of orders.entries()) {
    const order = { ...stored };
    const details = applyPayment(order, isPaid, refunds[index], plan);
    if (details.length === 0) continue;
    isChanged = true;
    saveOrder(plan, item, order, () => details.join(". "));
  }
  if (!isChanged) plan.addOutcome("unchanged", item);
}
