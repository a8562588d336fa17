import { randomUUID } from "node:crypto";
import WebSocket from "ws";
import { translateAxiosError } from "../../api/ApiError.js";
import { createApi } from "../../api/createApi.js";
import { createSession } from "../../server/auth/sessions.js";
import { openSyncEngine } from "../../sync/openSyncEngine.js";
import { createMemoryStorage } from "./memoryStorage.js";
import { waitUntil } from "./waitUntil.js";

export const createNetworkError = () => translateAxiosError({});

/** Wraps `api` so that `network.isOnline` and `network.hasSocket` gate it. */
function addNetworkSwitch(api, network) {
  const requireNetwork =
    (call) =>
    async (...args) => {
      if (!network.isOnline) throw createNetworkError();
      return call(...args);
    };
  return {
    ...api,
    fetchChanges: requireNetwork(api.fetchChanges),
    fetchSnapshotPart: requireNetwork(api.fetchSnapshotPart),
    sendChanges: requireNetwork(api.sendChanges),
    openEventSocket: (since, callbacks) =>
      network.isOnline && network.hasSocket
        ? api.openEventSocket(since, callbacks)
        : { close() {} },
  };
}

/** The app's real api and sync code in Node, signed in as `user` and synced once. */
export async function openTestDevice(server, user, options = {}) {
  const { storage = createMemoryStorage(), hasSocket = true, clock } = options;
  const apiUrl = options.apiUrl ?? server.url;
  const network = { isOnline: true, hasSocket };
  const session = {
    tokens: await createSession(server.database.db, user),
    onTokensRefreshed() {},
    onEnded() {
      device.hasSessionEnded = true;
    },
  };
  const connectApi = (url) =>
    addNetworkSwitch(createApi({ apiUrl: url, WebSocket, session }), network);
  const api = connectApi(apiUrl);
  const identity = { apiUrl, roasteryId: user.roasteryId, userId: user.id };
  const openEngine = () =>
    openSyncEngine({ identity, api, storage, clock, createId: randomUUID });

  const device = {
    api,
    storage,
    engine: await openEngine(),
    hasSessionEnded: false,
    getRecord: (kind, id) => device.engine.getRecords().get(kind, id),
    setOnline(isOnline) {
      network.isOnline = isOnline;
      return device.engine.reconnect();
    },
    /** Later requests reach `url`, and the app is not told. */
    redirectRequests: (url) => Object.assign(api, connectApi(url)),
    waitUntilIdle: () => waitUntil(() => !device.engine.getStatus().isSyncing),
    /** Opens the app again from storage, without a sync. */
    async restart() {
      await device.engine.close();
      device.engine = await openEngine();
      await device.engine.loadHistory();
    },
    close: () => device.engine.close(),
  };
  await device.engine.synchronize();
  return device;
}
