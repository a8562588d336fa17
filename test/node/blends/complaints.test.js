import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { updateInteraction } from "@drumside/domain/customers/correctInteraction.js";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { listComplaints } from "@drumside/domain/trace/complaints.js";
import { setUpBlend } from "../../support/blendScenario.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

async function createScenario() {
  const roastery = createMemoryRoastery();
  const { guji, mixBatches } = await setUpBlend(roastery);
  const part = await guji.addRoast("30", "26");
  const { id: customerId } = await roastery.addCustomer();
  return {
    ...roastery,
    part,
    mixed: await mixBatches([[part, 10]]),
    logComplaint: ({ id }) =>
      roastery.saveRecord(logInteraction, {
        customerId,
        batchId: id,
        type: "call",
        note: "Tastes flat",
        occurredAt: new Date().toISOString(),
      }),
    listNotes: ({ id }) =>
      listComplaints(
        roastery.records,
        roastery.records.get("roastedStock", id),
      ).map(({ note }) => note),
  };
}

test("a complaint about a blend shows on its part", async () => {
  const { part, mixed, logComplaint, listNotes } = await createScenario();
  await logComplaint(mixed);
  assert.deepEqual(listNotes(part), ["Tastes flat"]);
});

test("a corrected complaint stays on its batch", async () => {
  const { part, logComplaint, listNotes, runCommand } = await createScenario();
  const { id } = await logComplaint(part);
  await runCommand(updateInteraction, { id, note: "Tastes sour" });
  assert.deepEqual(listNotes(part), ["Tastes sour"]);
});

test("a complaint about an unknown batch is refused", async () => {
  const { logComplaint } = await createScenario();
  await assert.rejects(logComplaint({ id: randomUUID() }), {
    code: "not_found",
  });
});
