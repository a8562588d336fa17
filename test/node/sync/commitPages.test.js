import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { selectAcceptedBodies } from "../../../server/changes/receipts.js";
import { createCommitPage } from "../../../server/sync/createCommitPage.js";
import { updateTables } from "../../../store/tables.js";
import { createRandom } from "../../simulation/createRandom.js";
import { generateChange } from "../../simulation/workload/generateChange.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const BATCH_COUNT = 12;

const server = await getSharedServer();

/** A change for each command that the records allow, in a random order. */
function generateBatch(records, random) {
  const tables = updateTables({}, records, null);
  return random.shuffleItems(COMMANDS).flatMap((command) => {
    try {
      const { base, ...fields } = generateChange(command, tables, random);
      return {
        command,
        fields: {
          clientId: randomUUID(),
          baseVersion: base?.version,
          ...fields,
        },
      };
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  });
}

test("the pages made from receipts add up to the server's records", async () => {
  const roastery = await createTestRoastery(server);
  await roastery.addUser("sales");
  const client = await roastery.createClient();
  async function fetchRecords() {
    const records = new RecordSet();
    records.applyDelta((await client.get("/sync")).body);
    return records;
  }
  const summaries = [];
  const writer = createWriter(server.database, {
    publishCommit: (summary) => summaries.push(summary),
  });
  const author = { roasteryId: roastery.id, userId: roastery.admin.id };
  const random = createRandom(1);
  const records = await fetchRecords();

  for (let index = 0; index < BATCH_COUNT; index++) {
    await writer.runChanges(author, generateBatch(records, random));
    const summary = summaries.pop();
    const acceptedBodies = await selectAcceptedBodies(
      server.database.db,
      summary,
    );
    records.applyDelta(createCommitPage({ ...summary, acceptedBodies }));
  }

  assert.deepEqual(records.entries, (await fetchRecords()).entries);
});
