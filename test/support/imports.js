import { text } from "node:stream/consumers";
import { generateCsv } from "../../server/export/generateCsv.js";
import { importFile } from "../../server/import/importFile.js";
import { importOptionsSchema } from "../../server/import/importOptions.js";
import { IMPORT_DEFINITIONS } from "../../server/import/kinds/index.js";
import { parseFile } from "../../server/import/parseFile.js";
import { Questions } from "../../server/import/Questions.js";
import { createTestRoastery } from "./testRoastery.js";

/** `content` is a Buffer, a string or an array of lines. */
const encodeContent = (content) =>
  Buffer.from(Array.isArray(content) ? content.join("\n") : content);

/** Parses a file without a database, so it must not refer to other records. */
export async function parseTestFile(kind, content, options = {}) {
  const { mapping = [], answers = {}, weightUnit = "kg" } = options;
  const questions = new Questions(answers);
  const file = await parseFile({
    ...IMPORT_DEFINITIONS[kind],
    kind,
    bytes: encodeContent(content),
    roastery: { currency: "EUR", timeZone: "UTC", weightUnit },
    mapping,
    questions,
    iterateChunks: (rows) => [rows],
  });
  return { ...file, questions: questions.listQuestions() };
}

/** Uploads `content` to the import route, and resolves to `{status, body}`. */
export async function postImport(url, token, kind, content) {
  const response = await fetch(`${url}/imports/${kind}`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/octet-stream",
    },
    body: content,
  });
  return { status: response.status, body: await response.json() };
}

/** A test roastery that imports and exports in this process. */
export async function createTransferRoastery(server, settings) {
  const roastery = await createTestRoastery(server, settings);
  return {
    ...roastery,
    importFile: (kind, content, options = {}) =>
      importFile(server.database, {
        ...importOptionsSchema.parse(options),
        kind,
        author: { roasteryId: roastery.id, userId: roastery.admin.id },
        bytes: encodeContent(content),
      }),
    exportFile: (kind) => text(generateCsv(server.database, roastery.id, kind)),
    async getSeq() {
      const { seq } = await server.database.db
        .selectFrom("changeCounters")
        .select("seq")
        .where("roasteryId", "=", roastery.id)
        .executeTakeFirstOrThrow();
      return seq;
    },
  };
}

/** A report's refusals as "row number: cause". */
export const listRefusals = (report) =>
  report.rows.refused.map(({ rowNumber, detail }) => `${rowNumber}: ${detail}`);

export const listQuestionIds = ({ questions }) => questions.map(({ id }) => id);
