import { DAY_MS } from "@drumside/domain/values/dates.js";
import { hashSecret } from "../../../server/auth/secrets.js";
import { buildUserSessionsDelete } from "../../../server/auth/sessions.js";
import { MANIFEST_KEY } from "../../../sync/storage/CacheStorage.js";

const YEAR_MS = 365 * DAY_MS;
const CLOCK_ERRORS_MS = [-56 * YEAR_MS, -DAY_MS, 0, 90_000, 300 * YEAR_MS];

async function runInNetworkMode(mode, device, runActions) {
  device.network.mode = mode;
  await runActions();
  device.network.mode = "online";
  // NetInfo does not always report the change.
  if (device.random.drawBoolean()) device.app.engine.reconnect();
}

/** Each surrounds `runActions()`, a burst of the user's actions, with a fault. */
export const DEVICE_FAULTS = {
  offline: (device, runActions) =>
    runInNetworkMode("offline", device, runActions),

  wifiLoginPage: (device, runActions) =>
    runInNetworkMode("loginPage", device, runActions),

  async appKilled(device, runActions) {
    const { storage, random, app } = device;
    storage.scheduleKill(random.drawInteger(0, 25), () => app.close());
    await runActions();
    await app.waitUntilIdle();
    await app.close();
    storage.cancelKill();
    // Offline, the screens show whatever the interrupted write left behind.
    await runInNetworkMode("offline", device, runActions);
  },

  async storageFull({ storage, random, app }, runActions) {
    storage.freeLength = random.drawInteger(0, 3000);
    await runActions();
    await app.waitUntilIdle();
    storage.freeLength = Infinity;
  },

  async cacheDamaged({ storage, random, app }, runActions) {
    await runActions();
    await app.close();
    const keys = [...storage.entries.keys()].filter((key) =>
      key.includes(`${app.user.id}:records:`),
    );
    if (keys.length > 0) storage.entries.set(random.pickItem(keys), "{");
  },

  async cacheLost({ storage, app }, runActions) {
    await runActions();
    await app.close();
    for (const key of storage.entries.keys()) {
      if (key.endsWith(`${app.user.id}:${MANIFEST_KEY}`)) {
        storage.entries.delete(key);
      }
    }
  },

  async clockWrong(device, runActions) {
    device.clockErrorMs = device.random.pickItem(CLOCK_ERRORS_MS);
    await runActions();
  },

  async tokenExpired({ simulation, app }, runActions) {
    await simulation.cluster.useDatabase(({ db }) =>
      db
        .updateTable("sessionTokens")
        .set({ expiresAt: new Date(0) })
        .where("tokenHash", "=", hashSecret(app.tokens.token))
        .execute(),
    );
    await runActions();
  },

  async sessionRevoked({ simulation, app }, runActions) {
    await simulation.cluster.useDatabase(({ db }) =>
      buildUserSessionsDelete(app.user).execute(db),
    );
    await runActions();
  },

  async userChanged(device, runActions) {
    await runInNetworkMode("offline", device, runActions);
    await device.app.close();
    device.app = device.apps.find((app) => app !== device.app);
  },
};
