import assert from "node:assert/strict";
import { test } from "node:test";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { getStockAt } from "@drumside/domain/inventory/stockHistory.js";
import { correctRoast } from "@drumside/domain/production/correctRoast.js";
import { sumKg } from "@drumside/domain/production/weights.js";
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
  });
  return {
    records,
    lotId,
    otherLotId: scenario.lot.id,
    getLot: () => records.get("lots", lotId),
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
