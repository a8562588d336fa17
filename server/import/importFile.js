import { getZonedDate } from "@drumside/domain/values/dates.js";
import { selectCounter } from "../changes/changeCounter.js";
import { runLockedCommit } from "../changes/runLockedCommit.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { IMPORT_DEFINITIONS } from "./kinds/index.js";
import { needsColumn, parseFile } from "./parseFile.js";
import { createPreviewFormat } from "./plan/createPreviewFormat.js";
import { ImportPlan } from "./plan/ImportPlan.js";
import { Questions } from "./Questions.js";

const CHUNK_SIZE = 1000;

async function createContext(database, request, onProgress) {
  const { roasteryId, userId } = request.author;
  const source = createRecordSource(database, roasteryId);
  const [roastery] = await source.load("roasteries", [roasteryId]);
  const [user] = await source.load("users", [userId]);
  const now = new Date().toISOString();
  const today = getZonedDate(now, roastery);
  return {
    ...request,
    ...IMPORT_DEFINITIONS[request.kind],
    database,
    roastery,
    actor: user ?? { id: null, role: "admin" },
    now,
    format: createPreviewFormat({
      roastery,
      languageTag: request.languageTag,
      today,
    }),
    questions: new Questions(request.answers),
    *iterateChunks(items, stage) {
      for (let start = 0; start < items.length; start += CHUNK_SIZE) {
        onProgress({ stage, fraction: start / items.length });
        yield items.slice(start, start + CHUNK_SIZE);
      }
    },
  };
}

async function planFile(context, { rows, totalsRows, mappedFields }) {
  const selectRows = createBatchedSelect(context.database.db);
  const counter = await selectCounter(selectRows, context.roastery.id);
  const plan = new ImportPlan({ ...context, mappedFields }, counter);
  totalsRows.forEach(() => plan.addNotice("A totals row is left out"));
  await context.planRows(plan, rows);
  return plan;
}

/**
 * Checks a file and, unless `isDryRun`, saves it in one commit. `request` is
 * `{author, kind, bytes, maxListedRefusals}` and the options of `importOptionsSchema`.
 * The report's `status` is "incomplete", "refused", "ready" or "imported".
 */
export async function importFile(database, request, onProgress = () => {}) {
  const context = await createContext(database, request, onProgress);
  const file = await parseFile(context);
  const report = {
    fields: Object.entries(context.fields).map(([field, definition]) => ({
      field,
      label: definition.label,
      isRequired: needsColumn(definition),
    })),
    columns: file.columns,
    missingFields: file.missingFields,
    questions: context.questions.listQuestions(),
  };
  let plan = context.questions.hasUnanswered()
    ? null
    : await planFile(context, file);
  // A file that only updates records may lack columns that a new record needs.
  if (!plan || (file.missingFields.length > 0 && !plan.hasAcceptedRows())) {
    return { ...report, status: "incomplete" };
  }

  const isRefused = () => plan.counts.refused > 0 && !request.skipsInvalid;

  // Drops each reference as soon as it can, which lowers peak memory.
  async function savePlan(commit, db) {
    if (commit.seq !== plan.seq) {
      // A teammate wrote since the check, so the plan may be stale.
      plan = null;
      plan = await planFile(
        { ...context, database: { ...database, db } },
        file,
      );
    }
    if (isRefused() || plan.records.length === 0) return;
    onProgress({ stage: "saving", fraction: 0 });
    file.rows = null;
    commit.numbers = plan.numbers;
    commit.applyDelta({ records: { [request.kind]: plan.records.splice(0) } });
  }

  if (!request.isDryRun && !isRefused() && plan.records.length > 0) {
    await runLockedCommit(database, request.author, savePlan);
  }
  const acceptedStatus = request.isDryRun ? "ready" : "imported";
  const status = isRefused() ? "refused" : acceptedStatus;
  return { ...report, ...plan.getSummary(), status };
}
