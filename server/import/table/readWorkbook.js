import { createRequire } from "node:module";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  createLimitRefusal,
  MAX_UNPACKED_BYTES,
} from "@drumside/domain/transfer/importLimits.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { read, set_cptable, SSF, utils } from "@e965/xlsx";
import { unzipSync, zipSync } from "fflate";
import { normalizeText } from "../cells/cellText.js";
import { formatSerialDate } from "../cells/notations.js";
import { addRow, HEADER_SEARCH_ROWS } from "./addRow.js";

// Only .xls needs the code pages, which take 15 MB.
const loadCodePages = () =>
  set_cptable(createRequire(import.meta.url)("@e965/xlsx/dist/cpexcel"));

const READ_OPTIONS = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const ZIP_SIGNATURE = "504b0304";
const XLS_SIGNATURE = "d0cf11e0";
const DAYS_FROM_1900_TO_1904 = 1462;

// The first digit placeholder is a repeated zero, as in 00000 or "C-"0000.
const ZERO_PADDED_FORMAT = /^[^#.0]*(00|0#)/;

const getSignature = (bytes) => bytes.toString("hex", 0, 4);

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
  const entries = unzipSync(bytes, { filter });
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}

/** The literal text in the first section of a format, such as the "€" of `#,##0 [$€-407]`. */
const getFormatUnit = (format) =>
  format
    .split(";")[0]
    .replace(/\[\$([^\]-]*)[^\]]*\]|\[.*?\]/g, "$1")
    .replace(/[_*].|general|e[-+]|[\d\s.,'’#?@"\\]/gi, "")
    .toLowerCase();

/** A number's format holds its leading zeros, its unit and its currency. */
function convertCell(cell, dayOffset) {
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
}

function readSheet({ bytes, kind, questions }, isHeaderRow) {
  const isZip = getSignature(bytes) === ZIP_SIGNATURE;
  if (!isZip) loadCodePages();
  const content = isZip ? storeUncompressed(bytes) : bytes;
  const { SheetNames, Sheets, Workbook } = read(content, READ_OPTIONS);
  const dayOffset = Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const convert = (cell) => convertCell(cell, dayOffset);

  function readRows(name, maxRowCount) {
    const rows = [];
    Sheets[name]?.["!data"]?.some((cells, index) => {
      addRow(rows, index + 1, Array.from(cells, convert));
      // A whole sheet is read last, and frees its cells as it goes.
      if (!maxRowCount) cells.length = 0;
      return rows.length === maxRowCount;
    });
    return rows;
  }

  const names = SheetNames.filter(
    (name, index) => !Workbook?.Sheets?.[index]?.Hidden && readRows(name, 1)[0],
  );
  if (names.length <= 1) return { rows: readRows(names[0]) };
  const candidates = names.filter((name) =>
    readRows(name, HEADER_SEARCH_ROWS).some(isHeaderRow),
  );
  const answer =
    names.find((name) => name.trim().toLowerCase() === kind) ??
    (candidates.length === 1 ? candidates[0] : undefined);
  const options = names.map((name) => ({ value: name, label: name }));
  const chosenName = questions.ask("sheet", { kind }, { options, answer });
  return chosenName ? { rows: readRows(chosenName) } : null;
}

/** Returns the `{rows}` of one visible sheet, or null while the choice of sheet is open. */
export function readWorkbook(context, isHeaderRow) {
  try {
    return readSheet(context, isHeaderRow);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const message =
      "This workbook could not be read. Remove its password, if it has one, and save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.";
    throw new Refusal("unreadable_file", message);
  }
}
