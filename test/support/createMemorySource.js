import { RecordSource } from "../../server/records/RecordSource.js";

/** A RecordSource on a RecordSet, in place of the database. */
export function createMemorySource(records) {
  return new RecordSource(
    async (kind, keyName, keys) =>
      keys.flatMap((key) => records.findBy(kind, keyName, key)),
    async (kind, keyName, ranges, limit) =>
      ranges.map((range) =>
        [...records.iterateRange(kind, keyName, range)].slice(0, limit),
      ),
  );
}
