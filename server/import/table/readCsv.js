import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import Papa from "papaparse";
import { unescapeFormula } from "../../csv/formatCsv.js";
import { normalizeText } from "../cells/cellText.js";
import { HEADER_SEARCH_ROWS, RowCollector } from "./RowCollector.js";

// With the space as part of the delimiter, a quote after it opens a quoted cell.
const DELIMITERS = ["\t", ";", ",", "|", "; ", ", "];

function decodeText(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      "unreadable_file",
      "This file is not UTF-8 text. In your spreadsheet choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.",
    );
  }
}

/** Higher for more equally wide leading rows, and then for a greater width. */
function scoreDelimiter(text, delimiter) {
  const options = { delimiter, preview: HEADER_SEARCH_ROWS, fastMode: false };
  const rows = Papa.parse(text, options).data.filter((row) => row.length > 1);
  const groups = [...groupBy(rows, (row) => row.length)];
  return Math.max(
    0,
    ...groups.map(([width, group]) => group.length - 1 / width),
  );
}

// Papa's own detection is misled by title rows and by decimal commas.
function detectDelimiter(text) {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(text, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Returns the `{rows, delimiter}` of a CSV file. */
export function readCsv(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, "\n");
  const delimiter = detectDelimiter(text);
  const collector = new RowCollector();
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text before the row limit can stop it.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new Refusal(
          "unreadable_file",
          `Row ${rowNumber} has a stray quotation mark. Remove it, or save the file again from your spreadsheet.`,
        );
      }
      const cells = data.map((cell) => normalizeText(unescapeFormula(cell)));
      collector.addRow(rowNumber, cells);
    },
  });
  return { rows: collector.rows, delimiter: delimiter[0] };
}
