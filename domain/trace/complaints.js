import { compareInteractions } from "../customers/interactionTime.js";
import { addBlends, listDrawingOrders } from "../shelf/batch.js";
import { compareStrings } from "../values/collections.js";
import { sumKgBy } from "../values/kg.js";

/** The interactions about `batch` and the blends that hold it, newest first. */
export function listComplaints(records, batch) {
  return addBlends(records, [batch])
    .flatMap(({ id }) => records.findBy("interactions", "batchId", id))
    .sort(compareInteractions);
}

/** The ids of the customers whose orders in `records` drew on `batch`. */
export function listRecipientIds(records, batch) {
  const orders = listDrawingOrders(records, batch.id);
  return [...new Set(orders.map(({ customerId }) => customerId))];
}

/** The `{batch, kg}` that a customer's orders in `records` drew on, newest roast first. */
export function listReceivedBatches(records, customerId) {
  const allocations = records
    .findBy("orders", "customerId", customerId)
    .flatMap((order) => order.allocations);
  return sumKgBy(allocations, "batchId")
    .map(({ batchId, kg }) => ({
      batch: records.get("roastedStock", batchId),
      kg,
    }))
    .filter(({ batch }) => batch)
    .sort((left, right) =>
      compareStrings(right.batch.roastDate, left.batch.roastDate),
    );
}
