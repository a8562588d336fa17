import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { FaultyStorage } from "../support/FaultyStorage.js";
import { DEVICE_FAULTS } from "./faults/deviceFaults.js";
import { FaultyNetwork } from "./faults/FaultyNetwork.js";
import { SimulatedApp } from "./SimulatedApp.js";
import { runUserAction } from "./workload/userActions.js";

// Backoff, polling and the socket's silence timeout all run this much faster.
const TIMER_SPEEDUP = 40;
const FAULT_PROBABILITY = 0.25;
// Events and responses can arrive in the middle of a slow write.
const SLOW_WRITE_PROBABILITY = 0.2;
const MAX_BURST_COUNT = 200;

/** A phone that two users share. `app` belongs to the one who is signed in. */
export class SimulatedDevice {
  savedCount = 0;
  clockErrorMs = 0;
  clock = {
    now: () => Date.now() + this.clockErrorMs,
    setTimeout: (callback, delayMs) =>
      setTimeout(callback, delayMs / TIMER_SPEEDUP),
    clearTimeout,
  };
  #upcomingFaults = [];

  constructor(simulation, { index, users }) {
    this.simulation = simulation;
    this.random = simulation.random.forkStream(`device ${index}`);
    this.network = new FaultyNetwork(
      simulation,
      this.random.forkStream("network"),
    );
    const diskRandom = this.random.forkStream("disk");
    this.storage = new FaultyStorage(
      index % 2 === 0 ? "android" : "ios",
      () =>
        diskRandom.drawBoolean(SLOW_WRITE_PROBABILITY) && yieldToEventLoop(),
    );
    this.apps = users.map((user) => new SimulatedApp(this, user));
    [this.app] = this.apps;
  }

  /** Runs bursts of actions until `savedCount` reaches `targetCount`. */
  async runUntilSaved(targetCount) {
    // A longer run has longer bursts, and so larger batches and backlogs.
    const maxBurstSize = targetCount - this.savedCount;
    let burstsLeft = MAX_BURST_COUNT;
    while (this.savedCount < targetCount) {
      if (burstsLeft-- === 0) throw new Error("The device saves no changes");
      await this.app.waitForRecords();
      const runActions = () => this.#runActions(maxBurstSize);
      if (this.random.drawBoolean(FAULT_PROBABILITY)) {
        await DEVICE_FAULTS[this.#takeFaultName()](this, runActions);
      } else {
        await runActions();
        await this.app.waitUntilIdle();
      }
    }
  }

  async close() {
    await Promise.all(this.apps.map((app) => app.close()));
    this.network.close();
  }

  #takeFaultName() {
    if (this.#upcomingFaults.length === 0) {
      this.#upcomingFaults = this.random.shuffleItems(
        Object.keys(DEVICE_FAULTS),
      );
    }
    const name = this.#upcomingFaults.pop();
    this.simulation.faultCounts.increment(name);
    return name;
  }

  async #runActions(maxBurstSize) {
    const actionCount = this.random.drawInteger(1, maxBurstSize);
    for (
      let index = 0;
      index < actionCount && !this.storage.isKilled;
      index++
    ) {
      await this.app.ensureRunning();
      if (this.app.engine.getStatus().hasRecords) await runUserAction(this);
    }
  }
}
