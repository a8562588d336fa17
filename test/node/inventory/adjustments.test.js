import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createTestLot } from "../../support/testLot.js";

for (const deltaKg of [0, "0.000", "-0"]) {
  test(`an adjustment of ${JSON.stringify(deltaKg)} is refused`, async () => {
    const lot = await createTestLot("60");
    await assert.rejects(lot.adjustBy(deltaKg), {
      message: "Amount cannot be 0",
    });
  });
}

for (const [deltaKg, expectedKg] of [
  ["10000", "30000.000"],
  ["-10000", "10000.000"],
]) {
  test(`an adjustment of exactly ${deltaKg} kg is accepted`, async () => {
    const lot = await createTestLot("20000");
    await lot.adjustBy(deltaKg);
    assert.equal(lot.getOnHandKg(), expectedKg);
  });
}

for (const deltaKg of ["10000.001", "-10000.001"]) {
  test(`an adjustment of ${deltaKg} kg is refused`, async () => {
    const lot = await createTestLot("20000");
    await assert.rejects(
      lot.adjustBy(deltaKg),
      /between -10,000 and 10,000 kg/,
    );
  });
}

test("an adjustment below zero stock is refused and changes nothing", async () => {
  const lot = await createTestLot("20");
  await assert.rejects(lot.adjustBy("-20.001"), {
    status: 422,
    message: "Adjustment would make stock negative",
  });
  assert.equal(lot.getOnHandKg(), "20.000");
  assert.deepEqual(lot.listAdjustments(), []);
});

test("0.3 kg less 0.1 less 0.2 is exactly 0", async () => {
  const lot = await createTestLot(0.3);
  await lot.adjustBy(-0.1);
  await lot.adjustBy(-0.2);
  assert.equal(lot.getOnHandKg(), "0.000");
});

test("a replayed clientId returns the first result and is applied once", async () => {
  const lot = await createTestLot("60");
  const clientId = randomUUID();
  const firstResult = await lot.adjustBy("-5", { clientId });
  assert.deepEqual(await lot.adjustBy("-5", { clientId }), firstResult);
  assert.equal(lot.getOnHandKg(), "55.000");
});

test("an adjustment without a clientId is refused", async () => {
  const lot = await createTestLot("60");
  await assert.rejects(
    lot.adjustBy("-5", { clientId: undefined }),
    /clientId is missing/,
  );
});
