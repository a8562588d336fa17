import assert from "node:assert/strict";
import { test } from "node:test";
import {
  calculateChargedKg,
  countLoads,
} from "@drumside/domain/production/charges.js";
import { splitIntoLoads } from "@drumside/domain/production/plan.js";
import {
  calculateRoastedKg,
  splitByRecipe,
  sumKg,
} from "@drumside/domain/production/weights.js";
import { Big, toKg } from "@drumside/domain/values/decimal.js";
import { convertFromKg, convertToKg } from "@drumside/domain/values/weight.js";
import fc from "fast-check";

const RECIPE = [
  { lotId: "a", parts: 2 },
  { lotId: "b", parts: 1 },
];

for (const [roastedAmount, weightUnit, expectedCharge] of [
  ["17", "kg", "20"],
  ["17.001", "kg", "20.1"],
  ["12.143", "kg", "14.3"],
  ["0.25", "kg", "0.3"],
  ["1", "kg", "1.18"],
  ["17", "lb", "20"],
  ["25", "lb", "29.5"],
]) {
  test(`${roastedAmount} ${weightUnit} at 15% loss is a charge of ${expectedCharge} ${weightUnit}`, () => {
    const chargeKg = calculateChargedKg(
      convertToKg(roastedAmount, weightUnit),
      { roastLossPct: "15" },
      { weightUnit },
    );
    assert.equal(convertFromKg(chargeKg, weightUnit), expectedCharge);
  });
}

test("rounding stops at a full drum", () => {
  const product = { drumLoadKg: "12.250" };
  assert.equal(
    calculateChargedKg("12.21", product, { weightUnit: "kg" }),
    "12.250",
  );
});

test("a single load that exceeds the drum keeps its weight", () => {
  const product = { drumLoadKg: "12.250" };
  assert.equal(
    calculateChargedKg("20", product, { weightUnit: "kg" }),
    "20.000",
  );
});

/** Calls `assertPlan({shortKg, product, weightUnit, loads})` for random plans. */
function checkPlans(weightUnits, assertPlan) {
  const inputArbitrary = fc.record({
    shortGrams: fc.integer({ min: 1, max: 100_000 }),
    drumLoad: fc.integer({ min: 1, max: 70 }),
    roastLossPct: fc.integer({ min: 0, max: 50 }),
    weightUnit: fc.constantFrom(...weightUnits),
  });
  const property = fc.property(
    inputArbitrary,
    ({ shortGrams, drumLoad, roastLossPct, weightUnit }) => {
      const shortKg = toKg(Big(shortGrams).div(1000));
      const product = {
        roastLossPct,
        drumLoadKg: convertToKg(drumLoad, weightUnit),
      };
      const loadCount = countLoads(shortKg, product);
      const greenKg = calculateChargedKg(
        shortKg,
        product,
        { weightUnit },
        loadCount,
      );
      const inputs = splitByRecipe(greenKg, RECIPE);
      const loads = splitIntoLoads({
        product,
        shortKg,
        greenKg,
        inputs,
        loadCount,
      });
      assertPlan({ shortKg, product, weightUnit, loads });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test("the charges yield at least the short weight", () => {
  checkPlans(["kg"], ({ shortKg, product, loads }) => {
    const greenKg = sumKg(loads.flatMap(({ inputs }) => inputs));
    assert.ok(Big(calculateRoastedKg(greenKg, product)).gte(shortKg));
  });
});

test("the targets cover the short weight", () => {
  checkPlans(["kg", "lb"], ({ shortKg, loads }) => {
    assert.ok(Big(sumKg(loads, "targetKg")).gte(shortKg));
  });
});

test("no charge exceeds the drum load", () => {
  checkPlans(["kg", "lb"], ({ product, loads }) => {
    assert.ok(
      loads.every(({ inputs }) => Big(sumKg(inputs)).lte(product.drumLoadKg)),
    );
  });
});

test("every charge reads the same in the roastery's unit", () => {
  checkPlans(["kg", "lb"], ({ weightUnit, loads }) => {
    const amounts = loads.map(({ inputs }) =>
      convertFromKg(sumKg(inputs), weightUnit),
    );
    assert.equal(new Set(amounts).size, 1);
  });
});
