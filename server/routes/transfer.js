import { Readable } from "node:stream";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { exportRangeSchema } from "@drumside/domain/transfer/exportRange.js";
import {
  assertImportSize,
  MAX_IMPORT_BYTES,
} from "@drumside/domain/transfer/importLimits.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { kebabCase } from "change-case";
import { z } from "zod";
import { SYNC_COMPRESSION } from "../http/compression.js";
import { sendDownload } from "../http/sendDownload.js";
import { createImportQueue } from "../import/createImportQueue.js";
import { formatTemplate } from "../import/formatTemplate.js";
import { importOptionsSchema } from "../import/importOptions.js";
import { IMPORT_KINDS } from "../import/kinds/index.js";
import { selectProgress } from "../import/progress.js";
import { selectImport, selectImports } from "../import/undo/history.js";
import { createRecordSource } from "../records/createRecordSource.js";

const FILE_CONTENT_TYPE = "application/octet-stream";

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const importParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });
const exportParamsSchema = z.object({ kind: z.enum(RECORD_KINDS) });

// The body is the file, so the options travel as JSON in the query.
const importQuerySchema = z.object({
  options: z
    .string()
    .default("{}")
    .transform(parseJson)
    .pipe(importOptionsSchema),
});

const IMPORT_CONFIG = {
  summary: "Check or import a CSV, .xlsx or .xls file",
  params: importParamsSchema,
  query: importQuerySchema,
  consumes: FILE_CONTENT_TYPE,
  response: z.looseObject({
    status: z.enum(["incomplete", "refused", "ready", "imported"]),
  }),
};

const HISTORY_CONFIG = {
  summary: "List the roastery's latest imports",
  response: z.object({ imports: z.array(z.looseObject({ id: z.string() })) }),
};

const UNDO_CONFIG = {
  summary: "Undo an import, or check what that would do",
  params: z.object({ id: idSchema }),
  body: z.object({ isDryRun: z.boolean().default(false) }),
  response: z.looseObject({ keptCount: z.number() }),
};

const PROGRESS_CONFIG = {
  summary: "Get the progress of the caller's import",
  response: z.object({
    stage: z.enum(["waiting", "reading", "checking", "saving"]),
    fraction: z.number(),
  }),
};

const TEMPLATE_CONFIG = {
  summary: "Download an import template",
  params: importParamsSchema,
  produces: "text/csv",
};

const EXPORT_CONFIG = {
  summary: "Download the records of one kind",
  query: exportRangeSchema,
  params: exportParamsSchema,
  produces: "text/csv",
};

/** A plugin of its own, because its body is a file and not JSON. */
async function registerUploadRoute(app, { enqueueImport }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    FILE_CONTENT_TYPE,
    { parseAs: "buffer" },
    async (request, bytes) => bytes,
  );

  app.post(
    "/imports/:kind",
    {
      config: IMPORT_CONFIG,
      bodyLimit: MAX_IMPORT_BYTES,
      onRequest: async ({ headers }) =>
        assertImportSize(Number(headers["content-length"])),
    },
    async ({
      session: { roasteryId, userId },
      params,
      query,
      body,
      socket,
    }) => {
      // The socket is idle while the import runs, which has its own timeout.
      socket.setTimeout(0);
      return enqueueImport({
        ...parseInput(importQuerySchema, query).options,
        ...parseInput(importParamsSchema, params),
        author: { roasteryId, userId },
        bytes: body ?? Buffer.alloc(0),
      });
    },
  );
}

/** Each page takes a turn of its own, so a slow download holds none. */
async function* generateExportPages(
  heavyReader,
  request,
  { kind, content, idPages },
) {
  yield content;
  for (const idPage of idPages) {
    const page = await heavyReader.runTask(request, "formatExportPage", {
      kind,
      idPage,
    });
    yield page.content;
  }
}

export async function registerTransferRoutes(app, { database, heavyReader }) {
  const { enqueueImport, stopIdleProcesses } = createImportQueue(database);
  app.addHook("onClose", async () => stopIdleProcesses());
  await app.register(registerUploadRoute, { enqueueImport });

  app.get("/imports", { config: HISTORY_CONFIG }, async ({ session }) => ({
    imports: await selectImports(database.db, session.roasteryId),
  }));

  app.post(
    "/imports/:id/undo",
    { config: UNDO_CONFIG },
    async ({ session: { roasteryId, userId }, params, body, socket }) => {
      const { id: importId } = parseInput(UNDO_CONFIG.params, params);
      const { isDryRun } = parseInput(UNDO_CONFIG.body, body);
      // An unknown id is refused before a process is started for it.
      await selectImport(database.db, roasteryId, importId);
      socket.setTimeout(0);
      return enqueueImport({
        author: { roasteryId, userId },
        importId,
        isDryRun,
      });
    },
  );

  app.get("/imports/progress", { config: PROGRESS_CONFIG }, ({ session }) =>
    selectProgress(database.db, session),
  );

  app.get(
    "/imports/:kind/template",
    { config: TEMPLATE_CONFIG },
    async ({ session: { roasteryId }, params }, reply) => {
      const { kind } = parseInput(importParamsSchema, params);
      const source = createRecordSource(database, roasteryId);
      const [roastery] = await source.load("roasteries", [roasteryId]);
      return sendDownload(
        reply,
        `${kebabCase(kind)}-template.csv`,
        formatTemplate(kind, roastery),
      );
    },
  );

  app.get(
    "/exports/:kind",
    { config: EXPORT_CONFIG, compress: SYNC_COMPRESSION },
    async (request, reply) => {
      const { kind } = parseInput(exportParamsSchema, request.params);
      const range = parseInput(exportRangeSchema, request.query);
      const plan = await heavyReader.runTask(request, "planExport", {
        kind,
        range,
      });
      const pages = generateExportPages(heavyReader, request, {
        kind,
        ...plan,
      });
      const stream = Readable.from(pages, { objectMode: false });
      const name = [kebabCase(kind), ...Object.entries(range).flat()].join("-");
      return sendDownload(reply, `${name}.csv`, stream);
    },
  );
}
