import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { RHYTHM_ORDER_COUNT } from "@drumside/domain/customers/orderingRhythm.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { idSchema, timestampSchema } from "@drumside/domain/values/schemas.js";
import { sql } from "kysely";
import { z } from "zod";
import { createRecordSource } from "../records/createRecordSource.js";

const orderConfig = {
  summary: "Read one order of any age",
  params: z.object({ id: idSchema }),
};

const orderTimesConfig = {
  summary: "List when each customer last ordered before a time",
  query: z.object({ before: timestampSchema }),
  response: z.object({
    orderTimes: z.record(z.string(), z.array(z.iso.datetime())),
  }),
};

async function readOrder(database, { session, params }) {
  const id = idSchema.safeParse(params.id).data;
  const source = createRecordSource(database, session.roasteryId);
  await source.load("orders", [id]);
  return { records: { orders: [requireRecord(source, "orders", id)] } };
}

async function readOrderTimes({ db }, { session, query }) {
  const { before } = parseInput(orderTimesConfig.query, query);
  const { rows } = await sql`
    select customers.id, latest.created_at as time
    from customers cross join lateral (
      select created_at from orders
      where roastery_id = customers.roastery_id and customer_id = customers.id
        and status <> 'cancelled' and created_at < ${before}
      order by created_at desc
      limit ${RHYTHM_ORDER_COUNT}
    ) latest
    where customers.roastery_id = ${session.roasteryId}
  `.execute(db);
  const orderTimes = {};
  for (const { id, time } of rows) {
    (orderTimes[id] ??= []).push(new Date(time).toISOString());
  }
  return { orderTimes };
}

export async function registerSalesRoutes(app, { database }) {
  app.get("/orders/:id", { config: orderConfig }, (request) =>
    readOrder(database, request),
  );
  app.get("/order-times", { config: orderTimesConfig }, (request) =>
    readOrderTimes(database, request),
  );
}
