import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  createAnalysis,
  listAnalysisFlags,
} from "@drumside/domain/quality/analysis.js";
import {
  createCupping,
  updateCupping,
} from "@drumside/domain/quality/cupping.js";
import { createInitialScores } from "@drumside/domain/quality/cuppingForms.js";
import { createCuppingSession } from "@drumside/domain/quality/cuppingSession.js";
import { SCA_EIGHTS } from "../../support/cuppingScores.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const roastery = createMemoryRoastery();
const { id: lotId } = await roastery.addLot();
const date = "2026-11-03";

const addCupping = (fields) =>
  roastery.saveRecord(createCupping, {
    lotId,
    date,
    cupper: "Yuki",
    ...fields,
  });

const addAnalysis = (fields) =>
  roastery.saveRecord(createAnalysis, { lotId, date, ...fields });

const addSession = (scores) =>
  roastery.runCommand(createCuppingSession, {
    date,
    cupper: "Yuki",
    samples: scores.map((score) => ({ lotId, score })),
  });

test("a cupping without a total gets its form and total from its attributes", async () => {
  const { form, score } = await addCupping(createInitialScores("cva"));
  assert.deepEqual({ form, score }, { form: "cva", score: "79.00" });
});

test("a published total is kept beside off-grid attributes under 6", async () => {
  const { aroma, score } = await addCupping({
    ...SCA_EIGHTS,
    aroma: 5.08,
    score: 83.17,
  });
  assert.deepEqual({ aroma, score }, { aroma: "5.08", score: "83.17" });
});

test("editing the notes keeps a published total", async () => {
  const { id } = await addCupping({ ...SCA_EIGHTS, score: 86.08 });
  const edited = await roastery.saveRecord(updateCupping, {
    id,
    notes: "Plum",
  });
  assert.equal(edited.score, "86.08");
});

test("separate edits to two attributes both count in the total", async () => {
  const { id } = await addCupping(SCA_EIGHTS);
  await roastery.saveRecord(updateCupping, { id, aroma: 9 });
  const edited = await roastery.saveRecord(updateCupping, { id, body: 8.25 });
  assert.equal(edited.score, "87.25");
});

for (const [fields, message] of [
  [{}, "Score is required"],
  [{ score: 100.25 }, "Score must be between 0 and 100"],
  [{ score: 86, lotId: randomUUID() }, "This lot could not be found"],
  [{ ...SCA_EIGHTS, body: null }, "Body is required"],
  [
    { ...SCA_EIGHTS, defectiveCups: 1 },
    "Defective cups is not on the SCA 2004 form",
  ],
  [
    { ...SCA_EIGHTS, taintedCups: 3, faultyCups: 3 },
    "cannot add up to more than 5",
  ],
  [
    { ...createInitialScores("cva"), aroma: 10 },
    "Aroma must be between 1 and 9",
  ],
]) {
  test(`a cupping is refused with "${message}"`, async () => {
    await assert.rejects(addCupping(fields), new RegExp(message));
  });
}

test("a session saves one cupping for each sample", async () => {
  const { cuppings } = await addSession([84, 86.5]);
  assert.deepEqual(
    cuppings.map(({ cupper, score }) => [cupper, score]),
    [
      ["Yuki", "84.00"],
      ["Yuki", "86.50"],
    ],
  );
});

test("a session with one invalid sample names it and saves none", async () => {
  const cuppingCount = roastery.records.list("cuppings").length;
  await assert.rejects(addSession([84, null]), /Sample 2: Score is required/);
  assert.equal(roastery.records.list("cuppings").length, cuppingCount);
});

test("an analysis leaves what was not measured empty", async () => {
  const { moisturePct, densityGL, defects } = await addAnalysis({ defects: 0 });
  assert.deepEqual([moisturePct, densityGL, defects], [null, null, 0]);
});

test("a density by displacement, over 1,000 g/L, is accepted", async () => {
  assert.equal((await addAnalysis({ densityGL: 1180 })).densityGL, "1180");
});

for (const [fields, message] of [
  [{ screenSize: " " }, "Enter at least one measurement"],
  [{ moisturePct: 0.12 }, "Moisture must be between 1 and 100"],
  [{ densityGL: 0.68 }, "Density must be between 100 and 2,000"],
  [{ defects: 1.5 }, "Defects must be a whole number"],
]) {
  test(`an analysis is refused with "${message}"`, async () => {
    await assert.rejects(addAnalysis(fields), new RegExp(message));
  });
}

for (const [moisturePct, waterActivity, expected] of [
  ["10", "0.7", []],
  ["12", null, []],
  [null, null, []],
  ["9.99", null, ["lowMoisture"]],
  ["12.01", "0.71", ["highMoisture", "mouldRisk"]],
]) {
  test(`moisture ${moisturePct} with water activity ${waterActivity} has the flags [${expected}]`, () => {
    assert.deepEqual(
      listAnalysisFlags({ moisturePct, waterActivity }),
      expected,
    );
  });
}
