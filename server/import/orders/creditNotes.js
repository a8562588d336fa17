import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { reviseOrder } from "@drumside/domain/orders/orderRevision.js";
import { getZonedDate, getZonedNoon } from "@drumside/domain/values/dates.js";
import { sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import { deriveId } from "@drumside/domain/values/ids.js";
import _ from "lodash";
import { SKIPPED_CODE, throwRefusal } from "../refusals.js";
import { replaceOrder } from "./buildOrder.js";
import { priceRows } from "./OrderPricing.js";
import { subtractFromOrder, sumNet } from "./pricedLines.js";

const MAX_OFFERED_ORDERS = 5;
const CREDIT_TYPE = /credit ?(note|memo)|^(credit|refund|return)( receipt)?$/i;
const SIGNED_FIELDS = ["unitPrice", "lineTotal", "shipping", "total"];

export const hasCreditType = (values) => CREDIT_TYPE.test(values.documentType);

const getAmount = ({ values: { qty = 1, unitPrice, lineTotal, total = 0 } }) =>
  Number(lineTotal ?? (unitPrice ? qty * unitPrice : total));

const isNegative = (rows) => _.sumBy(rows, getAmount) <= -0.01;

export const isCreditNote = (rows) =>
  hasCreditType(rows[0].values) || isNegative(rows);

/** The row as the invoice that it reverses would have it. */
function invertRow(row) {
  const negate = (amount) => `${-amount}`;
  const signed = _.mapValues(_.pick(row.values, SIGNED_FIELDS), negate);
  const values = { ...row.values, ...signed };
  // Its sign may be on the amount alone.
  if (values.lineTotal) values.unitPrice = undefined;
  if (values.tax?.amount) values.tax = { amount: negate(values.tax.amount) };
  return { ...row, values };
}

/** Those of `orders` that a credit note comes off: the one that it names, or the user's choice. */
function chooseOrders({ values }, orders, about, plan) {
  const { questions, format, roastery } = plan;
  const findNamed = (texts) =>
    orders.filter(({ number }) =>
      texts.map(normalizeCode).includes(normalizeCode(number)),
    );
  // Within a text, a bare number may be a quantity or the customer's own reference.
  const { creditedOrder: reference = "", note = "" } = values;
  const words = `${reference} ${note}`.split(/[\s,;:()]+|\.(?!\S)/);
  const named = findNamed([values.number, reference, ...words.filter(isNaN)]);
  if (named.length === 1) return named;

  const earlier = orders.filter(
    ({ createdAt }) => getZonedDate(createdAt, roastery) <= values.date,
  );
  const options = earlier.slice(0, MAX_OFFERED_ORDERS).map((order) => ({
    value: order.number,
    label: `${order.number}, ${format.formatTimestampDate(order.createdAt)}, ${format.formatMoney(order.netTotal)}`,
  }));
  const answer = questions.ask("credit", about, { options });
  return answer === "latest" ? earlier : findNamed([answer]);
}

/** The history of a credited order keeps the credit note's id, so that it counts once. */
function planCreditNote(plan, source, item, products) {
  const { rows, values, customer } = item;
  const { id, number, date } = values;
  const orders = source.findBy("orders", "customerId", customer.id);
  // Refunds that carry their order's number differ by their date.
  const clientId = _.some(orders, { id }) ? deriveId(id, date) : id;
  const isCounted = orders.some(({ history }) => _.some(history, { clientId }));
  const isVoid = ["draft", "cancelled"].includes(values.status);
  if (isVoid && isCounted) {
    throwRefusal(
      "It is void now, but an earlier import counted it. Undo that import",
    );
  }
  if (isVoid) throwRefusal("The credit note is a draft or void", SKIPPED_CODE);
  if (isCounted) return plan.addOutcome("unchanged", item);

  const lines = priceRows(isNegative(rows) ? rows.map(invertRow) : rows, plan);
  if (sumNet(lines).eq(0)) plan.refuseMissing("unitPrice");
  const amount = plan.format.formatMoney(toMoney(sumNet(lines)));
  const creditable = _.filter(orders, { status: "confirmed", invoiceId: null });
  const sorted = _.sortBy(creditable, "createdAt", "number").reverse();
  const chosen = chooseOrders(item, sorted, { number, amount, customer }, plan);
  if (sumDecimals(_.map(chosen, "netTotal")).lt(sumNet(lines))) {
    throwRefusal(
      `${customer.name} has no such order with ${amount} left to credit. Import the invoice that it credits, or skip it`,
    );
  }

  const at = _.min([getZonedNoon(date, plan.roastery), plan.now]);
  const change = { actor: { id: null }, at, clientId };
  const numbers = [];
  for (const stored of chosen.filter(({ netTotal }) => netTotal > 0)) {
    if (sumNet(lines).eq(0)) break;
    const order = reviseOrder(stored, "credited", {}, change);
    for (const line of lines) {
      const productId = products.findKnown(line.productText)?.id;
      line.net = subtractFromOrder(order, line.net, { productId });
    }
    for (const line of lines) line.net = subtractFromOrder(order, line.net);
    replaceOrder(plan, stored, order);
    source.put("orders", order);
    numbers.push(order.number);
  }
  const describe = () => `${amount} comes off ${numbers.join(", ")}`;
  return plan.addOutcome("changed", item, describe);
}

/** Takes each credit note off its customer's orders, as a discount on the products that it names. */
export async function planCreditNotes(plan, items, products) {
  for (const [id, group] of Object.entries(_.groupBy(items, "customer.id"))) {
    const source = plan.createSource();
    plan.showWrites(source);
    await source.loadBy("orders", "customerId", [id]);
    plan.checkRows(group, (item) =>
      planCreditNote(plan, source, item, products),
    );
  }
}
