import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { createOrderBuilder } from "./createOrderBuilder.js";
import { groupOrderRows } from "./groupOrderRows.js";
import {
  deriveImportedOrderId,
  OrderNumbering,
  RENAMED_SUFFIX,
} from "./OrderNumbering.js";
import { parseOrder } from "./parseOrder.js";

function loadReferences(source, inputs) {
  const numbers = inputs.flatMap(({ number }) => [
    number,
    number + RENAMED_SUFFIX,
  ]);
  const codes = inputs.flatMap(({ code }) => code ?? []);
  const lines = inputs.flatMap((input) => input.lines);
  return Promise.all([
    source.load(
      "orders",
      inputs.map(({ id }) => id),
    ),
    source.loadBy("orders", "numberKey", numbers.map(normalizeCode)),
    source.loadBy("orders", "codeKey", codes.map(normalizeCode)),
    source.load(
      "customers",
      inputs.map(({ customerId }) => customerId),
    ),
    source.load(
      "products",
      lines.map(({ productId }) => productId),
    ),
  ]);
}

const findOrderBy = (source, field, value) =>
  source.findBy("orders", `${field}Key`, normalizeCode(value))[0];

const serializeLines = ({ lines }) =>
  lines
    .map(({ productId, qty, unitPrice }) => `${productId} ${qty} ${unitPrice}`)
    .sort()
    .join();

function hasOtherDetails(order, input) {
  const isFieldChanged = (field) =>
    input[field] && input[field] !== order[field];
  const isGrindNew = ({ grind }) =>
    grind && order.lines.every((line) => line.grind !== grind);
  return (
    ["status", "fulfillment", "dueDate", "note"].some(isFieldChanged) ||
    input.lines.some(isGrindNew)
  );
}

function describeOrder(source, order, { format }) {
  return [
    source.get("customers", order.customerId).name,
    format.formatTimestampDate(order.createdAt),
    formatCount(order.lines.length, "line"),
    format.formatMoney(order.total),
    order.status === "confirmed" ? order.fulfillment : order.status,
  ].join(" · ");
}

/** Returns `planOrder(source, row, input)`, which throws a Refusal for a bad order. */
function createOrderPlanner(plan, numbering) {
  const { context } = plan;
  const buildOrder = createOrderBuilder(context);
  const plannedKeys = { number: new Set(), code: new Set() };

  const hasSameCustomerAndDate = (order, input) =>
    order.customerId === input.customerId &&
    getZonedDate(order.createdAt, context.roastery) === input.date;

  /** An order that merely shares its number with one issued here is another order. */
  function findStoredOrder(source, input) {
    const namesake = findOrderBy(source, "number", input.number);
    if (namesake && hasSameCustomerAndDate(namesake, input)) return namesake;
    return source.get("orders", input.id);
  }

  function claimUniqueValue(source, field, value) {
    const key = normalizeCode(value);
    if (plannedKeys[field].has(key) || findOrderBy(source, field, value)) {
      throw new Refusal(
        "duplicate_code",
        `Another order already has the ${field} ${value}`,
      );
    }
    plannedKeys[field].add(key);
  }

  function chooseNumber(source, number) {
    if (
      !numbering.isReserved(number) &&
      !findOrderBy(source, "number", number)
    ) {
      return number;
    }
    plan.addNotice(
      `Drumside issues this number itself, so it gets “${RENAMED_SUFFIX}” added`,
    );
    return number + RENAMED_SUFFIX;
  }

  return function planOrder(source, row, input) {
    const stored = findStoredOrder(source, input);
    if (stored) {
      if (
        !hasSameCustomerAndDate(stored, input) ||
        serializeLines(stored) !== serializeLines(input)
      ) {
        throw new Refusal(
          "order_exists",
          `${stored.number} already exists with another date, customer or lines. An import never changes an order`,
        );
      }
      if (hasOtherDetails(stored, input)) {
        plan.addNotice(
          "An existing order keeps its status, due date, grind and note. Change them under Orders",
        );
      }
      return plan.addOutcome("unchanged", row);
    }

    const number = chooseNumber(source, input.number);
    claimUniqueValue(source, "number", number);
    if (input.code) claimUniqueValue(source, "code", input.code);
    const order = buildOrder(source, { ...input, number });
    numbering.skipPast(number);
    plan.records.push(order);
    return plan.addOutcome("added", { ...row, title: number }, () =>
      describeOrder(source, order, context),
    );
  };
}

/** Plans whole orders: one bad line refuses its order, and the counts are of orders. */
export async function planOrders(plan, rows) {
  const { context } = plan;
  const planOrder = createOrderPlanner(plan, await OrderNumbering.load(plan));
  const groups = [...groupOrderRows(rows).values()];

  for (const chunk of context.iterateChunks(groups, "checking")) {
    const parsedOrders = chunk.flatMap((group) => {
      const row = { rowNumber: group[0].rowNumber, title: group[0].title };
      const input = plan.checkRow(row, () => parseOrder(group, context));
      if (!input) return [];
      const id = deriveImportedOrderId(context.roastery.id, input.number);
      return { row, input: { ...input, id } };
    });
    const source = plan.createSource();
    await loadReferences(
      source,
      parsedOrders.map(({ input }) => input),
    );
    for (const { row, input } of parsedOrders) {
      plan.checkRow(row, () => planOrder(source, row, input));
    }
  }
}
