import assert from "node:assert/strict";
import { test } from "node:test";
import { correctBlend } from "@drumside/domain/blending/blendCommands.js";
import {
  assertPartsRoasted,
  getMixTiming,
} from "@drumside/domain/blending/mixTime.js";
import { listReviewItems } from "@drumside/domain/roasting/reviewItems.js";
import { countBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { setUpBlend } from "../../support/blendScenario.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { getMarchTime } from "../../support/roastingScenario.js";

/** 10 kg of a 26 kg roast of the 10th are mixed on the 12th or 13th, and recorded on the 13th. */
async function createScenario() {
  const roastery = createMemoryRoastery();
  const { records, runCommand } = roastery;
  const { guji, mixBatches } = await setUpBlend(roastery);
  const part = await guji.addRoast("30", "26", { at: getMarchTime(10) });
  const blend = await mixBatches([[part, 10]], {
    at: getMarchTime(13),
    mixedAfter: getMarchTime(12, "00:00"),
  });
  return {
    records,
    runCommand,
    roastery: records.get("roasteries", roastery.id),
    blend,
    weighPart: (kg) =>
      runCommand(countBatch, { id: part.id, kg, at: getMarchTime(12) }),
    getPartKg: () => records.get("roastedStock", part.id).onHandKg,
  };
}

test("a weighing of a part that syncs after a mix asks which came first", async () => {
  const { records, roastery, blend, weighPart } = await createScenario();
  await weighPart("16");
  assert.deepEqual(
    listReviewItems(records, roastery).map(({ id }) => id),
    [`roastTime:${blend.id}`],
  );
});

test("a mix from before a weighing of its part is taken off once", async () => {
  const { runCommand, blend, weighPart, getPartKg } = await createScenario();
  await weighPart("16");
  await runCommand(correctBlend, {
    id: blend.id,
    mixedAt: getMarchTime(12, "01:00"),
  });
  assert.equal(getPartKg(), "16.000");
});

test("a mix of an earlier day lies within that day", async () => {
  const { records, roastery, blend } = await createScenario();
  const context = { roastery, at: getMarchTime(13) };
  assert.deepEqual(getMixTiming(records, blend.parts, "2025-03-11", context), {
    roastedAfter: "2025-03-11T00:00:00.000Z",
    stockedAt: "2025-03-11T23:59:59.999Z",
  });
});

test("a mix cannot be dated before its part's roast", async () => {
  const { records, blend } = await createScenario();
  assert.throws(
    () => assertPartsRoasted(records, blend.parts, "2025-03-09"),
    /B-0001 was roasted after/,
  );
});
