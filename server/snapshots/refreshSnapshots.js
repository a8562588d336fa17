import { SCHEMA_VERSION } from "@drumside/domain/records/kinds.js";
import { sql } from "kysely";
import { isMemoryReserved, runInWorker } from "../heavyReads/runInWorker.js";

/** A first sync pulls the changes since the snapshot, so they are kept this few. */
export const SNAPSHOT_INTERVAL_CHANGES = 500;

const REFRESH_INTERVAL_MS = 60_000;

// Snapshots take turns with the roasteries' own heavy reads.
const QUEUE_KEY = "snapshots";

async function listStaleRoasteryIds(db) {
  const { rows } = await sql`
    select roastery_id from change_counters counter
    where seq >= ${SNAPSHOT_INTERVAL_CHANGES} + (
      select coalesce(max(seq), 0) from snapshots
      where roastery_id = counter.roastery_id and schema_version = ${SCHEMA_VERSION}
    )
  `.execute(db);
  return rows.map(({ roasteryId }) => roasteryId);
}

/** Stores the snapshots that are due, one at a time. `onError` gets each failure. */
export async function refreshSnapshots(database, { onError, signal }) {
  const { db, url, tables, timeoutMs, runHeavyRead } = database;
  const request = {
    name: "storeSnapshot",
    database: { url, tables, timeoutMs },
  };
  for (const roasteryId of await listStaleRoasteryIds(db)) {
    if (signal?.aborted || isMemoryReserved()) return;
    await runHeavyRead(QUEUE_KEY, () =>
      runInWorker({ ...request, roasteryId }),
    ).catch(onError);
  }
}

/** Refreshes snapshots periodically, until `app` closes. */
export function addSnapshotRefresh(app, database) {
  const controller = new AbortController();
  const { signal } = controller;
  const onError = (error) =>
    app.log.warn({ err: error }, "Snapshot refresh failed");

  function scheduleRefresh() {
    setTimeout(async () => {
      if (signal.aborted) return;
      await refreshSnapshots(database, { onError, signal }).catch(onError);
      scheduleRefresh();
    }, REFRESH_INTERVAL_MS).unref();
  }

  scheduleRefresh();
  app.addHook("onClose", async () => controller.abort());
}
