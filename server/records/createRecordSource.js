import { createBatchedSelect } from "../database/batchedStatements.js";
import { RecordSource } from "./RecordSource.js";
import { buildSelectByKey, buildSelectRanges } from "./selectRecords.js";

/**
 * A RecordSource on one roastery's rows. `db` may be a transaction, and
 * `selectRows` a batch to share with other queries.
 */
export function createRecordSource(database, roasteryId) {
  const { db, tables, selectRows = createBatchedSelect(db) } = database;
  return new RecordSource(
    (kind, keyName, keys) =>
      selectRows(buildSelectByKey(tables[kind], roasteryId, keyName, keys)),
    async (kind, keyName, ranges, limit) => {
      const rows = await selectRows(
        buildSelectRanges(tables[kind], roasteryId, keyName, { ranges, limit }),
      );
      return rows.map(({ records }) => records);
    },
  );
}
