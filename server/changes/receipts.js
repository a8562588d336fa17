import { sql } from "kysely";
import { buildKeyLookup } from "../database/buildKeyLookup.js";
import { executeSql } from "../database/executeSql.js";

// One day longer than a device keeps its accepted changes.
const SNAPSHOT_APPLIED_WINDOW = sql`interval '15 days'`;

/** Returns a Map of `{status, body}` by clientId. */
export async function selectReceipts(selectRows, roasteryId, clientIds) {
  const column = { name: "client_id", dataType: "uuid" };
  const rows = await selectRows(sql`
    select client_id as "clientId", status, body
    from ${buildKeyLookup("receipts", roasteryId, column, clientIds)}
  `);
  return new Map(rows.map(({ clientId, ...response }) => [clientId, response]));
}

/** The response bodies of the changes that led from `previous` to `head`, in order. */
export async function selectAcceptedBodies(db, { roasteryId, previous, head }) {
  // The commit's id tells its receipts from those written after a restore.
  const query = sql`
    select body from receipts
    where roastery_id = ${roasteryId} and seq > ${previous.seq} and seq <= (
      select seq from commits
      where roastery_id = ${roasteryId} and seq = ${head.seq} and id = ${head.commitId}
    )
    order by seq
  `;
  return (await executeSql(db, query)).map(({ body }) => body);
}

/** The JSON of a new receipt's row. */
export const serializeReceipt = (receipt) =>
  JSON.stringify({
    ...receipt,
    seq: receipt.body.seq,
    loweredAt: receipt.body.loweredAt,
  });

/** `rowTexts` are results of `serializeReceipt`. */
export function buildReceiptInsert({ roasteryId, actor }, rowTexts) {
  return sql`
    insert into receipts (roastery_id, user_id, client_id, seq, status, body, lowered_at)
    select ${roasteryId}, ${actor.id}, *
    from json_to_recordset(${`[${rowTexts.join()}]`})
      as input("clientId" uuid, seq bigint, status smallint, body json, "loweredAt" timestamptz)
  `;
}

/** The users' accepted changes in (fromSeq, toSeq]; fromSeq is null for a snapshot. */
export function selectApplied(selectRows, query) {
  const { roasteryId, userIds, fromSeq, toSeq } = query;
  const isAfterStart =
    fromSeq === null
      ? sql`created_at > now() - ${SNAPSHOT_APPLIED_WINDOW}`
      : sql`seq > ${fromSeq}`;
  return selectRows(sql`
    select user_id as "userId", client_id as "clientId", seq, lowered_at as "loweredAt"
    from receipts
    where roastery_id = ${roasteryId} and user_id = any(${userIds})
      and ${isAfterStart} and seq <= ${toSeq}
  `);
}
