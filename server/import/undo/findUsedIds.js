import { sql } from "kysely";

/**
 * Every foreign key into `tableName`, from PostgreSQL's catalog, so that a new table
 * needs no rule here. `ownerColumn` names the record that the referring row belongs to.
 */
async function listForeignKeys(db, tableName) {
  const { rows } = await sql`
    with foreign_key as (
      select conrelid, confrelid, confdeltype = 'c' as is_owner, attname
      from pg_constraint
      join pg_attribute on attrelid = conrelid and attnum = conkey[2]
      where contype = 'f'
    )
    select key.conrelid::regclass::text as table_name, key.attname as column_name,
      coalesce(owner.attname, 'id') as owner_column
    from foreign_key key
    left join foreign_key owner on owner.conrelid = key.conrelid and owner.is_owner
    where key.confrelid = ${tableName}::regclass and not key.is_owner
  `.execute(db);
  return rows;
}

/** Those of `ids` that a row refers to, unless that row's record is among `removedIds`. */
export async function findUsedIds(
  { database, roastery },
  kind,
  ids,
  removedIds,
) {
  const { db, tables } = database;
  const usedIds = new Set();
  for (const key of await listForeignKeys(db, tables[kind].name)) {
    const [column, owner] = [key.columnName, key.ownerColumn].map(sql.ref);
    const { rows } = await sql`
      select distinct ${column} as id from ${sql.table(key.tableName)}
      where roastery_id = ${roastery.id} and ${column} = any(${ids}::uuid[])
        and ${owner} <> all(${removedIds}::uuid[])
    `.execute(db);
    for (const { id } of rows) usedIds.add(id);
  }
  return [...usedIds];
}
