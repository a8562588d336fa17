import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createTransferRoastery,
  listQuestionIds,
} from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const buildFile = (code) =>
  Buffer.from(
    `Partie,Origin,Date,Stock\n${code},Perú,03/04/2026,100`,
    "latin1",
  );

const CHOICES = {
  mapping: [{ header: "Partie", field: "code" }],
  answers: { encoding: "windows-1252", dateOrder: "dmy", unit: "lb" },
};

async function createRoastery(options) {
  const roastery = await createTransferRoastery(server);
  await roastery.importFile("lots", buildFile("A"), { ...CHOICES, ...options });
  return roastery;
}

async function importNextLot(roastery, options) {
  await roastery.importFile("lots", buildFile("B"), options);
  const lots = await roastery.listRecords("lots");
  const { origin, arrivedAt, onHandKg } = lots.find(({ code }) => code === "B");
  return [origin, arrivedAt, onHandKg];
}

test("a file with the same headers needs no choice again", async () => {
  assert.deepEqual(await importNextLot(await createRoastery()), [
    "Perú",
    "2026-04-03",
    "45.359237",
  ]);
});

test("a given answer overrides a remembered one", async () => {
  const lot = await importNextLot(await createRoastery(), {
    answers: { unit: "kg" },
  });
  assert.deepEqual(lot, ["Perú", "2026-04-03", "100.000"]);
});

for (const [title, createAsker, answers] of [
  ["after a dry run", () => createRoastery({ isDryRun: true })],
  [
    "in another roastery",
    () => createRoastery().then(() => createTransferRoastery(server)),
  ],
  ["if the user starts over", createRoastery, { remembered: "no" }],
]) {
  test(`nothing is remembered ${title}`, async () => {
    const report = await (
      await createAsker()
    ).importFile("lots", buildFile("B"), { answers });
    assert.deepEqual(listQuestionIds(report), ["encoding"]);
  });
}

test("a date for every row holds for one file only", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.importFile("lots", "Lot,Origin\nA,Peru", {
    answers: { "arrivedAt.value": "2026-01-15" },
  });
  const report = await roastery.importFile("lots", "Lot,Origin\nB,Peru");
  assert.deepEqual(listQuestionIds(report), ["arrivedAt.column"]);
});
