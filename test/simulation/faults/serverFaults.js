import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { storeSnapshot } from "../../../server/snapshots/storeSnapshot.js";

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

  async snapshotStored(simulation, workload) {
    const { roasteryId } = simulation.devices[0].app.user;
    await waitForWrite(simulation, workload);
    await simulation.cluster.useDatabase((database) =>
      storeSnapshot(database, roasteryId),
    );
  },

  databaseBackedUp: ({ cluster }) => cluster.createBackup(),

  async databaseRestored({ cluster, screenMonitor }) {
    screenMonitor.ignoreSeqRange(await cluster.restoreBackup());
  },
};

/** One entry for each round: a key of SERVER_FAULTS. */
export function planServerFaults(random) {
  return [
    ...random.shuffleItems(["databaseConnectionsCut", "databaseBackedUp"]),
    "snapshotStored",
    "databaseRestored",
    ...random.shuffleItems([
      "serverKilled",
      "databaseConnectionsCut",
      "snapshotStored",
    ]),
    ...random.shuffleItems([
      "serverKilled",
      "databaseConnectionsCut",
      "snapshotStored",
    ]),
  ];
}
