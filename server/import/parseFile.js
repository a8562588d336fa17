import { mergeChoices } from "@drumside/domain/transfer/mergeChoices.js";
import { getLayoutKey } from "./layouts.js";
import { parseRows } from "./parseRows.js";
import { applyRowRules, findPreset } from "./presets/index.js";
import { listOptions, Questions } from "./Questions.js";
import { mapColumns } from "./table/mapColumns.js";
import { readTable } from "./table/readTable.js";

/** The headers are unknown without the sheet or encoding, so each remembered one is tried. */
function openTable(context, layouts) {
  const table = readTable(context);
  if (table || context.answers.remembered === "no") return table;
  const [{ id, options }] = context.questions.listUnanswered();
  for (const { value } of options) {
    const layoutKeys = layouts
      .filter(({ choices }) => choices.answers[id] === value)
      .map(({ layoutKey }) => layoutKey);
    if (layoutKeys.length === 0) continue;
    const questions = new Questions({ ...context.answers, [id]: value });
    const candidate = readTable({ ...context, questions });
    if (candidate && layoutKeys.includes(getLayoutKey(candidate.headers))) {
      context.questions = questions;
      return candidate;
    }
  }
  return null;
}

function recallChoices({ questions, mapping, answers }, layout) {
  const hasChoices =
    layout &&
    layout.choices.mapping.length + Object.keys(layout.choices.answers).length;
  const isRecalled =
    hasChoices &&
    questions.ask("remembered", () => ({
      message: "You have imported a file with these headers before.",
      options: listOptions({ yes: "Choose as last time", no: "Choose again" }),
      answer: "yes",
    })) === "yes";
  const choices = { mapping, answers };
  return isRecalled ? mergeChoices(layout.choices, choices) : choices;
}

/**
 * Reads `context.bytes` into typed rows, under the given, remembered and preset
 * choices. Returns null while the sheet or the encoding is open.
 */
export function parseFile(context, layouts) {
  const table = openTable(context, layouts);
  if (!table) return null;
  const { questions } = context;
  const layoutKey = getLayoutKey(table.headers);
  const choices = recallChoices(
    context,
    layouts.find((layout) => layout.layoutKey === layoutKey),
  );
  questions.setDefaults(choices.answers);
  const preset = findPreset(context, table.headers);
  const presetChoices = { mapping: [], answers: preset?.answers ?? {} };
  questions.setDefaults(mergeChoices(presetChoices, choices).answers);
  if (preset) applyRowRules(preset, table);

  const { columns, sources } = mapColumns(table, {
    ...context,
    mapping: choices.mapping,
    preset,
  });
  return {
    layout: { layoutKey, choices },
    columns,
    preset,
    sources,
    rows: parseRows(table, { ...context, sources }),
    notices: table.notices,
  };
}
