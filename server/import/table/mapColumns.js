import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { getCellText, truncateText } from "../cells/cellText.js";
import {
  createHeaderMatcher,
  normalizeHeader,
  splitWords,
} from "./headerNames.js";

const MANUAL_RANK = -1;

/**
 * A header matcher that prefers `mapping`, a list of `{header, field}`. A null
 * `field` leaves the column out.
 */
export function createColumnMatcher(fields, mapping) {
  const matchHeader = createHeaderMatcher(fields);

  function resolveField(name) {
    const match = matchHeader(name);
    if (match) return match.field;
    throw new Refusal(
      "invalid_mapping",
      `There is no field “${name}”. Choose one of: ${Object.keys(fields).join(", ")}.`,
    );
  }

  const manualMatches = new Map(
    mapping.map(({ header, field }) => [
      normalizeHeader(header),
      { field: field && resolveField(field), rank: MANUAL_RANK },
    ]),
  );
  return (header) =>
    manualMatches.get(normalizeHeader(header)) ?? matchHeader(header);
}

export function assertMappedHeadersExist(headers, mapping) {
  const names = new Set(headers.map(normalizeHeader));
  const unknown = mapping.find(
    ({ header }) => !names.has(normalizeHeader(header)),
  );
  if (unknown) {
    throw new Refusal(
      "invalid_mapping",
      `The file has no column “${unknown.header}”. Its columns are: ${headers.join(", ")}.`,
    );
  }
}

function chooseColumn(candidates, { fields, questions }) {
  const [best] = candidates.toSorted((left, right) => left.rank - right.rank);
  const { field } = best;
  const isTied = (other) =>
    other.rank === best.rank ||
    (best.rank !== MANUAL_RANK && fields[field].isTied?.(best, other));
  // An empty column is not worth a question.
  const tied = candidates.filter((other) => other.sample && isTied(other));
  if (tied.length <= 1) return tied[0] ?? best;
  const columnNumber = questions.getAnswer({
    id: `${field}.column`,
    message: `More than one column could be “${fields[field].label}”. Which is it?`,
    options: tied.map(({ header, index }) => ({
      value: String(index + 1),
      label: `Column ${index + 1}, ${header}`,
    })),
  });
  return tied.find(({ index }) => index === columnNumber - 1) ?? best;
}

function findSample(rows, index) {
  const cell = rows.find(({ cells }) => cells[index])?.cells[index] ?? "";
  return truncateText(getCellText(cell));
}

/** Returns `{header, index, sample, field}` for each header. No field is used twice. */
export function mapColumns({ headers, rows }, matchColumn, context) {
  const columns = headers.map((header, index) => ({
    header,
    index,
    sample: findSample(rows, index),
  }));
  const matches = columns
    .map((column) => ({
      ...column,
      words: splitWords(column.header),
      ...matchColumn(column.header),
    }))
    .filter(({ field }) => field);
  const refinedMatches = matches.map((match) =>
    match.rank === MANUAL_RANK || !context.refineField
      ? match
      : { ...match, field: context.refineField(match, matches) },
  );
  const chosen = [
    ...groupBy(refinedMatches, ({ field }) => field).values(),
  ].map((candidates) => chooseColumn(candidates, context));
  return columns.map((column) => ({
    ...column,
    field: chosen.find(({ index }) => index === column.index)?.field ?? null,
  }));
}
