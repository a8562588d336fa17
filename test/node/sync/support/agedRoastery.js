import { randomUUID } from "node:crypto";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { DAY_MS, shiftTime } from "@drumside/domain/values/dates.js";
import { createWriter } from "../../../../server/changes/createWriter.js";
import { createTestRoastery } from "../../../support/testRoastery.js";

/** A roastery with a lot of 60 kg, and `count` interactions from `ageDays` ago. */
export async function createAgedRoastery(server, { ageDays, count = 1 }) {
  const roastery = await createTestRoastery(server);
  const lot = await roastery.addLot({ onHandKg: "60" });
  const customer = await roastery.addCustomer();
  const at = shiftTime(new Date().toISOString(), -ageDays * DAY_MS);
  const fields = { customerId: customer.id, type: "call", note: "Called" };
  await createWriter(server.database).runChanges(
    { roasteryId: roastery.id, userId: roastery.admin.id },
    Array.from({ length: count }, () => ({
      command: logInteraction,
      fields: { ...fields, clientId: randomUUID(), occurredAt: at, at },
    })),
  );
  const interactions = await roastery.listRecords("interactions");
  return { roastery, lot, customer, interactions };
}
