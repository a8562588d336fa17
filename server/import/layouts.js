import { hash } from "node:crypto";
import { sql } from "kysely";
import _ from "lodash";

// These hold for one file only: "all of them", a date for every row, and starting over.
const ONE_OFF_ANSWER = /\.all$|(date|At)\.value$|^remembered$/i;

/** Files of one kind with the same headers have the same layout. */
export const getLayoutKey = ({ fileColumns }) =>
  hash("sha256", JSON.stringify(_.map(fileColumns, "key")));

/** Resolves to the `{mapping, answers}` of the roastery's imports of `kind`, by layout key. */
export async function selectLayouts({ database, roastery, kind }) {
  const { rows } = await sql`
    select layout_key, choices::text from import_layouts
    where roastery_id = ${roastery.id} and kind = ${kind}
  `.execute(database.db);
  return _.mapValues(_.keyBy(rows, "layoutKey"), (row) =>
    JSON.parse(row.choices),
  );
}

export function saveLayout(
  { database, roastery, kind },
  { layoutKey, choices },
) {
  const answers = _.omitBy(choices.answers, (text, id) =>
    ONE_OFF_ANSWER.test(id),
  );
  return sql`
    insert into import_layouts (roastery_id, kind, layout_key, choices)
    values (${roastery.id}, ${kind}, ${layoutKey}, ${JSON.stringify({ ...choices, answers })})
    on conflict (roastery_id, kind, layout_key) do update set choices = excluded.choices
  `.execute(database.db);
}
