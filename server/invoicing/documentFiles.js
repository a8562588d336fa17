import { requireRecord } from "@drumside/domain/records/guards.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { formatUbl } from "./formatUbl.js";
import { readStatement } from "./readStatement.js";
import { renderDocument } from "./renderDocument.js";
import { renderStatement } from "./renderStatement.js";

const RENDERERS = { pdf: renderDocument, xml: formatUbl };

/** Resolves to the `{fileName, content}` of a document as "pdf" or "xml". */
export async function createDocumentFile(kind, document, extension) {
  return {
    fileName: `${document.number.replaceAll("/", "-")}.${extension}`,
    content: Buffer.from(await RENDERERS[extension](kind, document)),
  };
}

export async function readDocumentFile(
  database,
  roasteryId,
  { kind, id, extension },
) {
  const source = createRecordSource(database, roasteryId);
  await source.load(kind, [id]);
  return createDocumentFile(kind, requireRecord(source, kind, id), extension);
}

/** Resolves to `{fileName, content, statement}`. `request` is that of `readStatement`. */
export async function readStatementFile(database, roasteryId, request) {
  const statement = await readStatement(database, roasteryId, request);
  const code = statement.customer.code.replace(/[^\w.-]+/g, "-");
  return {
    fileName: `statement-${code}-${statement.period.to}.pdf`,
    content: await renderStatement(statement),
    statement,
  };
}
