import { getIndexKey } from "@drumside/domain/records/indexKeys.js";
import { sql } from "kysely";

// Bounds the JSON parameter of one statement during a large import.
const RECORDS_PER_STATEMENT = 2000;

const joinSql = (columns, render) => sql.raw(columns.map(render).join(", "));

function buildInsert(tableName, columns, roasteryId, rows) {
  const names = joinSql(columns, ({ name }) => `"${name}"`);
  const types = joinSql(
    columns,
    ({ field, dataType }) => `"${field}" ${dataType}`,
  );
  return sql`
    insert into ${sql.raw(tableName)} (roastery_id, ${names})
    select ${roasteryId}, * from json_to_recordset(${JSON.stringify(rows)}) as input(${types})
  `;
}

async function upsertParents(db, table, roasteryId, records) {
  const columns = [...table.columns, ...table.keyColumns];
  const rows = records.map((record) =>
    Object.fromEntries(
      columns.map(({ field }) => [
        field,
        getIndexKey(table.kind, field, record),
      ]),
    ),
  );
  await sql`
    ${buildInsert(table.name, columns, roasteryId, rows)}
    on conflict (roastery_id, id) do update
    set ${joinSql(columns, ({ name }) => `"${name}" = excluded."${name}"`)}
  `.execute(db);
}

async function replaceChildren(db, child, roasteryId, records) {
  await sql`
    delete from ${sql.raw(child.name)}
    where roastery_id = ${roasteryId}
      and ${sql.raw(child.parentColumn)} = any(${records.map(({ id }) => id)})
  `.execute(db);

  const rows = records.flatMap((record) =>
    record[child.field].map((item, position) => ({
      ...item,
      parentId: record.id,
      position,
    })),
  );
  if (rows.length === 0) return;
  const columns = [
    { name: child.parentColumn, field: "parentId", dataType: "uuid" },
    { name: "position", field: "position", dataType: "integer" },
    ...child.columns,
  ];
  await buildInsert(child.name, columns, roasteryId, rows).execute(db);
}

export async function upsertRecords(db, table, roasteryId, records) {
  for (let start = 0; start < records.length; start += RECORDS_PER_STATEMENT) {
    const chunk = records.slice(start, start + RECORDS_PER_STATEMENT);
    await upsertParents(db, table, roasteryId, chunk);
    for (const child of table.children) {
      await replaceChildren(db, child, roasteryId, chunk);
    }
  }
}

/** Deletes records and leaves the tombstones that tell devices about it. */
export async function deleteRecords(db, table, roasteryId, ids, seq) {
  await sql`
    with deleted as (
      delete from ${sql.raw(table.name)}
      where roastery_id = ${roasteryId} and id = any(${ids})
      returning roastery_id, id
    )
    insert into tombstones (roastery_id, seq, kind, id)
    select roastery_id, ${seq}, ${table.kind}, id from deleted
  `.execute(db);
}
