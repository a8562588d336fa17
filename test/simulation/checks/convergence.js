import { setTimeout as sleep } from "node:timers/promises";
import { SYNCED_KINDS } from "@drumside/domain/records/kinds.js";
import { findDifference, selectServerRecords } from "./serverState.js";

const CONVERGENCE_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 250;

function findDivergence(app, serverRecords) {
  const { tables, openChanges, status } = app.store.getState();
  const unsentCount = openChanges.length - app.listStalledChanges().length;
  if (unsentCount > 0) return `${unsentCount} changes are still queued`;
  if (status.error) return `sync fails with "${status.error.message}"`;
  const cachedRecords = app.engine.getRecords().base;
  return SYNCED_KINDS.flatMap((kind) => {
    const shown = tables[kind]?.list ?? cachedRecords.list(kind);
    const difference = findDifference(kind, shown, serverRecords);
    if (!difference) return [];
    const isInCache = findDifference(
      kind,
      cachedRecords.list(kind),
      serverRecords,
    );
    return `${difference} (${isInCache ? "in the cache" : "only in the store"})`;
  }).join("; ");
}

/**
 * Waits for the apps to reach the server's records on their own timers.
 * Resolves to a description of each one that has not done so by the timeout.
 */
export async function waitForConvergence(apps, cluster, roasteryId) {
  const deadline = performance.now() + CONVERGENCE_TIMEOUT_MS;
  let divergences;
  do {
    for (const app of apps) await app.ensureRunning();
    await sleep(POLL_INTERVAL_MS);
    for (const app of apps) await app.waitUntilIdle();
    const serverRecords = await cluster.useDatabase((database) =>
      selectServerRecords(database, roasteryId),
    );
    divergences = apps.flatMap((app) => {
      const divergence = findDivergence(app, serverRecords);
      return divergence ? `${app.user.name}: ${divergence}` : [];
    });
  } while (divergences.length > 0 && performance.now() < deadline);
  return divergences;
}
