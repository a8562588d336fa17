import { isPlaceholder, quoteCell } from "../cells/cellText.js";
import { normalizeHeader } from "./headerNames.js";

export const isFilled = ({ texts }) => texts.length > 0;

/** Whether a column's unit and cells fit the field, as "Yes" is no weight. */
export const canHold = ({ words, texts }, { cellPattern = /./, isWrongUnit }) =>
  !words.some((word) => isWrongUnit?.(word)) &&
  (texts.some((text) => cellPattern.test(text.normalize("NFKC"))) ||
    texts.every(isPlaceholder));

/** Whether `column` could as well hold `field` as the column that it has. */
function isRival(column, sources, field) {
  const { hints } = sources.fields[field];
  const current = sources.columns.get(field);
  const isVague = current?.matches?.[field]?.isVague;
  if (hints && !sources.preset) {
    return (
      isVague || column.matches[field] || hints.test(column.words.join(" "))
    );
  }
  const isNamesake =
    current &&
    normalizeHeader(column.header) === normalizeHeader(current.header);
  return isNamesake || (isVague && column.matches[field]);
}

function buildQuestion(sources, field, rivals) {
  const {
    label,
    isRequired,
    derivation,
    derivedFrom,
    noneLabel,
    referenceKind,
    formatter,
  } = sources.fields[field];
  const current = sources.columns.get(field);
  const others = current?.matches?.[field] ? rivals : sources.listFree(field);
  const columns = sources.fileColumns.filter(
    (column) =>
      (column === current && isFilled(column)) || others.includes(column),
  );
  const value = sources.questions.findAnswer(`${field}.value`);
  const isDerivable =
    derivation &&
    (derivedFrom?.some((name) => sources.hasValues(name)) ?? true);
  const isEvident =
    isRequired && isDerivable && (columns.length === 0 || sources.preset);
  return {
    message: `Where does “${label}” come from?`,
    field,
    options: [
      ...(sources.preset && value ? [] : columns).map(
        ({ index, header, samples }) => ({
          value: String(index + 1),
          label: `${header}: ${samples.join(", ")}`,
          header,
        }),
      ),
      isDerivable && { value: "derived", label: derivation },
      !isRequired && { value: "none", label: noneLabel ?? "Nowhere" },
      value && { value: "value", label: `${quoteCell(value)} for every row` },
    ].filter(Boolean),
    input: {
      id: `${field}.value`,
      label: "One value for every row",
      kind: referenceKind,
      isDate: formatter === "formatCalendarDate",
    },
    answer: sources.findAnswer(field) ?? (isEvident ? "derived" : undefined),
  };
}

/** Asks where `field` comes from, if it `isNeeded` or has rivals. Returns the answer. */
export function askSource(sources, field, isNeeded) {
  const listRivals = () =>
    sources.listFree(field).filter((column) => isRival(column, sources, field));
  if (!isNeeded && !sources.findAnswer(field) && listRivals().length === 0) {
    return undefined;
  }
  return sources.questions.ask(`${field}.column`, () =>
    buildQuestion(sources, field, listRivals()),
  );
}
