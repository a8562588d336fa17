import { snakeCase } from "change-case";
import { sql } from "kysely";

/** A table `alias` of `rows`, whose size the planner can see. `types` maps fields to SQL types. */
export function buildTable(alias, rows, types) {
  const columns = Object.entries(types).map(
    ([field, type]) =>
      sql`${rows.map((row) => row[field])}::${sql.raw(type)}[]`,
  );
  const names = Object.keys(types).map((field) => snakeCase(field));
  return sql`unnest(${sql.join(columns)}) as ${sql.raw(`${alias}(${names})`)}`;
}

/** The columns of a table of costs that each hold for a time. */
export const PERIOD_TYPES = {
  id: "uuid",
  startsAt: "timestamptz",
  endsBefore: "timestamptz",
};

/** A `{from, until}` of the record `id` as such a row. A null bound is open. */
export const toPeriodRow = (id, { from, until, ...costs }) => ({
  id,
  startsAt: from ?? "-infinity",
  endsBefore: until ?? "infinity",
  ...costs,
});
