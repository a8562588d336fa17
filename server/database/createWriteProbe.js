import { sql } from "kysely";

const PROBE_INTERVAL_MS = 5000;

// A new table needs a new file. An update could succeed on a full disk, inside
// pages that are already allocated.
const WRITE_PROBE = sql`create temp table write_probe on commit drop as select 1`;

/**
 * Returns `assertWritable()`, which rejects while the database cannot store
 * anything. Callers share one probe, and its success for PROBE_INTERVAL_MS.
 */
export function createWriteProbe(db) {
  let activeProbe = null;
  let validUntilMs = 0;

  async function runProbe() {
    await WRITE_PROBE.execute(db);
    validUntilMs = performance.now() + PROBE_INTERVAL_MS;
  }

  return async function assertWritable() {
    if (performance.now() < validUntilMs) return;
    activeProbe ??= runProbe().finally(() => {
      activeProbe = null;
    });
    await activeProbe;
  };
}
