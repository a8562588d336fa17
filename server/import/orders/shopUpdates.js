import {
  listFollowUps,
  readFollowUps,
} from "@drumside/domain/orders/followUp.js";
import {
  findCurrentVersion,
  readCurrentVersion,
} from "@drumside/domain/orders/orderVersions.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import _ from "lodash";
import { replaceOrder } from "./buildOrder.js";
import { priceRows } from "./OrderPricing.js";
import { shareAmount, subtractFromOrder, sumNet } from "./pricedLines.js";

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
export const listCancellations = ({ preset }, { rowNumber }, orders) =>
  orders.toReversed().map(({ id, number }) => ({
    row: { rowNumber, title: number },
    command: cancelOrder,
    input: { id },
    previous: { id },
    describe: () => `Cancelled in ${preset.name}`,
  }));

/**
 * Each order's share of what linked `orders` exceed the shop's amount by. So a refund
 * that is already applied, or that pays back a line dropped here, counts only once.
 */
function listRefunds(plan, rows, orders) {
  const hasRefund = rows.some(({ values }) => Number(values.refund));
  if (!hasRefund || orders.length === 0) return [];
  const netTotals = _.map(orders, "netTotal");
  const excess = sumDecimals(netTotals).minus(sumNet(priceRows(rows, plan)));
  return excess.gt(0) ? shareAmount(excess, netTotals) : [];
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
  subtractFromOrder(order, refund);
  return [...details, `Refunded in the shop: ${amount}`];
}

/** Brings the shop's payment and part refund to linked `orders`. */
export function planPayments(plan, item, orders, isPaid) {
  const refunds = listRefunds(plan, item.rows, orders);
  const details = orders.flatMap((stored, index) => {
    const order = { ...stored };
    const changes = applyPayment(order, isPaid, refunds[index], plan);
    if (changes.length > 0) replaceOrder(plan, stored, order);
    return changes;
  });
  const outcome = details.length > 0 ? "changed" : "unchanged";
  plan.addOutcome(outcome, item, () => details.join(". "));
}
