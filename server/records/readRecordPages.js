import { sql } from "kysely";
import { selectRecordsByKey } from "./selectRecords.js";

const PAGE_SIZE = 500;

/**
 * Yields all of a roastery's records of one kind in arrays, ordered by
 * `sortFields`, that meet the SQL `condition`. It holds no connection between pages.
 */
export async function* readRecordPages(
  db,
  table,
  roasteryId,
  sortFields = [],
  condition = sql`true`,
) {
  const order = [...sortFields, "id"].map((field) => sql.ref(field));
  const { rows } = await sql`
    select id from ${sql.table(table.name)}
    where roastery_id = ${roasteryId} and ${condition}
    order by ${sql.join(order)}
  `.execute(db);

  for (let start = 0; start < rows.length; start += PAGE_SIZE) {
    const ids = rows.slice(start, start + PAGE_SIZE).map(({ id }) => id);
    const records = await selectRecordsByKey(db, table, roasteryId, "id", ids);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    yield ids.flatMap((id) => recordsById.get(id) ?? []);
  }
}

/** Yields all of a roastery's records of one kind, one by one. */
export async function* readRecords({ db, tables }, roasteryId, kind) {
  for await (const page of readRecordPages(db, tables[kind], roasteryId)) {
    yield* page;
  }
}
