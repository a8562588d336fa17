import {
  getNumbering,
  readNumbering,
} from "@drumside/domain/invoicing/numbering.js";
import {
  getNextNumber,
  listMissingNumbers,
} from "@drumside/domain/invoicing/numberSeries.js";

export async function readInvoiceNumbers(source, roasteryId) {
  const roastery = { id: roasteryId };
  await readNumbering(source, roastery);
  const { invoices, creditNotes, restoredAt, isLocked } = getNumbering({
    records: source,
    roastery,
  });
  return {
    invoiceNumber: getNextNumber(invoices),
    creditNoteNumber: getNextNumber(creditNotes),
    missingNumbers: [invoices, creditNotes].flatMap(listMissingNumbers),
    restoredAt,
    isLocked,
  };
}
