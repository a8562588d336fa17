import { hash } from "node:crypto";
import { normalizeHeader } from "./table/headerNames.js";

// These hold for one file only: "all of them", a date for every row, and starting over.
const ONE_OFF_ANSWER = /\.all$|(date|At)\.value$|^remembered$/i;

/** Files of one kind with the same headers have the same layout. */
export const getLayoutKey = (headers) =>
  hash("sha256", JSON.stringify(headers.map(normalizeHeader)));

/** Resolves to the `{layoutKey, choices}` that the roastery's imports of `kind` left. */
export function selectLayouts({ database, roastery, kind }) {
  return database.db
    .selectFrom("importLayouts")
    .select(["layoutKey", (query) => query.cast("choices", "text").as("json")])
    .where("roasteryId", "=", roastery.id)
    .where("kind", "=", kind)
    .execute()
    .then((rows) =>
      rows.map(({ layoutKey, json }) => ({
        layoutKey,
        choices: JSON.parse(json),
      })),
    );
}

export function saveLayout({ database, roastery, kind }, layout) {
  const { mapping, answers } = layout.choices;
  const lastingAnswers = Object.entries(answers).filter(
    ([id]) => !ONE_OFF_ANSWER.test(id),
  );
  const choices = JSON.stringify({
    mapping,
    answers: Object.fromEntries(lastingAnswers),
  });
  const { layoutKey } = layout;
  return database.db
    .insertInto("importLayouts")
    .values({ roasteryId: roastery.id, kind, layoutKey, choices })
    .onConflict((conflict) =>
      conflict
        .columns(["roasteryId", "kind", "layoutKey"])
        .doUpdateSet({ choices }),
    )
    .execute();
}
