import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

/** A lot of 60 kg. Each adjustment has its own writer, as in its own process. */
async function setUpLot() {
  const roastery = await createTestRoastery(server);
  const lot = await roastery.addLot({ onHandKg: "60" });
  const author = { roasteryId: roastery.id, userId: roastery.admin.id };

  function createAdjustment(deltaKg) {
    const fields = {
      lotId: lot.id,
      deltaKg,
      reason: "correction",
      clientId: randomUUID(),
    };
    return { command: adjustStock, fields };
  }

  async function adjustLot(deltaKg) {
    const [response] = await createWriter(server.database).runChanges(author, [
      createAdjustment(deltaKg),
    ]);
    return response;
  }

  const getStock = async () =>
    (await roastery.getRecord("lots", lot.id)).onHandKg;
  return { adjustLot, getStock };
}

test("eight concurrent writers are all applied, one after another", async () => {
  const { adjustLot, getStock } = await setUpLot();
  await Promise.all(Array.from({ length: 8 }, () => adjustLot(-1)));
  assert.equal(await getStock(), "52.000");
});

test("concurrent writers cannot take the same stock twice", async () => {
  const { adjustLot } = await setUpLot();
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => adjustLot(-25)),
  );
  assert.equal(responses.filter(({ status }) => status === 200).length, 2);
});
