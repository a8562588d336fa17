import assert from "node:assert/strict";
import { test } from "node:test";
import { parseTestFile } from "../../support/imports.js";

test("a cupping takes its final score, not the total before defects", () => {
  const file = "Cupper,Total Score,Defects,Final Score\nAna,86,4,82";
  const { rows } = parseTestFile("cuppings", file);
  assert.equal(rows[0].values.score, "82");
});

test("defects without a score or cup counts are refused", () => {
  const { rows } = parseTestFile("cuppings", "Cupper,Flavor,Defects\nAna,8,4");
  assert.match(rows[0].error.message, /needs the final score/);
});

test("a total that the defects are not taken off is refused", () => {
  const { rows } = parseTestFile("cuppings", [
    "Aroma,Flavor,Aftertaste,Acidity,Body,Balance,Overall,Uniformity,Clean Cup,Sweetness,Total Score,Defects",
    "8,8,8,8,8,8,8,10,10,10,86,4",
  ]);
  assert.match(rows[0].error.message, /is not taken off the score, 86/);
});
