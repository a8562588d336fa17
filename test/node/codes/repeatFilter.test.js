import assert from "node:assert/strict";
import { test } from "node:test";
import {
  REPEAT_WINDOW_MS,
  RepeatFilter,
} from "@drumside/domain/codes/RepeatFilter.js";

const LABEL = "rc:lot:ETH-0142";

function createFilterAfterScan() {
  const filter = new RepeatFilter();
  filter.markScanned(LABEL, 0);
  return filter;
}

test("a label that stays in view for a minute is a repeat in every frame", () => {
  const filter = createFilterAfterScan();
  for (let nowMs = 0; nowMs < 60_000; nowMs += 500) {
    assert.equal(filter.checkRepeat(LABEL, nowMs), true);
  }
});

test("a label that left the view scans again", () => {
  assert.equal(
    createFilterAfterScan().checkRepeat(LABEL, REPEAT_WINDOW_MS + 1),
    false,
  );
});

test("another label scans at once", () => {
  assert.equal(
    createFilterAfterScan().checkRepeat("rc:lot:KEN-0207", 1),
    false,
  );
});

test("a label's barcode repeats its QR code", () => {
  assert.equal(createFilterAfterScan().checkRepeat("ETH-0142", 1), true);
});

test("after a camera restart, a label in view is suppressed for one window only", () => {
  const filter = createFilterAfterScan();
  const restartMs = 60_000;
  filter.restartWindow(restartMs);
  const windowEndMs = restartMs + REPEAT_WINDOW_MS;
  assert.equal(filter.checkRepeat(LABEL, windowEndMs), true);
  assert.equal(filter.checkRepeat(LABEL, windowEndMs + 1), false);
});
