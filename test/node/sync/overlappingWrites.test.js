import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { interceptQueries } from "./support/interceptQueries.js";

const server = await startServerForFile();

/** A lot of 60 kg. Each adjustment has its own writer, as in its own process. */
async function setUpLot() {
  const roastery = await createTestRoastery(server);
  const lot = await roastery.addLot({ onHandKg: "60" });
  const author = { roasteryId: roastery.id, userId: roastery.admin.id };

  async function adjustLot(deltaKg, database = server.database) {
    const fields = {
      lotId: lot.id,
      deltaKg,
      reason: "correction",
      clientId: randomUUID(),
    };
    const [response] = await createWriter(database).runChanges(author, [
      { command: adjustStock, fields },
    ]);
    return response;
  }

  /** The second adjustment commits between the read and the write of the first. */
  function adjustLotWithOverlap(deltaKg, overlappingDeltaKg) {
    let overlappingWrite;
    const database = interceptQueries(
      server.database,
      () => (overlappingWrite ??= adjustLot(overlappingDeltaKg)),
    );
    return adjustLot(deltaKg, database);
  }

  const getStock = async () =>
    (await roastery.getRecord("lots", lot.id)).onHandKg;
  return { adjustLot, adjustLotWithOverlap, getStock };
}

test("a write without an overlap takes one read and one write", async (context) => {
  const { adjustLot } = await setUpLot();
  const afterQuery = context.mock.fn();
  await adjustLot(-1, interceptQueries(server.database, afterQuery));
  assert.equal(afterQuery.mock.callCount(), 2);
});

test("eight concurrent writers are all applied, one after another", async () => {
  const { adjustLot, getStock } = await setUpLot();
  await Promise.all(Array.from({ length: 8 }, () => adjustLot(-1)));
  assert.equal(await getStock(), "52.000");
});

test("a write builds on a commit that followed its read", async () => {
  const { adjustLotWithOverlap, getStock } = await setUpLot();
  await adjustLotWithOverlap(-5, -20);
  assert.equal(await getStock(), "35.000");
});

test("a write is refused if a commit after its read took the stock", async () => {
  const { adjustLotWithOverlap } = await setUpLot();
  const { body } = await adjustLotWithOverlap(-50, -20);
  assert.equal(body.message, "Adjustment would make stock negative");
});

test("a write is accepted if a commit after its read supplied the stock", async () => {
  const { adjustLotWithOverlap, getStock } = await setUpLot();
  await adjustLotWithOverlap(-70, 20);
  assert.equal(await getStock(), "10.000");
});
