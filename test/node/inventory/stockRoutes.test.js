import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

async function setUpLot(onHandKg) {
  const roastery = await createTestRoastery(server);
  const client = await roastery.createClient();
  const { id: lotId } = await roastery.addLot({ onHandKg });
  return {
    roastery,
    lotId,
    getOnHandKg: async () => (await roastery.getRecord("lots", lotId)).onHandKg,
    postCount: (body) => client.post(`/lots/${lotId}/counts`, body),
    postAdjustment: (body) =>
      client.post(`/lots/${lotId}/adjustments`, {
        clientId: randomUUID(),
        reason: "sample",
        ...body,
      }),
  };
}

const callTimes = (length, call) => Array.from({ length }, call);

test("parallel adjustments from two writers never take more than is on hand", async () => {
  const { roastery, lotId, postAdjustment, getOnHandKg } = await setUpLot("20");
  // `runCommand` has its own writer, so only the database's lock orders the two.
  await Promise.allSettled([
    ...callTimes(6, () => postAdjustment({ deltaKg: -3 })),
    ...callTimes(6, () =>
      roastery.runCommand(adjustStock, { lotId, deltaKg: -3, reason: "loss" }),
    ),
  ]);
  assert.equal(await getOnHandKg(), "2.000");
  assert.equal((await roastery.listRecords("adjustments")).length, 6);
});

test("parallel requests with one clientId adjust the lot once", async () => {
  const { postAdjustment, getOnHandKg } = await setUpLot("60");
  const body = { clientId: randomUUID(), deltaKg: -5 };
  const responses = await Promise.all(callTimes(6, () => postAdjustment(body)));
  assert.deepEqual(responses, Array(6).fill(responses[0]));
  assert.equal(await getOnHandKg(), "55.000");
});

test("a count needs only countedKg", async () => {
  const { postCount, getOnHandKg } = await setUpLot("60");
  await postCount({ countedKg: 42.5 });
  assert.equal(await getOnHandKg(), "42.500");
});

test("a stored count includes an earlier adjustment that arrives later", async () => {
  const { postCount, postAdjustment, getOnHandKg } = await setUpLot("60");
  await postCount({ countedKg: 50, at: "2026-03-02T09:00:00Z" });
  const { status } = await postAdjustment({
    deltaKg: -5,
    at: "2026-03-02T10:30:00+02:00",
  });
  assert.equal(status, 200);
  assert.equal(await getOnHandKg(), "50.000");
});

test("the response to a count equals the stored records", async () => {
  const { roastery, postCount } = await setUpLot("60");
  const { body } = await postCount({ countedKg: 50 });
  assert.deepEqual(body.records, {
    lots: await roastery.listRecords("lots"),
    adjustments: await roastery.listRecords("adjustments"),
  });
});

test("a late count keeps the adjustments of every month after it", async () => {
  const roastery = await createTestRoastery(server);
  const { id: lotId } = await roastery.addLot({
    arrivedAt: "2024-01-01",
    onHandKg: "100",
  });
  for (const at of ["2024-11-10", "2024-11-30", "2025-01-31", "2025-03-01"]) {
    const fields = { lotId, deltaKg: "-1", reason: "sample" };
    await roastery.runCommand(adjustStock, {
      ...fields,
      at: `${at}T00:00:00Z`,
    });
  }
  await roastery.runCommand(countStock, {
    lotId,
    countedKg: "50",
    at: "2024-11-20T00:00:00Z",
  });
  assert.equal((await roastery.getRecord("lots", lotId)).onHandKg, "47.000");
});
