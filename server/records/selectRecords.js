import { sql } from "kysely";
import memoize from "lodash/memoize.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import { buildKeyLookup } from "../database/buildKeyLookup.js";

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

const renderRecordFields = memoize((table) => {
  const fields = [
    ...table.columns.map((column) => renderColumn("record", column)),
    ...table.children.map(renderChild),
  ];
  if (table.exposesRoasteryId) {
    fields.push(`record.roastery_id as "roasteryId"`);
  }
  return sql.raw(fields.join(", "));
});

/** An SQL expression for the API's JSON text of the row aliased `record`. */
export function renderRecordJson(table) {
  return sql`(select row_to_json(fields)::text from (select ${renderRecordFields(table)}) fields)`;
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

/** A query for the first order in which each product was packed as coffee. */
function buildSelectByPackedProduct(table, roasteryId, productIds) {
  return sql`
    select ${renderRecordFields(table)} from orders record
    where roastery_id = ${roasteryId} and id in (
      select distinct on (product_id) order_id
      from order_lines line
      join orders on orders.roastery_id = ${roasteryId} and orders.id = order_id
      where line.roastery_id = ${roasteryId} and packed_at is not null
        and unit_kg is not null
        and product_id = any(${productIds}::uuid[])
      order by product_id, packed_at
    )
  `;
}

const BATCH_COLUMN = { name: "batch_id", dataType: "uuid" };

/** A query for the records whose child table `field` names any of `batchIds`. */
const createSelectByBatch = (field) => (table, roasteryId, batchIds) => {
  const child = table.children.find((other) => other.field === field);
  return sql`
    select ${renderRecordFields(table)} from ${sql.raw(table.name)} record
    where roastery_id = ${roasteryId} and id = any(array(
      select ${sql.raw(child.parentColumn)}
      from ${buildKeyLookup(child.name, roasteryId, BATCH_COLUMN, batchIds)}
    ))
  `;
};

// A multi-entry key has no column, so each has a query of its own.
const MULTI_ENTRY_QUERIES = {
  "orders.packedProductId": buildSelectByPackedProduct,
  "orders.batchId": createSelectByBatch("allocations"),
  "roastedStock.partId": createSelectByBatch("parts"),
};

const findColumn = ({ columns, keyColumns }, keyName) =>
  [...columns, ...keyColumns].find(({ field }) => field === keyName);

/** A query for the records whose field or computed key `keyName` is in `keys`. */
export function buildSelectByKey(table, roasteryId, keyName, keys) {
  const buildQuery = MULTI_ENTRY_QUERIES[`${table.kind}.${keyName}`];
  if (buildQuery) return buildQuery(table, roasteryId, keys);
  const column = findColumn(table, keyName);
  return sql`
    select ${renderRecordFields(table)}
    from ${buildKeyLookup(table.name, roasteryId, column, keys)}
  `;
}

/** A query with the first `records` of each of `ranges`. A text key needs the "C" collation. */
export function buildSelectRanges(
  table,
  roasteryId,
  keyName,
  { ranges, limit },
) {
  const { name, dataType } = findColumn(table, keyName);
  const key = sql.raw(`record.${name}`);
  const listBounds = (field) =>
    sql`${ranges.map((range) => range[field])}::${sql.raw(dataType)}[]`;
  return sql`
    select array(
      select page from (
        select ${renderRecordFields(table)} from ${sql.raw(table.name)} record
        where roastery_id = ${roasteryId} and ${key} >= from_key and ${key} < before_key
        order by ${key} limit ${sql.lit(limit)}
      ) page
    ) as records
    from unnest(${listBounds("from")}, ${listBounds("before")}) as bounds(from_key, before_key)
  `;
}

export function selectRecordsByKey(db, table, roasteryId, keyName, keys) {
  const selectRows = createBatchedSelect(db);
  return selectRows(buildSelectByKey(table, roasteryId, keyName, keys));
}
