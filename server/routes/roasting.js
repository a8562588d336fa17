import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  getPackingSlipContent,
  packingSlipRequestSchema,
} from "@drumside/domain/packing/packingSlip.js";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import {
  coffeeIdSchema,
  roastDateSchema,
} from "@drumside/domain/shelf/batchSchemas.js";
import { buildBatchTrace } from "@drumside/domain/trace/batchTrace.js";
import { buildLotTrace } from "@drumside/domain/trace/lotTrace.js";
import { buildOrderTrace } from "@drumside/domain/trace/orderTrace.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { sql } from "kysely";
import { z } from "zod";
import { sendDownload } from "../http/sendDownload.js";
import { selectRecords } from "../records/selectRecords.js";
import {
  loadBatchRecords,
  loadLotRecords,
  loadOrderRecords,
} from "../roasting/loadTraceRecords.js";
import {
  formatBatchTraceCsv,
  formatLotTraceCsv,
  formatOrderTraceCsv,
} from "../roasting/traceCsv.js";

const paramsSchema = z.object({ id: idSchema });

const batchQuerySchema = z.object({
  productId: coffeeIdSchema,
  roastDate: roastDateSchema,
});

/** Registers `path` for JSON and `path`.csv for the same trace as a file. */
function addTraceRoutes(app, { path, summary, loadTrace, createFile }) {
  const config = { summary, params: paramsSchema };
  const getTrace = ({ session, params }) =>
    loadTrace(session.roasteryId, parseInput(paramsSchema, params).id);

  app.get(path, { config }, getTrace);
  app.get(
    `${path}.csv`,
    {
      config: {
        ...config,
        summary: `${summary}, as CSV`,
        produces: "text/csv",
      },
    },
    async (request, reply) => {
      const { name, content } = createFile(await getTrace(request));
      return sendDownload(reply, `trace-${name}.csv`, content);
    },
  );
}

export async function registerRoastingRoutes(app, { database }) {
  addTraceRoutes(app, {
    path: "/lots/:id/trace",
    summary: "Trace a lot to its batches, orders and customers",
    loadTrace: (roasteryId, id) => loadLotRecords(database, roasteryId, id),
    createFile(response) {
      const trace = buildLotTrace(response);
      return {
        name: trace.lot.code,
        content: formatLotTraceCsv(trace, response.records),
      };
    },
  });

  addTraceRoutes(app, {
    path: "/batches/:id/trace",
    summary: "Trace a batch to its orders and customers",
    loadTrace: (roasteryId, id) => loadBatchRecords(database, roasteryId, id),
    createFile(response) {
      const trace = buildBatchTrace(response);
      return {
        name: trace.batch.number,
        content: formatBatchTraceCsv(trace, response.records),
      };
    },
  });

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

  addTraceRoutes(app, {
    path: "/orders/:id/trace",
    summary: "Trace an order to its batches and lots",
    loadTrace: (roasteryId, id) => loadOrderRecords(database, roasteryId, [id]),
    createFile(response) {
      const trace = buildOrderTrace(response);
      return { name: trace.order.number, content: formatOrderTraceCsv(trace) };
    },
  });

  const config = {
    summary: "Print packing slips",
    body: packingSlipRequestSchema,
    produces: "application/pdf",
  };
  app.post("/packing-slips", { config }, async ({ session, body }, reply) => {
    const { orderIds } = parseInput(packingSlipRequestSchema, body);
    const { records } = await loadOrderRecords(database, session.roasteryId, [
      ...new Set(orderIds),
    ]);
    const recordSet = createRecordSet(records);
    const slips = records.orders.map((order) =>
      getPackingSlipContent(recordSet, order, records.roasteries[0]),
    );
    const { renderPackingSlips } =
      await import("../roasting/renderPackingSlips.js");
    const pdf = await renderPackingSlips(slips, records.roasteries[0]);
    return sendDownload(reply, "packing-slips.pdf", pdf);
  });
}
