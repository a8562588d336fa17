import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { MAX_CODE_LENGTH } from "../limits.js";
import { assertUnusedId } from "../records/guards.js";
import { formatCount } from "../values/formatCount.js";
import {
  createDateSchema,
  createListSchema,
  createTextSchema,
  idSchema,
} from "../values/schemas.js";
import { EXEMPTIONS } from "./billingFields.js";

/** What one import of each package takes. QuickBooks Online imports no credit notes. */
export const ACCOUNTING_FORMATS = {
  xero: {
    label: "Xero",
    maxDocumentCount: 500,
    maxRowCount: Infinity,
    importsCreditNotes: true,
  },
  quickbooks: {
    label: "QuickBooks",
    maxDocumentCount: 100,
    maxRowCount: 1000,
    importsCreditNotes: false,
  },
};

export const formatSchema = z.enum(
  Object.keys(ACCOUNTING_FORMATS),
  "Choose Xero or QuickBooks",
);

/** Such as "19%" or "Export". An export maps it to the package's own name. */
export function getTaxLabel(ratePct, exemptionReason) {
  if (exemptionReason) return EXEMPTIONS[exemptionReason].label;
  return ratePct === null ? "No tax" : `${ratePct}%`;
}

const MAX_TAX_NAMES = 100;

const documentIdsSchema = createListSchema(
  idSchema,
  ACCOUNTING_FORMATS.xero.maxDocumentCount,
);

const listDocumentIds = ({ invoiceIds = [], creditNoteIds = [] }) => [
  ...new Set([...invoiceIds, ...creditNoteIds]),
];

/**
 * Marks documents as exported. It does not look them up, so that the marks also
 * hold for those that return later than it does after a restore.
 */
export const createAccountingExport = {
  name: "createAccountingExport",
  method: "POST",
  path: "/accounting-exports",
  entity: "accountingExports",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    format: formatSchema,
    from: createDateSchema("First day"),
    to: createDateSchema("Last day"),
    invoiceIds: documentIdsSchema.optional(),
    creditNoteIds: documentIdsSchema.optional(),
    taxNames: createListSchema(
      z.object({
        label: createTextSchema("Tax label", MAX_CODE_LENGTH),
        name: createTextSchema("Tax name"),
      }),
      MAX_TAX_NAMES,
    ).optional(),
    includesExported: z.boolean().optional(),
  }),
  read: (source, input) =>
    Promise.all([
      source.load("accountingExports", [input.id]),
      source.load("exportMarks", listDocumentIds(input)),
    ]),
  apply({ records, input, actor, at }) {
    const { includesExported, from, to, ...fields } = input;
    assertUnusedId(records, "accountingExports", input.id);
    const documentIds = listDocumentIds(input);
    if (documentIds.length === 0) {
      throw new Refusal("nothing_to_export", "There is nothing to export");
    }
    const newIds = documentIds.filter((id) => !records.get("exportMarks", id));
    if (newIds.length < documentIds.length && !includesExported) {
      throw new Refusal(
        "already_exported",
        "Some of these have just been exported, so no new file was made",
      );
    }
    const accountingExport = {
      invoiceIds: [],
      creditNoteIds: [],
      taxNames: [],
      ...fields,
      fromDate: from,
      toDate: to,
      userId: actor.id,
      createdAt: at,
    };
    return {
      records: {
        accountingExports: [accountingExport],
        exportMarks: newIds.map((id) => ({ id, exportId: input.id })),
      },
    };
  },
  describe: ({ input }) =>
    `Export ${formatCount(listDocumentIds(input).length, "document")} for ${ACCOUNTING_FORMATS[input.format].label}`,
};
