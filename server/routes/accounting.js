import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { formatSchema } from "@drumside/domain/invoicing/accountingExport.js";
import { compareOldestFirst } from "@drumside/domain/invoicing/balances.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { periodSchema } from "@drumside/domain/reports/period.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";
import { sendDownload } from "../http/sendDownload.js";
import { formatAccountingCsv } from "../invoicing/formatAccountingCsv.js";
import { planAccountingExport } from "../invoicing/planAccountingExport.js";
import { createRecordSource } from "../records/createRecordSource.js";

const paramsSchema = z.object({ id: idSchema });

const planQuerySchema = periodSchema.safeExtend({
  format: formatSchema,
  includesExported: z.stringbool().optional(),
});

const PLAN_CONFIG = {
  summary: "List the files that a period would make, and the earlier exports",
  query: planQuerySchema,
  response: z.object({
    files: z.array(z.record(z.string(), z.array(idSchema))),
    exportedCount: z.int(),
    taxLabels: z.array(z.string()),
    exports: z.array(z.looseObject({ id: idSchema })),
  }),
};

const FILE_CONFIG = {
  summary: "Download an export for Xero or QuickBooks Online",
  params: paramsSchema,
  produces: "text/csv",
};

async function createExportFile(source, roasteryId, id) {
  await source.load("accountingExports", [id]);
  const accountingExport = requireRecord(source, "accountingExports", id);
  const { format, fromDate, toDate, invoiceIds, creditNoteIds } =
    accountingExport;
  const [[roastery], invoices, creditNotes] = await Promise.all([
    source.load("roasteries", [roasteryId]),
    source.load("invoices", invoiceIds),
    source.load("creditNotes", creditNoteIds),
  ]);
  const documents = [...invoices, ...creditNotes].sort(compareOldestFirst);
  const lines = documents.flatMap((document) => document.lines);
  await source.load(
    "products",
    lines.map(({ productId }) => productId),
  );
  // The accountant often names the codes only after the first invoices.
  const getAccountCode = ({ accountCode, productId }) =>
    accountCode ??
    source.get("products", productId)?.accountCode ??
    roastery.accountCode;
  const noun = invoices.length > 0 ? "invoices" : "credit-notes";
  return {
    fileName: `${format}-${noun}-${fromDate}-to-${toDate}-${id.slice(0, 4)}.csv`,
    content: formatAccountingCsv(accountingExport, documents, getAccountCode),
  };
}

export async function registerAccountingRoutes(app, { database }) {
  app.get(
    "/accounting-exports",
    { config: PLAN_CONFIG },
    ({ session, query }) =>
      planAccountingExport(
        database,
        session.roasteryId,
        parseInput(planQuerySchema, query),
      ),
  );

  app.get(
    "/accounting-exports/:id.csv",
    { config: FILE_CONFIG },
    async ({ session: { roasteryId }, params }, reply) => {
      const { fileName, content } = await createExportFile(
        createRecordSource(database, roasteryId),
        roasteryId,
        parseInput(paramsSchema, params).id,
      );
      return sendDownload(reply, fileName, content);
    },
  );
}
