import { createRecordSet } from "../records/createRecordSet.js";
import {
  groupByCustomer,
  listDeliveries,
  listUnprovenDeliveries,
} from "./recipients.js";

/** Follows a batch forward. `response` is what `GET /batches/:id/trace` answers. */
export function buildBatchTrace(response) {
  const [batch] = response.records.roastedStock;
  const deliveries = [
    ...listDeliveries(createRecordSet(response.records), batch),
    ...listUnprovenDeliveries(response),
  ];
  return { batch, customers: groupByCustomer(deliveries, response) };
}
