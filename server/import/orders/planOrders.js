import { getSentLines } from "@drumside/domain/shelf/getSentLines.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { Big, sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import _ from "lodash";
import { describeEntry } from "../plan/Catalog.js";
import { References } from "../plan/References.js";
import { readEach, throwRefusal } from "../refusals.js";
import { createOrderBuilder, replaceOrder } from "./buildOrder.js";
import { createLineReader } from "./createLineReader.js";
import { createStateReader } from "./createStateReader.js";
import { isCreditNote, planCreditNotes } from "./creditNotes.js";
import { groupOrderRows, mergeOrderRows } from "./groupOrderRows.js";
import {
  deriveOrderId,
  findOrderBy,
  OrderNumbering,
} from "./OrderNumbering.js";
import { hasGrossPrices } from "./OrderPricing.js";
import {
  listCancellations,
  listLinkedOrders,
  planPayments,
  readLinkedOrders,
} from "./shopUpdates.js";

const DESCRIBED_LINE_COUNT = 3;
const STATE_LABELS = { unfulfilled: "open", draft: "a draft" };

const describeLine = ({ qty, product, grind }) =>
  `${qty} × ${describeEntry(product)}${grind ? ` (${grind})` : ""}`;

function describeOrder(order, customer, lines, { format }) {
  const items = lines.slice(0, DESCRIBED_LINE_COUNT).map(describeLine);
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

function assertSameOrder(stored, order, plan) {
  const { sources, roastery } = plan;
  const getIdentity = (record) => [
    record.customerId,
    getZonedDate(record.createdAt, roastery),
    getSentLines(record)
      .map((line) => `${line.productId} ${line.qty}`)
      .sort(),
  ];
  // 1.0.0 took a discount off the unit price, which can differ by half a cent a unit.
  const tolerance =
    order.total === order.netTotal ? 0 : _.sumBy(order.lines, "qty") / 200;
  const amount = _.some(stored.history, { event: "credited" })
    ? "total"
    : "netTotal";
  const hasOtherAmount =
    (sources.hasValues("unitPrice") || sources.hasValues("lineTotal")) &&
    Big(stored[amount]).minus(order[amount]).abs().gt(tolerance);
  if (hasOtherAmount || !_.isEqual(getIdentity(stored), getIdentity(order))) {
    const message = `${stored.number} already exists with another date, customer or lines. An import does not change it`;
    throwRefusal(message);
  }
  const listDetails = ({ status, fulfillment, dueDate, note, lines }) =>
    _.compact([status, fulfillment, dueDate, note, ..._.map(lines, "grind")]);
  if (_.difference(listDetails(order), listDetails(stored)).length > 0) {
    plan.addNotice(
      "An existing order keeps its status, due date, grind and note. Change them under Orders",
    );
  }
}

/** Plans whole orders: one bad line refuses its order, and the counts are of orders. */
async function planOrders(plan, allRows) {
  const { roastery, preset = {} } = plan;
  const numbering = new OrderNumbering(plan);
  const customers = await new References(plan, "customerId").loadNamed(allRows);
  const { products, readLines } = await createLineReader(plan, allRows);
  const readState = createStateReader(plan, allRows);
  const buildOrder = createOrderBuilder(plan);
  const cancellations = [];
  const creditNotes = [];

  /** Without a number, the customer and the day identify an order. */
  function identifyOrder({ rowNumber, title, rows }) {
    const values = mergeOrderRows(rows, plan);
    let key = preset.isShop ? `${preset.name}:${values.number}` : values.number;
    if (!values.number) {
      const { id, code } = customers.resolveEntry(values.customerId);
      values.number = `${code.slice(0, 40)}-${values.date.replaceAll("-", "").slice(2)}`;
      key = `${id}:${values.date}`;
    }
    values.id = deriveOrderId(roastery, key);
    return { rowNumber, title, rows, values };
  }

  /** An order that merely shares its number with one issued here is another order. */
  function findStoredOrder(source, { id, number, date, customerId }) {
    const namesake = findOrderBy(source, "number", number);
    const isSame =
      namesake &&
      getZonedDate(namesake.createdAt, roastery) === date &&
      (preset.isShop ||
        namesake.customerId === customers.resolveEntry(customerId).id);
    return isSame ? namesake : source.get("orders", id);
  }

  /** Returns `[order, describe]`. */
  function readOrder({ rows, values }, state) {
    let customer, lines;
    const steps = [
      () => (customer = customers.resolveEntry(values.customerId)),
      () => (lines = readLines(rows, customer, state.status === "cancelled")),
    ];
    readEach(steps, (runStep) => runStep());
    Object.assign(values, { customerId: customer.id, lines });
    const order = buildOrder(values, state);
    // A new product's list price is that of its first line.
    for (const { product, unitPrice } of lines) product.unitPrice ??= unitPrice;
    return [order, () => describeOrder(order, customer, lines, plan)];
  }

  /** A later export cancels, pays or refunds an order, or replaces its untouched draft. */
  function planUpdate(source, item, state, stored) {
    const orders = listLinkedOrders(source, stored);
    if (state.status === "cancelled" && orders.length > 0) {
      return cancellations.push(...listCancellations(plan, item, orders));
    }
    if (state.status === "confirmed" && stored.status === "draft") {
      if (stored.version === 1) return replaceDraft(item, state, stored);
      plan.addNotice(
        "The order is no draft any more, but was edited here. Confirm it under Orders",
      );
    }
    return planPayments(plan, item, orders, preset.isShop && state.isPaid);
  }

  function replaceDraft(item, state, stored) {
    Object.assign(item.values, _.pick(stored, "id", "number", "code"));
    const [order, describe] = readOrder(item, state);
    const versions = { version: 2, editedVersion: 2, linesVersion: 2 };
    replaceOrder(plan, stored, { ...order, ...versions });
    plan.addOutcome("changed", item, describe);
  }

  function planOrder(source, item) {
    const getCustomer = () => customers.resolveEntry(item.values.customerId);
    if (!preset.isShop && isCreditNote(item.rows)) {
      return creditNotes.push({ ...item, customer: getCustomer() });
    }
    const state = readState(item.values);
    const stored = findStoredOrder(source, item.values);
    if (stored && plan.writes.includes("orders", stored)) {
      throwRefusal(`${stored.number} is in the file twice`);
    }
    const hasNewStatus = () =>
      stored.status !== state.status && stored.customerId === getCustomer().id;
    if (stored && preset.name && (preset.isShop || hasNewStatus())) {
      return planUpdate(source, item, state, stored);
    }
    const [order, describe] = readOrder(item, state);
    if (stored) {
      assertSameOrder(stored, order, plan);
      return plan.addOutcome("unchanged", item);
    }
    order.number = numbering.claimNumber(source, item.values);
    plan.writes.put("orders", order);
    const row = { rowNumber: item.rowNumber, title: order.number };
    return plan.addWrite("orders", order, { row, describe });
  }

  for (const chunk of plan.iterateChunks(groupOrderRows(allRows, plan))) {
    const groups = chunk.map((rows) => ({ ...rows[0], error: null, rows }));
    const items = plan.checkRows(groups, identifyOrder);
    const source = plan.createSource();
    plan.showWrites(source);
    const orders = _.map(items, "values");
    const byId = await source.load("orders", _.map(orders, "id"));
    const namesakes = await numbering.loadNamesakes(source, orders);
    const stored = preset.name ? [...byId, ...namesakes] : [];
    await Promise.all(stored.map((order) => readLinkedOrders(source, order)));
    plan.checkRows(items, (item) => planOrder(source, item));
  }
  // One source for all, because cancelled orders may return stock to the same batches.
  await plan.runChanges(cancellations);
  await planCreditNotes(plan, creditNotes, products);
  const orders = plan.writes.list("orders");
  await customers.createUsedRecords(orders);
  await products.createUsedRecords(_.flatMap(orders, "lines"));
}

export const orderRules = {
  planRows: planOrders,
  fieldRules: { tax: { isExpected: hasGrossPrices } },
  describeTotal(orders, { format }) {
    const totals = _.map(_.filter(orders, { status: "confirmed" }), "netTotal");
    return `${format.formatMoney(toMoney(sumDecimals(totals)))} in confirmed orders, before tax`;
  },
};
