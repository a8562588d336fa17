import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { packingSlipRequestSchema } from "@drumside/domain/packing/packingSlip.js";
import {
  coffeeIdSchema,
  roastDateSchema,
} from "@drumside/domain/shelf/batchSchemas.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { sql } from "kysely";
import { z } from "zod";
import { selectRecords } from "../records/selectRecords.js";

const paramsSchema = z.object({ id: idSchema });

const batchQuerySchema = z.object({
  productId: coffeeIdSchema,
  roastDate: roastDateSchema,
});

// Each is served at `path` as JSON, and at `path`.csv as a file.
const TRACES = [
  {
    path: "/lots/:id/trace",
    summary: "Trace a lot to its batches, orders and customers",
    jsonTask: "loadLotRecords",
    fileTask: "createLotTraceFile",
  },
  {
    path: "/batches/:id/trace",
    summary: "Trace a batch to its orders and customers",
    jsonTask: "loadBatchRecords",
    fileTask: "createBatchTraceFile",
  },
  {
    path: "/orders/:id/trace",
    summary: "Trace an order to its batches and lots",
    jsonTask: "loadOrderRecords",
    fileTask: "createOrderTraceFile",
    toInput: (id) => [id],
  },
];

function addTraceRoutes(app, heavyReader, trace) {
  const { path, summary, jsonTask, fileTask, toInput = (id) => id } = trace;
  const config = { summary, params: paramsSchema };
  const fileConfig = {
    ...config,
    summary: `${summary}, as CSV`,
    produces: "text/csv",
  };
  const parseParams = (params) => toInput(parseInput(paramsSchema, params).id);

  app.get(path, { config }, ({ params }, reply) =>
    heavyReader.sendJson(reply, jsonTask, parseParams(params)),
  );
  app.get(`${path}.csv`, { config: fileConfig }, ({ params }, reply) =>
    heavyReader.sendFile(reply, fileTask, parseParams(params)),
  );
}

export async function registerRoastingRoutes(app, { database, heavyReader }) {
  for (const trace of TRACES) addTraceRoutes(app, heavyReader, trace);

  const searchConfig = {
    summary: "Find the batches of a coffee by roast date",
    query: batchQuerySchema,
  };
  app.get("/batches", { config: searchConfig }, async ({ session, query }) => {
    const { productId, roastDate } = parseInput(batchQuerySchema, query);
    const roastedStock = await selectRecords(
      database.db,
      database.tables.roastedStock,
      session.roasteryId,
      sql`roast_date = ${roastDate} and product_id in (
        select id from products
        where roastery_id = ${session.roasteryId} and ${productId} in (id, coffee_id)
      )`,
    );
    return { records: { roastedStock } };
  });

  const config = {
    summary: "Print packing slips",
    body: packingSlipRequestSchema,
    produces: "application/pdf",
  };
  app.post("/packing-slips", { config }, ({ body }, reply) =>
    heavyReader.sendFile(
      reply,
      "createPackingSlipFile",
      parseInput(packingSlipRequestSchema, body),
    ),
  );
}
