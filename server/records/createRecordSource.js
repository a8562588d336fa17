import { RecordSource } from "./RecordSource.js";
import { selectRecordsByKey } from "./selectRecords.js";

/** A RecordSource on one roastery's rows. `db` may be a transaction. */
export function createRecordSource({ db, tables }, roasteryId) {
  return new RecordSource((kind, keyName, keys) =>
    selectRecordsByKey(db, tables[kind], roasteryId, keyName, keys),
  );
}
