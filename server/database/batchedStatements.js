import DataLoader from "dataloader";
import { sql } from "kysely";
import { executeSql } from "./executeSql.js";

// A round trip costs both ends more than a small query does.

/**
 * Returns `selectRows(query)`. Queries of one event loop turn share a statement.
 * Rows arrive as JSON, so their keys are the column names as selected.
 */
export function createBatchedSelect(db) {
  async function selectTogether(queries) {
    const results = queries.map(
      (query) =>
        sql`(select coalesce(json_agg(result), '[]') from (${query}) result)`,
    );
    const [row] = await executeSql(
      db,
      sql`select to_json(array[${sql.join(results)}]) as results`,
    );
    return row.results;
  }
  const loader = new DataLoader(selectTogether, {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return (query) => loader.load(query);
}

/** Runs writes as one statement. No two of them may change the same row. */
export function executeWrites(db, [firstStatement, ...statements]) {
  if (statements.length === 0) return executeSql(db, firstStatement);
  const steps = statements.map(
    (statement, index) => sql`${sql.raw(`step_${index}`)} as (${statement})`,
  );
  return executeSql(db, sql`with ${sql.join(steps)} ${firstStatement}`);
}
