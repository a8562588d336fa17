import { isDeepStrictEqual } from "node:util";
import { STORED_KINDS, SYNCED_KINDS } from "@drumside/domain/records/kinds.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { selectRecords } from "../../../server/records/selectRecords.js";
import { RESERVED_NUMBER_COUNT } from "../ServerCluster.js";
import { findShelfDifference } from "./findShelfDifference.js";
import { findRecordInconsistency } from "./recordInvariants.js";

const NUMBERED_KINDS = [
  { kind: "orders", counterName: "orders", offset: 1000 },
  { kind: "roastedStock", counterName: "batches", offset: 0 },
];

export async function selectServerRecords({ db, tables }, roasteryId) {
  const records = new RecordSet();
  for (const kind of STORED_KINDS) {
    const list = await selectRecords(db, tables[kind], roasteryId);
    records.applyDelta({ records: { [kind]: list } });
  }
  return records;
}

/** The database holds one roastery. `receipts` are the accepted ones, by seq. */
export async function selectServerState(database, roasteryId) {
  const { db } = database;
  const { seq } = await db
    .selectFrom("changeCounters")
    .select("seq")
    .executeTakeFirstOrThrow();
  const receipts = await db
    .selectFrom("receipts")
    .select(["clientId", "seq", "body"])
    .where("status", "=", 200)
    .orderBy("seq")
    .execute();
  return {
    seq,
    receipts,
    records: await selectServerRecords(database, roasteryId),
  };
}

/** Describes the first difference between `list` and that kind in `expected`. */
export function findDifference(kind, list, expected) {
  const record = list.find(
    (item) => !isDeepStrictEqual(item, expected.get(kind, item.id)),
  );
  if (record) {
    const expectedJson = JSON.stringify(expected.get(kind, record.id));
    return `${kind} holds ${JSON.stringify(record)}, expected ${expectedJson}`;
  }
  const expectedCount = expected.list(kind).length;
  return list.length === expectedCount
    ? undefined
    : `${kind} holds ${list.length} records, expected ${expectedCount}`;
}

/** Only the numbers that a restore reserved can stay unused. */
function findNumberGap({ kind, offset }, records, backupCount) {
  const counts = records
    .list(kind)
    // A changed order keeps its number, with a suffix.
    .filter(({ revision = 1 }) => revision === 1)
    .map(({ number }) => Number(number.match(/\d+/)[0]) - offset)
    .filter(
      (count) =>
        count <= backupCount || count > backupCount + RESERVED_NUMBER_COUNT,
    )
    .map((count) =>
      count > backupCount ? count - RESERVED_NUMBER_COUNT : count,
    )
    .sort((left, right) => left - right);
  const misplaced = counts.find((count, index) => count !== index + 1);
  return (
    misplaced && `${kind} numbers have a gap or a duplicate at ${misplaced}`
  );
}

export function listServerInconsistencies({ records, receipts }, backupCounts) {
  // The tables must equal the responses, applied in seq order.
  const acknowledged = new RecordSet(records);
  for (const { body } of receipts) acknowledged.applyDelta(body);

  return [
    ...SYNCED_KINDS.flatMap((kind) => [
      findDifference(kind, records.list(kind), acknowledged),
      ...records
        .list(kind)
        .map((record) => findRecordInconsistency(kind, record, records)),
    ]),
    ...NUMBERED_KINDS.map((series) =>
      findNumberGap(series, records, backupCounts[series.counterName]),
    ),
    findShelfDifference(records),
  ].filter(Boolean);
}
