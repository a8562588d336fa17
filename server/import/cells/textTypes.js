import {
  createCellRefusal,
  getCellText,
  isPlaceholder,
  quoteCell,
} from "./cellText.js";

const SPREADSHEET_ERROR =
  /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!)$/;

const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d\d$/;

function parseText(column, cell) {
  const text = getCellText(cell);
  if (SPREADSHEET_ERROR.test(text)) {
    throw createCellRefusal(column, cell, "is a spreadsheet error");
  }
  // A key is sent to PostgreSQL before its schema runs.
  if (text.includes("\0")) {
    throw createCellRefusal(
      column,
      cell,
      "has a character that cannot be saved",
    );
  }
  return text;
}

export const createTextParser = (column) => (cell) => parseText(column, cell);

/** Text whose digits all matter: a code, an order number or a phone number. */
export const createCodeParser = (column) => (cell) => {
  const text = parseText(column, cell);
  if (SHORTENED_NUMBER.test(text)) {
    const problem = "lost digits in the spreadsheet. Format its column as text";
    throw createCellRefusal(column, cell, problem);
  }
  // Exports write ="0042" or '0042 to keep leading zeros in a spreadsheet.
  return text.replace(/^="(\d+)"$|^'(\d[\d -]*)$/, "$1$2");
};

const skipPlaceholders = (createParser) => (column) => {
  const parseCell = createParser(column);
  return (cell, values) =>
    isPlaceholder(cell) ? undefined : parseCell(cell, values);
};

export const createEmailParser = skipPlaceholders(
  (column) => (cell, values) => {
    const text = parseText(column, cell);
    const addresses = text
      .split(/[\s,;]+/)
      .filter((part) => part.includes("@"));
    if (addresses.length < 2) return text;
    values.notice = "Of several e-mail addresses, only the first is kept";
    return addresses[0];
  },
);

export const createPhoneParser = skipPlaceholders(createCodeParser);

/** "Country code" may also head dialling codes, such as +44. */
export const createCountryParser = (column) => (cell) =>
  /^\+?\d+$/.test(getCellText(cell)) ? undefined : parseText(column, cell);

export const normalizeKeyword = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s._-]/g, "");

/**
 * `choices` is a list of `[value, label, ...other spellings]`. Any other text is
 * asked about once, and an answer about a text overrides its spelling.
 */
export function defineChoiceType(choices) {
  const valuesByKeyword = new Map(
    choices.flatMap((spellings) =>
      spellings.map((text) => [normalizeKeyword(String(text)), spellings[0]]),
    ),
  );
  const options = choices.map(([value, label]) => ({
    value: `${value}`,
    label,
  }));
  return (column, { questions }) =>
    (cell) => {
      if (isPlaceholder(cell)) return undefined;
      const text = getCellText(cell);
      const value = valuesByKeyword.get(normalizeKeyword(text));
      const isAnswered = questions.findAnswer(`${column.field}:${text}`);
      if (value !== undefined && !isAnswered) return value;
      const answer = questions.askAboutValue(column.field, text, () => ({
        message: `What does ${quoteCell(cell)} under “${column.header}” mean?`,
        problem: `${column.label} ${quoteCell(cell)} is not known`,
        options,
      }));
      return choices.find(([choice]) => `${choice}` === answer)[0];
    };
}

export const createBooleanParser = defineChoiceType([
  [true, "Yes", "y", "1", "x", "✓", "✔"],
  [false, "No", "n", "0"],
]);
