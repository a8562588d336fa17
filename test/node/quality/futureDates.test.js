import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAnalysis,
  updateAnalysis,
} from "@drumside/domain/quality/analysis.js";
import { createCupping } from "@drumside/domain/quality/cupping.js";
import { createCuppingSession } from "@drumside/domain/quality/cuppingSession.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const date = "2999-01-01";

const roastery = createMemoryRoastery();
const { id: lotId } = await roastery.addLot();
const sample = { lotId, score: "86" };
const analysis = { lotId, date: "2026-01-15", defects: 1 };
const { id } = await roastery.saveRecord(createAnalysis, analysis);

for (const [command, fields] of [
  [createCupping, { ...sample, cupper: "Ada" }],
  [createCuppingSession, { samples: [sample], cupper: "Ada" }],
  [createAnalysis, analysis],
  [updateAnalysis, { id }],
]) {
  test(`${command.name} refuses a date in the future`, () =>
    assert.rejects(roastery.runCommand(command, { ...fields, date }), {
      message: "Date cannot be in the future",
    }));
}

test("a record that was stored with a future date can still be archived", async () => {
  const stored = await roastery.saveRecord(createAnalysis, analysis);
  roastery.records.put("analyses", { ...stored, date });

  const { isArchived } = await roastery.saveRecord(updateAnalysis, {
    id: stored.id,
    isArchived: true,
  });

  assert.equal(isArchived, true);
});
