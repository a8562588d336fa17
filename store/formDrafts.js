import isDeepEqual from "fast-deep-equal";
import { listClientIds } from "../sync/dependencies.js";

const VALUE_NAME = "form:drafts";

const getIdentifier = (value) =>
  typeof value === "object" ? (value?.id ?? value?.clientId) : value;

/** Names a screen or a sheet by the `params` that say what it edits. */
export function createDraftKey(name, params = {}) {
  const pairs = Object.entries(params)
    .map(([param, value]) => [param, getIdentifier(value)])
    .filter(([, id]) => id !== undefined && typeof id !== "function")
    .map(([param, id]) => `${param}=${id}`);
  return [name, ...pairs.sort()].join(" ");
}

/** Version 1.0.0 stored only a cupping table, under a name of its own. */
function convertCuppingDraft(changedValues) {
  const name = "CuppingSessionEditor";
  return {
    key: createDraftKey(name),
    commandName: "createCuppingSession",
    changedValues,
    navigationState: { routes: [{ name: "Tabs" }, { name }] },
    sheets: [],
  };
}

/** The app can be killed after a form's save, and before its draft is removed. */
function isSaved({ clientId, failedClientId }, openChanges) {
  const openIds = openChanges.flatMap(listClientIds);
  if (openIds.includes(clientId)) return true;
  return (
    failedClientId !== undefined &&
    !openChanges.some((change) => change.clientId === failedClientId)
  );
}

/**
 * The unsaved input of open forms, oldest first, in one device value. A draft is:
 *
 * - `key`, `commandName`: which form it belongs to
 * - `defaultValues`, `changedValues`: what the form opened with, and what differs
 * - `clientId`, `base`, `failedClientId`: the change that the form would save
 * - `navigationState`, `sheets`, `link`: how to reopen the form, if that is possible
 */
export function createFormDrafts({ readValue, writeValue }) {
  let drafts = [];
  // Those of an earlier launch, session or render, until a form takes them.
  const recoveredByKey = new Map();
  // Those whose form was unmounted by a render error, and not by its user.
  const interruptedKeys = new Set();
  let isClosed = false;

  const findDraft = (key) => drafts.find((draft) => draft.key === key);

  const listOtherDrafts = (key) => drafts.filter((draft) => draft.key !== key);

  async function replaceDrafts(nextDrafts) {
    if (isClosed) return;
    drafts = nextDrafts;
    await writeValue(VALUE_NAME, drafts);
  }

  async function removeDraft(key) {
    recoveredByKey.delete(key);
    interruptedKeys.delete(key);
    if (findDraft(key)) await replaceDrafts(listOtherDrafts(key));
  }

  return {
    removeDraft,

    hasDraft: (key) => Boolean(findDraft(key)),

    async loadDrafts(openChanges) {
      const [stored = [], cuppingValues] = await Promise.all(
        [VALUE_NAME, "cuppingDraft"].map(readValue),
      );
      drafts = stored.filter((draft) => !isSaved(draft, openChanges));
      if (cuppingValues) drafts.push(convertCuppingDraft(cuppingValues));
      for (const draft of drafts) recoveredByKey.set(draft.key, draft);
      if (!isDeepEqual(drafts, stored)) await replaceDrafts(drafts);
      if (cuppingValues && !isClosed) await writeValue("cuppingDraft", null);
    },

    findLatestReopenable: () => drafts.findLast((draft) => draft.sheets),

    findRecovered(key, commandName) {
      const draft = recoveredByKey.get(key);
      return draft?.commandName === commandName ? draft : undefined;
    },

    /** Two open forms must not share one draft's `clientId`. */
    markRestored(key) {
      recoveredByKey.delete(key);
      interruptedKeys.delete(key);
    },

    /** After a render error, the next form with `key` starts from its draft. */
    markInterrupted(key) {
      const draft = findDraft(key);
      if (!draft) return;
      recoveredByKey.set(key, draft);
      interruptedKeys.add(key);
    },

    async saveDraft(draft) {
      const stored = findDraft(draft.key);
      if (isDeepEqual(stored?.changedValues, draft.changedValues)) return;
      await replaceDrafts([...listOtherDrafts(draft.key), draft]);
    },

    /** Closing a form removes its draft. Closing its error screen does not. */
    async releaseDraft(key) {
      if (!interruptedKeys.delete(key)) await removeDraft(key);
    },

    /** Keeps the drafts as they are while an ended session unmounts the forms. */
    close() {
      isClosed = true;
    },
  };
}
