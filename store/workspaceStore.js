import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import isDeepEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { createDeriver } from "./createDeriver.js";
import { discardVoidedChanges } from "./discardVoidedChanges.js";
import { getChangeSubjectId, selectFailedChanges } from "./selectors.js";
import { updateTables } from "./tables.js";

const keepIfEqual = (previous, next, isEqual = shallow) =>
  isEqual(previous, next) ? previous : next;

function readEngineState(engine, previous, changedIds) {
  const records = engine.getRecords();
  const openChanges = engine.listOpenChanges();
  const failedIds = selectFailedChanges({ openChanges }).map(
    getChangeSubjectId,
  );
  const tables = keepIfEqual(
    previous.tables,
    updateTables(previous.tables, records, changedIds),
  );
  return {
    tables,
    // A new object whenever a record changed, so it can key memoized results.
    records:
      tables === previous.tables ? previous.records : new RecordSet(records),
    // `shallow` would copy a long queue into two Maps.
    openChanges: keepIfEqual(previous.openChanges, openChanges, isDeepEqual),
    failedIds: keepIfEqual(previous.failedIds, new Set(failedIds)),
    status: keepIfEqual(previous.status, engine.getStatus()),
  };
}

/** The signed-in user's roastery as screens show it, mirrored from the engine. */
export function createWorkspaceStore({ identity, engine, api }) {
  const store = createStore(() => ({
    identity,
    engine,
    api,
    // It subscribes first, so it has dropped stale results when screens render.
    derive: createDeriver(engine),
    ...readEngineState(engine, {}, null),
  }));
  engine.subscribe((changedIds) => {
    store.setState((state) => readEngineState(engine, state, changedIds));
  });
  store.subscribe((state, previous) => {
    if (state.failedIds !== previous.failedIds) discardVoidedChanges(state);
  });
  discardVoidedChanges(store.getState());
  return store;
}
