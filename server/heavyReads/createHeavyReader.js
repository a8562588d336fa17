import { createBusyRefusal } from "../database/databaseErrors.js";
import { sendDownload } from "../http/sendDownload.js";
import { runInWorker } from "./runInWorker.js";

/**
 * Runs the reads of tasks.js, whose cost grows with a roastery's data. Each waits
 * for its roastery's turn, and then queries, computes and serializes in a worker.
 */
export function createHeavyReader({ url, tables, timeoutMs, runHeavyRead }) {
  /** Resolves to the task's result, whose `content` is a Buffer. */
  async function runTask(
    { session: { roasteryId }, socket, server },
    name,
    input,
  ) {
    // The socket is idle meanwhile. The queue and the database have timeouts of their own.
    socket.setTimeout(0);
    try {
      return await runHeavyRead(roasteryId, () => {
        // Its client gave up while it waited.
        if (socket.destroyed) throw createBusyRefusal();
        const database = { url, tables, timeoutMs };
        return runInWorker({ name, database, roasteryId, input });
      });
    } finally {
      socket.setTimeout(server.initialConfig.connectionTimeout);
    }
  }

  return {
    runTask,

    async sendJson(reply, name, input) {
      const { content } = await runTask(reply.request, name, input);
      return reply.type("application/json; charset=utf-8").send(content);
    },

    async sendFile(reply, name, input) {
      const { fileName, content } = await runTask(reply.request, name, input);
      return sendDownload(reply, fileName, content);
    },
  };
}
