import { sql } from "kysely";

/**
 * A FROM list of a roastery's rows, aliased `record`, whose `column` is in
 * `keys`. One cached plan suits every call: the subselect hides the number of
 * keys from the planner, and `offset 0` makes it probe once for each key.
 */
export function buildKeyLookup(tableName, roasteryId, column, keys) {
  return sql`
    unnest((select ${[...new Set(keys)]}::${sql.raw(column.dataType)}[])) lookup_key,
    lateral (
      select * from ${sql.raw(tableName)}
      where roastery_id = ${roasteryId} and ${sql.raw(column.name)} = lookup_key
      offset 0
    ) record
  `;
}
