import { on } from "node:events";
import {
  createUnavailableRefusal,
  translateDatabaseError,
} from "../database/databaseErrors.js";
import { openDatabase } from "../database/openDatabase.js";
import { serializeError } from "../heavyReads/errorTransfer.js";
import { SetupError } from "../SetupError.js";
import { importFile } from "./importFile.js";
import { undoImport } from "./undo/undoImport.js";

// The entry point of the child process that an ImportRunner starts.

async function runRequest({ databaseUrl, request }) {
  const database = await openDatabase(databaseUrl).catch((error) => {
    throw error instanceof SetupError ? createUnavailableRefusal() : error;
  });
  try {
    if (request.importId) return await undoImport(database, request);
    return await importFile(database, request, (progress) =>
      process.send({ progress }),
    );
  } finally {
    await database.close();
  }
}

// If the parent dies, exiting rolls back an open transaction.
process.on("disconnect", () => process.exit());

for await (const [message] of on(process, "message")) {
  const result = await runRequest(message).then(
    (report) => ({ report }),
    (error) => ({
      error: serializeError(translateDatabaseError(error) ?? error),
    }),
  );
  process.send(result);
}
