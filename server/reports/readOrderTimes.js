import { RHYTHM_ORDER_COUNT } from "@drumside/domain/customers/orderingRhythm.js";
import { sql } from "kysely";

/** When each customer last ordered before the time `before`. */
export async function readOrderTimes({ db }, roasteryId, { before }) {
  const { rows } = await sql`
    select customers.id, latest.created_at as time
    from customers cross join lateral (
      select created_at from orders
      where roastery_id = customers.roastery_id and customer_id = customers.id
        and status <> 'cancelled' and created_at < ${before}
      order by created_at desc
      limit ${RHYTHM_ORDER_COUNT}
    ) latest
    where customers.roastery_id = ${roasteryId}
  `.execute(db);
  const orderTimes = {};
  for (const { id, time } of rows) {
    (orderTimes[id] ??= []).push(new Date(time).toISOString());
  }
  return { orderTimes };
}
