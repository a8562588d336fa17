import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createUser } from "@drumside/domain/team/user.js";
import { addUser } from "../../../server/admin/accounts.js";
import { confirmUser } from "../../../server/auth/unconfirmedUsers.js";
import { startRestorableServer } from "../../support/restorableServer.js";
import { launchTestApp } from "../../support/testApp.js";

const createPerson = () => ({
  email: `${randomUUID()}@roastery.test`,
  name: "Ines Invitee",
  role: "warehouse",
});

/** A lot of 100 kg is backed up. Then `addPerson` adds someone, who receives 54 kg. */
async function restoreWithoutReceipts(context, addPerson) {
  const { roastery, getServer, createBackup, restoreBackup } =
    await startRestorableServer(context);
  const { id: lotId } = await roastery.addLot({ onHandKg: "100" });
  await createBackup();
  const person = createPerson();
  await addPerson(roastery, person, getServer());
  const app = await launchTestApp(context, getServer);
  await app.signIn(person);
  await app.submitChange(adjustStock, {
    lotId,
    deltaKg: 50,
    reason: "receipt",
  });
  await app.setOnline(false);
  await app.submitChange(adjustStock, { lotId, deltaKg: 4, reason: "receipt" });
  await restoreBackup();
  await app.waitForSessionEnd();

  return {
    roastery,
    app,
    database: getServer().database,
    async addAgainAndReadStock() {
      await addUser(getServer().database, roastery.id, person);
      await app.signIn(person);
      const { records, openChanges } = app.getWorkspace();
      assert.deepEqual(openChanges, []);
      return records.get("lots", lotId).onHandKg;
    },
  };
}

async function invitePerson(roastery, person, server) {
  await (await roastery.createClient()).post("/invitations", person);
  await server.inbox.takeMessage(person.email);
}

test("a person who is added again after a restore sends their changes", async (context) => {
  const { addAgainAndReadStock } = await restoreWithoutReceipts(
    context,
    invitePerson,
  );

  assert.equal(await addAgainAndReadStock(), "154.000");
});

test("so does a person to whom release 1.0.0 gave a random id", async (context) => {
  const { addAgainAndReadStock } = await restoreWithoutReceipts(
    context,
    (roastery, person) => roastery.runCommand(createUser, person),
  );

  assert.equal(await addAgainAndReadStock(), "154.000");
});

test("a teammate's sign-out on the same device keeps what the restore lost", async (context) => {
  const { roastery, app, database, addAgainAndReadStock } =
    await restoreWithoutReceipts(context, invitePerson);
  await confirmUser(database.db, roastery.admin);
  await app.signIn(roastery.admin);

  await app.getSession().signOut();

  assert.equal(await addAgainAndReadStock(), "154.000");
});
