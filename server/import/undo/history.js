import { randomUUID } from "node:crypto";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { sql } from "kysely";

const LISTED_IMPORT_COUNT = 20;

/** Notes the import that `plan` is about to commit at `seq`, and resolves to its id. */
export async function insertImport(db, plan, seq) {
  const { roastery, kind, fileName, actor, counts, numbers } = plan;
  const id = randomUUID();
  await sql`
    insert into imports
      (roastery_id, id, seq, kind, file_name, user_id, added_count, changed_count, journal)
    values (${roastery.id}, ${id}, ${seq}, ${kind}, ${fileName}, ${actor.id},
      ${counts.added}, ${counts.changed}, ${JSON.stringify({ ...plan.journal, numbers })})
  `.execute(db);
  return id;
}

/** Resolves to an import that can be undone. Its `journal` is JSON text. */
export async function selectImport(db, roasteryId, id) {
  const { rows } = await sql`
    select seq, kind, user_id, journal from imports
    where roastery_id = ${roasteryId} and id = ${id}
  `.execute(db);
  if (rows[0]?.journal) return rows[0];
  throw rows[0]
    ? new Refusal("already_undone", "This import is already undone")
    : new Refusal("not_found", "This import could not be found", {
        status: 404,
      });
}

/** Resolves to the roastery's latest imports, the newest first. */
export async function selectImports(db, roasteryId) {
  const { rows } = await sql`
    select id, kind, file_name, user_id, added_count, changed_count, created_at,
      journal is null as is_undone
    from imports where roastery_id = ${roasteryId}
    order by seq desc limit ${LISTED_IMPORT_COUNT}
  `.execute(db);
  return rows;
}

/** A null `journal` marks the import as undone. */
export const saveJournal = (db, roasteryId, id, journal) =>
  sql`
    update imports set journal = ${journal && JSON.stringify(journal)}
    where roastery_id = ${roasteryId} and id = ${id}
  `.execute(db);
