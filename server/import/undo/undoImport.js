import { randomUUID } from "node:crypto";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { canCancelOrders } from "@drumside/domain/orders/orderState.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { sql } from "kysely";
import { runLockedCommit } from "../../changes/runLockedCommit.js";
import { IMPORT_DEFINITIONS } from "../kinds/index.js";
import { findUsedIds } from "./findUsedIds.js";
import { selectImport } from "./history.js";

const MAX_LISTED_RECORDS = 200;

const REASONS = {
  changed: "It has been changed since",
  used: "Other records use it",
  final: "The shop's payment or cancellation stands",
};

/** Splits the stored records among `ids` into those last written at `seq`, and the others. */
async function splitBySeq({ db, tables }, roasteryId, kind, ids, seq) {
  const { rows } = await sql`
    select id, seq = ${seq} as is_untouched from ${sql.table(tables[kind].name)}
    where roastery_id = ${roasteryId} and id = any(${ids}::uuid[])
  `.execute(db);
  const listIds = (isUntouched) =>
    rows.filter((row) => row.isUntouched === isUntouched).map(({ id }) => id);
  return { untouchedIds: listIds(true), changedIds: listIds(false) };
}

/** Reverts the changed fields that nobody has edited since. Resolves to their count. */
async function revertChanges(database, commit, { seq, kind, journal }, keep) {
  const { update } = IMPORT_DEFINITIONS[kind].planRows;
  const ids = journal.previous.map(({ id }) => id);
  if (!update) return keep(kind, ids, "final");
  const { untouchedIds, changedIds } = await splitBySeq(
    database,
    commit.roasteryId,
    kind,
    ids,
    seq,
  );
  keep(kind, changedIds, "changed");
  const revertedIds = new Set(untouchedIds);
  const inputs = journal.previous.filter(({ id }) => revertedIds.has(id));
  const options = { earliestAt: new Date().toISOString() };
  await Promise.all(
    inputs.map((input) => update.read(commit.records, input, options)),
  );
  for (const input of inputs) {
    try {
      await commit.runCommand(update, {
        input,
        clientId: randomUUID(),
        now: new Date().toISOString(),
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      revertedIds.delete(input.id);
      keep(kind, [input.id], "used");
    }
  }
  return revertedIds;
}

/** The added records that can go, by kind. One that stays keeps those that it names. */
async function findRemovable(
  database,
  roasteryId,
  { seq, journal },
  revertedIds,
  keep,
) {
  const removed = {};
  for (const [kind, ids] of Object.entries(journal.added)) {
    const { untouchedIds, changedIds } = await splitBySeq(
      database,
      roasteryId,
      kind,
      ids,
      seq,
    );
    removed[kind] = untouchedIds;
    keep(kind, changedIds, "changed");
  }
  for (let isShrinking = true; isShrinking;) {
    isShrinking = false;
    const ignoredIds = [...Object.values(removed).flat(), ...revertedIds];
    for (const [kind, ids] of Object.entries(removed)) {
      const usedIds = await findUsedIds(
        database,
        roasteryId,
        kind,
        ids,
        ignoredIds,
      );
      removed[kind] = ids.filter((id) => !usedIds.has(id));
      keep(kind, [...usedIds], "used");
      isShrinking ||= usedIds.size > 0;
    }
  }
  return removed;
}

async function describeKept(source, { kind, id, reason }) {
  const [record] = await source.load(kind, [id]);
  const [lot] = await source.load("lots", [record?.lotId]);
  const name =
    record?.number ?? record?.name ?? record?.code ?? (lot && `of ${lot.code}`);
  const noun = RECORD_NOUNS[kind].replace(/^./, (letter) =>
    letter.toUpperCase(),
  );
  return {
    title: [noun, name].filter(Boolean).join(" "),
    reason: REASONS[reason],
  };
}

// Thrown to roll back the transaction of a preview.
class Preview extends Error {}

/**
 * Removes what an import added and reverts what it changed, except for records that
 * have been used since. Resolves to `{removedCount, revertedCount, keptCount, kept}`.
 */
export async function undoImport(database, { author, importId: id, isDryRun }) {
  let report;
  async function planUndo(commit, db) {
    const entry = await selectImport(db, author.roasteryId, id);
    entry.journal = JSON.parse(entry.journal);
    if (
      entry.kind === "orders" &&
      entry.userId !== author.userId &&
      !canCancelOrders(commit.actor)
    ) {
      const message =
        "Only admin or sales can undo a teammate's import of orders";
      throw new Refusal("forbidden", message, { status: 403 });
    }
    const kept = [];
    function keep(kind, ids, reason) {
      for (const keptId of ids) kept.push({ kind, id: keptId, reason });
    }
    const transaction = { ...database, db };
    const revertedIds =
      (await revertChanges(transaction, commit, entry, keep)) ?? [];
    const removed = await findRemovable(
      transaction,
      author.roasteryId,
      entry,
      revertedIds,
      keep,
    );
    report = {
      removedCount: Object.values(removed).flat().length,
      revertedCount: [...revertedIds].length,
      keptCount: kept.length,
      kept: await Promise.all(
        kept
          .slice(0, MAX_LISTED_RECORDS)
          .map((item) => describeKept(commit.records, item)),
      ),
    };
    if (isDryRun) throw new Preview();
    if (report.removedCount > 0) commit.applyDelta({ removed });

    const { orderCount, numbers } = entry.journal;
    if (
      orderCount !== undefined &&
      kept.length === 0 &&
      commit.numbers.orders === numbers.orders
    ) {
      commit.numbers = { ...commit.numbers, orders: orderCount };
    }
    // While records stay, the undo can be repeated once whatever uses them is gone.
    const journal =
      kept.length > 0
        ? JSON.stringify({ ...entry.journal, previous: [] })
        : null;
    await db
      .updateTable("imports")
      .set({ journal })
      .where("roasteryId", "=", author.roasteryId)
      .where("id", "=", id)
      .execute();
  }

  await runLockedCommit(database, author, planUndo).catch((error) => {
    if (!(error instanceof Preview)) throw error;
  });
  return report;
}
