import { randomUUID } from "node:crypto";
import WebSocket from "ws";
import { createApi } from "../../api/createApi.js";
import { createSessionStore } from "../../store/sessionStore.js";
import { createMemoryStorage } from "./memoryStorage.js";
import { createNetworkError } from "./testDevice.js";
import { waitUntil } from "./waitUntil.js";

function createMemorySecureStorage() {
  const entries = new Map();
  return {
    entries,
    getItemAsync: async (key) => entries.get(key),
    setItemAsync: async (key, value) => entries.set(key, value),
    deleteItemAsync: async (key) => entries.delete(key),
  };
}

/** The app's session store in Node. `getServer()` returns the running test server. */
export async function launchTestApp(context, getServer) {
  const apiUrl = getServer().url;

  function createSwitchedApi(session) {
    const { openEventSocket, ...calls } = createApi({
      apiUrl,
      WebSocket,
      session,
    });
    const switchedCalls = Object.entries(calls).map(([name, call]) => [
      name,
      (...callArguments) =>
        app.isOnline
          ? call(...callArguments)
          : Promise.reject(createNetworkError()),
    ]);
    return {
      ...Object.fromEntries(switchedCalls),
      openEventSocket: (...callArguments) =>
        app.isOnline ? openEventSocket(...callArguments) : { close() {} },
    };
  }

  let store;
  const app = {
    isOnline: true,
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    getSession: () => store.getState(),
    getWorkspace: () => store?.getState().workspace?.getState(),
    getStoredText: () => JSON.stringify([...app.storage.entries]),

    async relaunch() {
      await app.getWorkspace()?.engine.close();
      store = createSessionStore({
        apiUrl,
        createApi: createSwitchedApi,
        storage: app.storage,
        secureStorage: app.secureStorage,
        files: {},
        createId: randomUUID,
      });
      await app.getSession().restoreSession();
    },

    async signIn({ email }) {
      await app.getSession().requestSignInCode(email);
      const { code } = await getServer().inbox.takeMessage(email);
      await app.getSession().signIn(email, code);
      await app.getWorkspace().engine.synchronize();
    },

    async submitChange(command, fields) {
      const { engine } = app.getWorkspace();
      await engine.submitChange(command, fields);
      await engine.synchronize();
    },

    setOnline(isOnline) {
      app.isOnline = isOnline;
      return app.getWorkspace()?.engine.reconnect();
    },

    /** Reconnects, and resolves once the app has handled the end of its session. */
    async waitForSessionEnd() {
      await app.setOnline(true);
      await waitUntil(
        () => app.getSession().endedSession?.isDeactivated !== undefined,
      );
    },
  };
  context.after(() => app.getWorkspace()?.engine.close());
  await app.relaunch();
  return app;
}
