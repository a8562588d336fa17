import { RecordSet } from "./RecordSet.js";

/** A RecordSet of `records`, an object of arrays by kind. */
export function createRecordSet(records) {
  const recordSet = new RecordSet();
  recordSet.applyDelta({ records });
  return recordSet;
}
