import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { isDateFormat } from "numfmt";
import { formatSerialDate } from "../cells/dateReadings.js";
import { countKnownHeaders } from "./locateTable.js";
import { openWorkbook } from "./openWorkbook.js";
import { decodeWorkbookText, RichText } from "./RichText.js";
import { HEADER_SEARCH_ROWS, RowCollector } from "./RowCollector.js";
import { scanXml } from "./scanXml.js";

// Cells are read from the XML because a number's format holds its leading zeros,
// unit and currency, and because an error cell must not look like an empty one.

const DAYS_FROM_1900_TO_1904 = 1462;

function getColumnIndex(cellAddress) {
  const [letters] = cellAddress.match(/^[A-Z]{1,3}/);
  const addLetter = (sum, letter) => sum * 26 + parseInt(letter, 36) - 9;
  return [...letters].reduce(addLetter, 0) - 1;
}

function convertCell(workbook, { t: type = "n", s: styleIndex = 0 }, text) {
  if (text === "") return "";
  if (type === "s") return workbook.sharedStrings[Number(text)];
  if (type === "b") return String(text === "1");
  if (type !== "n" || !Number.isFinite(Number(text))) {
    return decodeWorkbookText(text);
  }
  // A spreadsheet shows 15 digits; the rest is binary rounding error.
  const value = Number(Number(text).toPrecision(15));
  const format = workbook.numberFormats[styleIndex] ?? "General";
  if (!isDateFormat(format)) return { value, format };
  const offset = workbook.uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0;
  return formatSerialDate(value + offset);
}

function readRows(workbook, sheet, maxRowCount = Infinity) {
  const collector = new RowCollector();
  const richText = new RichText();
  let rowNumber = 0;
  let cells, columnIndex, cellAttributes;
  scanXml(sheet.bytes, {
    isDone: () => collector.rows.length >= maxRowCount,
    onOpen: {
      ...richText.onOpen,
      row({ r: address = rowNumber + 1 }) {
        rowNumber = Number(address);
        cells = [];
        columnIndex = -1;
      },
      c(attributes) {
        cellAttributes = attributes;
        const { r: address } = attributes;
        columnIndex = address ? getColumnIndex(address) : columnIndex + 1;
      },
    },
    onClose: {
      ...richText.onClose,
      v(text) {
        cells[columnIndex] = convertCell(workbook, cellAttributes, text);
      },
      is() {
        cells[columnIndex] = richText.takeText();
      },
      row: () => collector.addRow(rowNumber, cells),
    },
  });
  return collector.rows.slice(0, maxRowCount);
}

function hasValues({ bytes }) {
  const xml = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return ["</v>", "</is>", ":v>", ":is>"].some((tag) => xml.includes(tag));
}

/** The sheet named after `kind`, or else the only one with known headers. */
function findEvidentSheet(workbook, sheets, { kind, matchColumn }) {
  const namesake = sheets.find(
    ({ name }) => name.trim().toLowerCase() === kind,
  );
  if (namesake) return namesake;
  const candidates = sheets.filter((sheet) =>
    readRows(workbook, sheet, HEADER_SEARCH_ROWS).some(
      (row) => countKnownHeaders(row, matchColumn) > 0,
    ),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

function chooseSheet(workbook, context) {
  const { kind, questions } = context;
  const sheets = workbook.sheets.filter(hasValues);
  if (sheets.length <= 1) return sheets[0];
  const chosenName = questions.getAnswer({
    id: "sheet",
    message: `Which sheet holds the ${kind}?`,
    options: sheets.map(({ name }) => ({ value: name, label: name })),
    answer: findEvidentSheet(workbook, sheets, context)?.name,
  });
  return sheets.find(({ name }) => name === chosenName);
}

/** Returns the `{rows}` of one sheet; none while the choice of sheet is open. */
export function readWorkbook(bytes, context) {
  try {
    const workbook = openWorkbook(bytes);
    const sheet = chooseSheet(workbook, context);
    return { rows: sheet ? readRows(workbook, sheet) : [] };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      "unreadable_file",
      "This workbook could not be read. Save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.",
    );
  }
}
