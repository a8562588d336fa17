import { Refusal } from "../changes/Refusal.js";

const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 80 * MEGABYTE;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 200;

const SPLIT_ADVICE = "Split it, and import the parts one by one.";

const LIMIT_MESSAGES = {
  bytes: `The file is larger than ${MAX_IMPORT_BYTES / MEGABYTE} MB. ${SPLIT_ADVICE}`,
  unpackedBytes: `The workbook unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Save the sheet as CSV UTF-8.`,
  rows: `The file has more than ${MAX_IMPORT_ROWS.toLocaleString("en-US")} rows. ${SPLIT_ADVICE}`,
  columns: `The file has more than ${MAX_IMPORT_COLUMNS} columns. Remove those that you do not need.`,
};

/** `limitName` is "bytes", "unpackedBytes", "rows" or "columns". */
export function createLimitRefusal(limitName) {
  return new Refusal("too_large", LIMIT_MESSAGES[limitName], { status: 413 });
}

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) throw createLimitRefusal("bytes");
}
