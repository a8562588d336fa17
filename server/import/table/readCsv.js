import { isUtf8 } from "node:buffer";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import Papa from "papaparse";
import { unescapeFormula } from "../../csv/formatCsv.js";
import { normalizeText, truncateText } from "../cells/cellText.js";
import { HEADER_SEARCH_ROWS, RowCollector } from "./RowCollector.js";

// With the space as part of the delimiter, a quote after it opens a quoted cell.
const DELIMITERS = ["\t", ";", ",", "|", "; ", ", "];

const ENCODINGS = {
  "utf-8": "UTF-8",
  "windows-1252": "Western European",
  "windows-1250": "Central European",
  "windows-1251": "Cyrillic",
  "windows-1253": "Greek",
  "windows-1254": "Turkish",
  macintosh: "Older Mac",
  "utf-16le": "Unicode text",
  shift_jis: "Japanese",
  gbk: "Chinese",
  "euc-kr": "Korean",
};

// Without `stream`, Node 20 decodes windows-1252 as ISO 8859-1, which has no "€".
const decodeText = (bytes, encoding) =>
  new TextDecoder(encoding).decode(bytes, { stream: true });

/** Each option shows the first text that the encodings read differently. */
function listEncodings(bytes) {
  const offset = bytes.findIndex((byte) => byte > 0x7f);
  const start = bytes.lastIndexOf("\n", offset) + 1;
  const sample = bytes.subarray(Math.max(start, offset - 12), offset + 24);
  return Object.entries(ENCODINGS).map(([value, name]) => ({
    value,
    label: `${name}: ${truncateText(decodeText(sample, value).split("\n")[0])}`,
  }));
}

function chooseEncoding(bytes, questions) {
  if (isUtf8(bytes) && !questions.findAnswer("encoding")) return "utf-8";
  return questions.ask("encoding", () => ({
    message: "This file is not UTF-8 text. Which of these reads right?",
    options: listEncodings(bytes),
  }));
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

/** Returns the `{rows, delimiter}` of a CSV file, or null while its encoding is open. */
export function readCsv({ bytes, questions }) {
  const encoding = chooseEncoding(bytes, questions);
  if (!encoding) return null;
  const text = decodeText(bytes, encoding).replace(/\r\n?/g, "\n");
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
