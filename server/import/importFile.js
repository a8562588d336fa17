import { getZonedDate } from "@drumside/domain/values/dates.js";
import { selectCounter } from "../changes/changeCounter.js";
import { runLockedCommit } from "../changes/runLockedCommit.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { IMPORT_DEFINITIONS } from "./kinds/index.js";
import { saveLayout, selectLayouts } from "./layouts.js";
import { parseFile } from "./parseFile.js";
import { createPreviewFormat } from "./plan/createPreviewFormat.js";
import { ImportPlan } from "./plan/ImportPlan.js";
import { Questions } from "./Questions.js";
import { insertImport } from "./undo/history.js";

const CHUNK_SIZE = 1000;

async function createContext(database, request, onProgress) {
  const { roasteryId, userId } = request.author;
  const source = createRecordSource(database, roasteryId);
  const [roastery] = await source.load("roasteries", [roasteryId]);
  const [user] = await source.load("users", [userId]);
  const now = new Date().toISOString();
  const { languageTag } = request;
  const today = getZonedDate(now, roastery);
  return {
    ...request,
    ...IMPORT_DEFINITIONS[request.kind],
    database,
    roastery,
    actor: user ?? { id: null, role: "admin" },
    now,
    format: createPreviewFormat({ roastery, languageTag, today }),
    questions: new Questions(request.answers),
    *iterateChunks(items, stage) {
      for (let start = 0; start < items.length; start += CHUNK_SIZE) {
        onProgress({ stage, fraction: start / items.length });
        yield items.slice(start, start + CHUNK_SIZE);
      }
    },
  };
}

async function planFile(context, { rows, sources, preset, notices }) {
  const selectRows = createBatchedSelect(context.database.db);
  const counter = await selectCounter(selectRows, context.roastery.id);
  const plan = new ImportPlan({ ...context, sources, preset }, counter);
  for (const message of notices) plan.addNotice(message);
  await context.planRows(plan, rows);
  // A file that only updates records may lack columns that a new record needs.
  const { added, changed, unchanged } = plan.counts;
  if (plan.lacksValues && added + changed + unchanged === 0) {
    for (const [field, { isRequired }] of Object.entries(context.fields)) {
      if (isRequired) sources.isDerived(field);
    }
  }
  if (added > 0) plan.total = context.describeTotal?.(plan);
  return plan;
}

/** With `skipsInvalid`, an open question about a value only refuses its rows. */
function findObstacle({ questions, skipsInvalid }, plan) {
  const isBlocking = ({ group }) => !(group && skipsInvalid);
  if (questions.listUnanswered().some(isBlocking)) return "incomplete";
  return plan.counts.refused > 0 && !skipsInvalid ? "refused" : null;
}

/**
 * Checks a file and, unless `isDryRun`, saves it in one commit. `request` is
 * `{author, kind, bytes, maxListedRefusals}` and the options of `importOptionsSchema`.
 * The report's `status` is "incomplete", "refused", "ready" or "imported".
 */
export async function importFile(database, request, onProgress = () => {}) {
  const context = await createContext(database, request, onProgress);
  const file = parseFile(context, await selectLayouts(context));
  const isReadable = context.questions
    .listUnanswered()
    .every(({ group }) => group);
  let plan = isReadable ? await planFile(context, file) : null;
  let importId;

  // Drops each reference as soon as it can, which lowers peak memory.
  async function savePlan(commit, db) {
    const lockedContext = { ...context, database: { ...database, db } };
    if (commit.seq !== plan.seq) {
      // A teammate wrote since the check, so the plan may be stale.
      plan = null;
      plan = await planFile(lockedContext, file);
    }
    if (findObstacle(context, plan)) return;
    await saveLayout(lockedContext, file.layout);
    if (!plan.hasWrites()) return;
    onProgress({ stage: "saving", fraction: 0 });
    file.rows = null;
    importId = await insertImport(lockedContext, plan, commit.seq + 1);
    commit.numbers = plan.numbers;
    commit.applyDelta(plan.takeDelta());
  }

  if (plan && !request.isDryRun && !findObstacle(context, plan)) {
    await runLockedCommit(database, request.author, savePlan);
  }
  const acceptedStatus = request.isDryRun ? "ready" : "imported";
  const status = findObstacle(context, plan) ?? acceptedStatus;
  return {
    status,
    importId,
    fields: Object.entries(context.fields).map(([field, { label }]) => ({
      field,
      label,
    })),
    columns: file?.columns ?? [],
    questions: context.questions.listQuestions(),
    ...(status !== "incomplete" && plan.getSummary()),
  };
}
