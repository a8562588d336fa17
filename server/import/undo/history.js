import { randomUUID } from "node:crypto";
import { Refusal } from "@drumside/domain/changes/Refusal.js";

const LISTED_IMPORT_COUNT = 20;

/** Notes the import that `plan` is about to commit at `seq`, and resolves to its id. */
export async function insertImport(context, plan, seq) {
  const { database, roastery, kind, fileName, actor } = context;
  const id = randomUUID();
  await database.db
    .insertInto("imports")
    .values({
      roasteryId: roastery.id,
      id,
      seq,
      kind,
      fileName,
      userId: actor.id,
      addedCount: plan.counts.added,
      changedCount: plan.counts.changed,
      journal: JSON.stringify({ ...plan.journal, numbers: plan.numbers }),
    })
    .execute();
  return id;
}

/** Resolves to an import that can be undone. Its `journal` is JSON text. */
export async function selectImport(db, roasteryId, id) {
  const row = await db
    .selectFrom("imports")
    .select(["seq", "kind", "userId", "journal"])
    .where("roasteryId", "=", roasteryId)
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) {
    throw new Refusal("not_found", "This import could not be found", {
      status: 404,
    });
  }
  if (!row.journal) {
    throw new Refusal("already_undone", "This import is already undone");
  }
  return row;
}

/** Resolves to the roastery's latest imports, the newest first. */
export function selectImports(db, roasteryId) {
  return db
    .selectFrom("imports")
    .select([
      "id",
      "kind",
      "fileName",
      "userId",
      "addedCount",
      "changedCount",
      "createdAt",
    ])
    .select((query) => query("journal", "is", null).as("isUndone"))
    .where("roasteryId", "=", roasteryId)
    .orderBy("seq", "desc")
    .limit(LISTED_IMPORT_COUNT)
    .execute();
}
