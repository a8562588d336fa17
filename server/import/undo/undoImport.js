import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { canCancelOrders } from "@drumside/domain/orders/orderState.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { sql } from "kysely";
import _ from "lodash";
import { runLockedCommit } from "../../changes/runLockedCommit.js";
import { IMPORT_DEFINITIONS } from "../kinds/index.js";
import { ImportPlan } from "../plan/ImportPlan.js";
import { findUsedIds } from "./findUsedIds.js";
import { saveJournal, selectImport } from "./history.js";

const MAX_LISTED_RECORDS = 200;

const REASONS = {
  changed: "It has been changed since",
  used: "Other records use it",
  final: "A cancellation is final",
};

/** What taking back the import at `importSeq` would write, and the records that are `kept`. */
class UndoPlan extends ImportPlan {
  kept = [];

  #keepRecords(kind, ids, reason) {
    for (const id of ids) this.kept.push({ kind, id, reason });
  }

  /** Those of `ids` that the import was the last to write. The other stored ones are kept. */
  async #selectUntouched(kind, ids) {
    const { db, tables } = this.database;
    const { rows } = await sql`
      select id, seq from ${sql.table(tables[kind].name)}
      where roastery_id = ${this.roastery.id} and id = any(${ids}::uuid[])
    `.execute(db);
    const [untouched, changed] = _.partition(rows, { seq: this.importSeq });
    this.#keepRecords(kind, _.map(changed, "id"), REASONS.changed);
    return _.map(untouched, "id");
  }

  /** Resolves to the ids of the records that get their `previous` fields back. */
  async revertChanges(previous) {
    const { kind } = this;
    const command = IMPORT_DEFINITIONS[kind].update;
    // An order's entry is its whole record, or only its id if the import cancelled it.
    const [entries, cancelled] = _.partition(
      previous,
      ({ lines }) => command ?? lines,
    );
    this.#keepRecords(kind, _.map(cancelled, "id"), REASONS.final);
    const ids = await this.#selectUntouched(kind, _.map(entries, "id"));
    const inputs = _.at(_.keyBy(entries, "id"), ids);
    const change = { command, row: { title: "" }, describe: _.noop };
    if (!command) this.writes.applyDelta({ records: { [kind]: inputs } });
    else await this.runChanges(inputs.map((input) => ({ ...change, input })));
    const revertedIds = _.intersection(
      ids,
      _.map(this.writes.list(kind), "id"),
    );
    this.#keepRecords(kind, _.difference(ids, revertedIds), REASONS.used);
    return revertedIds;
  }

  /** The `added` ids that can go, by kind. A record that stays keeps those that it names. */
  async findRemovable(added, revertedIds) {
    const removed = {};
    for (const [kind, ids] of Object.entries(added)) {
      removed[kind] = await this.#selectUntouched(kind, ids);
    }
    for (let keptCount; keptCount !== this.kept.length;) {
      keptCount = this.kept.length;
      const ignoredIds = [...Object.values(removed).flat(), ...revertedIds];
      for (const [kind, ids] of Object.entries(removed)) {
        const usedIds = await findUsedIds(this, kind, ids, ignoredIds);
        removed[kind] = _.difference(ids, usedIds);
        this.#keepRecords(kind, usedIds, REASONS.used);
      }
    }
    return removed;
  }
}

async function describeKept(source, { kind, id, reason }) {
  const [record] = await source.load(kind, [id]);
  const [lot] = await source.load("lots", [record?.lotId]);
  const name =
    record?.number ?? record?.name ?? record?.code ?? (lot && `of ${lot.code}`);
  const title = _.compact([RECORD_NOUNS[kind], name]).join(" ");
  return { title: _.upperFirst(title), reason };
}

async function runUndo(database, commit, { author, importId, isDryRun }) {
  const { roasteryId, actor, records } = commit;
  const entry = await selectImport(database.db, roasteryId, importId);
  const { kind, seq: importSeq, userId } = entry;
  if (
    kind === "orders" &&
    userId !== author.userId &&
    !canCancelOrders(actor)
  ) {
    const message =
      "Only admin or sales can undo a teammate's import of orders";
    throw new Refusal("forbidden", message, { status: 403 });
  }
  const journal = JSON.parse(entry.journal);
  const roastery = records.get("roasteries", roasteryId);
  const now = new Date().toISOString();
  const context = { database, roastery, actor, now, kind, importSeq };
  const plan = new UndoPlan(context, commit);
  const revertedIds = await plan.revertChanges(journal.previous);
  const removed = await plan.findRemovable(journal.added, revertedIds);
  const listed = plan.kept.slice(0, MAX_LISTED_RECORDS);
  const report = {
    removedCount: Object.values(removed).flat().length,
    revertedCount: revertedIds.length,
    keptCount: plan.kept.length,
    kept: await Promise.all(listed.map((item) => describeKept(records, item))),
  };
  if (isDryRun) return report;

  if (revertedIds.length > 0) plan.moveWrites(commit);
  if (report.removedCount > 0) commit.applyDelta({ removed });
  const isComplete = report.keptCount === 0;
  if (
    isComplete &&
    "orderCount" in journal &&
    commit.numbers.orders === journal.numbers.orders
  ) {
    commit.numbers = { ...commit.numbers, orders: journal.orderCount };
  }
  // While records stay, the undo can be repeated once whatever uses them is gone.
  const rest = isComplete ? null : { ...journal, previous: [] };
  await saveJournal(database.db, roasteryId, importId, rest);
  return report;
}

/**
 * Removes what an import added and reverts what it changed, except for records that
 * have been used since. Resolves to `{removedCount, revertedCount, keptCount, kept}`.
 */
export async function undoImport(database, request) {
  let report;
  await runLockedCommit(database, request.author, async (commit, db) => {
    report = await runUndo({ ...database, db }, commit, request);
  });
  return report;
}
