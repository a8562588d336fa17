import { shallow } from "zustand/vanilla/shallow";
import {
  listStoredAccounts,
  StoredAccount,
} from "../sync/storage/StoredAccount.js";
import { createDeviceValues } from "./deviceValues.js";
import { eraseValuesExceptDrafts, listDraftNouns } from "./unsavedWork.js";

const STATUS_KEY_NAME = "statusKey";

/** What remains on the device of users whose sessions ended without a sign-out. */
export function createEarlierAccounts(storage) {
  async function listAccounts(currentIdentity) {
    const accounts = await listStoredAccounts(storage);
    return accounts.filter(
      ({ identity }) => !shallow(identity, currentIdentity),
    );
  }

  async function eraseSyncedData(account) {
    await account.eraseSyncedData();
    await eraseValuesExceptDrafts(storage, account.identity);
  }

  return {
    listAccounts,
    eraseSyncedData,

    readStatusKey: (identity) =>
      createDeviceValues(storage, identity).readValue(STATUS_KEY_NAME),

    /** Full storage must not keep a session from ending. */
    saveStatusKey: (identity, statusKey) =>
      createDeviceValues(storage, identity)
        .writeValue(STATUS_KEY_NAME, statusKey)
        .catch(() => {}),

    /** Resolves to a `{userId, changeCount, draftNouns}` for each who has any. */
    async listUnsentWork(currentIdentity) {
      const summaries = [];
      for (const account of await listAccounts(currentIdentity)) {
        summaries.push({
          userId: account.identity.userId,
          changeCount: await account.countUnsentChanges(),
          draftNouns: await listDraftNouns(storage, account.identity),
        });
      }
      return summaries.filter(
        ({ changeCount, draftNouns }) => changeCount + draftNouns.length > 0,
      );
    },

    /**
     * Release 1.0.0 gave random user ids. If a restore lost such a user, their
     * changes are stored under an id that the server no longer has.
     */
    async adoptFormerAccount(identity, email) {
      const target = new StoredAccount(storage, identity);
      if (await target.hasData()) return;
      for (const account of await listAccounts(identity)) {
        const isSameRoastery = shallow(account.identity, {
          ...identity,
          userId: account.identity.userId,
        });
        if (isSameRoastery && (await account.readEmail()) === email) {
          await account.moveUserData(target);
          return;
        }
      }
    },
  };
}
