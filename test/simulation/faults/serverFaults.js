import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

const MAX_WRITE_DURATION_MS = 30;

/** Resolves to the index of a server that has just been sent a write. */
async function waitForWrite({ cluster, random }, workload) {
  const [index] = await Promise.race([
    once(cluster, "write"),
    workload.then(() => [0]),
  ]);
  await sleep(random.drawInteger(0, MAX_WRITE_DURATION_MS));
  return index;
}

/** Each runs beside `workload`, the promise of one round of the devices' work. */
export const SERVER_FAULTS = {
  async serverKilled(simulation, workload) {
    const index = await waitForWrite(simulation, workload);
    await simulation.cluster.killAndRestartServer(index);
  },

  async databaseConnectionsCut(simulation, workload) {
    await waitForWrite(simulation, workload);
    await simulation.cluster.cutServerConnections();
  },

  databaseBackedUp: ({ cluster }) => cluster.createBackup(),

  async databaseRestored({ cluster, screenMonitor }) {
    screenMonitor.ignoreSeqRange(await cluster.restoreBackup());
  },
};

/** One entry for each round: a key of SERVER_FAULTS, or null for no fault. */
export function planServerFaults(random) {
  return [
    ...random.shuffleItems(["databaseConnectionsCut", "databaseBackedUp"]),
    null,
    "databaseRestored",
    ...random.shuffleItems(["serverKilled", "databaseConnectionsCut", null]),
    ...random.shuffleItems(["serverKilled", "databaseConnectionsCut", null]),
  ];
}
