import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import {
  SCHEMA_VERSION,
  SYNCED_KINDS,
} from "@drumside/domain/records/kinds.js";
import {
  getActivityKey,
  getCurrentCutoff,
  getRetentionCutoff,
  isRetained,
} from "@drumside/domain/records/retention.js";
import { sql } from "kysely";
import { selectChangedRows } from "../sync/selectChangedRows.js";
import { PartWriter } from "./PartWriter.js";

// The records of a block share their values, and a block is never split.
const BLOCK_SIZE = 500;

// A device may still be downloading the one before the latest.
const KEPT_SNAPSHOT_COUNT = 2;

async function* readBlocks({ db, tables }, { roasteryId, seq }, kind) {
  const query = { roasteryId, fromSeq: null, toSeq: seq, pageSize: BLOCK_SIZE };
  let position;
  do {
    const page = await selectChangedRows(db, tables[kind], {
      ...query,
      position,
    });
    yield page.jsonTexts.map((text) => JSON.parse(text));
    position = page.nextPosition;
  } while (position);
}

async function buildParts(database, head) {
  const retentionCutoff = getRetentionCutoff(Date.now());
  const currentCutoff = getCurrentCutoff(Date.now());
  const current = new PartWriter();
  const history = new PartWriter();
  for (const kind of SYNCED_KINDS) {
    const isCurrent = (record) => getActivityKey(kind, record) >= currentCutoff;
    const isHistory = (record) =>
      !isCurrent(record) && isRetained(kind, record, retentionCutoff);
    for await (const records of readBlocks(database, head, kind)) {
      current.addRecords(kind, records.filter(isCurrent));
      history.addRecords(kind, records.filter(isHistory));
    }
  }
  return [current.parts, history.parts];
}

// Not Brotli: Android's HTTP client only decodes gzip.
function compressPart(id, position, blockTexts) {
  const json = `{"id":"${id}","position":${position},"blocks":[${blockTexts.join(",")}]}`;
  return promisify(gzip)(json);
}

async function insertSnapshot(db, head, [currentParts, historyParts]) {
  const id = randomUUID();
  const parts = [...currentParts, ...historyParts];
  const inserted = await db
    .insertInto("snapshots")
    .values({
      ...head,
      id,
      schemaVersion: SCHEMA_VERSION,
      currentPartCount: currentParts.length,
      partCount: parts.length,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) return;
  for (const [position, blockTexts] of parts.entries()) {
    const gzippedJson = await compressPart(id, position, blockTexts);
    await db
      .insertInto("snapshotParts")
      .values({ snapshotId: id, position, gzippedJson })
      .execute();
  }
}

function deleteOldSnapshots(db, roasteryId) {
  const oldIds = db
    .selectFrom("snapshots")
    .select("id")
    .where("roasteryId", "=", roasteryId)
    .orderBy("seq", "desc")
    .offset(KEPT_SNAPSHOT_COUNT);
  return db.deleteFrom("snapshots").where("id", "in", oldIds).execute();
}

/**
 * Stores the roastery's records as of its latest commit, while writes go on.
 * Resolves to false if another process is storing them already.
 */
export function storeSnapshot(database, roasteryId) {
  return database.db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (db) => {
      const { isLocked } = await db
        .selectNoFrom(
          sql`pg_try_advisory_xact_lock(hashtext(${roasteryId}))`.as(
            "isLocked",
          ),
        )
        .executeTakeFirst();
      if (!isLocked) return false;
      const head = await db
        .selectFrom("changeCounters")
        .select(["roasteryId", "seq", "commitId"])
        .where("roasteryId", "=", roasteryId)
        .executeTakeFirst();
      const parts = await buildParts({ ...database, db }, head);
      await insertSnapshot(db, head, parts);
      await deleteOldSnapshots(db, roasteryId);
      return true;
    });
}
