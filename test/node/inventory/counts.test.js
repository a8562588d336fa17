import assert from "node:assert/strict";
import { test } from "node:test";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { compareCounts } from "@drumside/domain/inventory/compareCounts.js";
import { COUNT_SCHEMAS } from "@drumside/domain/inventory/countedWeight.js";
import { createTestLot } from "../../support/testLot.js";

const createTimeField = (time) => ({ at: `2026-03-02T${time}:00.000Z` });

const listLog = (lot) =>
  lot
    .listAdjustments()
    .map(
      ({ createdAt, reason, deltaKg }) =>
        `${createdAt.slice(11, 16)} ${reason} ${deltaKg}`,
    )
    .sort();

test("a count logs its difference as a correction at its own time", async () => {
  const lot = await createTestLot("60");
  await lot.countAs("52.5", createTimeField("09:00"));
  assert.deepEqual(listLog(lot), ["09:00 correction -7.500"]);
  assert.equal(lot.getOnHandKg(), "52.500");
});

test("a count that agrees with the books logs no adjustment", async () => {
  const lot = await createTestLot("60");
  await lot.countAs("60");
  assert.deepEqual(listLog(lot), []);
});

test("a count that syncs late keeps an adjustment made after it", async () => {
  const lot = await createTestLot("60");
  await lot.adjustBy("-5", createTimeField("09:30"));
  await lot.countAs("50", createTimeField("09:00"));
  assert.equal(lot.getOnHandKg(), "45.000");
});

test("an adjustment made before a count and synced after it is logged and moves no stock", async () => {
  const lot = await createTestLot("60");
  await lot.countAs("50", createTimeField("09:00"));
  await lot.adjustBy("-5", createTimeField("08:30"));
  assert.equal(lot.getOnHandKg(), "50.000");
  assert.deepEqual(listLog(lot), [
    "08:30 sample -5.000",
    "09:00 correction -10.000",
    "09:00 correction 5.000",
  ]);
});

test("a count that logged nothing still includes an earlier adjustment", async () => {
  const lot = await createTestLot("60");
  await lot.countAs("60", createTimeField("09:00"));
  await lot.adjustBy("-5", createTimeField("08:30"));
  assert.equal(lot.getOnHandKg(), "60.000");
});

test("a lot counted as empty accepts the late adjustment that emptied it", async () => {
  const lot = await createTestLot("5");
  await lot.countAs("0", createTimeField("09:00"));
  await lot.adjustBy("-5", createTimeField("08:30"));
  assert.equal(lot.getOnHandKg(), "0.000");
});

test("two people who count the same weight correct the lot once", async () => {
  const lot = await createTestLot("60");
  await lot.countAs("50", createTimeField("09:00"));
  await lot.countAs("50", createTimeField("09:05"));
  assert.deepEqual(listLog(lot), ["09:00 correction -10.000"]);
});

test("an older count that arrives after a newer one moves no stock", async () => {
  const lot = await createTestLot("60");
  await lot.countAs("2", createTimeField("10:00"));
  await lot.countAs("50", createTimeField("09:00"));
  assert.equal(lot.getOnHandKg(), "2.000");
});

test("writes with the same time apply in order of arrival", async () => {
  const lot = await createTestLot("60");
  await lot.adjustBy("-1", createTimeField("09:00"));
  await lot.countAs("50", createTimeField("09:00"));
  await lot.adjustBy("-5", createTimeField("09:00"));
  assert.equal(lot.getOnHandKg(), "45.000");
});

test("a count of less than was taken after it is refused and changes nothing", async () => {
  const lot = await createTestLot("60");
  await lot.adjustBy("-5", createTimeField("09:30"));
  const expectedLot = lot.getRecord();
  await assert.rejects(lot.countAs("3", createTimeField("09:00")), {
    code: "negative_stock",
    message: /Count it again/,
  });
  assert.deepEqual(lot.getRecord(), expectedLot);
});

test("a count more than 10,000 kg from the books is refused", async () => {
  const lot = await createTestLot("60");
  await assert.rejects(lot.countAs("10060.001"), {
    code: "adjustment_too_large",
  });
});

test("a negative count is refused", async () => {
  const lot = await createTestLot("60");
  await assert.rejects(lot.countAs("-1"), { code: "invalid_input" });
});

test("the review compares a count with the books at the time of the count", async () => {
  const lot = await createTestLot("60");
  await lot.adjustBy("-5", createTimeField("09:30"));
  const entry = { lotId: lot.id, countedKg: "58", ...createTimeField("09:00") };
  const [{ differenceKg }] = compareCounts(lot.roastery.records, [entry]);
  assert.equal(differenceKg.toFixed(), "-2");
});

for (const [history, prepareLot, expectedKg] of [
  ["a sample", (lot) => lot.adjustBy("-1", createTimeField("09:30")), "19.000"],
  ["a count", (lot) => lot.countAs("3", createTimeField("09:30")), "3.000"],
  [
    "a short roast",
    (lot) => lot.addShortRoast("12", createTimeField("09:30")),
    "8.000",
  ],
]) {
  test(`the review shows the stock that a count leaves when ${history} follows it`, async () => {
    const lot = await createTestLot("5");
    await prepareLot(lot);
    const entry = {
      lotId: lot.id,
      countedKg: "20",
      ...createTimeField("09:00"),
    };
    const [{ endKg }] = compareCounts(lot.roastery.records, [entry]);
    await lot.countAs("20", createTimeField("09:00"));
    assert.deepEqual(
      [endKg.toFixed(3), lot.getOnHandKg()],
      [expectedKg, expectedKg],
    );
  });
}

test("a count by bags adds the open bag to the full ones", () => {
  const values = { bagCount: "3", bagWeightKg: "69", looseKg: "12.5" };
  assert.deepEqual(parseInput(COUNT_SCHEMAS.bags, values), {
    countedKg: "219.500",
  });
});

test("a count by bags needs the bag weight", () => {
  const values = { bagCount: "3", bagWeightKg: null, looseKg: null };
  assert.throws(() => parseInput(COUNT_SCHEMAS.bags, values), {
    message: "Bag weight is required",
  });
});

test("40 bags of 50 lb are counted as exactly 2,000 lb", () => {
  const { countedKg } = COUNT_SCHEMAS.bags.parse({
    bagCount: "40",
    bagWeightKg: "22.680",
    looseKg: null,
    weightUnit: "lb",
  });
  assert.equal(countedKg, "907.18474");
});
