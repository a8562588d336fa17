import assert from "node:assert/strict";
import { test } from "node:test";
import { createCountEntry } from "@drumside/domain/inventory/compareCounts.js";
import { COUNT_SCHEMAS } from "@drumside/domain/inventory/countedWeight.js";
import { Big, toMoney } from "@drumside/domain/values/decimal.js";
import {
  convertPriceFromKg,
  convertPriceToKg,
} from "@drumside/domain/values/pricePerWeight.js";
import {
  convertFromKg,
  convertToKg,
  convertTypedWeight,
} from "@drumside/domain/values/weight.js";
import fc from "fast-check";
import { createTestLot } from "../../support/testLot.js";

const toKgFromLb = (amount) => convertToKg(amount, "lb");

const sumBags = (bagCount, bagWeightKg, weightUnit = "lb") =>
  COUNT_SCHEMAS.bags.parse({ bagCount, bagWeightKg, weightUnit }).countedKg;

function countInPounds(lot, countedKg) {
  const at = new Date().toISOString();
  const entry = createCountEntry(lot.roastery.records, lot.getRecord(), {
    countedKg,
    at,
    weightUnit: "lb",
  });
  return lot.countAs(entry.countedKg);
}

test("10 bags of 152.1 lb are 1,521 lb", () => {
  assert.equal(sumBags(10, toKgFromLb("152.1")), "689.91399477");
});

test("bags of 69 kg add up in kg, although they are shown as 152.12 lb", () => {
  assert.equal(sumBags(100, "69.000"), "6900.000");
});

test("bags in kg add up to whole grams", () => {
  assert.equal(sumBags("2.5", "69.123", "kg"), "172.808");
});

test("100 lb less six samples of 1 lb leaves 94 lb, which can be taken", async () => {
  const lot = await createTestLot(toKgFromLb(100));
  for (let index = 0; index < 6; index++) await lot.adjustBy(toKgFromLb(-1));
  await lot.adjustBy(toKgFromLb(-94));
  assert.equal(lot.getOnHandKg(), "0.000");
});

test("an exact count in pounds logs nothing", async () => {
  const lot = await createTestLot(toKgFromLb(100));
  await lot.adjustBy(toKgFromLb("-0.125"));
  await lot.countAs(toKgFromLb("99.875"));
  assert.equal(lot.listAdjustments().length, 1);
});

test("a lot of 150 lb bags that was stored in grams is counted without a difference", async () => {
  const lot = await createTestLot("6803.886");
  await countInPounds(lot, sumBags(100, "68.039"));
  assert.deepEqual(lot.listAdjustments(), []);
});

test("any stock in grams is counted and emptied by typing the pounds that it shows", () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 9_000_000 }), async (grams) => {
      const stockKg = (grams / 1000).toFixed(3);
      const lot = await createTestLot(stockKg);
      const shownLb = convertFromKg(stockKg, "lb");
      await countInPounds(lot, toKgFromLb(shownLb));
      assert.deepEqual(lot.listAdjustments(), []);
      await lot.adjustBy(convertTypedWeight(`-${shownLb}`, "lb", stockKg));
      assert.equal(lot.getOnHandKg(), "0.000");
    }),
    { seed: 1, numRuns: 30, examples: [[1], [45_359]] },
  ));

test("pounds times a cost per lb give the cents of an integer calculation", () => {
  const hundredths = fc.integer({ min: 1, max: 5_000_000 });
  const cents = fc.integer({ min: 1, max: 9999 });
  fc.assert(
    fc.property(hundredths, cents, (weightHundredths, costCents) => {
      const value = Big(toKgFromLb(weightHundredths / 100)).times(
        convertPriceToKg(costCents / 100, "lb"),
      );
      const expectedCents = Math.round((weightHundredths * costCents) / 100);
      assert.equal(toMoney(value), (expectedCents / 100).toFixed(2));
    }),
    {
      seed: 1,
      examples: [
        [130_000, 237],
        [150, 237],
      ],
    },
  );
});

test("a cost of 2.375 per lb is shown as it was typed", () => {
  const costPerKg = convertPriceToKg("2.375", "lb");
  assert.equal(convertPriceFromKg(costPerKg, "lb"), "2.375");
});
