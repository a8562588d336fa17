import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { createStore } from "zustand/vanilla";
import { openSyncEngine } from "../sync/openSyncEngine.js";
import { createSavedSession } from "./savedSession.js";
import { createWorkspaceStore } from "./workspaceStore.js";

/** Who is signed in. `workspace` is that user's store, or null at Sign-in. */
export function createSessionStore(services) {
  const { apiUrl, createApi, storage, files, createId } = services;
  const savedSession = createSavedSession(services);
  const publicApi = createApi();

  return createStore((set, get) => {
    async function openWorkspace({ tokens, ...identity }) {
      const api = createApi({
        tokens,
        async onTokensRefreshed(freshTokens) {
          if (isCurrentApi(api)) {
            await savedSession.update({ ...identity, tokens: freshTokens });
          }
        },
        onEnded() {
          if (isCurrentApi(api)) closeWorkspace({ hasExpired: true });
        },
      });
      const engine = await openSyncEngine({ identity, api, storage, createId });
      set({
        workspace: createWorkspaceStore({ identity, engine, api }),
        hasExpired: false,
      });
      engine.synchronize();
    }

    // A late response of an earlier session must not affect the next one.
    const isCurrentApi = (api) => get().workspace?.getState().api === api;

    /** An expired session keeps the queue for when its owner signs in again. */
    async function closeWorkspace({ hasExpired }) {
      const { engine } = get().workspace.getState();
      set({ workspace: null, hasExpired });
      await Promise.all([
        savedSession.remove(),
        engine.close({ eraseData: !hasExpired }),
      ]);
    }

    return {
      isRestored: false,
      hasExpired: false,
      workspace: null,
      publicApi,

      async restoreSession() {
        const session = await savedSession.read();
        if (session) await openWorkspace(session);
        set({ isRestored: true });
      },

      requestSignInCode: (email) => publicApi.requestSignInCode(email),

      async signIn(email, code) {
        const { user, roastery, token, refreshToken } =
          await publicApi.verifySignInCode(email, code);
        if (!roastery) {
          throw new Refusal("no_workspace", "No active roastery account");
        }
        const tokens = { token, refreshToken };
        const session = {
          apiUrl,
          roasteryId: roastery.id,
          userId: user.id,
          tokens,
        };
        await savedSession.create(session);
        await openWorkspace(session);
      },

      async signOut() {
        // Offline, the server's session expires by itself.
        get()
          .workspace.getState()
          .api.signOut()
          .catch(() => {});
        await closeWorkspace({ hasExpired: false });
        files.deleteSavedFiles?.();
      },
    };
  });
}
