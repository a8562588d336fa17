import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { idSchema, timestampSchema } from "@drumside/domain/values/schemas.js";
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

export async function registerSalesRoutes(app, { database, heavyReader }) {
  app.get("/orders/:id", { config: orderConfig }, (request) =>
    readOrder(database, request),
  );
  app.get("/order-times", { config: orderTimesConfig }, ({ query }, reply) =>
    heavyReader.sendJson(
      reply,
      "readOrderTimes",
      parseInput(orderTimesConfig.query, query),
    ),
  );
}
