import { randomUUID } from "node:crypto";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { unwrapResponse } from "../../support/unwrapResponse.js";

const AGE_DAYS = 30;
// More than a storage bucket holds, so that some buckets hold only history.
const RECORD_COUNT = 220;

/** Adds old orders, adjustments and interactions, which a device loads after it has opened. */
export async function addHistory(database, roastery) {
  const { id: lotId } = await roastery.addLot({ code: "AGED" });
  const { id: customerId } = await roastery.addCustomer();
  const at = new Date(Date.now() - AGE_DAYS * DAY_MS).toISOString();
  const changes = Array.from({ length: RECORD_COUNT }, () => randomUUID())
    .flatMap((id) => [
      [createOrder, { id, customerId }],
      [cancelOrder, { id }],
      [adjustStock, { lotId, deltaKg: "0.25", reason: "receipt" }],
      [
        logInteraction,
        { customerId, type: "call", note: "Called", occurredAt: at },
      ],
    ])
    .map(([command, fields]) => ({
      command,
      fields: { ...fields, clientId: randomUUID(), at },
    }));
  const author = { roasteryId: roastery.id, userId: roastery.admin.id };
  const responses = await createWriter(database).runChanges(author, changes);
  responses.forEach(unwrapResponse);
}
