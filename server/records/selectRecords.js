import { sql } from "kysely";

const ISO_TIMESTAMP = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

function renderColumn(alias, { name, dataType, field }) {
  const column = `${alias}."${name}"`;
  if (dataType === "numeric") return `${column}::text as "${field}"`;
  if (dataType === "timestamptz") {
    return `to_char(${column} at time zone 'UTC', ${ISO_TIMESTAMP}) as "${field}"`;
  }
  return `${column} as "${field}"`;
}

function renderChild({ field, name, parentColumn, columns }) {
  const fields = columns.map((column) => renderColumn("child", column));
  return `array(
    select item from (
      select ${fields.join(", ")} from ${name} child
      where child.roastery_id = record.roastery_id
        and child.${parentColumn} = record.id
      order by child.position
    ) item
  ) as "${field}"`;
}

/** An SQL expression for the API's JSON text of the row aliased `record`. */
export function renderRecordJson(table) {
  const fields = [
    ...table.columns.map((column) => renderColumn("record", column)),
    ...table.children.map(renderChild),
  ];
  if (table.exposesRoasteryId) {
    fields.push(`record.roastery_id as "roasteryId"`);
  }
  return sql.raw(
    `(select row_to_json(fields)::text from (select ${fields.join(", ")}) fields)`,
  );
}

/**
 * Selects a roastery's records. `condition` is an SQL fragment on the alias
 * `record`, optionally followed by ORDER BY and LIMIT.
 */
export async function selectRecords(
  db,
  table,
  roasteryId,
  condition = sql`true`,
) {
  const { rows } = await sql`
    select ${renderRecordJson(table)} as json
    from (select * from ${sql.raw(table.name)} where roastery_id = ${roasteryId}) record
    where ${condition}
  `.execute(db);
  return rows.map((row) => JSON.parse(row.json));
}

/** Selects the records whose field or computed key `keyName` is in `keys`. */
export function selectRecordsByKey(db, table, roasteryId, keyName, keys) {
  const condition = sql`${sql.ref(`record.${keyName}`)} = any(${keys})`;
  return selectRecords(db, table, roasteryId, condition);
}
