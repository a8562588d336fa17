import {
  createLimitRefusal,
  MAX_IMPORT_ROWS,
} from "@drumside/domain/transfer/importLimits.js";
import _ from "lodash";
import { getCellText, truncateText } from "../cells/cellText.js";
import { isUnitWord } from "../cells/units.js";
import { listPresetHeaders } from "../presets/index.js";
import { throwRefusal } from "../refusals.js";
import { HEADER_SEARCH_ROWS } from "./addRow.js";
import {
  createHeaderMatcher,
  normalizeHeader,
  splitWords,
} from "./headerNames.js";
import { readCsv } from "./readCsv.js";
import { isWorkbook, readWorkbook } from "./readWorkbook.js";

const MAX_HEADER_LENGTH = 100;
const INSPECTED_CELL_COUNT = 20;
const SHOWN_SAMPLE_COUNT = 3;

const listTexts = (row) =>
  _.map(row?.cells, (cell) =>
    getCellText(cell).slice(0, MAX_HEADER_LENGTH).replace(/\s+/g, " "),
  );

/** False for a ruled line, such as "-----". */
const hasContent = ({ cells }) =>
  cells.some((cell) => /[\p{L}\p{N}]/u.test(getCellText(cell)));

/** The first row with the most known headers, or else the first wider than a title. */
function findHeaderRow(rows, countKnownHeaders) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS);
  const getWidth = ({ cells }) => _.compact(cells).length;
  const minWidth = _.max(candidates.map(getWidth)) / 2;
  const isWide = (row) => Number(getWidth(row) > minWidth);
  return _.maxBy(candidates, (row) => countKnownHeaders(row) || isWide(row));
}

/** A file's `rows` under its header, and its `fileColumns` with samples of their cells. */
export class Table {
  /** The `[message, rowCount]` of the rows that hold no record. */
  notices = [];

  /** Reads `context.bytes`. Returns null while the sheet or the encoding is open. */
  static read(context) {
    const { bytes, kind, fields, mapping } = context;
    const matchHeader = createHeaderMatcher(fields);
    const otherKeys = _.map(mapping, "header")
      .concat(listPresetHeaders(kind))
      .map(normalizeHeader);
    const isKnown = (text) =>
      matchHeader(text) || otherKeys.includes(normalizeHeader(text));
    // A single match can be data, such as a customer type "Company".
    function countKnownHeaders(row) {
      const count = _.uniq(listTexts(row)).filter(isKnown).length;
      return count > 1 ? count : 0;
    }
    const read = isWorkbook(bytes) ? readWorkbook : readCsv;
    const file = read(context, countKnownHeaders);
    if (!file) return null;
    const headerRow = findHeaderRow(file.rows, countKnownHeaders);
    return new Table(file, headerRow, matchHeader);
  }

  constructor({ rows, delimiter }, headerRow, matchHeader) {
    if (!headerRow) throwRefusal("This file is empty.", "empty_file");
    const headers = listTexts(headerRow);
    const body = rows.slice(rows.indexOf(headerRow) + 1);
    // A name has no unit, although "Bob" and "Ron" are also currency codes.
    const isUnit = (text, index) =>
      splitWords(text).every(
        (word) => isUnitWord(word) && !matchHeader(headers[index] ?? "")?.name,
      );
    const hasUnitsRow = listTexts(body[0]).every(isUnit);
    const units = hasUnitsRow ? listTexts(body.shift()) : [];
    this.rows = body.filter(hasContent);
    if (this.rows.length > MAX_IMPORT_ROWS) throw createLimitRefusal("rows");
    if (this.rows.length === 0) {
      throwRefusal("This file has no rows under its header.", "empty_file");
    }
    Object.assign(this, { delimiter, matchHeader, width: headerRow.cellCount });
    this.fileColumns = headers.map((text, index) =>
      this.#describeColumn(index, text || `Column ${index + 1}`, units[index]),
    );
  }

  #describeColumn(index, name, unit = "") {
    const addsUnit =
      _.difference(splitWords(unit), splitWords(name)).length > 0;
    const header = addsUnit ? `${name} ${unit}` : name;
    const getCell = (cells) => cells[index];
    const cells = _(this.rows)
      .map((row) => getCell(row.cells))
      .compact()
      .take(INSPECTED_CELL_COUNT);
    const texts = cells.map(getCellText).map(truncateText).uniq().value();
    const samples = texts.slice(0, SHOWN_SAMPLE_COUNT);
    const [key, words] = [normalizeHeader(header), splitWords(header)];
    return { index, header, key, words, texts, samples, getCell };
  }

  dropRows(notice, isDropped) {
    const [dropped, kept] = _.partition(this.rows, isDropped);
    if (dropped.length > 0) this.notices.push([notice, dropped.length]);
    this.rows = kept;
  }
}
