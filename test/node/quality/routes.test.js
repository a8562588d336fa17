import assert from "node:assert/strict";
import { test } from "node:test";
import { SCA_EIGHTS } from "../../support/cuppingScores.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const roastery = await createTestRoastery(await getSharedServer());
const client = await roastery.createClient();
const lot = await roastery.addLot();

async function postRecord(kind, fields) {
  const { status, body } = await client.post(`/${kind}`, {
    lotId: lot.id,
    date: "2026-11-03",
    ...fields,
  });
  assert.equal(status, 200, body.message);
  return body.records[kind][0];
}

test("POST /cuppings needs no form or attributes", async () => {
  const { id } = await postRecord("cuppings", {
    cupper: "Yuki",
    score: 86.5,
    notes: "Jasmine",
  });
  const { form, score, notes } = await roastery.getRecord("cuppings", id);
  assert.deepEqual([form, score, notes], ["plain", "86.50", "Jasmine"]);
});

test("a scored form is stored exactly as it was answered", async () => {
  const cupping = await postRecord("cuppings", {
    cupper: "Yuki",
    ...SCA_EIGHTS,
    aroma: "8.50",
    taintedCups: 1,
  });
  assert.deepEqual(await roastery.getRecord("cuppings", cupping.id), cupping);
});

test("an analysis is stored exactly as it was answered", async () => {
  const analysis = await postRecord("analyses", {
    moisturePct: 10.8,
    densityGL: "712.0",
    screenSize: "17/18",
    defects: 3,
  });
  assert.deepEqual(await roastery.getRecord("analyses", analysis.id), analysis);
});
