import { isUtf8 } from "node:buffer";
import _ from "lodash";
import Papa from "papaparse";
import { unescapeFormula } from "../../csv/formatCsv.js";
import { normalizeText, truncateText } from "../cells/cellText.js";
import { throwRefusal } from "../refusals.js";
import { addRow, HEADER_SEARCH_ROWS } from "./addRow.js";
import ENCODINGS from "./encodings.json" with { type: "json" };

// With the space as part of the delimiter, a quote after it opens a quoted cell.
const DELIMITERS = ["\t", ";", ",", "|", "; ", ", "];

// Fast mode splits the whole text before the row limit can stop it.
const PARSER_OPTIONS = { newline: "\n", fastMode: false };

// Without `stream`, Node 20 decodes windows-1252 as ISO 8859-1, which has no "€".
const decodeText = (bytes, encoding) =>
  new TextDecoder(encoding).decode(bytes, { stream: true });

/** Each option shows the first text that the encodings read differently. */
function chooseEncoding(bytes, questions) {
  if (isUtf8(bytes) && !questions.findAnswer("encoding")) return "utf-8";
  const offset = bytes.findIndex((byte) => byte > 0x7f);
  const start = bytes.lastIndexOf("\n", offset) + 1;
  const sample = bytes.subarray(Math.max(start, offset - 12), offset + 24);
  const decodeLine = (encoding) => decodeText(sample, encoding).split("\n")[0];
  const options = _.mapValues(
    ENCODINGS,
    (name, encoding) => `${name}: ${truncateText(decodeLine(encoding))}`,
  );
  return questions.ask("encoding", {}, { options });
}

/**
 * Higher for more equally wide leading rows, and then for a greater width. Papa's
 * own detection is misled by title rows and by decimal commas.
 */
function scoreDelimiter(text, delimiter) {
  const options = { ...PARSER_OPTIONS, delimiter, preview: HEADER_SEARCH_ROWS };
  const rows = Papa.parse(text, options).data.filter((row) => row.length > 1);
  const counts = _.countBy(rows, "length");
  return Math.max(0, ..._.map(counts, (count, width) => count - 1 / width));
}

/** Returns the `{rows, delimiter}` of a CSV file, or null while its encoding is open. */
export function readCsv({ bytes, questions }) {
  const encoding = chooseEncoding(bytes, questions);
  if (!encoding) return null;
  const text = decodeText(bytes, encoding).replace(/\r\n?/g, "\n");
  const delimiter = _.maxBy(DELIMITERS, (item) => scoreDelimiter(text, item));
  const rows = [];
  let rowNumber = 0;
  function step({ data, errors }) {
    rowNumber += 1;
    if (errors.length > 0) {
      const message = `Row ${rowNumber} has a stray quotation mark. Remove it, or save the file again from your spreadsheet.`;
      throwRefusal(message, "unreadable_file");
    }
    addRow(rows, rowNumber, data.map(unescapeFormula).map(normalizeText));
  }
  Papa.parse(text, { ...PARSER_OPTIONS, delimiter, step });
  return { rows, delimiter: delimiter[0] };
}
