import { SCHEMA_VERSION_HEADER } from "@drumside/domain/changes/protocol.js";
import { createBusyRefusal } from "../database/databaseErrors.js";
import { sendDownload } from "../http/sendDownload.js";
import { isLegacyClient } from "../legacy/legacyClients.js";
import { runInWorker } from "./runInWorker.js";

const ACCEPTS_GZIP_PATTERN = /\bgzip\s*(,|$)/;

/**
 * Runs the reads of tasks.js, whose cost grows with a roastery's data. Each waits
 * for its roastery's turn, and then queries, computes and serializes in a worker.
 */
export function createHeavyReader({
  url,
  tables,
  timeoutMs,
  preparedDb,
  runHeavyRead,
}) {
  /** Resolves to the task's result, whose `content` is a Buffer. */
  async function runTask(
    { session: { roasteryId }, socket, server },
    name,
    input,
    acceptsGzip,
  ) {
    // The socket is idle meanwhile. The queue and the database have timeouts of their own.
    socket.setTimeout(0);
    try {
      return await runHeavyRead(roasteryId, () => {
        // Its client gave up while it waited.
        if (socket.destroyed) throw createBusyRefusal();
        const database = { url, tables, timeoutMs };
        return runInWorker({ name, database, roasteryId, input, acceptsGzip });
      });
    } finally {
      socket.setTimeout(server.initialConfig.connectionTimeout);
    }
  }

  // The records for a 1.0.0 app are still to be rewritten.
  const canSendGzip = async ({ session, headers }) =>
    ACCEPTS_GZIP_PATTERN.test(headers["accept-encoding"]) &&
    !(await isLegacyClient(
      preparedDb,
      session,
      headers[SCHEMA_VERSION_HEADER],
    ));

  return {
    runTask,

    async sendJson(reply, name, input) {
      const acceptsGzip = await canSendGzip(reply.request);
      const { content } = await runTask(
        reply.request,
        name,
        input,
        acceptsGzip,
      );
      if (acceptsGzip) reply.header("content-encoding", "gzip");
      return reply.type("application/json; charset=utf-8").send(content);
    },

    async sendFile(reply, name, input) {
      const { fileName, content } = await runTask(reply.request, name, input);
      return sendDownload(reply, fileName, content);
    },
  };
}
