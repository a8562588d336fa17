import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  getPackingSlipContent,
  packingSlipRequestSchema,
} from "@drumside/domain/production/packingSlip.js";
import {
  buildLotTrace,
  buildOrderTrace,
} from "@drumside/domain/production/trace.js";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";
import { sendDownload } from "../http/sendDownload.js";
import {
  loadLotRecords,
  loadOrderRecords,
} from "../roasting/loadTraceRecords.js";
import {
  formatLotTraceCsv,
  formatOrderTraceCsv,
} from "../roasting/traceCsv.js";

const paramsSchema = z.object({ id: idSchema });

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
      const [roastery] = response.records.roasteries;
      return {
        name: trace.lot.code,
        content: formatLotTraceCsv(trace, roastery),
      };
    },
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
      getPackingSlipContent(recordSet, order),
    );
    const { renderPackingSlips } =
      await import("../roasting/renderPackingSlips.js");
    const pdf = await renderPackingSlips(slips, records.roasteries[0]);
    return sendDownload(reply, "packing-slips.pdf", pdf);
  });
}
