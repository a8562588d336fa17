import { randomUUID } from "node:crypto";
import { createApi } from "../../api/createApi.js";
import { createSession } from "../../server/auth/sessions.js";
import { createWorkspaceStore } from "../../store/workspaceStore.js";
import { openSyncEngine } from "../../sync/openSyncEngine.js";
import { waitUntil } from "../support/waitUntil.js";
import { auditDiscards } from "./checks/discards.js";
import { FaultySocket } from "./faults/FaultySocket.js";

const WAIT_TIMEOUT_MS = 120_000;

const listStoredChanges = ({ entries }) =>
  [...entries]
    .filter(([key]) => key.includes(":queue:"))
    .map(([, text]) => JSON.parse(text).value);

/** The app's real api, sync engine and store, for one user on one device. */
export class SimulatedApp {
  #isRunning = false;
  #isSignedIn = false;

  constructor(device, user) {
    Object.assign(this, { device, user });
  }

  /** Launches the app if it is closed, and signs in if its session has ended. */
  async ensureRunning() {
    if (!this.#isSignedIn) {
      await this.close();
      this.tokens = await this.device.simulation.cluster.useDatabase(({ db }) =>
        createSession(db, this.user),
      );
      this.#isSignedIn = true;
    }
    if (!this.#isRunning) await this.#launch();
  }

  close() {
    this.#isRunning = false;
    return this.engine?.close();
  }

  waitUntilIdle() {
    return waitUntil(() => !this.engine.getStatus().isSyncing, WAIT_TIMEOUT_MS);
  }

  waitForRecords() {
    return waitUntil(async () => {
      await this.ensureRunning();
      return this.engine.getStatus().hasRecords;
    }, WAIT_TIMEOUT_MS);
  }

  /** The failed changes and those that wait for them. */
  listStalledChanges() {
    const failed = this.engine
      .listOpenChanges()
      .filter(({ state }) => state === "failed");
    return [...new Set([...failed, ...this.engine.listDependants(failed)])];
  }

  async #launch() {
    const { network, storage, clock, simulation } = this.device;
    const { id: userId, roasteryId } = this.user;
    const identity = { apiUrl: network.url, roasteryId, userId };
    const isCurrent = () => this.#isRunning && this.api === api;
    const api = createApi({
      apiUrl: network.url,
      WebSocket: FaultySocket.bind(null, network),
      session: {
        tokens: this.tokens,
        onTokensRefreshed: (tokens) => {
          if (isCurrent()) this.tokens = tokens;
        },
        onEnded: () => {
          if (isCurrent()) this.#isSignedIn = false;
        },
      },
    });
    const engine = await openSyncEngine({
      identity,
      api,
      storage,
      clock,
      createId: randomUUID,
    });
    const store = createWorkspaceStore({
      identity,
      engine: auditDiscards(engine, simulation),
      api,
    });
    Object.assign(this, { api, engine, store });
    this.#isRunning = true;
    // A closing engine has no listeners, and can still resend a change and settle it.
    simulation.ledger.recordResends(listStoredChanges(storage));
    engine.subscribe(() =>
      simulation.ledger.recordResends(engine.listOpenChanges()),
    );
    simulation.screenMonitor.watchApp(this);
    engine.synchronize();
  }
}
