import { sql } from "kysely";

// One day longer than a device keeps its accepted changes.
const SNAPSHOT_APPLIED_WINDOW = sql`interval '15 days'`;

/** Returns a Map of `{status, body}` by clientId. */
export async function selectReceipts(db, roasteryId, clientIds) {
  const { rows } = await sql`
    select client_id, status, body from receipts
    where roastery_id = ${roasteryId} and client_id = any(${clientIds})
  `.execute(db);
  return new Map(rows.map(({ clientId, ...response }) => [clientId, response]));
}

export async function insertReceipts(db, { roasteryId, actor, newReceipts }) {
  if (newReceipts.length === 0) return;
  const rows = newReceipts.map((receipt) => ({
    ...receipt,
    seq: receipt.body.seq,
  }));
  await sql`
    insert into receipts (roastery_id, user_id, client_id, seq, status, body)
    select ${roasteryId}, ${actor.id}, *
    from json_to_recordset(${JSON.stringify(rows)})
      as input("clientId" uuid, seq bigint, status smallint, body json)
  `.execute(db);
}

/** The users' accepted changes in (fromSeq, toSeq]; fromSeq is null for a snapshot. */
export function selectApplied(db, { roasteryId, userIds, fromSeq, toSeq }) {
  return db
    .selectFrom("receipts")
    .select(["userId", "clientId", "seq"])
    .where("roasteryId", "=", roasteryId)
    .where("userId", "in", userIds)
    .where("seq", "<=", toSeq)
    .where(
      fromSeq === null
        ? sql`created_at > now() - ${SNAPSHOT_APPLIED_WINDOW}`
        : sql`seq > ${fromSeq}`,
    )
    .execute();
}
