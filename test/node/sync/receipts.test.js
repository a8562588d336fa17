import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { updateUser } from "@drumside/domain/team/user.js";
import { addUser, deactivateUser } from "../../../server/admin/accounts.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await startServerForFile();

test("a change that a database constraint refused stays refused on replay", async () => {
  const roastery = await createTestRoastery(server);
  const otherRoastery = await createTestRoastery(server);
  const user = await roastery.addUser("sales");
  await deactivateUser(server.database, user.email);
  await addUser(server.database, otherRoastery.id, user);
  const fields = { id: user.id, isActive: true, clientId: randomUUID() };
  const reactivateUser = () => roastery.runCommand(updateUser, fields);
  await assert.rejects(reactivateUser, { code: "duplicate" });

  await deactivateUser(server.database, user.email);

  await assert.rejects(reactivateUser, { code: "duplicate" });
});

test("a batch can omit its records, and a replay still gets them", async () => {
  const roastery = await createTestRoastery(server);
  const client = await roastery.createClient();
  const body = { name: "Deli", code: "DELI", clientId: randomUUID() };
  const changes = [{ method: "POST", path: "/customers", body }];

  const batch = await client.post("/batch", { changes, omitsRecords: true });
  const replay = await client.post("/customers", body);

  assert.deepEqual(batch.body.results, [
    { status: 200, body: { ...replay.body, records: {} } },
  ]);
  assert.equal(replay.body.records.customers[0].name, "Deli");
});
