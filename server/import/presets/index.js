import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import _ from "lodash";
import { fillTemplate, getCellText } from "../cells/cellText.js";
import { findColumn } from "../table/headerNames.js";

/**
 * The exports that are read without questions about their columns. A preset has:
 *
 * - `name`, `kind`
 * - `signatures`: lists of headers. A file with every header of one list is this export
 * - `columns`: for each field a template such as "{City} {Zip}", or a list of
 *   them, of which the first with a filled cell counts
 * - `answers`: defaults for the questions that the export would raise
 * - `repeatedHeaders`: columns whose empty cell means the one above, among rows with one Handle
 * - `droppedRows`: `[header, pattern, notice]` for rows that hold no record
 * - `isShop`: its orders are paid to the shop, and come again in later files
 */
const PRESETS = readdirSync(import.meta.dirname)
  .filter((name) => name.endsWith(".json"))
  .flatMap((name) => createRequire(import.meta.url)(`./${name}`));

export const listPresetHeaders = (kind) =>
  _.flatMapDeep(_.filter(PRESETS, { kind }), "signatures");

export function findPreset({ kind, questions }, { fileColumns }) {
  const hasHeader = (name) => findColumn(fileColumns, name);
  const preset = _.filter(PRESETS, { kind }).find(({ signatures }) =>
    signatures.some((names) => names.every(hasHeader)),
  );
  return preset && questions.ask("preset", preset) === "yes"
    ? preset
    : undefined;
}

export function applyRowRules(
  { repeatedHeaders = [], droppedRows = [] },
  table,
) {
  const { fileColumns, rows } = table;
  const handle = fileColumns.find(({ key }) => key.endsWith("handle"));
  const getHandle = (row) => getCellText(handle.getCell(row.cells));
  for (const header of repeatedHeaders) {
    const { index } = findColumn(fileColumns, header) ?? {};
    if (index === undefined) continue;
    for (const [row, above] of _.zip(_.tail(rows), _.initial(rows))) {
      if (getHandle(row) === getHandle(above)) {
        row.cells[index] ||= above.cells[index];
      }
    }
  }
  for (const [header, pattern, notice] of droppedRows) {
    const column = findColumn(fileColumns, header);
    const matcher = new RegExp(pattern, "i");
    const isDropped = (row) =>
      matcher.test(getCellText(column.getCell(row.cells)));
    if (column) table.dropRows(notice, isDropped);
  }
}

const tidyLines = (text) =>
  _.compact(
    text.split("\n").map((line) => line.replace(/\s+/g, " ").trim()),
  ).join("\n");

function compileTemplate(template, columns) {
  const names = template.match(/(?<=\{).+?(?=\})/g) ?? [];
  const columnsByName = _.zipObject(
    names,
    names.map((name) => findColumn(columns, name)),
  );
  const parts = _.compact(Object.values(columnsByName));
  function getCell(cells) {
    if (template === `{${names[0]}}`) return parts[0]?.getCell(cells);
    // A spreadsheet guard, as in '04101, is no part of a joined text.
    const getText = (name) =>
      getCellText(columnsByName[name]?.getCell(cells)).replace(/^'(?=\d)/, "");
    return tidyLines(fillTemplate(template, getText));
  }
  return { parts, getCell };
}

/** A column that joins `columns` by `templates`, or undefined if it would use none. */
export function createTemplateColumn(templates = [], columns) {
  const alternatives = [templates]
    .flat()
    .map((item) => compileTemplate(item, columns));
  const parts = _.flatMap(alternatives, "parts");
  if (parts.length === 0) return undefined;
  const getCell = (cells) =>
    alternatives.map((item) => item.getCell(cells)).find(Boolean);
  return { ...parts[0], parts, texts: _.flatMap(parts, "texts"), getCell };
}
