import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { openSyncEngine } from "../sync/openSyncEngine.js";
import { StoredAccount } from "../sync/storage/StoredAccount.js";
import { createEarlierAccounts } from "./earlierAccounts.js";
import { createPendingSignOuts } from "./pendingSignOuts.js";
import { createSavedSession } from "./savedSession.js";
import { createSignInProgress } from "./signInProgress.js";
import { listDraftNouns } from "./unsavedWork.js";
import { createWorkspaceStore } from "./workspaceStore.js";

/**
 * Who is signed in.
 *
 * - `workspace`: that user's store, or null at Sign-in
 * - `endedSession`: `{identity, isDeactivated, isDatabaseRestored}` if the server ended it
 * - `sentCode`: `{email, sentAtMs}` while a mailed code waits to be entered
 * - `isCleanupDue`: the last `cleanUpEndedSessions` failed
 */
export function createSessionStore(services) {
  const { apiUrl, createApi, storage, files, createId } = services;
  const savedSession = createSavedSession(services);
  const pendingSignOuts = createPendingSignOuts(services);
  const earlierAccounts = createEarlierAccounts(storage);
  const signInProgress = createSignInProgress(storage);
  const publicApi = createApi();
  // Nothing may erase a user's storage while their workspace opens or closes.
  const storageMutex = new Mutex();
  let currentTokens = null;

  return createStore((set, get) => {
    const getWorkspace = () => get().workspace?.getState();

    async function openWorkspace({ tokens, ...identity }) {
      // A late response of an earlier session must not affect the next one.
      const isCurrent = () => getWorkspace()?.api === api;
      const api = createApi({
        tokens,
        async onTokensRefreshed(freshTokens) {
          if (!isCurrent()) return;
          currentTokens = freshTokens;
          await savedSession.update({ ...identity, tokens: freshTokens });
        },
        onEnded: () => isCurrent() && handleSessionEnded(),
      });
      const engine = await openSyncEngine({ identity, api, storage, createId });
      currentTokens = tokens;
      set({
        workspace: createWorkspaceStore({ identity, engine, api }),
        endedSession: null,
        sentCode: null,
      });
      // Loading history would delay the first screen, which starts that sync.
      const { hasRecords, isLoadingHistory } = engine.getStatus();
      if (!hasRecords || !isLoadingHistory) engine.startSync();
    }

    /** The queue stays for when its owner signs in again. */
    async function handleSessionEnded() {
      const { engine, identity } = getWorkspace();
      const { statusKey } = currentTokens;
      set({ workspace: null, endedSession: { identity } });
      await storageMutex.runExclusive(async () => {
        await earlierAccounts.saveStatusKey(identity, statusKey);
        await Promise.all([savedSession.remove(), engine.close()]);
      });
      await cleanUpEndedSessions();
    }

    async function checkEarlierAccount(account) {
      const { identity } = account;
      // The mutex waits for the key of a session that is just ending.
      const statusKey = await storageMutex.runExclusive(() =>
        earlierAccounts.readStatusKey(identity),
      );
      const status = await publicApi.fetchAccountStatus({
        ...identity,
        statusKey,
        cursor: await account.readCursor(),
      });
      const { isDeactivated, isDatabaseRestored } = status;
      // A session of release 1.0.0 has no key, so its user may be deactivated.
      const mayBeDeactivated = !statusKey && !isDatabaseRestored;
      await storageMutex.runExclusive(async () => {
        const isReopened = shallow(getWorkspace()?.identity, identity);
        if (isReopened || !(await account.hasData())) return;
        if (isDatabaseRestored) await account.markRestored();
        if (isDeactivated || mayBeDeactivated) {
          await earlierAccounts.eraseSyncedData(account);
        }
      });
      if (isDeactivated && !get().workspace) files.deleteSavedFiles?.();
      // Erasing removes the key, so a later response knows less.
      const { endedSession } = get();
      if (
        shallow(endedSession?.identity, identity) &&
        !endedSession.isDeactivated
      ) {
        set({ endedSession: { identity, ...status } });
      }
    }

    async function checkEarlierAccounts() {
      const identity = getWorkspace()?.identity;
      for (const account of await earlierAccounts.listAccounts(identity)) {
        if (account.identity.apiUrl === apiUrl) {
          await checkEarlierAccount(account);
        }
      }
    }

    /** Sends offline sign-outs, and erases the records of deactivated users. */
    async function cleanUpEndedSessions() {
      const results = await Promise.allSettled([
        pendingSignOuts.sendSignOuts(),
        checkEarlierAccounts(),
      ]);
      set({
        isCleanupDue: results.some(({ status }) => status === "rejected"),
      });
    }

    function setSentCode(sentCode) {
      set({ sentCode });
      const write = sentCode
        ? signInProgress.saveSentCode(sentCode)
        : signInProgress.removeSentCode();
      // It only matters after a restart, so full storage must not stop a sign-in.
      return write.catch(() => {});
    }

    return {
      isRestored: false,
      workspace: null,
      endedSession: null,
      sentCode: null,
      isCleanupDue: false,
      publicApi,
      cleanUpEndedSessions,

      async restoreSession() {
        await storageMutex.runExclusive(async () => {
          const session = await savedSession.read();
          if (session) await openWorkspace(session);
          else set({ sentCode: await signInProgress.readSentCode() });
        });
        set({ isRestored: true });
        cleanUpEndedSessions();
      },

      async requestSignInCode(email) {
        await publicApi.requestSignInCode(email);
        await setSentCode({ email, sentAtMs: Date.now() });
      },

      discardSentCode: () => setSentCode(null),

      /** Resolves to `{code, roasteries}` if the user must first choose a `roasteryId`. */
      async signIn(email, code, roasteryId) {
        const { user, roastery, choice, ...tokens } =
          await publicApi.verifySignInCode(email, code, roasteryId);
        if (choice) return choice;
        if (!roastery) {
          cleanUpEndedSessions();
          throw new Refusal("no_workspace", "No active roastery account");
        }
        const identity = { apiUrl, roasteryId: roastery.id, userId: user.id };
        const session = { ...identity, tokens };
        await storageMutex.runExclusive(async () => {
          await earlierAccounts.adoptFormerAccount(identity, user.email);
          await new StoredAccount(storage, identity).clearRestoredMark();
          await signInProgress.removeSentCode();
          await savedSession.create(session);
          await openWorkspace(session);
        });
        return null;
      },

      /** What a sign-out affects, besides the signed-in user's queue. */
      async readUnsentWork() {
        const { identity } = getWorkspace();
        return {
          draftNouns: await listDraftNouns(storage, identity),
          earlierUsers: await earlierAccounts.listUnsentWork(identity),
        };
      },

      /** Erases every user's records. Earlier users' unsent work stays by default. */
      async signOut({ erasesEarlierWork = false } = {}) {
        const { engine, identity } = getWorkspace();
        // The saved session goes last, so after a kill the sign-out can be repeated.
        await storageMutex.runExclusive(async () => {
          await pendingSignOuts.addSignOut(currentTokens);
          for (const account of await earlierAccounts.listAccounts(identity)) {
            if (erasesEarlierWork) await account.eraseAllData();
            else await earlierAccounts.eraseSyncedData(account);
          }
          set({ workspace: null });
          await engine.close({ eraseData: true });
          await savedSession.remove();
        });
        files.deleteSavedFiles?.();
        cleanUpEndedSessions();
      },
    };
  });
}
