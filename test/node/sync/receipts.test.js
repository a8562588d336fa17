import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

/** Creates a customer in a batch that omits records. */
async function sendBatchWithoutRecords() {
  const client = await (await createTestRoastery(server)).createClient();
  const body = { name: "Deli", code: "DELI", clientId: randomUUID() };
  const changes = [{ method: "POST", path: "/customers", body }];
  const response = await client.post("/batch", { changes, omitsRecords: true });
  return { client, body, results: response.body.results };
}

test("a batch omits its records on request", async () => {
  const { body, results } = await sendBatchWithoutRecords();
  assert.deepEqual(results, [
    { status: 200, body: { clientId: body.clientId, seq: 1, records: {} } },
  ]);
});

test("a replay gets the records that its batch omitted", async () => {
  const { client, body } = await sendBatchWithoutRecords();
  const replay = await client.post("/customers", body);
  assert.equal(replay.body.records.customers[0].name, "Deli");
});

const createCustomerWithDefect = {
  ...createCustomer,
  read() {
    throw new TypeError("Defect in read");
  },
};

test("a defect in a command's read rejects its change", async () => {
  const roastery = await createTestRoastery(server);
  await assert.rejects(
    roastery.runCommand(createCustomerWithDefect, {
      name: "Deli",
      code: "DELI",
    }),
    /Defect in read/,
  );
});

test("a replay gets its receipt despite a defect in the command's read", async () => {
  const roastery = await createTestRoastery(server);
  const fields = { name: "Deli", code: "DELI", clientId: randomUUID() };
  const original = await roastery.runCommand(createCustomer, fields);
  assert.deepEqual(
    await roastery.runCommand(createCustomerWithDefect, fields),
    original,
  );
});
