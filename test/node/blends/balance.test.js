import assert from "node:assert/strict";
import { test } from "node:test";
import { buildLotTrace } from "@drumside/domain/trace/lotTrace.js";
import fc from "fast-check";
import { setUpBlend } from "../../support/blendScenario.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { readLotTrace } from "../../support/memoryServer/traces.js";

// Each split rounds to a gram.
const TOLERANCE_KG = 0.02;

const partArbitrary = fc.record({
  index: fc.nat(),
  pct: fc.integer({ min: 10, max: 45 }),
});
const mixArbitrary = fc.record({
  parts: fc.tuple(partArbitrary, partArbitrary),
  packedQty: fc.integer({ min: 1, max: 5 }),
});

test("any chain of mixes and orders leaves a lot's roast loss as it was", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(mixArbitrary, { maxLength: 5 }),
      async (mixes) => {
        const roastery = createMemoryRoastery();
        const { records } = roastery;
        const { brazil, guji, house, mixBatches, orderCoffee } =
          await setUpBlend(roastery);
        await brazil.addRoast("150", "126");
        await guji.addRoast("130", "111");
        for (const { parts, packedQty } of mixes) {
          const batches = records
            .list("roastedStock")
            .filter(({ onHandKg }) => onHandKg >= 1);
          await mixBatches(
            parts.map(({ index, pct }) => {
              const batch = batches[index % batches.length];
              return [batch, ((batch.onHandKg * pct) / 100).toFixed(3)];
            }),
          );
          await orderCoffee(house, packedQty, { fulfillment: "packed" });
        }
        const { balance } = buildLotTrace(readLotTrace(records, guji.lot.id));
        const lossKg = Number(balance.roasted.at(-1).kg);
        assert.ok(Math.abs(lossKg - 19) < TOLERANCE_KG, `lossKg is ${lossKg}`);
      },
    ),
    { seed: 23, numRuns: 30 },
  ));
