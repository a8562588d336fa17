import assert from "node:assert/strict";
import { test } from "node:test";
import { createStore } from "zustand/vanilla";
import { createPausableStore } from "../../../store/pausableStore.js";

function setUpResumedStore() {
  const store = createStore(() => ({ count: 0 }));
  const view = createPausableStore(store);
  const transitions = [];
  view.subscribe((state, previous) =>
    transitions.push([previous.count, state.count]),
  );
  return { store, view, transitions, pause: view.resume() };
}

test("a resumed store gives listeners the state and the previous state", () => {
  const { store, transitions } = setUpResumedStore();
  store.setState({ count: 1 });
  assert.deepEqual(transitions, [[0, 1]]);
});

test("changes made during a pause arrive as one on resume", () => {
  const { store, view, transitions, pause } = setUpResumedStore();
  pause();
  store.setState({ count: 1 });
  store.setState({ count: 2 });
  view.resume();
  assert.deepEqual(transitions, [[0, 2]]);
});

test("a paused store still reads the current state", () => {
  const { store, view, pause } = setUpResumedStore();
  pause();
  store.setState({ count: 1 });
  assert.equal(view.getState().count, 1);
});
