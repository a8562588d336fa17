import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { periodSchema } from "@drumside/domain/reports/period.js";
import { idSchema, timestampSchema } from "@drumside/domain/values/schemas.js";
import { sql } from "kysely";
import { z } from "zod";
import { readInvoiceNumbers } from "../invoicing/readInvoiceNumbers.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { selectRecords } from "../records/selectRecords.js";

const paramsSchema = z.object({ id: idSchema });

const readyQuerySchema = z.object({
  before: timestampSchema.optional().describe("Only those last changed before"),
});

const NUMBERS_CONFIG = {
  summary: "Get the next numbers, and those that a restore has lost",
  response: z.object({
    invoiceNumber: z.string(),
    creditNoteNumber: z.string(),
    missingNumbers: z.array(z.string()),
    restoredAt: z.string().nullable(),
    isLocked: z.boolean(),
  }),
};

export async function registerInvoiceRoutes(app, { database, heavyReader }) {
  const select = ({ roasteryId }, kind, condition) =>
    selectRecords(database.db, database.tables[kind], roasteryId, condition);

  app.get(
    "/invoice-numbers",
    { config: NUMBERS_CONFIG },
    ({ session: { roasteryId } }) =>
      readInvoiceNumbers(createRecordSource(database, roasteryId), roasteryId),
  );

  const readyConfig = {
    summary: "List the orders that are ready to invoice",
    query: readyQuerySchema,
  };
  app.get("/ready-to-invoice", { config: readyConfig }, ({ query }, reply) =>
    heavyReader.sendJson(
      reply,
      "readReadyOrders",
      parseInput(readyQuerySchema, query),
    ),
  );

  const listConfig = {
    summary: "List a period's invoices",
    query: periodSchema,
  };
  app.get("/invoices", { config: listConfig }, ({ query }, reply) =>
    heavyReader.sendJson(
      reply,
      "readPeriodInvoices",
      parseInput(periodSchema, query),
    ),
  );

  const detailConfig = {
    summary: "Get an invoice with its credit notes and payments",
    params: paramsSchema,
  };
  app.get(
    "/invoices/:id",
    { config: detailConfig },
    async ({ session, params }) => {
      const { id } = parseInput(paramsSchema, params);
      const source = createRecordSource(database, session.roasteryId);
      const [creditNotes, payments] = await Promise.all([
        source.loadBy("creditNotes", "invoiceId", [id]),
        select(
          session,
          "payments",
          sql`id in (
          select payment_id from payment_allocations
          where roastery_id = ${session.roasteryId} and invoice_id = ${id}
        )`,
        ),
        source.load("invoices", [id]),
      ]);
      const invoice = requireRecord(source, "invoices", id);
      // Reversing a payment changes every invoice that it covered.
      const invoices = await source.load("invoices", [
        invoice.id,
        ...payments.flatMap(({ allocations }) =>
          allocations.map(({ invoiceId }) => invoiceId),
        ),
      ]);
      return { records: { invoices, creditNotes, payments } };
    },
  );
}
