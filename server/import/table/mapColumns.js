import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { getCellText, truncateText } from "../cells/cellText.js";
import { createTemplateColumn } from "../presets/index.js";
import { FieldSources } from "./FieldSources.js";
import {
  createHeaderMatcher,
  normalizeHeader,
  splitWords,
} from "./headerNames.js";

const INSPECTED_CELL_COUNT = 20;
const SHOWN_SAMPLE_COUNT = 3;

function describeColumn(header, index, rows) {
  const cells = [];
  for (const row of rows) {
    if (row.cells[index]) cells.push(row.cells[index]);
    if (cells.length === INSPECTED_CELL_COUNT) break;
  }
  const texts = [
    ...new Set(cells.map((cell) => truncateText(getCellText(cell)))),
  ];
  return {
    header,
    index,
    words: splitWords(header),
    texts,
    samples: texts.slice(0, SHOWN_SAMPLE_COUNT),
    getCell: (rowCells) => rowCells[index],
  };
}

function resolveEntry({ header, field }, columns, fields, matchHeader) {
  const namesakes = columns.filter(
    (column) => normalizeHeader(column.header) === normalizeHeader(header),
  );
  if (namesakes.length === 0) {
    const headers = columns.map((column) => column.header).join(", ");
    const message = `The file has no column “${header}”. Its columns are: ${headers}.`;
    throw new Refusal("invalid_mapping", message);
  }
  if (!field || Object.hasOwn(fields, field)) return { namesakes, field };
  const [matchedField] = Object.keys(matchHeader(field) ?? {}).reverse();
  if (matchedField) return { namesakes, field: matchedField };
  const message = `There is no field “${field}”. Choose one of: ${Object.keys(fields).join(", ")}.`;
  throw new Refusal("invalid_mapping", message);
}

/**
 * Gives each field a source: by the user's choice, else by the preset, else as a
 * header suggests. Returns the FieldSources, and the columns as the report shows them.
 */
export function mapColumns({ headers, rows }, context) {
  const { fields, mapping, preset } = context;
  const matchHeader = createHeaderMatcher(fields);
  const columns = headers.map((header, index) => ({
    ...describeColumn(header, index, rows),
    matches: (!preset && matchHeader(header)) || {},
  }));
  context.refineMatches?.(columns);
  const sources = new FieldSources(columns, context);

  for (const entry of mapping) {
    const { namesakes, field } = resolveEntry(
      entry,
      columns,
      fields,
      matchHeader,
    );
    sources.assignMapped(field, namesakes);
  }
  const fieldNames = Object.keys(fields);
  for (const field of fieldNames) sources.assignAnswered(field);
  for (const [field, templates] of Object.entries(preset?.columns ?? {})) {
    const column = createTemplateColumn(templates, sources.listUnmapped());
    if (column) sources.assignFinal(field, column);
  }
  // A header such as "onHandKg" comes from an export, and means only that field.
  for (const column of sources.listUnmapped()) {
    const isFieldName =
      /[A-Z]/.test(column.header) && fieldNames.includes(column.header);
    if (isFieldName && !sources.findField(column)) {
      sources.assignFinal(column.header, column);
    }
  }
  // A header that suggests two fields goes to the required one.
  const requiredNames = fieldNames.filter((field) => fields[field].isRequired);
  for (const field of [...requiredNames, ...fieldNames]) {
    sources.assignSuggested(field);
  }
  for (const field of fieldNames) sources.confirmSource(field);

  const getIndex = (field) =>
    sources.columns.get(field).index ?? columns.length;
  sources.fieldsInFileOrder = [...sources.columns.keys()].sort(
    (left, right) => getIndex(left) - getIndex(right),
  );
  return {
    sources,
    columns: columns.map((column) => ({
      header: column.header,
      samples: column.samples,
      field: sources.findField(column) ?? null,
    })),
  };
}
