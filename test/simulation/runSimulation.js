import { storeSnapshot } from "../../server/snapshots/storeSnapshot.js";
import { createTestRoastery } from "../support/testRoastery.js";
import { auditLedger } from "./checks/auditLedger.js";
import { ChangeLedger } from "./checks/ChangeLedger.js";
import { waitForConvergence } from "./checks/convergence.js";
import { listInvoiceInconsistencies } from "./checks/invoiceInvariants.js";
import { ScreenMonitor } from "./checks/ScreenMonitor.js";
import {
  listServerInconsistencies,
  selectServerState,
} from "./checks/serverState.js";
import { TimeMonitor } from "./checks/TimeMonitor.js";
import { createRandom } from "./createRandom.js";
import { planServerFaults, SERVER_FAULTS } from "./faults/serverFaults.js";
import { ServerCluster } from "./ServerCluster.js";
import { SimulatedDevice } from "./SimulatedDevice.js";
import { Tally } from "./Tally.js";
import { addHistory } from "./workload/addHistory.js";
import { assertEveryCommandHasGenerator } from "./workload/generateChange.js";
import { prepareInvoicing } from "./workload/invoicingGenerators.js";

const DEVICE_COUNT = 8;

function createSimulation(seed) {
  const violations = {
    lost: [],
    doubled: [],
    diverged: [],
    miscounted: [],
    mistimed: [],
    inconsistent: [],
    defects: [],
  };
  return {
    random: createRandom(seed),
    cluster: new ServerCluster(),
    devices: [],
    ledger: new ChangeLedger(),
    screenMonitor: new ScreenMonitor(violations),
    timeMonitor: new TimeMonitor(violations),
    violations,
    faultCounts: new Tally(),
    outcomeCounts: new Tally(),
    appliedCounts: new Tally(),
  };
}

async function setUpRoastery(simulation, database) {
  const roastery = await createTestRoastery({ database });
  for (let index = 0; index < DEVICE_COUNT; index++) {
    const users = [
      await roastery.addUser("admin", `Admin on device ${index}`),
      await roastery.addUser("sales", `Staff on device ${index}`),
    ];
    const device = new SimulatedDevice(simulation, { index, users });
    simulation.devices.push(device);
    await device.network.start();
  }
  await addHistory(database, roastery);
  await roastery.addConfirmedOrder();
  await prepareInvoicing(roastery);
  const { seq } = await roastery.addLot();
  await storeSnapshot(database, roastery.id);
  return { roasteryId: roastery.id, initialSeq: seq };
}

/** Unlike Promise.all, leaves no task running when it rejects. */
async function awaitAll(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

async function runWorkload(simulation, changeCount) {
  const faultNames = planServerFaults(simulation.random);
  for (const [index, faultName] of faultNames.entries()) {
    const progress = (index + 1) / faultNames.length;
    const targetCount = Math.ceil((changeCount * progress) / DEVICE_COUNT);
    const workload = awaitAll(
      simulation.devices.map((device) => device.runUntilSaved(targetCount)),
    );
    simulation.faultCounts.increment(faultName);
    await awaitAll([workload, SERVER_FAULTS[faultName](simulation, workload)]);
  }
}

async function checkInvariants(simulation, { roasteryId, initialSeq }) {
  const { cluster, devices, violations, screenMonitor } = simulation;
  const apps = devices.flatMap((device) => device.apps);
  await Promise.all(devices.map(({ network }) => network.stopFaults()));

  violations.diverged = await waitForConvergence(apps, cluster, roasteryId);
  if (violations.diverged.length === 0) {
    // A relaunch shows whether storage is as complete as memory was.
    await Promise.all(apps.map((app) => app.close()));
    const divergences = await waitForConvergence(apps, cluster, roasteryId);
    violations.diverged = divergences.map(
      (text) => `after a relaunch, ${text}`,
    );
  }

  const server = await cluster.useDatabase((database) =>
    selectServerState(database, roasteryId),
  );
  const stalledChanges = apps.flatMap((app) => app.listStalledChanges());
  auditLedger(simulation, { server, initialSeq, stalledChanges });
  screenMonitor.checkPredictions(server.receipts);
  simulation.timeMonitor.checkServerTimes(server.records);
  violations.inconsistent = [
    ...listServerInconsistencies(server, cluster.backupCounts),
    ...listInvoiceInconsistencies(
      server.records,
      cluster.documentsBeforeRestore,
    ),
  ];
}

/**
 * Saves at least `changeCount` changes under faults and checks the invariants.
 * `seed` fixes each actor's random choices, but not the processes' timing.
 */
export async function runSimulation({ seed, changeCount }) {
  assertEveryCommandHasGenerator();
  const simulation = createSimulation(seed);
  const { cluster, devices, ledger, violations } = simulation;
  try {
    await cluster.start();
    const baseline = await cluster.useDatabase((database) =>
      setUpRoastery(simulation, database),
    );
    await runWorkload(simulation, changeCount);
    await checkInvariants(simulation, baseline);
  } catch (cause) {
    throw new Error(`The simulation with seed ${seed} threw`, { cause });
  } finally {
    await Promise.all(devices.map((device) => device.close()));
    await cluster.close();
  }
  const { faultCounts, outcomeCounts, appliedCounts } = simulation;
  const savedCount = ledger.entries.length;
  return { savedCount, violations, faultCounts, outcomeCounts, appliedCounts };
}
