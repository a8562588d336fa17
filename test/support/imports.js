import { text } from "node:stream/consumers";
import { generateCsv } from "../../server/export/generateCsv.js";
import { importFile } from "../../server/import/importFile.js";
import { importOptionsSchema } from "../../server/import/importOptions.js";
import { IMPORT_DEFINITIONS } from "../../server/import/kinds/index.js";
import { parseFile } from "../../server/import/parseFile.js";
import { Questions } from "../../server/import/Questions.js";
import { undoImport } from "../../server/import/undo/undoImport.js";
import { createTestRoastery } from "./testRoastery.js";

/** `content` is a Buffer, a string or an array of lines. */
const encodeContent = (content) =>
  Buffer.from(Array.isArray(content) ? content.join("\n") : content);

/** Parses a file without a database. `questions` are the unanswered ones. */
export function parseTestFile(kind, content, options = {}) {
  const { mapping = [], answers = {} } = options;
  const context = {
    ...IMPORT_DEFINITIONS[kind],
    kind,
    bytes: encodeContent(content),
    roastery: { currency: "EUR", timeZone: "UTC" },
    mapping,
    answers,
    questions: new Questions(answers),
    iterateChunks: (rows) => [rows],
  };
  const file = parseFile(context, {});
  return { ...file, questions: context.questions.listUnanswered() };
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

/** Returns `(kind, content, options) => report`, which imports as the roastery's admin. */
export const createImporter =
  ({ database }, roastery) =>
  (kind, content, options = {}) =>
    importFile(database, {
      ...importOptionsSchema.parse(options),
      kind,
      author: { roasteryId: roastery.id, userId: roastery.admin.id },
      bytes: encodeContent(content),
    });

/** A test roastery that imports and exports in this process. */
export async function createTransferRoastery(server, settings) {
  const roastery = await createTestRoastery(server, settings);
  return {
    ...roastery,
    importFile: createImporter(server, roastery),
    undoImport: ({ importId }, { isDryRun, user = roastery.admin } = {}) =>
      undoImport(server.database, {
        author: { roasteryId: roastery.id, userId: user.id },
        importId,
        isDryRun,
      }),
    exportFile: (kind, range) =>
      text(generateCsv(server.database, roastery.id, kind, range)),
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

/** The ids of the unanswered questions. */
export const listQuestionIds = ({ questions }) =>
  questions.filter(({ answer }) => answer === undefined).map(({ id }) => id);
