import assert from "node:assert/strict";
import { test } from "node:test";
import { updateStandingOrder } from "@drumside/domain/standing/standingOrder.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { addStandingOrder } from "./support/standingScenario.js";

const EDIT_TIMES = ["2026-01-07T09:00:00.000Z", "2026-01-07T10:00:00.000Z"];

const roastery = createMemoryRoastery();
const productIds = {};
for (const name of ["guji", "huila", "decaf"]) {
  productIds[name] = (await roastery.addProduct()).id;
}

/** `texts` such as "6 guji" or "6 guji Filter", as lines. */
const parseLines = (texts) =>
  texts.map((text) => {
    const [qty, name, grind = null] = text.split(" ");
    return { productId: productIds[name], qty: Number(qty), grind };
  });

const sortItems = (items) => items.map((item) => JSON.stringify(item)).sort();

/** Applies two edits that started from `base`, in both orders of arrival. */
async function assertMerge(field, { base, edits, expected }) {
  const baseField = { lines: "baseLines", pauses: "basePauses" }[field];
  for (const arrivalOrder of [
    [0, 1],
    [1, 0],
  ]) {
    const { standingOrder } = await addStandingOrder(roastery, {
      [field]: base,
    });
    const { id } = standingOrder;
    for (const index of arrivalOrder) {
      await roastery.runCommand(updateStandingOrder, {
        id,
        [field]: edits[index],
        [baseField]: base,
        at: EDIT_TIMES[index],
      });
    }
    const merged = roastery.records.get("standingOrders", id)[field];
    assert.deepEqual(sortItems(merged), sortItems(expected));
  }
}

// Each row is the title, the earlier edit, the later edit and the result.
const BASE_LINES = ["6 guji Filter", "2 huila"];
const LINE_CASES = [
  [
    "edits to different lines combine",
    ["8 guji Filter", "2 huila"],
    ["6 guji Filter", "3 huila"],
    ["8 guji Filter", "3 huila"],
  ],
  [
    "an added and a removed line combine",
    [...BASE_LINES, "1 decaf"],
    ["6 guji Filter"],
    ["6 guji Filter", "1 decaf"],
  ],
  [
    "of two quantities for a line the later one wins",
    ["8 guji Filter", "2 huila"],
    ["7 guji Filter", "2 huila"],
    ["7 guji Filter", "2 huila"],
  ],
  [
    "a line that both add is there once",
    [...BASE_LINES, "1 decaf"],
    [...BASE_LINES, "4 decaf"],
    [...BASE_LINES, "4 decaf"],
  ],
  [
    "a product that both add with different grinds has two lines",
    [...BASE_LINES, "1 decaf"],
    [...BASE_LINES, "4 decaf Filter"],
    [...BASE_LINES, "1 decaf", "4 decaf Filter"],
  ],
  [
    "a new grind and a new quantity for a line combine",
    ["6 guji Espresso", "2 huila"],
    ["8 guji Filter", "2 huila"],
    ["8 guji Espresso", "2 huila"],
  ],
  [
    "a second grind of a product combines with an edit to the first",
    [...BASE_LINES, "1 guji"],
    ["8 guji Filter", "2 huila"],
    ["8 guji Filter", "2 huila", "1 guji"],
  ],
  [
    "a later removal wins over a new quantity",
    ["8 guji Filter", "2 huila"],
    ["2 huila"],
    ["2 huila"],
  ],
  [
    "a later quantity wins over a removal",
    ["2 huila"],
    ["8 guji Filter", "2 huila"],
    ["8 guji Filter", "2 huila"],
  ],
];

for (const [title, earlier, later, expected] of LINE_CASES) {
  test(`in a standing order, ${title}`, () =>
    assertMerge("lines", {
      base: parseLines(BASE_LINES),
      edits: [earlier, later].map(parseLines),
      expected: parseLines(expected),
    }));
}

const EASTER = { from: "2026-04-03", to: "2026-04-06" };
const SUMMER = { from: "2026-08-01", to: "2026-08-14" };

test("pauses that two people add combine", () =>
  assertMerge("pauses", {
    base: [],
    edits: [[EASTER], [SUMMER]],
    expected: [EASTER, SUMMER],
  }));

test("of two last days for a pause the later edit wins", () =>
  assertMerge("pauses", {
    base: [SUMMER],
    edits: [[{ ...SUMMER, to: null }], [{ ...SUMMER, to: "2026-08-07" }]],
    expected: [{ ...SUMMER, to: "2026-08-07" }],
  }));

test("an edit that would remove the line that a teammate left is refused", async () => {
  const baseLines = parseLines(BASE_LINES);
  const { standingOrder } = await addStandingOrder(roastery, {
    lines: baseLines,
  });
  const keepLine = (line) =>
    roastery.runCommand(updateStandingOrder, {
      id: standingOrder.id,
      lines: [line],
      baseLines,
    });
  await keepLine(baseLines[0]);

  await assert.rejects(keepLine(baseLines[1]), /none would be left/);
});
