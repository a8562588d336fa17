import { listBatchEvents } from "@drumside/domain/shelf/batch.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import {
  addKg,
  getMinKg,
  subtractKg,
  sumKg,
} from "@drumside/domain/values/kg.js";
import { sql } from "kysely";

// The app of release 1.0.0 ignores new kinds and fields. It throws on an event
// that it does not know, and on a field that is gone.

export const DOWNGRADED_KINDS = ["orders", "roastedStock"];

const ORDER_EVENTS = new Set([
  ...["created", "edited", "confirmed", "cancelled", "replaced", "reverted"],
  ...["picking", "packed", "shipped", "delivered"],
]);

const BATCH_EVENTS = new Set([
  ...["roasted", "opened", "corrected", "counted"],
  ...["writtenOff", "returned", "voided"],
]);

const EQUIVALENT_EVENTS = {
  revised: "confirmed",
  undelivered: "reverted",
  mixed: "opened",
  rejected: "corrected",
};

const downgradeHistory = (history, knownEvents) =>
  history
    .map((entry) => ({
      ...entry,
      event: EQUIVALENT_EVENTS[entry.event] ?? entry.event,
    }))
    .filter(({ event, isRemoved }) => knownEvents.has(event) && !isRemoved);

const downgradeOrder = (order) => ({
  ...order,
  history: downgradeHistory(order.history, ORDER_EVENTS),
});

/** Keeps 1.0.0's rule: roastedKg + countDeltaKg = onHandKg + writtenOffKg + draws. */
function downgradeBatch(batch, draws = []) {
  const history = downgradeHistory(listBatchEvents(batch), BATCH_EVENTS);
  const writeOffs = history.filter(({ event }) => event === "writtenOff");
  // A voided batch has no weight, and keeps its history.
  const writtenOffKg = getMinKg(sumKg(writeOffs), batch.roastedKg);
  const accountedKg = addKg(addKg(batch.onHandKg, writtenOffKg), sumKg(draws));
  return {
    ...batch,
    history,
    draws: draws.map(({ batchId, ...draw }) => draw),
    writtenOffKg,
    countDeltaKg: subtractKg(accountedKg, batch.roastedKg),
    emptiedOn: batch.emptiedAt?.slice(0, 10) ?? null,
  };
}

async function selectDrawsByBatchId(db, roasteryId, batches) {
  const { rows } = await sql`
    select batch_id, order_id, sum(kg) as kg, packed_at
    from order_allocations
    join orders on orders.roastery_id = ${roasteryId} and orders.id = order_id
    where order_allocations.roastery_id = ${roasteryId}
      and batch_id = any(${batches.map(({ id }) => id)})
    group by batch_id, order_id, packed_at
    order by packed_at
  `.execute(db);
  return groupBy(rows, ({ batchId }) => batchId);
}

/** `records`, by kind, as the app of release 1.0.0 can show them. */
export async function downgradeRecords(db, roasteryId, records) {
  const { orders, roastedStock: batches } = records;
  const drawsByBatchId =
    batches && (await selectDrawsByBatchId(db, roasteryId, batches));
  return {
    ...records,
    orders: orders?.map(downgradeOrder),
    roastedStock: batches?.map((batch) =>
      downgradeBatch(batch, drawsByBatchId.get(batch.id)),
    ),
  };
}
