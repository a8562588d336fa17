import { KINDS } from "@drumside/domain/records/kinds.js";
import { getRetentionCutoff } from "@drumside/domain/records/retention.js";
import { snakeCase } from "change-case";
import { sql } from "kysely";
import { executeSql } from "../database/executeSql.js";
import { renderRecordJson } from "../records/selectRecords.js";

function buildScope(kind, fromSeq) {
  const isRetained = sql`retention_key >= ${getRetentionCutoff(Date.now())}`;
  if (fromSeq === null) {
    // Sorting by the retention key lets a first sync skip history in the index.
    return KINDS[kind].computedKeys?.retentionKey
      ? { sortField: "retentionKey", condition: isRetained }
      : { sortField: "seq", condition: sql`true` };
  }
  // Imported history stays on the server; an order that changed may be cached.
  const isRelevant =
    kind === "orders" ? sql`(${isRetained} or version > 1)` : sql`true`;
  return {
    sortField: "seq",
    condition: sql`seq > ${fromSeq} and ${isRelevant}`,
  };
}

/**
 * One page of a kind's records in (fromSeq, toSeq], as JSON texts. `position`
 * continues after an earlier page; `nextPosition` is set if the page is full.
 */
export async function selectChangedRows(db, table, query) {
  const { roasteryId, fromSeq, toSeq, position, pageSize } = query;
  const { sortField, condition } = buildScope(table.kind, fromSeq);
  const sortColumn = sql.ref(snakeCase(sortField));
  const isAfterPosition = position
    ? sql`(${sortColumn}, id) > (${position[sortField]}, ${position.id})`
    : sql`true`;
  const selectPage = sql`
    select seq, ${sortColumn}, id, ${renderRecordJson(table)} as json
    from ${sql.raw(table.name)} record
    where roastery_id = ${roasteryId} and seq <= ${toSeq}
      and ${condition} and ${isAfterPosition}
    order by record.${sortColumn}, id
    limit ${pageSize}
  `;
  const rows = await executeSql(db, selectPage);

  const { seq, retentionKey, id } = rows.at(-1) ?? {};
  return {
    kind: table.kind,
    jsonTexts: rows.map((row) => row.json),
    nextPosition: rows.length === pageSize ? { seq, retentionKey, id } : null,
  };
}
