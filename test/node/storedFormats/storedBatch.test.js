import assert from "node:assert/strict";
import { test } from "node:test";
import { sumKg } from "@drumside/domain/values/kg.js";
import { createSession } from "../../../server/auth/sessions.js";
import { createTestClient } from "../../support/httpClient.js";
import {
  readFixture,
  startServerOnDump,
} from "../../support/storedReleases.js";

const { user, records } = JSON.parse(
  await readFixture("1.0.0", "expected.json"),
);
// One order of 30 kg drew all 10.901 kg of it, before the ledger.
const batch = records.roastedStock.find(({ number }) => number === "B-0003");

test("a batch that release 1.0.0 stored", async (context) => {
  const server = await startServerOnDump(context, "1.0.0");
  const { token } = await createSession(server.database.db, user);
  const client = createTestClient(server.url, token);

  async function postAction(action, fields) {
    const response = await client.post(
      `/batches/${batch.id}/${action}`,
      fields,
    );
    assert.equal(response.status, 200, response.body.message);
    return response.body.records;
  }

  async function correctWeight(roastedKg) {
    const { roastedStock } = await postAction("correct-roast", { roastedKg });
    const [{ onHandKg, differenceKg, draws }] = roastedStock;
    return [onHandKg, differenceKg, sumKg(draws)];
  }

  await context.test("gains what a correction adds", async () => {
    assert.deepEqual(await correctWeight("12"), ["1.099", "0.000", "10.901"]);
  });

  await context.test(
    "shows a difference when corrected below its orders",
    async () => {
      assert.deepEqual(await correctWeight("10"), ["0.000", "0.901", "10.901"]);
    },
  );

  await context.test("leaves its order untraced when voided", async () => {
    const { orders, roastedStock } = await postAction("void");
    assert.deepEqual(
      orders[0].allocations.map(({ batchId, kg }) => [batchId, kg]),
      [[null, "30.000"]],
    );
    assert.equal(roastedStock[0].differenceKg, "0.000");
  });
});
