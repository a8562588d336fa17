import { createCellRefusal, getCellText, isPlaceholder } from "./cellText.js";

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
  return (cell) => (isPlaceholder(cell) ? undefined : parseCell(cell));
};

export const createEmailParser = skipPlaceholders(createTextParser);

export const createPhoneParser = skipPlaceholders(createCodeParser);

/** "Country code" may also head dialling codes, such as +44. */
export const createCountryParser = (column) => (cell) =>
  /^\+?\d+$/.test(getCellText(cell)) ? undefined : parseText(column, cell);

export const normalizeKeyword = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s._-]/g, "");

/** `choices` is a list of `[value, ...other spellings]`. */
export function defineChoiceType(choices) {
  const valuesByKeyword = new Map(
    choices.flatMap((spellings) =>
      spellings.map((text) => [normalizeKeyword(String(text)), spellings[0]]),
    ),
  );
  const problem = `must be one of: ${[...new Set(valuesByKeyword.values())].join(", ")}`;
  return (column) => (cell) => {
    if (isPlaceholder(cell)) return undefined;
    const value = valuesByKeyword.get(normalizeKeyword(getCellText(cell)));
    if (value === undefined) throw createCellRefusal(column, cell, problem);
    return value;
  };
}

export const createBooleanParser = defineChoiceType([
  [true, "yes", "y", "1", "x", "✓", "✔"],
  [false, "no", "n", "0"],
]);
