import assert from "node:assert/strict";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { listShortRoastTimes } from "@drumside/domain/inventory/shortfalls.js";
import { getStockAt } from "@drumside/domain/inventory/stockHistory.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { voidBatch } from "@drumside/domain/roasting/voidBatch.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import {
  createRoastingScenario,
  getMarchDate,
  getMarchTime,
} from "../../support/roastingScenario.js";

/** A 12 kg roast on 30 March from a lot with 2 kg, saved with a +10 kg correction. */
async function recordShortRoast({ countedAt } = {}) {
  const scenario = await createRoastingScenario();
  const { records, runCommand } = scenario;
  const { id: lotId } = await scenario.addLot({ onHandKg: "2" });
  if (countedAt) {
    await runCommand(countStock, { lotId, countedKg: "2", at: countedAt });
  }
  const { id, inputs } = await scenario.recordRoast("12", "1", {
    inputs: [{ lotId, kg: "12" }],
    correctedLotIds: [lotId],
    at: getMarchTime(30),
  });
  return {
    records,
    runCommand,
    lotId,
    otherLotId: scenario.lot.id,
    getLot: () => records.get("lots", lotId),
    addReceipt: (deltaKg, fields) =>
      runCommand(adjustStock, { lotId, deltaKg, reason: "receipt", ...fields }),
    recordOtherRoast: (fields) =>
      scenario.recordRoast("12", "1", { inputs, ...fields }),
    correctBatch: (fields) =>
      runCommand(correctRoast, { id, inputs, roastedKg: "1", ...fields }),
  };
}

test("moving a roast to another lot withdraws the correction saved with it", async () => {
  const { correctBatch, getLot, otherLotId } = await recordShortRoast();
  await correctBatch({ inputs: [{ lotId: otherLotId, kg: "12" }] });
  assert.equal(getLot().onHandKg, "2.000");
});

test("lowering the green weight twice withdraws the correction only once", async () => {
  const { correctBatch, getLot, lotId } = await recordShortRoast();
  for (const kg of ["5", "1.2"]) {
    await correctBatch({ inputs: [{ lotId, kg }] });
  }
  assert.equal(getLot().onHandKg, "0.800");
});

test("a correction moves with its roast to an earlier date", async () => {
  const { correctBatch, getLot, records } = await recordShortRoast();
  await correctBatch({ roastDate: getMarchDate(28) });
  assert.equal(getStockAt(records, getLot(), getMarchTime(29)), "0.000");
  assert.equal(getLot().onHandKg, "0.000");
});

test("redating a short roast to before a count restores the counted stock", async () => {
  const { correctBatch, getLot } = await recordShortRoast({
    countedAt: getMarchTime(29),
  });
  await correctBatch({ roastDate: getMarchDate(28) });
  assert.equal(getLot().onHandKg, "2.000");
});

test("a new date and a larger shortfall keep the log equal to the stock", async () => {
  const { lot, records, recordRoast, runCommand } =
    await createRoastingScenario();
  const correctedLotIds = [lot.id];
  const { id } = await recordRoast("104", "90", { correctedLotIds });
  await runCommand(correctRoast, {
    id,
    inputs: [{ lotId: lot.id, kg: "110" }],
    roastedKg: "90",
    roastDate: "2025-03-29",
    correctedLotIds,
  });
  assert.equal(sumKg(records.list("adjustments"), "deltaKg"), "-100.000");
});

for (const [description, fields, expectedKg] of [
  ["that syncs late replaces", { at: getMarchTime(29) }, "50.000"],
  ["dated at the roast replaces", { occurredAt: getMarchTime(30) }, "50.000"],
  ["after the roast keeps", { at: getMarchTime(31) }, "60.000"],
]) {
  test(`a receipt ${description} the correction`, async () => {
    const { addReceipt, getLot } = await recordShortRoast();
    await addReceipt("60", fields);
    assert.equal(getLot().onHandKg, expectedKg);
  });
}

test("two late receipts withdraw the correction only once", async () => {
  const { addReceipt, getLot } = await recordShortRoast();
  await addReceipt("6", { at: getMarchTime(29) });
  await addReceipt("6", { at: getMarchTime(29) });
  assert.equal(getLot().onHandKg, "2.000");
});

for (const [day, expectedKg] of [
  [29, "50.000"],
  [31, "62.000"],
]) {
  test(`a count of 62 kg on ${day} March that is saved after the roast leaves ${expectedKg} kg`, async () => {
    const { runCommand, getLot, lotId } = await recordShortRoast();
    await runCommand(countStock, {
      lotId,
      countedKg: "62",
      at: getMarchTime(day),
    });
    assert.equal(getLot().onHandKg, expectedKg);
  });
}

test("voiding the duplicate that caused a shortfall withdraws its correction", async () => {
  const { lot, recordRoast, runCommand, getGreenKg } =
    await createRoastingScenario();
  const { id } = await recordRoast("60", "50");
  await recordRoast("60", "50", { correctedLotIds: [lot.id] });
  await runCommand(voidBatch, { id });
  assert.equal(getGreenKg(), "40.000");
});

test("a short roast is listed only until the next receipt", async () => {
  const { addReceipt, getLot, records } = await recordShortRoast();
  const listTimes = () =>
    listShortRoastTimes(records, getLot(), { timeZone: "UTC" });
  assert.deepEqual(listTimes(), [getMarchTime(30)]);
  await addReceipt("60");
  assert.deepEqual(listTimes(), []);
});

test("redating a short roast after a later receipt leaves the stock", async () => {
  const { addReceipt, correctBatch, getLot } = await recordShortRoast();
  await addReceipt("60");
  await correctBatch({ roastDate: getMarchDate(28) });
  assert.equal(getLot().onHandKg, "60.000");
});

test("redating a short roast adds no correction without consent", async () => {
  const { correctBatch, lotId } = await recordShortRoast();
  await assert.rejects(
    correctBatch({
      roastDate: getMarchDate(28),
      inputs: [{ lotId, kg: "120" }],
    }),
    { code: "negative_stock" },
  );
});

test("voiding a roast that was recorded after a shortfall keeps that correction", async () => {
  const { addReceipt, recordOtherRoast, runCommand, getLot } =
    await recordShortRoast();
  await addReceipt("60");
  const { id } = await recordOtherRoast({ roastDate: getMarchDate(29) });
  await runCommand(voidBatch, { id });
  assert.equal(getLot().onHandKg, "60.000");
});
