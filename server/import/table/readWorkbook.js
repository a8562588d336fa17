import { createRequire } from "node:module";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  createLimitRefusal,
  MAX_UNPACKED_BYTES,
} from "@drumside/domain/transfer/importLimits.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { unzipSync, zipSync } from "fflate";
import { normalizeText } from "../cells/cellText.js";
import { formatSerialDate } from "../cells/dateReadings.js";
import { countKnownHeaders } from "./locateTable.js";
import { HEADER_SEARCH_ROWS, RowCollector } from "./RowCollector.js";

// Loaded on first use, because it takes 30 MB. Only its CommonJS build has the code pages of .xls.
const loadSheetJs = () => createRequire(import.meta.url)("@e965/xlsx");

const ZIP_SIGNATURE = "504b0304";
const XLS_SIGNATURE = "d0cf11e0";
const DAYS_FROM_1900_TO_1904 = 1462;

// The first digit placeholder is a repeated zero, as in 00000 or "C-"0000.
const ZERO_PADDED_FORMAT = /^[^#.0]*(00|0#)/;

const getSignature = (bytes) =>
  Buffer.from(bytes.subarray(0, 4)).toString("hex");

export const isWorkbook = (bytes) =>
  [ZIP_SIGNATURE, XLS_SIGNATURE].includes(getSignature(bytes));

/** SheetJS inflates without a limit, and fflate only to the size that an entry declares. */
function storeUncompressed(bytes) {
  let unpackedByteCount = 0;
  function filter({ name, size, originalSize }) {
    if (!/\.(xml|rels|vml|bin)$/.test(name)) return false;
    unpackedByteCount += Math.max(size, originalSize);
    if (unpackedByteCount <= MAX_UNPACKED_BYTES) return true;
    throw createLimitRefusal("unpackedBytes");
  }
  return Buffer.from(
    zipSync(unzipSync(bytes, { filter }), { level: 0 }).buffer,
  );
}

/** The literal text in the first section of a format, such as the "€" of `#,##0 [$€-407]`. */
const getFormatUnit = (format) =>
  format
    .split(";")[0]
    .replace(/\[\$([^\]-]*)[^\]]*\]|\[.*?\]/g, "$1")
    .replace(/[_*].|general|e[-+]|[\d\s.,'’#?@"\\]/gi, "")
    .toLowerCase();

/** A number's format holds its leading zeros, its unit and its currency. */
function createCellConverter({ SSF, utils }, dayOffset) {
  return function convertCell(cell) {
    const { t: type, v: value, z: format = "General" } = cell ?? {};
    if (type === "e") return utils.format_cell(cell);
    if (type !== "n") return normalizeText(String(value ?? ""));
    if (SSF.is_date(format)) return formatSerialDate(value + dayOffset);
    if (Number.isInteger(value) && ZERO_PADDED_FORMAT.test(format)) {
      return utils.format_cell(cell).trim();
    }
    const unit = getFormatUnit(format);
    // A spreadsheet shows 15 digits; the rest is binary rounding error.
    const amount = Big(value.toPrecision(15)).times(unit === "%" ? 100 : 1);
    return { amount: amount.toFixed(), unit };
  };
}

/** The `{name, rows}` of each visible sheet that has cells. */
function readSheets(bytes) {
  const sheetJs = loadSheetJs();
  const isZip = getSignature(bytes) === ZIP_SIGNATURE;
  const { SheetNames, Sheets, Workbook } = sheetJs.read(
    isZip ? storeUncompressed(bytes) : bytes,
    {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    },
  );
  const dayOffset = Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const convertCell = createCellConverter(sheetJs, dayOffset);
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden)
    .map((name) => ({
      name,
      readRows(rowCount) {
        const collector = new RowCollector();
        (Sheets[name]["!data"] ?? []).some((cells, index) => {
          collector.addRow(index + 1, Array.from(cells, convertCell));
          return collector.rows.length === rowCount;
        });
        return collector.rows;
      },
    }))
    .filter((sheet) => sheet.readRows(1).length > 0);
}

/** The sheet named after `kind`, or else the only one with known headers. */
function findEvidentSheet(sheets, kind, matchHeader) {
  const candidates = sheets.filter((sheet) =>
    sheet
      .readRows(HEADER_SEARCH_ROWS)
      .some((row) => countKnownHeaders(row, matchHeader) > 0),
  );
  return (
    sheets.find(({ name }) => name.trim().toLowerCase() === kind) ??
    (candidates.length === 1 ? candidates[0] : undefined)
  );
}

/** Returns the `{rows}` of one sheet, or null while the choice of sheet is open. */
export function readWorkbook({ bytes, kind, questions }, matchHeader) {
  try {
    const sheets = readSheets(bytes);
    if (sheets.length <= 1) return { rows: sheets[0]?.readRows() ?? [] };
    const chosenName = questions.ask("sheet", () => ({
      message: `Which sheet holds the ${kind}?`,
      options: sheets.map(({ name }) => ({ value: name, label: name })),
      answer: findEvidentSheet(sheets, kind, matchHeader)?.name,
    }));
    const sheet = sheets.find(({ name }) => name === chosenName);
    return sheet ? { rows: sheet.readRows() } : null;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      "unreadable_file",
      "This workbook could not be read. Remove its password, if it has one, and save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.",
    );
  }
}
