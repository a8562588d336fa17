import { Refusal } from "../changes/Refusal.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { deriveId } from "../values/ids.js";
import { getCreditDate, issueCreditNote } from "./creditInvoice.js";
import { listCreditableItems } from "./draftCreditNote.js";
import { issuedCreditNoteSchema } from "./issuedContent.js";
import { assertRestored, readNumbering } from "./numbering.js";

// What the commands of an order do about its invoice.

export function assertNotInvoiced(order) {
  if (order.invoiceId) {
    throw new Refusal(
      "order_invoiced",
      `${order.number} has been invoiced. To change it, credit its invoice and choose to issue a corrected one.`,
    );
  }
}

/** Null says that the cancellation found nothing left to credit. */
export const cancellationCreditSchema = issuedCreditNoteSchema.nullish();

const deriveCreditNoteId = (clientId) => deriveId(clientId, "creditNote");

/** Loads what `creditCancelledOrder` reads. */
export async function readOrderInvoice(source, { id, issued }, { roastery }) {
  const [order] = await source.load("orders", [id]);
  if (!order?.invoiceId && issued === undefined) return;
  await Promise.all([
    source.load("invoices", [order?.invoiceId, issued?.invoiceId]),
    source.load("creditNotes", [issued?.id]),
    readNumbering(source, roastery),
  ]);
}

function creditAgain(context) {
  const { records, input } = context;
  assertRestored(context);
  if (!input.issued) return {};
  assertUnusedId(records, "creditNotes", input.issued.id);
  const invoice = requireRecord(records, "invoices", input.issued.invoiceId);
  return issueCreditNote(invoice, input.issued, context);
}

/** The records that credit what is left of `order` on its invoice, if it has one. */
export function creditCancelledOrder(order, context) {
  if (context.input.issued !== undefined) return creditAgain(context);
  // A device may have dropped an old, paid invoice. The server always finds it.
  const invoice = context.records.get("invoices", order.invoiceId);
  if (!invoice) return {};
  const ownLines = invoice.lines.filter(({ orderId }) => orderId === order.id);
  const lines = listCreditableItems(invoice, ownLines);
  if (lines.length === 0) return {};
  const fields = {
    id: deriveCreditNoteId(context.clientId),
    date: getCreditDate(invoice, context),
    note: `${order.number} was cancelled`,
    lines,
  };
  return issueCreditNote(invoice, fields, context);
}

export function pickCancellationRestoreFields(records, { clientId, payload }) {
  if (!records.get("orders", payload.id)?.invoiceId) return {};
  const creditNote = records.get("creditNotes", deriveCreditNoteId(clientId));
  return { issued: issuedCreditNoteSchema.safeParse(creditNote).data ?? null };
}
