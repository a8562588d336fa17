import assert from "node:assert/strict";
import { test } from "node:test";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();
const roastery = await createTestRoastery(server);
const client = await roastery.createClient();

const lookUpCode = (code) =>
  client.get(`/lookup?code=${encodeURIComponent(code)}`);

test("a lookup returns the type, the id and the record", async () => {
  const order = await roastery.addDraft();
  const { body } = await lookUpCode(`rc:order:${order.code}`);
  assert.deepEqual(body, {
    type: "order",
    id: order.id,
    records: { orders: [order] },
  });
});

test("a plain code finds the lot before the customer", async () => {
  await roastery.addCustomer({ code: "SHARED" });
  const lot = await roastery.addLot({ code: "SHARED" });
  const { body } = await lookUpCode("shared");
  assert.equal(body.id, lot.id);
});

test("a UPC-A finds the lot that is stored as its EAN-13", async () => {
  const lot = await roastery.addLot({ code: "0036000291452" });
  const { body } = await lookUpCode("036000291452");
  assert.equal(body.id, lot.id);
});

test("another roastery's code is not found", async () => {
  const otherRoastery = await createTestRoastery(server);
  await otherRoastery.addLot({ code: "OTHER-1" });
  assert.deepEqual(await lookUpCode("OTHER-1"), {
    status: 404,
    body: { code: "not_found", message: "No record for code OTHER-1" },
  });
});

for (const [description, code] of [
  ["an SQL wildcard", "%"],
  ["a quote", "' or '1'='1"],
  ["a NUL", "A\0B"],
  ["4,000 characters", "x".repeat(4000)],
]) {
  test(`a code with ${description} is not found`, async () => {
    await roastery.addLot();
    assert.equal((await lookUpCode(code)).status, 404);
  });
}

test("a lookup without a code is refused", async () => {
  const { status, body } = await client.get("/lookup");
  assert.deepEqual([status, body.message], [422, "code is missing"]);
});
