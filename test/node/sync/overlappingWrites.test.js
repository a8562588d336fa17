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

  function createAdjustment(deltaKg) {
    const fields = {
      lotId: lot.id,
      deltaKg,
      reason: "correction",
      clientId: randomUUID(),
    };
    return { command: adjustStock, fields };
  }

  async function adjustLot(deltaKg, database = server.database) {
    const [response] = await createWriter(database).runChanges(author, [
      createAdjustment(deltaKg),
    ]);
    return response;
  }

  /** A batch commits between the read and the write, and ends on another seq. */
  function adjustLotWithOverlap(deltaKg, batchDeltasKg) {
    const batch = batchDeltasKg.map(createAdjustment);
    let batchWrite;
    const database = interceptQueries(
      server.database,
      () =>
        (batchWrite ??= createWriter(server.database).runChanges(
          author,
          batch,
        )),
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
  await adjustLotWithOverlap(-5, [-10, -10]);
  assert.equal(await getStock(), "35.000");
});

test("a write is refused if a commit after its read took the stock", async () => {
  const { adjustLotWithOverlap } = await setUpLot();
  const { body } = await adjustLotWithOverlap(-50, [-10, -10]);
  assert.equal(body.message, "Adjustment would make stock negative");
});

test("a write is accepted if a commit after its read supplied the stock", async () => {
  const { adjustLotWithOverlap, getStock } = await setUpLot();
  await adjustLotWithOverlap(-70, [10, 10]);
  assert.equal(await getStock(), "10.000");
});
