import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { MAX_BATCH_SIZE } from "@drumside/domain/limits.js";
import { z } from "zod";
import { mapInSlices } from "../changes/mapInSlices.js";
import { createChange, matchChange } from "../changes/matchChange.js";
import { SYNC_COMPRESSION, WRITE_COMPRESSION } from "../http/compression.js";
import {
  createNotFoundRefusal,
  createUnreadableRefusal,
} from "../http/errors.js";
import { getClientId, runIsolatedChanges } from "../http/runIsolatedChanges.js";
import { describeCommand } from "../openApi/describeCommand.js";
import { batchResultSchema } from "../openApi/responseSchemas.js";

const batchSchema = z.object({
  changes: z
    .array(
      z.object({
        method: z.string(),
        path: z.string(),
        body: z.unknown().optional(),
      }),
    )
    .max(MAX_BATCH_SIZE),
  omitsRecords: z
    .boolean()
    .optional()
    .describe(
      "Leave `records` empty in accepted results, for a client that syncs them",
    ),
});

const BATCH_CONFIG = {
  summary: "Run several writes in order, each as its own route would",
  body: batchSchema,
  response: batchResultSchema,
};

// Ignoring a body such as doubly encoded JSON would also ignore its clientId.
const isReadableBody = (body = null) =>
  typeof body === "object" && !Array.isArray(body);

const omitRecords = ({ status, body }) => ({
  status,
  body: status === 200 ? { ...body, records: {} } : body,
});

/** The JSON of `{results}`, which can run to tens of megabytes with their records. */
async function serializeResults(results) {
  const parts = await mapInSlices(results.entries(), ([index, result]) =>
    Buffer.from(`${index > 0 ? "," : ""}${JSON.stringify(result)}`),
  );
  return Buffer.concat([
    Buffer.from('{"results":['),
    ...parts,
    Buffer.from("]}"),
  ]);
}

export async function registerChangeRoutes(app, { writer }) {
  for (const command of COMMANDS) {
    app.route({
      method: command.method,
      url: command.path,
      config: describeCommand(command),
      compress: WRITE_COMPRESSION,
      async handler(request, reply) {
        if (!isReadableBody(request.body)) throw createUnreadableRefusal();
        const change = createChange(command, request.params, request.body);
        const [response] = await runIsolatedChanges(writer, request, [change]);
        return reply.code(response.status).send(response.body);
      },
    });
  }

  const batchOptions = { config: BATCH_CONFIG, compress: SYNC_COMPRESSION };
  app.post("/batch", batchOptions, async (request, reply) => {
    if (request.body?.changes?.length > MAX_BATCH_SIZE) {
      const message = `A batch can have up to ${MAX_BATCH_SIZE} changes`;
      throw new Refusal("too_large", message, { status: 413 });
    }
    const { changes: items, omitsRecords } = parseInput(
      batchSchema,
      request.body,
    );
    const changes = items.map(
      (item) => isReadableBody(item.body) && matchChange(item),
    );
    const responses = await runIsolatedChanges(
      writer,
      request,
      changes.filter(Boolean),
    );
    const results = items.map(({ body }, index) => {
      if (changes[index]) return responses.shift();
      const refusal = isReadableBody(body)
        ? createNotFoundRefusal()
        : createUnreadableRefusal();
      return refusal.toResponse(getClientId(body));
    });
    const body = await serializeResults(
      omitsRecords ? results.map(omitRecords) : results,
    );
    return reply.type("application/json; charset=utf-8").send(body);
  });
}
