import { parseBagCode } from "./bagCode.js";

// ISO/IEC 15424: a reader may put "]C1" or the like before the data.
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z][0-9A-Za-z]/;
const LABEL_CODE = /^rc:(lot|order|cust|batch):([^]+)$/i;

/** The text of a record's QR code. `type` is "lot", "order", "cust" or "batch". */
export const formatLabelCode = (type, code) => `rc:${type}:${code}`;

/**
 * Returns `{type, code}` of scanned or typed text. A plain code has type null. A
 * bag's label is the code of its batch, and adds the `bag` of `parseBagCode`.
 */
export function parseScannedText(text) {
  const data = text.trim().replace(SYMBOLOGY_IDENTIFIER, "").trim();
  const bag = parseBagCode(data);
  if (bag) return { type: "batch", code: bag.batchNumber, bag };
  const match = data.match(LABEL_CODE);
  return match
    ? { type: match[1].toLowerCase(), code: match[2].trim() }
    : { type: null, code: data };
}
