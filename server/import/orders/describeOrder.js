import { Big, sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import { describeEntry } from "../plan/References.js";

const DESCRIBED_LINE_COUNT = 3;

const STATE_LABELS = { unfulfilled: "open", draft: "a draft" };

export function describeOrder(order, customer, lines, { format }) {
  const items = lines
    .slice(0, DESCRIBED_LINE_COUNT)
    .map(
      ({ qty, product, grind }) =>
        `${qty} × ${describeEntry(product)}${grind ? ` (${grind})` : ""}`,
    );
  const moreCount = lines.length - items.length;
  const discount = Big(order.total).minus(order.netTotal);
  const state = order.status === "confirmed" ? order.fulfillment : order.status;
  return [
    `${order.shipToName ?? customer.name}, ${format.formatTimestampDate(order.createdAt)}: ${items.join("; ") || "no lines"}`,
    moreCount > 0 ? ` and ${moreCount} more` : "",
    `. ${format.formatMoney(order.netTotal)}`,
    discount.gt(0) ? ` after ${format.formatMoney(toMoney(discount))} off` : "",
    `, ${STATE_LABELS[state] ?? state}${order.isPaid ? ", paid" : ""}`,
  ].join("");
}

export function describeOrderTotal(plan) {
  const orders = plan
    .listRecords("orders")
    .filter(({ status }) => status === "confirmed");
  const total = toMoney(sumDecimals(orders.map(({ netTotal }) => netTotal)));
  return `${plan.context.format.formatMoney(total)} in confirmed orders, before tax`;
}
