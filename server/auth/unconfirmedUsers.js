import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { sql } from "kysely";

const selectRows = (db, roasteryId) =>
  db.selectFrom("unconfirmedUsers").where("roasteryId", "=", roasteryId);

/** Includes inactive users, whom a resent change could reactivate. */
export function markAllUsersUnconfirmed(db) {
  return sql`
    insert into unconfirmed_users select roastery_id, id from users
    on conflict do nothing
  `.execute(db);
}

export async function listUnconfirmedUserIds(db, roasteryId) {
  const rows = await selectRows(db, roasteryId).select("userId").execute();
  return rows.map(({ userId }) => userId);
}

export async function isUserConfirmed(db, { roasteryId, id }) {
  return !(await listUnconfirmedUserIds(db, roasteryId)).includes(id);
}

export async function assertUserConfirmed(db, user) {
  if (await isUserConfirmed(db, user)) return;
  throw new Refusal(
    "unconfirmed",
    "Drumside was restored from a backup, so an admin has to confirm that you are still on the team. Ask them, then sign in again. Your changes are safe on this device.",
    { status: 403 },
  );
}

export function confirmUser(db, { roasteryId, id }) {
  return db
    .deleteFrom("unconfirmedUsers")
    .where("roasteryId", "=", roasteryId)
    .where("userId", "=", id)
    .execute();
}
