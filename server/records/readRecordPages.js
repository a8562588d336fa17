import { sql } from "kysely";
import { selectRecordsByKey } from "./selectRecords.js";

const PAGE_SIZE = 500;

/**
 * The ids of a roastery's records that meet the SQL `condition`, ordered by
 * `sortFields`. A page is one comma-separated text, which is cheap to keep and to pass on.
 */
export async function selectIdPages(db, table, roasteryId, options = {}) {
  const {
    sortFields = [],
    condition = sql`true`,
    pageSize = PAGE_SIZE,
  } = options;
  const order = [...sortFields, "id"].map((field) => sql.ref(field));
  const { rows } = await sql`
    select string_agg(id::text, ',' order by position) as ids from (
      select id, row_number() over (order by ${sql.join(order)}) - 1 as position
      from ${sql.table(table.name)}
      where roastery_id = ${roasteryId} and ${condition}
    ) record
    group by position / ${sql.lit(pageSize)} order by min(position)
  `.execute(db);
  return rows.map(({ ids }) => ids);
}

/** The records of one of those pages that still exist. */
export async function selectRecordPage(db, table, roasteryId, idPage) {
  const ids = idPage.split(",");
  const records = await selectRecordsByKey(db, table, roasteryId, "id", ids);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return ids.flatMap((id) => recordsById.get(id) ?? []);
}

/** Yields all of a roastery's records of one kind, one by one. It holds no connection between pages. */
export async function* readRecords({ db, tables }, roasteryId, kind) {
  for (const idPage of await selectIdPages(db, tables[kind], roasteryId)) {
    yield* await selectRecordPage(db, tables[kind], roasteryId, idPage);
  }
}
