import assert from "node:assert/strict";
import { test } from "node:test";
import { isLossUnlikely } from "@drumside/domain/roasting/roastLoss.js";
import {
  exceedsBatch,
  exceedsDrum,
  isFarFromBooks,
} from "@drumside/domain/roasting/unlikelyWeights.js";

const BATCH = { bags: [], roastedKg: "10.200", onHandKg: "10.200" };

test("of 12 kg of green, 1.02 and 12 kg out are unlikely, and 10.2 is not", () => {
  const results = ["1.02", "12", "10.2"].map((roastedKg) =>
    isLossUnlikely({ greenKg: "12", roastedKg }),
  );
  assert.deepEqual(results, [true, true, false]);
});

test("a loss that the coffee expects is not unlikely", () => {
  const roast = { greenKg: "10", roastedKg: "7.2", expectedLossPct: "27" };
  assert.equal(isLossUnlikely(roast), false);
});

test("120 kg exceeds a 15 kg drum, and 16 kg is tolerated", () => {
  const coffee = { drumLoadKg: "15.000" };
  const results = ["120", "16"].map((kg) => exceedsDrum(kg, coffee));
  assert.deepEqual(results, [true, false]);
});

test("a 10.2 kg batch is unlikely to weigh 200 kg, but may weigh 10.25", () => {
  const results = ["200", "10.25"].map((kg) => exceedsBatch(kg, BATCH));
  assert.deepEqual(results, [true, false]);
});

test("a slipped decimal point is far from the books", () => {
  const results = ["0.98", "9.8"].map((kg) => isFarFromBooks(kg, BATCH));
  assert.deepEqual(results, [true, false]);
});
