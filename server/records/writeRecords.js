import { getIndexKey } from "@drumside/domain/records/indexKeys.js";
import { sql } from "kysely";
import partition from "lodash/partition.js";

const joinSql = (columns, render) => columns.map(render).join(", ");

const listColumnNames = (columns) =>
  joinSql(columns, (column) => `"${column.name}"`);

function buildInsert({ name, columns }, roasteryId, rows) {
  const types = joinSql(
    columns,
    ({ field, dataType }) => `"${field}" ${dataType}`,
  );
  return sql`
    insert into ${sql.raw(`${name} (roastery_id, ${listColumnNames(columns)})`)}
    select ${roasteryId}, * from json_to_recordset(${JSON.stringify(rows)}) as input(${sql.raw(types)})
  `;
}

function buildUpsert(target, roasteryId, rows) {
  const { columns, primaryKey } = target;
  const newValues = joinSql(columns, (column) => `excluded."${column.name}"`);
  return sql`
    ${buildInsert(target, roasteryId, rows)}
    on conflict ${sql.raw(`(roastery_id, ${primaryKey}) do update set (${listColumnNames(columns)}) = (${newValues})`)}
  `;
}

/** `buildWrite` is `buildInsert` or `buildUpsert`. */
function buildParentWrites(table, roasteryId, records, buildWrite) {
  if (records.length === 0) return [];
  const columns = [...table.columns, ...table.keyColumns];
  const rows = records.map((record) => {
    const row = {};
    for (const { field } of columns) {
      row[field] = getIndexKey(table.kind, field, record);
    }
    return row;
  });
  const target = { name: table.name, columns, primaryKey: "id" };
  return [buildWrite(target, roasteryId, rows)];
}

// Records are immutable, so an item that is the stored object is unchanged.
function buildChildUpserts(child, roasteryId, lists) {
  const rows = lists.flatMap(({ parentId, items, storedItems }) =>
    items.flatMap((item, position) =>
      item === storedItems?.[position]
        ? []
        : Object.assign({}, item, { parentId, position }),
    ),
  );
  if (rows.length === 0) return [];
  const columns = [
    { name: child.parentColumn, field: "parentId", dataType: "uuid" },
    { name: "position", field: "position", dataType: "integer" },
    ...child.columns,
  ];
  const primaryKey = `${child.parentColumn}, position`;
  return [buildUpsert({ ...child, columns, primaryKey }, roasteryId, rows)];
}

/** Deletes the rows past the end of each list that may have become shorter. */
function buildChildDeletes(child, roasteryId, lists) {
  const trimmedLists = lists.filter(
    ({ isNew, items, storedItems }) =>
      !isNew && (!storedItems || storedItems.length > items.length),
  );
  if (trimmedLists.length === 0) return [];
  const lengthsById = Object.fromEntries(
    trimmedLists.map(({ parentId, items }) => [parentId, items.length]),
  );
  const parentId = sql.raw(child.parentColumn);
  return [
    sql`
      delete from ${sql.raw(child.name)}
      where roastery_id = ${roasteryId}
        and ${parentId} = any(array(select unnest(${Object.keys(lengthsById)}::uuid[])))
        and position >= (${JSON.stringify(lengthsById)}::jsonb -> ${parentId}::text)::integer
    `,
  ];
}

/**
 * The statements that store `records`. Those for which `isNewRecord(kind, id)` holds are
 * inserted, so a reused id fails and overwrites nothing. `storedRecords` is a RecordSet
 * with the previous versions that are known; it skips their unchanged child rows.
 */
export function buildRecordWrites(
  table,
  roasteryId,
  records,
  { storedRecords, isNewRecord = () => true } = {},
) {
  const isNew = ({ id }) => isNewRecord(table.kind, id);
  const childWrites = table.children.flatMap((child) => {
    const lists = records.map((record) => ({
      parentId: record.id,
      isNew: isNew(record),
      items: record[child.field],
      storedItems: storedRecords?.get(table.kind, record.id)?.[child.field],
    }));
    return [
      ...buildChildUpserts(child, roasteryId, lists),
      ...buildChildDeletes(child, roasteryId, lists),
    ];
  });
  const [added, changed] = partition(records, isNew);
  return [
    ...buildParentWrites(table, roasteryId, added, buildInsert),
    ...buildParentWrites(table, roasteryId, changed, buildUpsert),
    ...childWrites,
  ];
}

/** The statements that delete records and leave tombstones for the devices. */
export function buildRecordDeletes(table, roasteryId, ids, seq) {
  return [
    sql`
      delete from ${sql.raw(table.name)}
      where roastery_id = ${roasteryId} and id = any(${ids})
    `,
    sql`
      insert into tombstones (roastery_id, seq, kind, id)
      select ${roasteryId}, ${seq}, ${table.kind}, unnest(${ids}::uuid[])
    `,
  ];
}
