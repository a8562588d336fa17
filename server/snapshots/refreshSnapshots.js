import { SCHEMA_VERSION } from "@drumside/domain/records/kinds.js";
import { sql } from "kysely";
import { storeSnapshot } from "./storeSnapshot.js";

/** A first sync pulls the changes since the snapshot, so they are kept this few. */
export const SNAPSHOT_INTERVAL_CHANGES = 500;

const REFRESH_INTERVAL_MS = 60_000;

// Snapshots take turns with the roasteries' own heavy reads.
const QUEUE_KEY = "snapshots";

export async function listStaleRoasteryIds(db) {
  const { rows } = await sql`
    select roastery_id from change_counters counter
    where seq >= ${SNAPSHOT_INTERVAL_CHANGES} + (
      select coalesce(max(seq), 0) from snapshots
      where roastery_id = counter.roastery_id and schema_version = ${SCHEMA_VERSION}
    )
  `.execute(db);
  return rows.map(({ roasteryId }) => roasteryId);
}

/** Stores the snapshots that are due, one at a time, until `app` closes. */
export function addSnapshotRefresh(app, database) {
  const logFailure = (error) =>
    app.log.warn({ err: error }, "Snapshot refresh failed");
  let timer;
  let isClosed = false;

  async function storeStaleSnapshots() {
    for (const roasteryId of await listStaleRoasteryIds(database.db)) {
      if (isClosed) return;
      await database
        .runHeavyRead(QUEUE_KEY, (heavy) => storeSnapshot(heavy, roasteryId))
        .catch(logFailure);
    }
  }

  function scheduleRefresh() {
    if (isClosed) return;
    timer = setTimeout(
      () => storeStaleSnapshots().catch(logFailure).then(scheduleRefresh),
      REFRESH_INTERVAL_MS,
    );
  }

  scheduleRefresh();
  app.addHook("onClose", async () => {
    isClosed = true;
    clearTimeout(timer);
  });
}
