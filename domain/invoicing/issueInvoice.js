import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { MAX_INVOICE_ORDERS } from "../limits.js";
import { describeOrder } from "../orders/orderIdentity.js";
import { listSentLines } from "../orders/sentLines.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { assertNotFutureDate } from "../values/assertNotFutureDate.js";
import { getZonedDate } from "../values/dates.js";
import { formatCount } from "../values/formatCount.js";
import {
  createDateSchema,
  createListSchema,
  idSchema,
} from "../values/schemas.js";
import { calculateTaxes, calculateTotals, ZERO_AMOUNT } from "./amounts.js";
import { isInvoicingSetUp } from "./billingFields.js";
import { draftInvoice } from "./draftInvoice.js";
import { issuedInvoiceSchema } from "./issuedContent.js";
import {
  getNumbering,
  readNumbering,
  reclaimNumber,
  takeNextNumber,
} from "./numbering.js";
import {
  compareShipTimes,
  findBillingObstacle,
  findShipment,
} from "./readyOrders.js";

const listOrderIds = ({ orderIds, issued }) =>
  issued?.orders.map(({ id }) => id) ?? [...new Set(orderIds)];

async function readInvoice(source, input, { roastery }) {
  const [orders] = await Promise.all([
    source.load("orders", listOrderIds(input)),
    source.load("invoices", [input.id]),
    readNumbering(source, roastery),
  ]);
  const lines = input.issued?.lines ?? orders.flatMap(listSentLines);
  const listField = (items, field) => items.map((item) => item[field]);
  await Promise.all([
    source.load("customers", listField(orders, "customerId")),
    source.load("invoices", listField(orders, "invoiceId")),
    source.load("products", listField(lines, "productId")),
  ]);
}

function assertBillable(orders, roastery) {
  if (!isInvoicingSetUp(roastery)) {
    throw new Refusal(
      "invoicing_not_set_up",
      "An admin must first enter your legal name and address in Invoice settings",
    );
  }
  const obstacle = orders.map(findBillingObstacle).find(Boolean);
  if (obstacle) throw new Refusal(obstacle.code, obstacle.message);
  if (new Set(orders.map(({ customerId }) => customerId)).size > 1) {
    throw new Refusal(
      "several_customers",
      "An invoice is for the orders of one customer",
    );
  }
}

function issueNew(orders, context) {
  const { input, roastery, at, now } = context;
  const date = input.date ?? getZonedDate(at, roastery);
  assertBillable(orders, roastery);
  assertNotFutureDate(date, context);
  const content = draftInvoice(context, {
    id: input.id,
    orders: [...orders].sort(compareShipTimes),
    date,
  });
  const { number, numberings } = takeNextNumber(context, "invoices");
  const document = { ...content, number, issuedAt: now };
  return { document, numberings, billedOrders: orders };
}

/** Whether the lost invoice `issued` is the latest one for `order`. */
function isLatestInvoice(order, issued, context) {
  // The change that shipped it may still be on a teammate's device.
  if (!findShipment(order)) {
    throw new Refusal("not_shipped", `${order.number} has not shipped yet`);
  }
  const other = context.records.get("invoices", order.invoiceId);
  if (!other) return true;
  // Two invoices from before the restore had a credit note between them.
  const { restoredAt } = getNumbering(context);
  if (other.issuedAt < restoredAt) return other.issuedAt < issued.issuedAt;
  throw new Refusal(
    "already_invoiced",
    `${issued.number} billed ${order.number} before the restore, and ${other.number} has billed it again since. Tell the customer that only ${other.number} counts.`,
  );
}

function issueAgain(orders, context) {
  const { records, input } = context;
  const { issued } = input;
  for (const { orderId, productId } of issued.lines) {
    requireRecord(records, "products", productId);
    if (!orders.some(({ id }) => id === orderId)) {
      throw new Refusal("invalid_input", "A line names another order");
    }
  }
  const { numberings } = reclaimNumber(context, "invoices", issued.number);
  const taxes = calculateTaxes(issued.lines, issued.decimalPlaces);
  return {
    document: { ...issued, taxes, ...calculateTotals({ ...issued, taxes }) },
    numberings,
    billedOrders: orders.filter((order) =>
      isLatestInvoice(order, issued, context),
    ),
  };
}

export const issueInvoice = {
  name: "issueInvoice",
  method: "POST",
  path: "/invoices",
  entity: "invoices",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    orderIds: createListSchema(
      idSchema,
      MAX_INVOICE_ORDERS,
      `An invoice can have up to ${MAX_INVOICE_ORDERS} orders`,
    ).refine(({ length }) => length > 0, "Choose at least one order"),
    date: createDateSchema("Date").optional(),
    issued: issuedInvoiceSchema.optional(),
  }),
  read: readInvoice,
  apply(context) {
    const { records, input, actor, at } = context;
    assertUnusedId(records, "invoices", input.id);
    const orders = listOrderIds(input).map((id) =>
      requireRecord(records, "orders", id),
    );
    const issue = input.issued ? issueAgain : issueNew;
    const { document, numberings, billedOrders } = issue(orders, context);
    const invoice = {
      ...document,
      id: input.id,
      customerId: orders[0].customerId,
      userId: actor.id,
      creditedLines: {},
      creditedTaxes: {},
      creditedTotal: ZERO_AMOUNT,
      paidTotal: ZERO_AMOUNT,
      balance: document.grossTotal,
      mail: null,
      updatedAt: at,
    };
    return {
      records: {
        invoices: [invoice],
        orders: billedOrders.map((order) => ({
          ...order,
          invoiceId: invoice.id,
        })),
        numberings,
      },
    };
  },
  pickRestoreFields: (records, { payload }) => ({
    issued: issuedInvoiceSchema.safeParse(records.get("invoices", payload.id))
      .data,
  }),
  describe({ input: { orderIds, issued }, records }) {
    const subject =
      orderIds.length === 1
        ? describeOrder(records, orderIds[0])
        : formatCount(orderIds.length, "order");
    return issued
      ? `Invoice ${issued.number} for ${subject}`
      : `Invoice ${subject}`;
  },
};
