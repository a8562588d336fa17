import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { getSentLines } from "@drumside/domain/shelf/getSentLines.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { References } from "../plan/References.js";
import { createLineReader, readEach } from "./createLineReader.js";
import { createOrderBuilder } from "./createOrderBuilder.js";
import { createStateReader } from "./createStateReader.js";
import { describeOrder } from "./describeOrder.js";
import { deriveImportedOrderId, OrderNumbering } from "./OrderNumbering.js";
import { groupOrderRows, mergeOrderRows, parseOrder } from "./parseOrder.js";
import {
  listCancellations,
  listLinkedOrders,
  planPayments,
  readLinkedOrders,
} from "./shopUpdates.js";

const serializeLines = (order) =>
  getSentLines(order)
    .map(({ productId, qty }) => `${productId} ${qty}`)
    .sort()
    .join();

/** 1.0.0 took a discount off the unit price, which can differ by half a cent a unit. */
function hasSameAmount(stored, order) {
  const unitCount = order.lines.reduce((count, { qty }) => count + qty, 0);
  const tolerance = order.total === order.netTotal ? 0 : unitCount / 200;
  return Big(stored.netTotal).minus(order.netTotal).abs().lte(tolerance);
}

function assertSameOrder(stored, order, plan) {
  const { sources, roastery } = plan.context;
  const hasPrices = ["unitPrice", "lineTotal"].some((field) =>
    sources.hasValues(field),
  );
  const [storedDate, date] = [stored, order].map(({ createdAt }) =>
    getZonedDate(createdAt, roastery),
  );
  if (
    stored.customerId !== order.customerId ||
    storedDate !== date ||
    serializeLines(stored) !== serializeLines(order) ||
    (hasPrices && !hasSameAmount(stored, order))
  ) {
    const message = `${stored.number} already exists with another date, customer or lines. An import does not change it`;
    throw new Refusal("order_exists", message);
  }
  const isFieldChanged = (field) =>
    order[field] && order[field] !== stored[field];
  const isGrindNew = ({ grind }) =>
    grind && stored.lines.every((line) => line.grind !== grind);
  if (
    ["status", "fulfillment", "dueDate", "note"].some(isFieldChanged) ||
    order.lines.some(isGrindNew)
  ) {
    plan.addNotice(
      "An existing order keeps its status, due date, grind and note. Change them under Orders",
    );
  }
}

/** Plans whole orders: one bad line refuses its order, and the counts are of orders. */
export async function planOrders(plan, rows) {
  const { context } = plan;
  const { roastery, preset, format } = context;
  const numbering = await OrderNumbering.load(plan);
  const customers = await References.load(
    plan,
    "customerId",
    rows.map(({ values }) => values.customerId),
  );
  const { products, readLines } = await createLineReader(plan, rows);
  const readState = createStateReader(context, rows);
  const buildOrder = createOrderBuilder(context);
  const cancellations = [];

  /** Without a number, the customer and the day identify an order. */
  function identifyOrder(group) {
    const values = mergeOrderRows(group, context);
    if (values.number) {
      const key = preset?.isShop
        ? `${preset.name}:${values.number}`
        : values.number;
      return { values, id: deriveImportedOrderId(roastery.id, key) };
    }
    const { id, code } = customers.resolve(values.customerId);
    const number = `${code.slice(0, 40)}-${values.date.replaceAll("-", "").slice(2)}`;
    return {
      values: { ...values, number },
      id: deriveImportedOrderId(roastery.id, `${id}:${values.date}`),
    };
  }

  /** An order that merely shares its number with one issued here is another order. */
  function findStoredOrder(source, { id, values }) {
    const [namesake] = source.findBy(
      "orders",
      "numberKey",
      normalizeCode(values.number),
    );
    const isSame =
      namesake &&
      getZonedDate(namesake.createdAt, roastery) === values.date &&
      (preset?.isShop ||
        namesake.customerId === customers.resolve(values.customerId).id);
    return isSame ? namesake : source.get("orders", id);
  }

  function readOrder({ group, id, values }, state) {
    let customer = {};
    const [, lines] = readEach(
      [
        () => (customer = customers.resolve(values.customerId)),
        () => readLines(group, customer, state.status === "cancelled"),
      ],
      (read) => read(),
    );
    const input = parseOrder(
      { ...values, id, customerId: customer.id, lines },
      state,
      format.today,
    );
    return { customer, lines, input };
  }

  function saveOrder(row, { customer, lines }, order, outcome) {
    customers.markUsed(customer);
    for (const { product, unitPrice } of lines) {
      products.markUsed(product, unitPrice);
    }
    plan.putRecord("orders", order, outcome === "added");
    plan.addOutcome(outcome, { ...row, title: order.number }, () =>
      describeOrder(order, customer, lines, context),
    );
  }

  /** A shop's later file cancels an order, marks it as paid, or replaces its untouched draft. */
  function planShopUpdate(source, item, state, stored) {
    const { row } = item;
    const { id, number, code, status, version } = stored;
    const orders = listLinkedOrders(source, stored);
    if (state.status === "cancelled" && orders.length > 0) {
      return cancellations.push(...listCancellations(row, orders));
    }
    const paidOrders = state.isPaid ? orders : [];
    if (state.status !== "confirmed" || status !== "draft") {
      return planPayments(plan, row, paidOrders);
    }
    if (version > 1) {
      plan.addNotice(
        "The order is paid now, but its draft was edited here. Confirm it under Orders",
      );
      return planPayments(plan, row, paidOrders);
    }
    const read = readOrder({ ...item, id }, state);
    const order = buildOrder(read.lines, { ...read.input, number, code });
    plan.journal.previous.push({ id });
    return saveOrder(
      row,
      read,
      { ...order, version: 2, editedVersion: 2, linesVersion: 2 },
      "changed",
    );
  }

  function planOrder(source, item) {
    const state = readState(item.values);
    const stored = findStoredOrder(source, item);
    if (stored && preset?.isShop) {
      return planShopUpdate(source, item, state, stored);
    }
    const read = readOrder(item, state);
    const order = buildOrder(read.lines, read.input);
    if (stored) {
      assertSameOrder(stored, order, plan);
      return plan.addOutcome("unchanged", item.row);
    }
    order.number = numbering.claimNumber(source, read.input);
    return saveOrder(item.row, read, order, "added");
  }

  for (const chunk of context.iterateChunks(
    groupOrderRows(rows, context),
    "checking",
  )) {
    const items = chunk.flatMap((group) => {
      const row = { rowNumber: group[0].rowNumber, title: group[0].title };
      return (
        plan.checkRow(row, () => ({ row, group, ...identifyOrder(group) })) ??
        []
      );
    });
    const source = plan.createSource();
    const loaded = await Promise.all([
      source.load(
        "orders",
        items.map(({ id }) => id),
      ),
      numbering.loadNamesakes(
        source,
        items.map(({ values }) => values),
      ),
    ]);
    if (preset?.isShop) await readLinkedOrders(source, loaded.flat(2));
    for (const item of items) {
      plan.checkRow(item.row, () => planOrder(source, item));
    }
  }
  // One source for all, because cancelled orders may return stock to the same batches.
  await plan.runChanges(plan.createSource(), cancellations);
  await customers.createUsedRecords();
  await products.createUsedRecords();
}
