import { getCellText } from "../cells/cellText.js";
import { listOptions } from "../Questions.js";
import { listHeaderNames, normalizeHeader } from "../table/headerNames.js";
import { ACCOUNTING_PRESETS } from "./accounting.js";
import { SHOP_PRESETS } from "./shops.js";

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
export const PRESETS = [...SHOP_PRESETS, ...ACCOUNTING_PRESETS];

const PLACEHOLDER = /\{(.+?)\}/g;

const listPresets = (kind) => PRESETS.filter((preset) => preset.kind === kind);

export const listPresetHeaders = (kind) =>
  listPresets(kind).flatMap(({ signatures }) =>
    signatures.flat().map(normalizeHeader),
  );

/** A header with a unit, as "Price (CAD)", counts only if none matches without. */
function findHeaderIndex(headers, name) {
  const names = headers.map(listHeaderNames);
  const [exactIndex, looseIndex] = [0, 1].map((form) =>
    names.findIndex((forms) => forms[form] === normalizeHeader(name)),
  );
  return exactIndex >= 0 ? exactIndex : looseIndex;
}

export function findPreset({ kind, questions }, headers) {
  const hasHeader = (name) => findHeaderIndex(headers, name) >= 0;
  const preset = listPresets(kind).find(({ signatures }) =>
    signatures.some((names) => names.every(hasHeader)),
  );
  if (!preset) return undefined;
  const answer = questions.ask("preset", () => ({
    message: `This looks like an export of ${preset.name}.`,
    options: listOptions({
      yes: `Read it as ${preset.name} writes it`,
      no: "Read it as any other file",
    }),
    answer: "yes",
  }));
  return answer === "yes" ? preset : undefined;
}

export function applyRowRules(
  { repeatedHeaders = [], droppedRows = [] },
  table,
) {
  const handleIndex = table.headers.findIndex((header) =>
    /handle$/i.test(header),
  );
  const getHandle = (cells) => getCellText(cells[handleIndex] ?? "");
  for (const header of repeatedHeaders) {
    const index = findHeaderIndex(table.headers, header);
    if (index < 0) continue;
    table.rows.forEach(({ cells }, rowIndex) => {
      const above = table.rows[rowIndex - 1]?.cells ?? [];
      if (getHandle(cells) === getHandle(above)) cells[index] ||= above[index];
    });
  }
  for (const [header, pattern, notice] of droppedRows) {
    const index = findHeaderIndex(table.headers, header);
    if (index < 0) continue;
    table.dropRows(notice, ({ cells }) =>
      pattern.test(getCellText(cells[index] ?? "")),
    );
  }
}

const tidyLines = (text) =>
  text
    .split("\n")
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n");

function compileTemplate(template, columns) {
  const headers = columns.map(({ header }) => header);
  const names = [...template.matchAll(PLACEHOLDER)].map(([, name]) => name);
  const columnsByName = new Map(
    names.map((name) => [name, columns[findHeaderIndex(headers, name)]]),
  );
  const parts = [...columnsByName.values()].filter(Boolean);
  // A spreadsheet guard, as in '04101, is no part of a joined text.
  const getText = (cells, name) =>
    getCellText(columnsByName.get(name)?.getCell(cells) ?? "").replace(
      /^'(?=\d)/,
      "",
    );
  function getCell(cells) {
    if (template === `{${names[0]}}`) return parts[0]?.getCell(cells);
    const isEmpty =
      names.length > 0 && !parts.some((part) => part.getCell(cells));
    return isEmpty
      ? undefined
      : tidyLines(
          template.replace(PLACEHOLDER, (_, name) => getText(cells, name)),
        );
  }
  return { parts, getCell };
}

/** A column that joins `columns` by `templates`, or undefined if it would use none. */
export function createTemplateColumn(templates, columns) {
  const alternatives = [templates]
    .flat()
    .map((template) => compileTemplate(template, columns));
  const parts = alternatives.flatMap((alternative) => alternative.parts);
  if (parts.length === 0) return undefined;
  return {
    ...parts[0],
    parts,
    texts: parts.flatMap(({ texts }) => texts),
    getCell: (cells) =>
      alternatives.map(({ getCell }) => getCell(cells)).find(Boolean),
  };
}
