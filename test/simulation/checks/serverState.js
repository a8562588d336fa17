import { isDeepStrictEqual } from "node:util";
import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { selectRecords } from "../../../server/records/selectRecords.js";
import { findRecordInconsistency } from "./recordInvariants.js";

const FIRST_NUMBERS = { orders: 1001, roastedStock: 1 };

export async function selectServerRecords({ db, tables }, roasteryId) {
  const records = new RecordSet();
  for (const kind of RECORD_KINDS) {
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

function findNumberGap(kind, records) {
  const numbers = records
    .list(kind)
    .map(({ number }) => Number(number.match(/\d+/)[0]))
    .sort((left, right) => left - right);
  const misplaced = numbers.find(
    (number, index) => number !== FIRST_NUMBERS[kind] + index,
  );
  return (
    misplaced && `${kind} numbers have a gap or a duplicate at ${misplaced}`
  );
}

export function listServerInconsistencies({ records, receipts }) {
  // The tables must equal the responses, applied in seq order.
  const acknowledged = new RecordSet(records);
  for (const { body } of receipts) acknowledged.applyDelta(body);

  return [
    ...RECORD_KINDS.flatMap((kind) => [
      findDifference(kind, records.list(kind), acknowledged),
      ...records
        .list(kind)
        .map((record) => findRecordInconsistency(kind, record, records)),
    ]),
    ...Object.keys(FIRST_NUMBERS).map((kind) => findNumberGap(kind, records)),
  ].filter(Boolean);
}
