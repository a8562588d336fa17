import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { loadCustomer, resolveCustomer } from "../customers/resolveCustomer.js";
import { MAX_PAYMENT_INVOICES } from "../limits.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { assertNotFutureDate } from "../values/assertNotFutureDate.js";
import { findLatestTime, getZonedDate } from "../values/dates.js";
import { Big } from "../values/decimal.js";
import {
  createDateSchema,
  createListSchema,
  createMoneySchema,
  createNullableTextSchema,
  idSchema,
} from "../values/schemas.js";
import { allocatePayment } from "./allocatePayment.js";
import {
  addAmounts,
  negateAmount,
  subtractAmounts,
  sumAmounts,
} from "./amounts.js";
import { updateBalance } from "./balances.js";
import { describeInvoice } from "./kinds.js";
import { assertNotRepeated, seenPaidTotalSchema } from "./repeatedPayment.js";

// Money that changed hands is a fact, so more than is owed is kept as credit. A
// payment's `allocations` add up to its `amount`, which is negative for a refund.

const PAYMENT_METHODS = ["transfer", "check", "cash", "card", "other"];

const PAYMENT_FIELDS = {
  id: idSchema.optional(),
  amount: createMoneySchema("Amount"),
  date: createDateSchema("Date").optional(),
  method: z.enum(PAYMENT_METHODS, "Choose how it was paid").nullish(),
  note: createNullableTextSchema("Note").optional(),
  seenPaidTotal: seenPaidTotalSchema,
};

const createAmountRefusal = (message) =>
  createFieldRefusal("invalid_amount", "amount", message);

function applyAllocations(allocations, combineAmounts, { records, at }) {
  return allocations.map(({ invoiceId, amount }) => {
    const invoice = requireRecord(records, "invoices", invoiceId);
    const paidTotal = combineAmounts(invoice.paidTotal, amount);
    return updateBalance(invoice, { paidTotal }, at);
  });
}

function savePayment(
  { customerId, currency, decimalPlaces },
  allocations,
  context,
) {
  const { records, input, actor, roastery, at } = context;
  const date = input.date ?? getZonedDate(at, roastery);
  assertUnusedId(records, "payments", input.id);
  assertNotFutureDate(date, context);
  if (allocations.length === 0) {
    throw createAmountRefusal("Amount must be more than 0");
  }
  if (!Big(input.amount).round(decimalPlaces).eq(input.amount)) {
    throw createAmountRefusal(`An amount in ${currency} has no decimals`);
  }
  const payment = {
    id: input.id,
    customerId,
    date,
    amount: sumAmounts(allocations, "amount"),
    method: input.method ?? null,
    note: input.note ?? null,
    allocations,
    reversedAt: null,
    userId: actor.id,
    createdAt: at,
    updatedAt: at,
  };
  const invoices = applyAllocations(allocations, addAmounts, context);
  return { records: { payments: [payment], invoices } };
}

const readInvoicePayment = (source, { id, invoiceId }) =>
  Promise.all([
    source.load("invoices", [invoiceId]),
    source.load("payments", [id]),
  ]);

export const payInvoice = {
  name: "payInvoice",
  method: "POST",
  path: "/invoices/:invoiceId/payments",
  entity: "payments",
  op: "create",
  input: z.object({ invoiceId: idSchema, ...PAYMENT_FIELDS }),
  read: readInvoicePayment,
  apply(context) {
    const { invoiceId, amount } = context.input;
    const invoice = requireRecord(context.records, "invoices", invoiceId);
    assertNotRepeated([invoice], context.input);
    return savePayment(invoice, allocatePayment([invoice], amount), context);
  },
  describe: ({ input, records, format }) =>
    `Payment of ${format.formatMoney(input.amount)} for ${describeInvoice(records, input.invoiceId)}`,
};

export const refundInvoice = {
  ...payInvoice,
  name: "refundInvoice",
  path: "/invoices/:invoiceId/refunds",
  apply(context) {
    const { invoiceId, amount } = context.input;
    const invoice = requireRecord(context.records, "invoices", invoiceId);
    if (Big(amount).gt(negateAmount(invoice.balance))) {
      throw createAmountRefusal("A refund cannot be more than the credit");
    }
    const allocations = allocatePayment([invoice], negateAmount(amount));
    return savePayment(invoice, allocations, context);
  },
  describe: ({ input, records, format }) =>
    `Refund of ${format.formatMoney(input.amount)} for ${describeInvoice(records, input.invoiceId)}`,
};

/** One payment across several invoices. An `amount` of 0 only uses their credit. */
export const payInvoices = {
  name: "payInvoices",
  method: "POST",
  path: "/customers/:customerId/payments",
  entity: "payments",
  op: "create",
  input: z.object({
    customerId: idSchema,
    invoiceIds: createListSchema(
      idSchema,
      MAX_PAYMENT_INVOICES,
      `A payment can cover up to ${MAX_PAYMENT_INVOICES} invoices`,
    ).refine(({ length }) => length > 0, "Choose at least one invoice"),
    ...PAYMENT_FIELDS,
  }),
  read: (source, { id, customerId, invoiceIds }) =>
    Promise.all([
      loadCustomer(source, customerId),
      source.load("invoices", invoiceIds),
      source.load("payments", [id]),
    ]),
  apply(context) {
    const { records, input } = context;
    const customer = resolveCustomer(records, input.customerId);
    const invoices = [...new Set(input.invoiceIds)].map((id) =>
      requireRecord(records, "invoices", id),
    );
    if (invoices.some(({ customerId }) => customerId !== customer.id)) {
      throw new Refusal(
        "several_customers",
        `A payment from ${customer.name} can only cover their own invoices`,
      );
    }
    assertNotRepeated(invoices, input);
    const allocations = allocatePayment(invoices, input.amount);
    return savePayment(invoices[0], allocations, context);
  },
  describe: ({ input, records, format }) =>
    `Payment of ${format.formatMoney(input.amount)} from ${records.get("customers", input.customerId)?.name ?? "a customer"}`,
};

export const reversePayment = {
  name: "reversePayment",
  method: "POST",
  path: "/payments/:id/reverse",
  entity: "payments",
  op: "action",
  input: z.object({ id: idSchema }),
  async read(source, { id }) {
    const [payment] = await source.load("payments", [id]);
    const invoiceIds = payment?.allocations.map(({ invoiceId }) => invoiceId);
    await source.load("invoices", invoiceIds ?? []);
  },
  apply(context) {
    const { records, input, at } = context;
    const payment = requireRecord(records, "payments", input.id);
    // A teammate has already done what the user asked for.
    if (payment.reversedAt) return { records: { payments: [payment] } };
    const updatedAt = findLatestTime([payment.updatedAt, at]);
    return {
      records: {
        payments: [{ ...payment, reversedAt: at, updatedAt }],
        invoices: applyAllocations(
          payment.allocations,
          subtractAmounts,
          context,
        ),
      },
    };
  },
  describe({ input, records, format }) {
    const payment = records.get("payments", input.id);
    return payment
      ? `Void the payment of ${format.formatMoney(payment.amount)}`
      : "Void a payment";
  },
};
