import { createFormat } from "@drumside/domain/values/createFormat.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import _ from "lodash";
import { selectCounter } from "../changes/changeCounter.js";
import { runLockedCommit } from "../changes/runLockedCommit.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { IMPORT_DEFINITIONS } from "./kinds/index.js";
import { saveLayout, selectLayouts } from "./layouts.js";
import { parseFile } from "./parseFile.js";
import { ImportPlan } from "./plan/ImportPlan.js";
import { Questions } from "./Questions.js";
import { insertImport } from "./undo/history.js";

const CHUNK_SIZE = 500;

async function createContext(database, request, onProgress) {
  const { author, kind, answers, languageTag } = request;
  const source = createRecordSource(database, author.roasteryId);
  const [roastery] = await source.load("roasteries", [author.roasteryId]);
  const [user] = await source.load("users", [author.userId]);
  const now = new Date().toISOString();
  const today = getZonedDate(now, roastery);
  return {
    ...request,
    ...IMPORT_DEFINITIONS[kind],
    database,
    roastery,
    actor: user ?? { id: null, role: "admin" },
    now,
    format: createFormat({ roastery, languageTag, today }),
    questions: new Questions(answers),
    *iterateChunks(items, stage = "checking") {
      for (let start = 0; start < items.length; start += CHUNK_SIZE) {
        onProgress({ stage, fraction: start / items.length });
        yield items.slice(start, start + CHUNK_SIZE);
      }
    },
  };
}

async function planFile(context, { rows, notices }) {
  const { database, roastery, requiredFields, sources } = context;
  const selectRows = createBatchedSelect(database.db);
  const counter = await selectCounter(selectRows, roastery.id);
  const plan = new ImportPlan(context, counter);
  for (const notice of notices) plan.addNotice(...notice);
  await context.planRows(plan, rows);
  // A file that only updates records may lack columns that a new record needs.
  const { added, changed, unchanged } = plan.counts;
  if (plan.lacksValues && added + changed + unchanged === 0) {
    for (const field of requiredFields) sources.isDerived(field);
  }
  const getRecord = (id) => plan.writes.get(plan.kind, id);
  const records = plan.journal.added[plan.kind]?.map(getRecord);
  plan.total = records && context.describeTotal?.(records, plan);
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
  const isReadable = _.every(context.questions.listUnanswered(), "group");
  let plan = isReadable ? await planFile(context, file) : null;
  let importId, addedIds;

  // Drops each reference as soon as it can, which lowers peak memory.
  async function savePlan(commit, db) {
    const lockedContext = { ...context, database: { ...database, db } };
    if (commit.seq !== plan.seq) {
      // A teammate wrote since the check, so the plan may be stale.
      plan = null;
      plan = await planFile(lockedContext, file);
    }
    if (findObstacle(context, plan)) return;
    await saveLayout(lockedContext, file);
    if (plan.counts.added + plan.counts.changed === 0) return;
    onProgress({ stage: "saving", fraction: 0 });
    file.rows = null;
    importId = await insertImport(db, plan, commit.seq + 1);
    addedIds = new Set(plan.journal.added[plan.kind]);
    commit.numbers = plan.numbers;
    plan.moveWrites(commit);
  }

  if (plan && !request.isDryRun && !findObstacle(context, plan)) {
    const isNewRecord = (kind, id) => kind === plan.kind && addedIds.has(id);
    await runLockedCommit(database, request.author, savePlan, isNewRecord);
  }
  const acceptedStatus = request.isDryRun ? "ready" : "imported";
  const status = findObstacle(context, plan) ?? acceptedStatus;
  return {
    status,
    importId,
    fields: _.map(context.fields, ({ label }, field) => ({ field, label })),
    columns: file?.columns ?? [],
    questions: context.questions.listQuestions(),
    ...(status !== "incomplete" && plan.getSummary()),
  };
}
