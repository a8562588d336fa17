import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import {
  MAX_INVOICE_LINES,
  MAX_LINE_QUANTITY,
  MAX_NOTE_LENGTH,
} from "../limits.js";
import { isAtStep } from "../orders/orderState.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { assertNotFutureDate } from "../values/assertNotFutureDate.js";
import { sumNumbers } from "../values/collections.js";
import { findLatestTime, getZonedDate } from "../values/dates.js";
import { isEqualDecimal } from "../values/decimal.js";
import {
  createDateSchema,
  createIntegerSchema,
  createListSchema,
  createMoneySchema,
  createNullableTextSchema,
  idSchema,
} from "../values/schemas.js";
import { getCreditableQty } from "./balances.js";
import {
  applyCreditNote,
  draftCreditNote,
  listCreditableItems,
} from "./draftCreditNote.js";
import { issuedCreditNoteSchema } from "./issuedContent.js";
import { describeInvoice } from "./kinds.js";
import { readNumbering, reclaimNumber, takeNextNumber } from "./numbering.js";
import {
  getReturnTime,
  readReturnedStock,
  returnCreditedStock,
} from "./returnedStock.js";

/** Today, or the invoice's date if a device that is a day ahead issued it. */
export const getCreditDate = (invoice, { at, roastery }) =>
  findLatestTime([getZonedDate(at, roastery), invoice.date]);

/**
 * The records of a credit note against `invoice`. `fields` has `id`, `date`,
 * `note` and `lines`, and also the rest of an issued one if it is sent again.
 */
export function issueCreditNote(invoice, fields, context) {
  const { id, date, note, issuedAt = context.now } = fields;
  const { returnsToShelf = false, billsAgain = false } = fields;
  const content = draftCreditNote(invoice, fields);
  const { number, numberings } = fields.number
    ? reclaimNumber(context, "creditNotes", fields.number)
    : takeNextNumber(context, "creditNotes");
  const creditNote = {
    ...content,
    id,
    number,
    date,
    note,
    returnsToShelf,
    billsAgain,
    issuedAt,
    userId: context.actor.id,
    mail: null,
    updatedAt: context.at,
  };
  return {
    creditNotes: [creditNote],
    invoices: [applyCreditNote(invoice, creditNote, context.at)],
    numberings,
  };
}

function getNewFields(invoice, context) {
  const { id, note = null, lines } = context.input;
  const date = context.input.date ?? getCreditDate(invoice, context);
  assertNotFutureDate(date, context);
  if (date < invoice.date) {
    const message = "Date cannot be before the invoice's date";
    throw createFieldRefusal("date_before_invoice", "date", message);
  }
  return { id, date, note, lines: lines ?? listCreditableItems(invoice) };
}

/** Billing again repeats whole orders, so no part of them may have been credited for good. */
function assertCanBillAgain(invoice, { lines }, { returnsToShelf }) {
  if (
    returnsToShelf ||
    sumNumbers(lines, "qty") < sumNumbers(invoice.lines, "qty")
  ) {
    throw createFieldRefusal(
      "cannot_bill_again",
      "billsAgain",
      "Only an invoice that is credited whole, with no coffee returned, can be issued again",
    );
  }
}

/** An order that came back is loaded again, so it must keep some of its coffee. */
function assertNoPackedOrderEmptied(invoice, creditNote, records) {
  const isCredited = ({ id }) =>
    invoice.lines
      .filter(({ orderId }) => orderId === id)
      .every((line) => getCreditableQty(invoice, line) === 0);
  const order = creditNote.orders
    .flatMap(({ id }) => records.get("orders", id) ?? [])
    .find((item) => isAtStep(item, "packed") && isCredited(item));
  if (order) {
    throw new Refusal(
      "order_still_packed",
      `${order.number} came back and is packed to go out again. Cancel the order instead: that credits it and puts its coffee back on the shelf.`,
    );
  }
}

const releaseOrders = (invoice, records) =>
  invoice.orders
    .flatMap(({ id }) => records.get("orders", id) ?? [])
    .filter(({ invoiceId }) => invoiceId === invoice.id)
    .map((order) => ({ ...order, invoiceId: null }));

/** Two people who hear of the same bad bags both credit them, which cannot be undone. */
function assertNotRepeated(
  { creditedTotal },
  { seenCreditedTotal = creditedTotal },
) {
  if (!isEqualDecimal(creditedTotal, seenCreditedTotal)) {
    throw new Refusal(
      "credit_repeated",
      "A teammate credited this invoice in the meantime. Issue yours only if it is for something else.",
    );
  }
}

const itemSchema = z.object({
  lineId: idSchema,
  qty: createIntegerSchema("Quantity", { min: 1, max: MAX_LINE_QUANTITY }),
});

export const creditInvoice = {
  name: "creditInvoice",
  method: "POST",
  path: "/invoices/:invoiceId/credit-notes",
  entity: "creditNotes",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    invoiceId: idSchema,
    lines: createListSchema(itemSchema, MAX_INVOICE_LINES)
      .optional()
      .describe("Without it, all that is left is credited"),
    date: createDateSchema("Date").optional(),
    note: createNullableTextSchema("Reason", MAX_NOTE_LENGTH).optional(),
    returnsToShelf: z.boolean().optional(),
    billsAgain: z
      .boolean()
      .optional()
      .describe("Lets a corrected invoice bill the same orders"),
    seenCreditedTotal: createMoneySchema("Credited")
      .optional()
      .describe(
        "What the user saw as credited. If that has changed, it is refused",
      ),
    issued: issuedCreditNoteSchema.optional(),
  }),
  async read(source, input, { roastery }) {
    const [[invoice]] = await Promise.all([
      source.load("invoices", [input.invoiceId]),
      source.load("creditNotes", [input.id]),
      readNumbering(source, roastery),
    ]);
    const orderIds = invoice?.orders.map(({ id }) => id) ?? [];
    const orders = await source.load("orders", orderIds);
    if (input.returnsToShelf) await readReturnedStock(source, orders);
  },
  getLatestTime: (records, { invoiceId, returnsToShelf }) =>
    returnsToShelf ? getReturnTime(records, invoiceId) : null,
  apply(context) {
    const { records, input } = context;
    const { id, returnsToShelf, billsAgain } = input;
    const invoice = requireRecord(records, "invoices", input.invoiceId);
    assertUnusedId(records, "creditNotes", id);
    if (!input.issued) assertNotRepeated(invoice, input);
    const fields = input.issued ?? getNewFields(invoice, context);
    const changed = issueCreditNote(
      invoice,
      { ...fields, id, returnsToShelf, billsAgain },
      context,
    );
    const [creditNote] = changed.creditNotes;
    if (billsAgain) {
      assertCanBillAgain(invoice, creditNote, input);
      changed.orders = releaseOrders(invoice, records);
    }
    if (returnsToShelf && !input.issued) {
      assertNoPackedOrderEmptied(changed.invoices[0], creditNote, records);
    }
    const stock = returnsToShelf && returnCreditedStock(creditNote, context);
    return { records: { ...changed, ...stock } };
  },
  pickRestoreFields: (records, { payload }) => ({
    issued: issuedCreditNoteSchema.safeParse(
      records.get("creditNotes", payload.id),
    ).data,
  }),
  describe: ({ input: { invoiceId, issued }, records }) =>
    issued
      ? `Credit note ${issued.number} for ${describeInvoice(records, invoiceId)}`
      : `Credit ${describeInvoice(records, invoiceId)}`,
};
