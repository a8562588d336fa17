import assert from "node:assert/strict";
import { test } from "node:test";
import {
  computeScore,
  createInitialScores,
  CUPPING_FORMS,
} from "@drumside/domain/quality/cuppingForms.js";
import { groupSessions } from "@drumside/domain/quality/groupSessions.js";
import { getHeadlineScore } from "@drumside/domain/quality/headlineScore.js";
import { stepScore } from "@drumside/domain/quality/stepScore.js";
import fc from "fast-check";
import { SCA_EIGHTS } from "../../support/cuppingScores.js";

const CVA_FIELDS = Object.keys(CUPPING_FORMS.cva.scales);

function computeCvaScore(scores, cupCounts) {
  const attributes = CVA_FIELDS.map((field, index) => [field, scores[index]]);
  return computeScore({
    form: "cva",
    ...Object.fromEntries(attributes),
    ...cupCounts,
  });
}

for (const [cupCounts, expected] of [
  [{ taintedCups: 0, faultyCups: 0 }, "86.00"],
  [{ taintedCups: 2, faultyCups: 0 }, "82.00"],
  [{ taintedCups: 1, faultyCups: 2 }, "76.00"],
]) {
  test(`SCA 2004: seven 8s and three 10s with ${cupCounts.taintedCups} tainted and ${cupCounts.faultyCups} faulty cups score ${expected}`, () => {
    assert.equal(
      computeScore({ form: "sca", ...SCA_EIGHTS, ...cupCounts }),
      expected,
    );
  });
}

for (const [scores, expected] of [
  [[1, 1, 1, 1, 1, 1, 1, 1], "58.00"],
  [[5, 5, 5, 5, 5, 5, 5, 5], "79.00"],
  [[5, 5, 5, 5, 6, 6, 6, 6], "81.75"],
  [[7, 7, 7, 7, 7, 7, 7, 7], "89.50"],
  [[9, 9, 9, 9, 9, 9, 9, 9], "100.00"],
]) {
  test(`CVA: ${scores.join(" ")} scores ${expected}`, () => {
    assert.equal(computeCvaScore(scores), expected);
  });
}

test("CVA: a non-uniform cup costs 2 points and a defective cup 4", () => {
  const sevens = Array(8).fill(7);
  assert.equal(computeCvaScore(sevens, { nonUniformCups: 1 }), "87.50");
  assert.equal(
    computeCvaScore(sevens, { nonUniformCups: 1, defectiveCups: 1 }),
    "83.50",
  );
});

test("CVA: every total is the nearest quarter, with ties rounded up", () => {
  const scoreLists = fc.array(fc.integer({ min: 1, max: 9 }), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(scoreLists, (scores) => {
      // In 32nds of a point the formula has only integers.
      const thirtySeconds =
        21 * scores.reduce((sum, score) => sum + score) + 1688;
      const expected = Math.floor((thirtySeconds + 4) / 8) / 4;
      assert.equal(Number(computeCvaScore(scores)), expected);
    }),
    { seed: 1 },
  );
});

test("a form with a missing attribute has no total", () => {
  assert.equal(
    computeScore({ form: "sca", ...createInitialScores("sca"), body: null }),
    null,
  );
});

for (const [value, direction, expected] of [
  [7.5, 1, 7.75],
  [7.5, -1, 7.25],
  [8.67, 1, 8.75],
  [8.67, -1, 8.5],
  [5.08, 1, 6],
  [10, 1, 10],
]) {
  test(`an SCA score of ${value} steps ${direction > 0 ? "up" : "down"} to ${expected}`, () => {
    assert.equal(
      stepScore(value, CUPPING_FORMS.sca.scales.aroma, direction),
      expected,
    );
  });
}

test("the headline score is the mean of the latest cupping day", () => {
  const cuppings = [
    { date: "2026-11-03", score: "86.00" },
    { date: "2026-10-01", score: "90.00" },
    { date: "2026-11-03", score: "86.25" },
  ];
  assert.equal(getHeadlineScore(cuppings), "86.13");
});

test("the headline score ignores archived cuppings", () => {
  const cuppings = [
    { date: "2026-11-03", score: "68.00", isArchived: true },
    { date: "2026-10-01", score: "86.00" },
  ];
  assert.equal(getHeadlineScore(cuppings), "86.00");
});

test("a lot without cuppings has no headline score", () => {
  assert.equal(getHeadlineScore([]), null);
});

test("a session holds one cupper's samples of one date, best first", () => {
  const sessions = groupSessions([
    { date: "2026-11-03", cupper: "Yuki", score: "84.00" },
    { date: "2026-11-03", cupper: "Mara", score: "85.00" },
    { date: "2026-11-03", cupper: "yuki", score: "100.00" },
    { date: "2026-11-02", cupper: "Yuki", score: "83.00" },
  ]);
  assert.deepEqual(
    sessions.map(({ samples }) => samples.map(({ score }) => score)),
    [["100.00", "84.00"], ["85.00"], ["83.00"]],
  );
});
