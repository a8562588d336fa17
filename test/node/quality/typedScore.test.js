import assert from "node:assert/strict";
import { test } from "node:test";
import { listScaleValues } from "@drumside/domain/quality/stepScore.js";
import {
  appendScoreKey,
  parseTypedScore,
} from "@drumside/domain/quality/typedScore.js";

const QUARTERS = { min: 6, max: 10, step: 0.25 };
const WHOLES = { min: 1, max: 9, step: 1 };

function typeKeys(keys, scale) {
  let text = "";
  let score = null;
  for (const key of keys) {
    text = appendScoreKey(text, key, scale);
    score = parseTypedScore(text, scale) ?? score;
  }
  return score;
}

test("every score can be typed straight after any other", () => {
  for (const scale of [QUARTERS, WHOLES]) {
    const scores = listScaleValues(scale);
    for (const previous of ["", ...scores]) {
      for (const score of scores) {
        assert.equal(typeKeys(`${previous}${score}`, scale), score);
      }
    }
  }
});

for (const [keys, scale, expectedScore] of [
  ["8,75", QUARTERS, 8.75],
  ["8.50", QUARTERS, 8.5],
  ["8.6", QUARTERS, 8.5],
  ["3", QUARTERS, null],
  ["8.75", WHOLES, 9],
  [["8", ".", "7", "Backspace", "2", "5"], QUARTERS, 8.25],
]) {
  test(`the keys ${keys} score ${expectedScore} in steps of ${scale.step}`, () => {
    assert.equal(typeKeys(keys, scale), expectedScore);
  });
}
