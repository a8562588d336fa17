import { mergeChoices } from "@drumside/domain/transfer/mergeChoices.js";
import _ from "lodash";
import { getLayoutKey } from "./layouts.js";
import { parseRows } from "./parseRows.js";
import { applyRowRules, findPreset } from "./presets/index.js";
import { Questions } from "./Questions.js";
import { FieldSources } from "./table/FieldSources.js";
import { Table } from "./table/Table.js";

/** The headers are unknown without the sheet or encoding, so each remembered one is tried. */
function openTable(context, layouts) {
  const table = Table.read(context);
  if (table || context.answers.remembered === "no") return table;
  const [{ id, options }] = context.questions.listUnanswered();
  for (const { value } of options) {
    const hasValue = (choices) => choices?.answers[id] === value;
    if (!_.some(layouts, hasValue)) continue;
    const questions = new Questions({ ...context.answers, [id]: value });
    const candidate = Table.read({ ...context, questions });
    if (hasValue(layouts[getLayoutKey(candidate)])) {
      context.questions = questions;
      return candidate;
    }
  }
  return null;
}

function recallChoices({ questions, mapping, answers }, remembered) {
  const isRecalled =
    !_.every(remembered, _.isEmpty) && questions.ask("remembered") === "yes";
  const choices = { mapping, answers };
  return isRecalled ? mergeChoices(remembered, choices) : choices;
}

/**
 * Reads `context.bytes` into typed rows, under the given, remembered and preset choices,
 * and sets `context.preset` and `context.sources`. Null while the sheet or encoding is open.
 */
export function parseFile(context, layouts) {
  const table = openTable(context, layouts);
  if (!table) return null;
  const layoutKey = getLayoutKey(table);
  const choices = recallChoices(context, layouts[layoutKey]);
  context.questions.setDefaults(choices.answers);
  context.preset = findPreset(context, table);
  if (context.preset) {
    const { answers = {} } = context.preset;
    const merged = mergeChoices({ mapping: [], answers }, choices);
    context.questions.setDefaults(merged.answers);
    applyRowRules(context.preset, table);
  }
  context.sources = new FieldSources(table, { ...context, ...choices });
  const columns = table.fileColumns.map(
    ({ header, samples, field = null }) => ({ header, samples, field }),
  );
  const rows = parseRows(table, context);
  return { layoutKey, choices, columns, rows, notices: table.notices };
}
