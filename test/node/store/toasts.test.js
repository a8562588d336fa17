import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, mock, test } from "node:test";
import {
  dismissAllToasts,
  dismissToast,
  pauseDismissTimer,
  selectToasts,
  showToast,
  TOAST_DURATION_MS,
  toastStore,
} from "../../../store/toastStore.js";

const UNDO_ACTION = { kind: "undo", label: "Undo" };

const listToasts = () => selectToasts(toastStore.getState());
const listMessages = () => listToasts().map(({ message }) => message);

describe("toasts", () => {
  beforeEach(() => mock.timers.enable({ apis: ["setTimeout"] }));

  afterEach(() => {
    dismissAllToasts();
    mock.timers.reset();
  });

  test("each Undo lasts its own 5 seconds", () => {
    showToast("first", UNDO_ACTION);
    mock.timers.tick(3000);
    showToast("second", UNDO_ACTION);
    mock.timers.tick(1999);
    assert.deepEqual(listMessages(), ["first", "second"]);
    mock.timers.tick(1);
    assert.deepEqual(listMessages(), ["second"]);
    mock.timers.tick(3000);
    assert.deepEqual(listMessages(), []);
  });

  test("a message replaces the previous message, but no Undo", () => {
    showToast("undoable", UNDO_ACTION);
    showToast("first");
    showToast("second");
    assert.deepEqual(listMessages(), ["undoable", "second"]);
  });

  test("dismissing the message leaves an Undo open", () => {
    showToast("undoable", UNDO_ACTION);
    showToast("message");
    dismissToast();
    assert.deepEqual(listMessages(), ["undoable"]);
  });

  test("a paused toast outlasts the others", () => {
    showToast("paused", UNDO_ACTION);
    showToast("running", UNDO_ACTION);
    pauseDismissTimer(listToasts()[0]);
    mock.timers.tick(TOAST_DURATION_MS);
    assert.deepEqual(listMessages(), ["paused"]);
  });
});
