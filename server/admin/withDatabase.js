import { openDatabase } from "../database/openDatabase.js";
import { readSettings, settingsSchema } from "../settings.js";

export function readDatabaseUrl() {
  const schema = settingsSchema.pick({ DATABASE_URL: true });
  return readSettings(process.env, schema).DATABASE_URL;
}

/** Wraps a command's action so that it receives the open, migrated database. */
export function withDatabase(action) {
  return async (...commandArguments) => {
    const database = await openDatabase(readDatabaseUrl());
    try {
      await action(database, ...commandArguments);
    } finally {
      await database.close();
    }
  };
}
