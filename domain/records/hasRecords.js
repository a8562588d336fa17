import { MAX, NIL } from "uuid";

const EVERY_ID = { from: NIL, before: MAX };

/** Loads what `hasRecords` reads. */
export const readFirstRecord = (source, kind) =>
  source.loadRange(kind, "id", EVERY_ID).next();

export const hasRecords = (records, kind) =>
  !records.iterateRange(kind, "id", EVERY_ID).next().done;
