import { setTimeout as sleep } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import { createFairQueue } from "../database/createFairQueue.js";

// Parts are quick to read, so they do not wait behind reports.
const READ_LIMITS = { concurrency: 1, maxWaitMs: 45_000 };

// Sending a part holds the event loop for a millisecond or two. This leaves most
// of it to writes, and still sends about 70 MB a second.
const PART_INTERVAL_MS = 3;

// A team that signs in together shares the reads of its parts.
const CACHE_LIMITS = { maxSize: 32_000_000, ttl: 60_000, ttlAutopurge: true };

async function selectPart(db, { roasteryId, id, position }) {
  const part = await db
    .selectFrom("snapshotParts")
    .innerJoin("snapshots", "snapshots.id", "snapshotId")
    .select("gzippedJson")
    .where("roasteryId", "=", roasteryId)
    .where("snapshotId", "=", id)
    .where("position", "=", position)
    .executeTakeFirst();
  return part?.gzippedJson;
}

/** Returns `readPart({roasteryId, id, position})`: its gzipped JSON, or undefined. */
export function createPartReader({ db }) {
  const runInTurn = createFairQueue(READ_LIMITS);
  const cache = new LRUCache({
    ...CACHE_LIMITS,
    sizeCalculation: ({ length }) => length,
  });

  async function readPart(part) {
    const key = `${part.roasteryId}/${part.id}/${part.position}`;
    const gzippedJson = cache.get(key) ?? (await selectPart(db, part));
    if (gzippedJson) cache.set(key, gzippedJson);
    return gzippedJson;
  }

  return (part) =>
    runInTurn(part.roasteryId, async () => {
      await sleep(PART_INTERVAL_MS);
      return readPart(part);
    });
}
